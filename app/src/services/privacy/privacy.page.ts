import { ChangeDetectionStrategy, Component, inject } from '@angular/core';
import { OnOffDirective } from '../../lib/ui/choice.directives';
import { chevronForward, downloadOutline, trashOutline } from 'ionicons/icons';
import { TPipe } from '../../lib/i18n/t.pipe';
import { Connectivity } from '../../lib/net/connectivity';
import { AvatarComponent } from '../../lib/ui/avatar.component';
import { Button } from '../../lib/ui/button.directive';
import { IconComponent } from '../../lib/ui/icon.component';
import { LinkDirective } from '../../lib/ui/link.directive';
import { LoadStateComponent } from '../../lib/ui/load-state.component';
import { PageComponent } from '../../lib/ui/page.component';
import { RowDirective } from '../../lib/ui/row.directive';
import { SteadyPipe } from '../../lib/ui/steady-list';
import { REACH_CHOICES } from '../../utils/account/reach-choices';
import { ProfileSwitches } from '../account/profile-switches.service';
import { Blocks } from '../safety/blocks.service';
import { MyData } from './my-data.service';
import { Safety } from '../safety/safety.service';

@Component({
  selector: 'app-privacy-page',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [
    AvatarComponent,
    Button,
    IconComponent,
    OnOffDirective,
    LinkDirective,
    LoadStateComponent,
    PageComponent,
    RowDirective,
    SteadyPipe,
    TPipe,
  ],
  templateUrl: './privacy.page.html',
  styles: `
    .strip {
      position: static;
    }
    .row > .error {
      color: var(--danger);
    }
  `,
})
export class PrivacyPage {
  protected readonly switches = inject(ProfileSwitches);
  protected readonly blocked = inject(Blocks).list;
  protected readonly myData = inject(MyData);
  protected readonly safety = inject(Safety);
  protected readonly online = inject(Connectivity).online;
  protected readonly choices = REACH_CHOICES;
  protected readonly icons = { chevronForward, downloadOutline, trashOutline };
}
