import { ChangeDetectionStrategy, Component, computed, inject, signal } from '@angular/core';
import { flagOutline } from 'ionicons/icons';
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

type Shown = 'open' | 'handled';

@Component({
  selector: 'app-reports-page',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [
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
  ],
  template: `
    <app-page appKeepFocus heading="Reported people" wide [refreshes]="[reports.list]">
      <app-segments toolbar label="Reports" [options]="options()" [(value)]="shown" />
      @if (!reports.list.value()) {
        <app-load-state [source]="reports.list" />
      } @else if (shown() === 'open') {
        @for (open of reports.open() | steady; track open.id) {
          <app-report-case [appRow]="open" data-landing [of]="open" />
        } @empty {
          <app-empty
            data-landing
            heading="Nothing to review"
            text="When a participant reports someone, it shows here and you get a push. Reports about you go to the other organisers alone, so have at least two."
            [icon]="icon"
          />
        }
      } @else {
        @for (report of reports.handled(); track report.id) {
          <a class="row" [appLink]="'desk?person=' + report.reported.deskId">
            <span class="row-main">
              <span class="row-title">{{ report.reported.displayName }}</span>
              <span>{{ reasons[report.reason] }}{{ report.note ? ': ' + report.note : '' }}</span>
              <span class="row-meta"
                >Closed {{ report.handledAt ?? report.createdAt | forumTime: 'zoned' }}</span
              >
            </span>
            <span class="badge" [class.danger]="report.outcome === 'suspended'">
              {{ report.outcome && outcomes[report.outcome] }}
            </span>
          </a>
        } @empty {
          <app-empty heading="None handled yet" text="Reports that were closed stay here." [icon]="icon" />
        }
      }
    </app-page>
  `,
})
export class ReportsPage {
  protected readonly reports = inject(Reports);
  protected readonly shown = signal<Shown>('open');
  protected readonly options = computed<Segment<Shown>[]>(() => [
    { value: 'open', label: 'Open', count: this.reports.open().length },
    { value: 'handled', label: 'Handled' },
  ]);
  protected readonly icon = flagOutline;
  protected readonly reasons = REPORT_REASONS;
  protected readonly outcomes = REPORT_OUTCOMES;
}
