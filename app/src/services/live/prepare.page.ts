import { ChangeDetectionStrategy, Component, computed, inject, signal } from '@angular/core';
import { foldText } from '@core/utils/fold-text';
import { statsChartOutline } from 'ionicons/icons';
import { Clock } from '../../lib/clock';
import { CurrentForum } from '../../lib/current-forum';
import { EmptyComponent } from '../../lib/ui/empty.component';
import { LoadStateComponent } from '../../lib/ui/load-state.component';
import { PageComponent } from '../../lib/ui/page.component';
import { SearchComponent } from '../../lib/ui/search.component';
import { VirtualListComponent } from '../../lib/ui/virtual-list.component';
import { Agenda } from '../agenda/agenda.service';
import { SessionRowComponent } from '../agenda/session-row.component';

/** The way to any session's moderation screen, to write its polls or make its stage link ahead of time. */
@Component({
  selector: 'app-prepare',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [
    EmptyComponent,
    LoadStateComponent,
    PageComponent,
    SearchComponent,
    SessionRowComponent,
    VirtualListComponent,
  ],
  template: `
    <app-page heading="Polls and stage" [scroll]="false">
      <div toolbar class="stack tight pad">
        <app-search label="Find a session" [(value)]="query" />
        <p class="meta">
          Choose a session to write its polls or make its stage link. Times are in {{ zoneLabel() }}.
        </p>
      </div>
      @if (!agenda.ready()) {
        <app-load-state [source]="agenda.source" />
      } @else if (items().length > 0) {
        <app-virtual-list [items]="items()" [jump]="jump()">
          <ng-template let-item>
            <app-session-row dated [session]="item.session" [link]="'moderate/' + item.key" />
          </ng-template>
        </app-virtual-list>
      } @else {
        <app-empty
          heading="No session found"
          text="Sessions with live features are listed here."
          [icon]="icon"
        />
      }
    </app-page>
  `,
  styles: `
    [toolbar] {
      border-bottom: 1px solid var(--rule);
    }
  `,
})
export class PreparePage {
  private readonly openedAt = inject(Clock).now();

  protected readonly agenda = inject(Agenda);
  protected readonly zoneLabel = inject(CurrentForum).zoneLabel;
  protected readonly icon = statsChartOutline;
  protected readonly query = signal('');
  protected readonly jump = computed(() => ({ index: 0, query: this.query() }));
  /** Those that have ended come last. */
  protected readonly items = computed(() => {
    const wanted = foldText(this.query());
    return this.agenda
      .sessions()
      .filter(
        ({ liveEnabled, cancelled, title }) =>
          liveEnabled && !cancelled && (!wanted || foldText(title).includes(wanted)),
      )
      .sort((a, b) => Number(a.end < this.openedAt) - Number(b.end < this.openedAt))
      .map((session) => ({ key: session.id, session }));
  });
}
