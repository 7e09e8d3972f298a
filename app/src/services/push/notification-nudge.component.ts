import { ChangeDetectionStrategy, Component, computed, inject, signal } from '@angular/core';
import { close } from 'ionicons/icons';
import { Clock } from '../../lib/net/clock';
import { DeviceCache } from '../../lib/storage/device-cache';
import { Installation } from '../../lib/device/installation';
import { Navigation } from '../../lib/navigation/navigation';
import { IconComponent } from '../../lib/ui/icon.component';
import { Bookmarks } from '../programme/bookmarks.service';
import { Reminders } from '../reminders/reminders.service';
import { TPipe } from '../../lib/i18n/t.pipe';
import type { PlainKey } from '@core/types/messages/phrase';

const DISMISSED = 'dismissed-nudges';

interface Nudge {
  id: string;
  text: PlainKey;
  action: PlainKey;
  run(): unknown;
}

/** Offers the next step needed for reminders, once an upcoming session is starred. A dismissed step is not shown again. */
@Component({
  selector: 'app-notification-nudge',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [IconComponent, TPipe],
  template: `
    @if (nudge(); as nudge) {
      <aside class="notice cue" [attr.aria-label]="'notifications.reminders' | t">
        <p>{{ nudge.text | t }}</p>
        <button type="button" class="plain-button primary small" (click)="nudge.run()">
          {{ nudge.action | t }}
        </button>
        <button
          type="button"
          class="plain-button icon"
          [attr.aria-label]="'notifications.notNow' | t"
          (click)="dismiss(nudge.id)"
        >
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
      padding-block: var(--s2);
      padding-inline: var(--s3) var(--s1);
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
      const text = 'notifications.nudgeHomeScreen';
      return {
        id: 'home-screen',
        text,
        action: 'notifications.showMe',
        run: () => this.navigation.open('notifications'),
      };
    }
    if (reminders.permission() === 'prompt') {
      const text = 'notifications.nudgePermission';
      return { id: 'permission', text, action: 'notifications.turnOn', run: () => reminders.ask() };
    }
    if (reminders.permission() === 'granted' && !reminders.exact()) {
      const text = 'notifications.nudgeExact';
      return { id: 'exact', text, action: 'notifications.allowShort', run: () => reminders.askExact() };
    }
    if (!installation.offered()) return undefined;
    const text = 'notifications.nudgeInstall';
    return { id: 'install', text, action: 'notifications.install', run: () => installation.install() };
  }
}
