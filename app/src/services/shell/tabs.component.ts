import { ChangeDetectionStrategy, Component, computed, ElementRef, inject } from '@angular/core';
import { IonTabBar } from '@ionic/angular/ion-tab-bar';
import { IonTabButton } from '@ionic/angular/ion-tab-button';
import {
  calendarClearOutline,
  megaphoneOutline,
  menuOutline,
  optionsOutline,
  peopleOutline,
  radioOutline,
} from 'ionicons/icons';
import { Badges } from '../../lib/navigation/badges';
import { Credentials } from '../../lib/net/credentials';
import { FirstScreen } from '../../lib/startup/first-screen';
import { Lifecycles } from '../../lib/startup/lifecycles';
import { Navigation } from '../../lib/navigation/navigation';
import { RoutedTabsComponent } from '../../lib/navigation/routed-tabs.component';
import { Socket } from '../../lib/net/socket';
import { TabSwitch } from '../../lib/navigation/tab-switch';
import { IconComponent } from '../../lib/ui/icon.component';
import { SideMenuComponent } from '../manage/side-menu.component';
import { TPipe } from '../../lib/i18n/t.pipe';

const BUTTONS = [
  { tab: 'agenda', label: 'tabs.agenda', icon: calendarClearOutline },
  { tab: 'live', label: 'tabs.live', icon: radioOutline },
  { tab: 'people', label: 'tabs.people', icon: peopleOutline },
  { tab: 'updates', label: 'tabs.updates', icon: megaphoneOutline },
  { tab: 'more', label: 'tabs.more', icon: menuOutline },
  { tab: 'manage', label: 'tabs.manage', icon: optionsOutline },
] as const;

@Component({
  selector: 'app-tabs',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [TPipe, IconComponent, IonTabBar, IonTabButton, RoutedTabsComponent, SideMenuComponent],
  styleUrl: './tabs.component.css',
  template: `
    <ion-tabs
      (ionTabsWillChange)="switching.begin()"
      (ionTabsDidChange)="switching.end()"
      [class.with-side-menu]="tab() === 'manage'"
    >
      <!-- Before the screen in the tab order: after it, a long list would lie in the way. -->
      <div slot="top">
        <ion-tab-bar slot="bottom" class="console" [attr.aria-label]="'tabs.sections' | t">
          @for (button of buttons(); track button.tab) {
            <!-- Ionic acts when Enter is released. Following the link as well would return the tab to its root. -->
            <ion-tab-button
              [tab]="button.tab"
              [href]="'/' + button.tab"
              (keydown.enter)="$event.preventDefault()"
            >
              <app-icon [icon]="button.icon" />
              <span class="name">{{ button.label | t }}</span>
              @if (badges.count(button.tab); as count) {
                <span class="count"
                  >{{ count > 99 ? '99+' : count
                  }}<span class="sr-only"> {{ 'tabs.unseen' | t: { count } }}</span></span
                >
              }
            </ion-tab-button>
          }
        </ion-tab-bar>
        @if (tab() === 'manage') {
          <aside class="console laptop-only">
            @defer (on immediate) {
              <app-side-menu />
            }
          </aside>
        }
      </div>
    </ion-tabs>
  `,
})
export class TabsComponent {
  private readonly worksDesk = inject(Credentials).worksDesk;
  protected readonly switching = inject(TabSwitch);
  protected readonly badges = inject(Badges);
  protected readonly tab = inject(Navigation).tab;
  protected readonly buttons = computed(() =>
    BUTTONS.filter(({ tab }) => tab !== 'manage' || this.worksDesk()),
  );

  constructor() {
    // Ionic would hide the screen that was left a frame later, and until then it covers the next tab's.
    inject<ElementRef<HTMLElement>>(ElementRef).nativeElement.addEventListener(
      'ionViewDidLeave',
      ({ target }) => (target as HTMLElement).classList.add('ion-page-hidden'),
      true,
    );

    const socket = inject(Socket);
    const lifecycles = inject(Lifecycles);
    void inject(FirstScreen).shown.then(() => {
      socket.connect();
      lifecycles.start('lifecycle');
    });
  }
}
