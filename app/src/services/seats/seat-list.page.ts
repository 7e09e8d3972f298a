import { ChangeDetectionStrategy, Component, computed, effect, inject, input, signal } from '@angular/core';
import type { SeatHolder } from '@core/types/api/seats';
import { SECOND } from '@core/types/limits/common';
import { foldText } from '@core/utils/text/fold-text';
import { downloadOutline, personAddOutline, ticketOutline } from 'ionicons/icons';
import { filter, throttleTime } from 'rxjs';
import { loader } from '../../lib/data/resource';
import { saveFile } from '../../lib/device/save-file';
import { TPipe } from '../../lib/i18n/t.pipe';
import { t } from '../../lib/i18n/wording';
import { Api } from '../../lib/net/api';
import { Socket } from '../../lib/net/socket';
import { Button } from '../../lib/ui/button.directive';
import { Dialogs } from '../../lib/ui/dialogs';
import { EmptyComponent } from '../../lib/ui/empty.component';
import { IconComponent } from '../../lib/ui/icon.component';
import { LoadStateComponent } from '../../lib/ui/load-state.component';
import { PageComponent } from '../../lib/ui/page.component';
import { RowDirective } from '../../lib/ui/row.directive';
import { SearchComponent } from '../../lib/ui/search.component';
import { Sheets } from '../../lib/ui/sheets';
import { rowLimit, ShowMoreComponent } from '../../lib/ui/show-more.component';
import { SteadyPipe } from '../../lib/ui/steady-list';
import { csvSeparator } from '../../utils/text/csv-separator';
import { Agenda } from '../programme/agenda.service';
import { SeatCounts } from './seat-counts.service';
import { SeatPersonSheet } from './seat-person.sheet';

const RELOAD_AT_MOST_EVERY = 2 * SECOND;

/** For organisers: who is seated in a session, and who waits. */
@Component({
  selector: 'app-seat-list',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [
    Button,
    EmptyComponent,
    IconComponent,
    LoadStateComponent,
    PageComponent,
    RowDirective,
    SearchComponent,
    ShowMoreComponent,
    SteadyPipe,
    TPipe,
  ],
  templateUrl: './seat-list.page.html',
})
export class SeatListPage {
  readonly id = input.required<string>();

  private readonly api = inject(Api);
  private readonly agenda = inject(Agenda);
  private readonly dialogs = inject(Dialogs);
  private readonly sheets = inject(Sheets);
  private readonly socket = inject(Socket);

  protected readonly icons = { downloadOutline, personAddOutline, ticketOutline };
  protected readonly session = computed(() => this.agenda.session(this.id()));
  protected readonly query = signal('');
  protected readonly limit = rowLimit(this.query);
  protected readonly list = loader(
    () => this.api.call('GET /sessions/:id/seats', { params: { id: this.id() } }),
    {
      reloadOn: [
        this.socket.connects,
        this.socket.on('seats:counted').pipe(
          filter(({ sessionId }) => sessionId === this.id()),
          throttleTime(RELOAD_AT_MOST_EVERY, undefined, { leading: true, trailing: true }),
        ),
      ],
    },
  );
  protected readonly counts = computed(() => {
    const all = this.list.value() ?? [];
    const taken = all.filter(({ state }) => state === 'seated').length;
    return { taken, waiting: all.length - taken, capacity: this.session()?.capacity ?? taken };
  });
  protected readonly found = computed(() => {
    const wanted = foldText(this.query().trim());
    const matches = ({ displayName, organisation, email }: SeatHolder): boolean =>
      !wanted || foldText([displayName, organisation, email].join(' ')).includes(wanted);
    return (this.list.value() ?? []).filter(matches);
  });
  protected readonly shown = computed(() =>
    this.found()
      .slice(0, this.limit())
      .map((holder) => ({ ...holder, id: holder.userId })),
  );

  constructor() {
    const counts = inject(SeatCounts);
    effect((onCleanup) => onCleanup(counts.watch(this.id())));
  }

  protected async add(): Promise<void> {
    await this.sheets.open(t('seatAdmin.add'), SeatPersonSheet, { sessionId: this.id() });
    await this.list.reload();
  }

  protected async seat({ email }: SeatHolder): Promise<void> {
    const request = this.api.call('PUT /sessions/:id/seats/:email', { params: { id: this.id(), email } });
    await this.dialogs.attempt(request, t('seatAdmin.added'));
    await this.list.reload();
  }

  protected async remove({ email, displayName }: SeatHolder): Promise<void> {
    const question = {
      heading: t('seatAdmin.removeQuestion', { name: displayName || email }),
      text: t('seatAdmin.removeText'),
      confirm: t('seatAdmin.remove'),
      danger: true,
    };
    const params = { id: this.id(), email };
    await this.dialogs.attemptIfSure(question, () =>
      this.api.call('DELETE /sessions/:id/seats/:email', { params }),
    );
    await this.list.reload();
  }

  protected async export(): Promise<void> {
    const request = { params: { id: this.id() }, query: { separator: csvSeparator() } };
    await this.dialogs.attempt(this.api.download('GET /sessions/:id/seats/export', request).then(saveFile));
  }
}
