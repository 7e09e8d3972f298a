import { ChangeDetectionStrategy, Component, inject } from '@angular/core';
import { statsChartOutline } from 'ionicons/icons';
import { TPipe } from '../../lib/i18n/t.pipe';
import { CurrentForum } from '../../lib/data/current-forum';
import { Navigation } from '../../lib/navigation/navigation';
import { Button } from '../../lib/ui/button.directive';
import { EmptyComponent } from '../../lib/ui/empty.component';
import { LinkDirective } from '../../lib/ui/link.directive';
import { PageComponent } from '../../lib/ui/page.component';
import type { Session } from '../../types/agenda';
import { SessionPickerComponent } from '../programme/session-picker.component';

/** The way to any session's moderation screen, to write its polls or make its stage link ahead of time. */
@Component({
  selector: 'app-prepare',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [Button, EmptyComponent, LinkDirective, PageComponent, SessionPickerComponent, TPipe],
  template: `
    <app-page [heading]="'moderation.prepare' | t" [eyebrow]="zoneLabel()">
      <app-session-picker
        [heading]="'moderation.whichSession' | t"
        [offers]="offers"
        (chosen)="navigation.open('moderate/' + $event.id)"
      >
        <app-empty
          [heading]="'moderation.noneToPrepare' | t"
          [text]="'moderation.noneToPrepareText' | t"
          [icon]="icon"
        >
          <ion-button fill="outline" appLink="sessions">{{ 'moderation.seeSessions' | t }}</ion-button>
        </app-empty>
      </app-session-picker>
    </app-page>
  `,
})
export class PreparePage {
  protected readonly navigation = inject(Navigation);
  protected readonly zoneLabel = inject(CurrentForum).zoneLabel;
  protected readonly icon = statsChartOutline;
  protected readonly offers = ({ liveEnabled }: Session): boolean => liveEnabled;
}
