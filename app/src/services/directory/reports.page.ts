import { ChangeDetectionStrategy, Component, computed, inject, signal } from '@angular/core';
import { flagOutline } from 'ionicons/icons';
import { TPipe } from '../../lib/i18n/t.pipe';
import { t } from '../../lib/i18n/wording';
import { EmptyComponent } from '../../lib/ui/empty.component';
import { ForumTimePipe } from '../../lib/ui/forum-time.pipe';
import { KeepFocusDirective } from '../../lib/ui/keep-focus.directive';
import { LinkDirective } from '../../lib/ui/link.directive';
import { LoadStateComponent } from '../../lib/ui/load-state.component';
import { PageComponent } from '../../lib/ui/page.component';
import { RowDirective } from '../../lib/ui/row.directive';
import { SegmentsComponent, type Segment } from '../../lib/ui/segments.component';
import { SteadyPipe } from '../../lib/ui/steady-list';
import { REPORT_OUTCOMES, REPORT_REASONS } from '../../utils/directory/report-labels';
import { ReportCaseComponent } from './report-case.component';
import { Reports } from './reports.service';
import { PersonNamePipe } from '../../lib/i18n/person-name';

type Shown = 'open' | 'handled';

@Component({
  selector: 'app-reports-page',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [
    PersonNamePipe,
    EmptyComponent,
    ForumTimePipe,
    KeepFocusDirective,
    LinkDirective,
    LoadStateComponent,
    PageComponent,
    ReportCaseComponent,
    RowDirective,
    SegmentsComponent,
    SteadyPipe,
    TPipe,
  ],
  template: `
    <app-page appKeepFocus [heading]="'personReports.title' | t" wide [refreshes]="[reports.list]">
      <app-segments toolbar [label]="'personReports.reports' | t" [options]="options()" [(value)]="shown" />
      @if (!reports.list.value()) {
        <app-load-state [source]="reports.list" />
      } @else if (shown() === 'open') {
        @for (open of reports.open() | steady; track open.id) {
          <app-report-case [appRow]="open" data-landing [of]="open" />
        } @empty {
          <app-empty
            data-landing
            [heading]="'personReports.none' | t"
            [text]="'personReports.noneText' | t"
            [icon]="icon"
          />
        }
      } @else {
        @for (report of reports.handled(); track report.id) {
          <a class="row" [appLink]="'desk?person=' + report.reported.deskId">
            <span class="row-main">
              <span class="row-title"
                ><bdi>{{ report.reported.displayName | personName }}</bdi></span
              >
              @let reason = reasons[report.reason] | t;
              <span>{{
                report.note ? ('personReports.reasonWithNote' | t: { reason, note: report.note }) : reason
              }}</span>
              <span class="row-meta">{{
                'personReports.closedAt'
                  | t: { moment: report.handledAt ?? report.createdAt | forumTime: 'zoned' }
              }}</span>
            </span>
            <span class="badge" [class.danger]="report.outcome === 'suspended'">
              {{ report.outcome && (outcomes[report.outcome] | t) }}
            </span>
          </a>
        } @empty {
          <app-empty
            [heading]="'personReports.noneHandled' | t"
            [text]="'personReports.noneHandledText' | t"
            [icon]="icon"
          />
        }
      }
    </app-page>
  `,
})
export class ReportsPage {
  protected readonly reports = inject(Reports);
  protected readonly shown = signal<Shown>('open');
  protected readonly options = computed<Segment<Shown>[]>(() => [
    { value: 'open', label: t('personReports.open'), count: this.reports.open().length },
    { value: 'handled', label: t('personReports.handled') },
  ]);
  protected readonly icon = flagOutline;
  protected readonly reasons = REPORT_REASONS;
  protected readonly outcomes = REPORT_OUTCOMES;
}
