import { ChangeDetectionStrategy, Component, computed, inject, signal } from '@angular/core';
import { close } from 'ionicons/icons';
import { Clock } from '../../lib/net/clock';
import { DeviceCache } from '../../lib/storage/device-cache';
import { Installation } from '../../lib/device/installation';
import { Navigation } from '../../lib/navigation/navigation';
import { IconComponent } from '../../lib/ui/icon.component';
import { Bookmarks } from '../programme/bookmarks.service';
import { Reminders } from '../reminders/reminders.service';

const DISMISSED = 'dismissed-nudges';

interface Nudge {
  id: string;
  text: string;
  action: string;
  run(): unknown;
}

/** Once there is a session to be reminded of, offers the one step that is missing. A step stays away from whoever dismissed it. */
@Component({
  selector: 'app-notification-nudge',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [IconComponent],
  template: `
    @if (nudge(); as nudge) {
      <aside class="notice cue" aria-label="Reminders">
        <p>{{ nudge.text }}</p>
        <button type="button" class="plain-button primary small" (click)="nudge.run()">
          {{ nudge.action }}
        </button>
        <button type="button" class="plain-button icon" aria-label="Not now" (click)="dismiss(nudge.id)">
          <app-icon [icon]="closeIcon" />
        </button>
      </aside>
    }
  `,
  styles: `
    :host {
      flex: none;
    }
    aside {
      display: flex;
      flex-wrap: wrap;
      align-items: center;
      justify-content: end;
      gap: var(--s1);
      padding: var(--s2) var(--s1) var(--s2) var(--s3);
      border-top: 1px solid var(--rule);
    }
    p {
      flex: 1 1 160px;
    }
    /* It lies over the agenda, which needs the room more when text is large. */
    p,
    .plain-button.small {
      font-size: min(0.875rem, 5.4vw);
    }
  `,
})
export class NotificationNudgeComponent {
  private readonly bookmarks = inject(Bookmarks);
  private readonly reminders = inject(Reminders);
  private readonly installation = inject(Installation);
  private readonly navigation = inject(Navigation);
  private readonly clock = inject(Clock);
  private readonly cache = inject(DeviceCache);
  private readonly dismissed = signal<string[] | undefined>(undefined);
  protected readonly closeIcon = close;

  protected readonly nudge = computed(() => {
    const dismissed = this.dismissed();
    const awaited = this.bookmarks.sessions().some(({ start }) => start > this.clock.time());
    const step = awaited ? this.missingStep() : undefined;
    return step && dismissed && !dismissed.includes(step.id) ? step : undefined;
  });

  constructor() {
    void this.cache.get<string[]>(DISMISSED).then((ids) => this.dismissed.set(ids ?? []));
  }

  protected dismiss(id: string): void {
    this.dismissed.update((ids = []) => [...ids, id]);
    void this.cache.set(DISMISSED, this.dismissed());
  }

  private missingStep(): Nudge | undefined {
    const { installation, reminders } = this;
    if (installation.byHand) {
      const text = 'Add this app to your Home Screen to get reminders.';
      return { id: 'home-screen', text, action: 'Show me', run: () => this.navigation.open('notifications') };
    }
    if (reminders.permission() === 'prompt') {
      const text = 'Get a reminder 10 minutes before your sessions.';
      return { id: 'permission', text, action: 'Turn on', run: () => reminders.ask() };
    }
    if (reminders.permission() === 'granted' && !reminders.exact()) {
      const text = 'Reminders may come late without exact alarms.';
      return { id: 'exact', text, action: 'Allow', run: () => reminders.askExact() };
    }
    if (!installation.offered()) return undefined;
    const text = 'Keep your agenda one tap away, also offline.';
    return { id: 'install', text, action: 'Install', run: () => installation.install() };
  }
}
