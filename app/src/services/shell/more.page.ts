import { ChangeDetectionStrategy, Component, computed, inject } from '@angular/core';
import {
  chevronForward,
  logOutOutline,
  mailOutline,
  phonePortraitOutline,
  refreshOutline,
  shieldCheckmarkOutline,
} from 'ionicons/icons';
import { CurrentForum } from '../../lib/data/current-forum';
import { wording } from '../../lib/i18n/wording';
import { FEATURES } from '../../lib/startup/features';
import { AvatarComponent } from '../../lib/ui/avatar.component';
import { IconComponent } from '../../lib/ui/icon.component';
import { LinkDirective } from '../../lib/ui/link.directive';
import { MenuComponent } from '../../lib/ui/menu.component';
import { PageComponent } from '../../lib/ui/page.component';
import { MORE_GROUPS } from '../../types/feature';

import { menuGroups } from '../../utils/navigation/menu-groups';
import { Account } from '../account/account.service';
import { LanguageSwitchComponent } from '../account/language-switch.component';
import { SignOut } from '../account/sign-out.service';
import { AppVersion } from './app-version.service';
import { TPipe } from '../../lib/i18n/t.pipe';

@Component({
  selector: 'app-more',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [
    TPipe,
    AvatarComponent,
    IconComponent,
    LanguageSwitchComponent,
    LinkDirective,
    MenuComponent,
    PageComponent,
  ],
  templateUrl: './more.page.html',
})
export class MorePage {
  protected readonly me = inject(Account).me;
  protected readonly current = inject(CurrentForum);
  protected readonly signOut = inject(SignOut);
  protected readonly version = inject(AppVersion);
  protected readonly groups = menuGroups(
    MORE_GROUPS,
    inject(FEATURES).flatMap((feature) => feature.more ?? []),
  );
  protected readonly position = computed(() =>
    [this.me().title, this.me().organisation].filter(Boolean).join(' · '),
  );
  protected readonly wording = wording;
  protected readonly icons = {
    chevronForward,
    logOutOutline,
    mailOutline,
    phonePortraitOutline,
    refreshOutline,
    shieldCheckmarkOutline,
  };
}
