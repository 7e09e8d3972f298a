import { ChangeDetectionStrategy, Component, computed, inject, signal } from '@angular/core';
import { downloadOutline } from 'ionicons/icons';
import { filter, interval } from 'rxjs';
import type { ExportName } from '@core/types/api/insights';
import { MINUTE } from '@core/types/limits/common';
import type { PlainKey } from '@core/types/messages/phrase';
import { TPipe } from '../../lib/i18n/t.pipe';
import { t, wording } from '../../lib/i18n/wording';
import { Api } from '../../lib/net/api';
import { CurrentForum } from '../../lib/data/current-forum';
import { Navigation } from '../../lib/navigation/navigation';
import { loader } from '../../lib/data/resource';
import { saveFile } from '../../lib/device/save-file';
import { BarChartComponent } from '../../lib/ui/bar-chart.component';
import { Button } from '../../lib/ui/button.directive';
import { ColumnChartComponent } from '../../lib/ui/column-chart.component';
import { Dialogs } from '../../lib/ui/dialogs';
import { FiguresComponent, type Figure } from '../../lib/ui/figures.component';
import { ForumTimePipe } from '../../lib/ui/forum-time.pipe';
import { IconComponent } from '../../lib/ui/icon.component';
import { LoadStateComponent } from '../../lib/ui/load-state.component';
import { PageComponent } from '../../lib/ui/page.component';
import { overviewCharts } from '../../utils/insights/overview-charts';
import { csvSeparator } from '../../utils/text/csv-separator';
import { starBars } from '../../utils/insights/star-bars';
import { ArrivalsComponent } from './arrivals.component';
import { linkedSources } from '../sources/linked-sources';
import { SourceListComponent } from '../sources/source-list.component';

const EXPORT_LABELS: [ExportName, PlainKey][] = [
  ['participants', 'overview.participants'],
  ['polls', 'moderation.polls'],
  ['questions', 'live.questions'],
  ['ratings', 'overview.ratings'],
  ['attendance', 'door.attendance'],
];

const figures = (values: [PlainKey, number][]): Figure[] =>
  values.map(([label, value]) => ({ label: t(label), value, tone: 'var(--ink)' }));

@Component({
  selector: 'app-overview',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [
    ArrivalsComponent,
    BarChartComponent,
    Button,
    ColumnChartComponent,
    FiguresComponent,
    ForumTimePipe,
    IconComponent,
    LoadStateComponent,
    PageComponent,
    SourceListComponent,
    TPipe,
  ],
  templateUrl: './overview.page.html',
  styles: `
    .panels {
      display: grid;
      grid-template-columns: repeat(auto-fill, minmax(min(21rem, 100%), 1fr));
    }
    section {
      box-shadow: 1px 1px var(--rule);
      margin-block-end: 1px;
      margin-inline-end: 1px;
      content-visibility: auto;
      contain-intrinsic-height: auto 26rem;
    }
    section:dir(rtl) {
      box-shadow: -1px 1px var(--rule);
    }
  `,
})
export class OverviewPage {
  private readonly api = inject(Api);
  private readonly dialogs = inject(Dialogs);
  private readonly url = inject(Navigation).url;

  protected readonly zoneLabel = inject(CurrentForum).zoneLabel;

  protected readonly icon = downloadOutline;
  protected readonly exports = computed(() =>
    EXPORT_LABELS.filter(([name]) => name !== 'attendance' || this.overview.value()?.attendance),
  );
  protected readonly channels = [
    ['mail', 'overview.mail'],
    ['push', 'overview.push'],
  ] as const;
  protected readonly exporting = signal<ExportName | undefined>(undefined);
  protected readonly overview = loader(() => this.api.call('GET /overview'), {
    reloadOn: [interval(MINUTE / 2).pipe(filter(() => this.url() === '/manage/overview'))],
  });
  protected readonly sources = linkedSources(() => '/manage/overview');
  protected readonly view = computed(() => {
    const overview = this.overview.value();
    if (!overview) return undefined;
    const { people, live, ratings } = overview;
    return {
      ...overview,
      charts: overviewCharts(overview, wording()),
      stars: starBars(ratings.byStars, wording()),
      peopleFigures: figures([
        ['overview.registered', people.registered],
        ['overview.signedIn', people.signedIn],
        ['overview.profiles', people.withProfile],
      ]),
      liveFigures: figures([
        ['overview.votes', live.votes],
        ['live.questions', live.questions],
        ['chat.messages', live.messages],
      ]),
    };
  });

  protected async export(name: ExportName): Promise<void> {
    const separator = csvSeparator();
    this.exporting.set(name);
    await this.api
      .download('GET /exports', { query: { name, separator }, timeoutMs: MINUTE })
      .then(saveFile)
      .catch((error: unknown) => this.dialogs.failure(error));
    this.exporting.set(undefined);
  }
}
