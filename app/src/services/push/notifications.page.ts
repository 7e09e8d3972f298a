import { ChangeDetectionStrategy, Component, computed, inject } from '@angular/core';
import { OnOffDirective } from '../../lib/ui/choice.directives';
import { alarmOutline, downloadOutline, notificationsOffOutline, notificationsOutline } from 'ionicons/icons';
import { Connectivity } from '../../lib/net/connectivity';
import { Installation } from '../../lib/device/installation';
import { openNotificationSettings } from '../../lib/device/system-settings';
import { Notifications } from '../../lib/device/notifications';
import { Button } from '../../lib/ui/button.directive';
import { Dialogs } from '../../lib/ui/dialogs';
import { IconComponent } from '../../lib/ui/icon.component';
import { PageComponent } from '../../lib/ui/page.component';
import { ProfileSwitches } from '../account/profile-switches.service';
import { Reminders } from '../reminders/reminders.service';
import { TPipe } from '../../lib/i18n/t.pipe';
import { t } from '../../lib/i18n/wording';
import { InstallStepsComponent } from './install-steps.component';
import { Push } from './push.service';

@Component({
  selector: 'app-notifications',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [Button, IconComponent, InstallStepsComponent, OnOffDirective, PageComponent, TPipe],
  templateUrl: './notifications.page.html',
  styles: `
    .state {
      display: flex;
      align-items: center;
      gap: var(--s3);
    }
    .state app-icon {
      color: var(--cue);
      font-size: 22px;
    }
    .state.on app-icon {
      color: var(--go);
    }
    .status {
      border-bottom: 1px solid var(--rule);
    }
    .row:has(ion-button) {
      flex-wrap: wrap;
    }
    .row:has(ion-button) .row-main {
      flex-basis: 75%;
    }
    .row ion-button {
      flex: 1;
    }
  `,
})
export class NotificationsPage {
  private readonly dialogs = inject(Dialogs);
  protected readonly reminders = inject(Reminders);
  protected readonly switches = inject(ProfileSwitches);
  protected readonly push = inject(Push);
  protected readonly installation = inject(Installation);
  protected readonly online = inject(Connectivity).online;
  protected readonly icons = { alarmOutline, downloadOutline, notificationsOffOutline, notificationsOutline };

  protected readonly allowed = computed(() => this.reminders.permission() === 'granted');
  protected readonly pushEnabled = computed(() => this.switches.isOn('pushEnabled'));
  protected readonly canSchedule = inject(Notifications).canSchedule;

  ionViewWillEnter(): void {
    void this.reminders.refresh();
  }

  protected setPush(on: boolean): void {
    this.switches.set('pushEnabled', on, 'notifications.push');
  }

  protected openSettings(): void {
    openNotificationSettings().catch(() => this.dialogs.toast(t('notifications.openSettingsByHand')));
  }
}
