import { ChangeDetectionStrategy, Component, computed, inject } from '@angular/core';
import type { AgendaFormat, AgendaImportReport } from '@core/types/api/agenda-import';
import { countOf } from '@core/utils/text/count-of';
import { IonRadioGroup } from '@ionic/angular/ion-radio-group';
import { documentTextOutline } from 'ionicons/icons';
import { RadioDirective } from '../../lib/ui/radio.directive';
import { Api } from '../../lib/net/api';
import { Connectivity } from '../../lib/net/connectivity';
import { loader } from '../../lib/data/resource';
import { Button } from '../../lib/ui/button.directive';
import { Dialogs } from '../../lib/ui/dialogs';
import { EmptyComponent } from '../../lib/ui/empty.component';
import { ForumTimePipe } from '../../lib/ui/forum-time.pipe';
import { IconComponent } from '../../lib/ui/icon.component';
import { KeepFocusDirective } from '../../lib/ui/keep-focus.directive';
import { LinkDirective } from '../../lib/ui/link.directive';
import { PageComponent } from '../../lib/ui/page.component';
import { ProgressComponent } from '../../lib/ui/progress.component';
import { RefusedFileComponent } from '../../lib/ui/refused-file.component';
import { ImportFlow } from './import-flow.service';
import { ImportReportComponent } from './import-report.component';
import { ImportStartComponent } from './import-start.component';

const FORMAT_NAMES: Record<AgendaFormat, string> = {
  'frab-xml': 'frab, pretalx or Pentabarf XML',
  'frab-json': 'frab or pretalx JSON',
  'pretalx-json': 'pretalx JSON',
  sessionize: 'Sessionize JSON',
  icalendar: 'iCalendar',
  spreadsheet: 'Spreadsheet',
};

@Component({
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [
    Button,
    EmptyComponent,
    ForumTimePipe,
    IconComponent,
    ImportReportComponent,
    ImportStartComponent,
    RadioDirective,
    IonRadioGroup,
    KeepFocusDirective,
    LinkDirective,
    PageComponent,
    ProgressComponent,
    RefusedFileComponent,
  ],
  providers: [ImportFlow],
  templateUrl: './import-agenda.page.html',
  styles: `
    .row {
      flex-wrap: wrap;
    }
    .row-main {
      min-width: 8rem;
      overflow-wrap: anywhere;
    }
    .row ion-button {
      flex: none;
    }
    legend {
      float: left;
      font-weight: 600;
    }
    legend + * {
      clear: left;
    }
  `,
})
export class ImportAgendaPage {
  private readonly api = inject(Api);
  private readonly dialogs = inject(Dialogs);

  protected readonly flow = inject(ImportFlow);
  protected readonly online = inject(Connectivity).online;
  protected readonly sources = loader(() => this.api.call('GET /import/agenda/sources'));
  protected readonly fileIcon = documentTextOutline;
  protected readonly formatNames = FORMAT_NAMES;
  protected readonly dateOrders = [
    { value: 'dmy', label: 'Day first, then month' },
    { value: 'mdy', label: 'Month first, then day' },
  ] as const;

  /** What the main button would do, or nothing where the file changes nothing. */
  protected readonly action = computed(() => {
    const report = this.flow.report();
    if (!report) return '';
    const changes = report.changed + report.removed + report.changedSpeakers + this.flow.replacing().length;
    if (changes > 0) return `Apply ${countOf(changes + report.added, 'change')}`;
    return report.added > 0 ? `Import ${countOf(report.added, 'session')}` : '';
  });

  protected async apply({ needsConfirmation, groups, source }: AgendaImportReport): Promise<void> {
    const cancelled = countOf(groups.find(({ kind }) => kind === 'cancelled')?.count ?? 0, 'session');
    const question = {
      heading: `Cancel ${cancelled}?`,
      text: `That is most of “${source?.name}”. Everyone who bookmarked them is told. Importing the whole programme again restores them.`,
      confirm: 'Cancel them and import',
      cancel: 'Go back',
      danger: true,
    };
    if (needsConfirmation && !(await this.dialogs.confirm(question))) return;
    await this.flow.apply();
    await this.sources.reload();
  }
}
