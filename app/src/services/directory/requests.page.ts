import { ChangeDetectionStrategy, Component, computed, inject } from '@angular/core';
import { personAddOutline } from 'ionicons/icons';
import { TPipe } from '../../lib/i18n/t.pipe';
import { Connectivity } from '../../lib/net/connectivity';
import { Button } from '../../lib/ui/button.directive';
import { EmptyComponent } from '../../lib/ui/empty.component';
import { LinkDirective } from '../../lib/ui/link.directive';
import { LoadStateComponent } from '../../lib/ui/load-state.component';
import { PageComponent } from '../../lib/ui/page.component';
import { RowDirective } from '../../lib/ui/row.directive';
import { SteadyPipe } from '../../lib/ui/steady-list';
import { AnswerButtonsComponent } from './answer-buttons.component';
import { Connections } from './connections.service';
import { PersonRowComponent } from './person-row.component';
import { ReportOrBlockComponent } from '../safety/report-or-block.component';

const RECENT = 5;
/** Only this many requests are drawn. The rest appear as these are answered. */
const SHOWN = 100;

@Component({
  selector: 'app-requests-page',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [
    AnswerButtonsComponent,
    Button,
    EmptyComponent,
    LinkDirective,
    LoadStateComponent,
    PageComponent,
    PersonRowComponent,
    ReportOrBlockComponent,
    RowDirective,
    SteadyPipe,
    TPipe,
  ],
  templateUrl: './requests.page.html',
  styles: `
    li {
      --row-rule: transparent;
      border-bottom: 1px solid var(--rule);
    }
    app-answer-buttons {
      max-width: 26rem;
      padding-block: 0 var(--s3);
      padding-inline: 76px var(--s4);
    }
    .sender {
      display: grid;
      grid-template-columns: minmax(0, 1fr) auto;
      align-items: center;
      padding-inline-end: var(--s1);
    }
    .sent {
      display: flex;
      flex-wrap: wrap;
      align-items: center;
      justify-content: flex-end;
    }
    .sent app-person-row {
      flex: 1 1 16rem;
    }
    .sent ion-button {
      --padding-start: var(--s1);
      --padding-end: var(--s4);
    }
    @container (max-width: 17rem) {
      app-answer-buttons {
        padding-inline-start: var(--s4);
      }
    }
  `,
})
export class RequestsPage {
  protected readonly connections = inject(Connections);
  protected readonly online = inject(Connectivity).online;
  protected readonly icon = personAddOutline;
  protected readonly incoming = computed(() => this.connections.incoming().slice(0, SHOWN));
  protected readonly recent = computed(() =>
    [...this.connections.accepted()]
      .sort((one, other) => (other.respondedAt ?? '').localeCompare(one.respondedAt ?? ''))
      .slice(0, RECENT),
  );
}
