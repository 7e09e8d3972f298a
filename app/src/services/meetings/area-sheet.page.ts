import {
  ChangeDetectionStrategy,
  Component,
  computed,
  type ElementRef,
  inject,
  input,
  signal,
  viewChild,
} from '@angular/core';
import { SECOND } from '@core/types/limits/common';
import { datesBetween } from '@core/utils/time/forum-time';
import { gridOutline, printOutline } from 'ionicons/icons';
import { filter, throttleTime } from 'rxjs';
import { CurrentForum } from '../../lib/data/current-forum';
import { forgetOnRefusal } from '../../lib/data/forget-on-refusal';
import { loader } from '../../lib/data/resource';
import { canPrint, printElement } from '../../lib/device/print';
import { TPipe } from '../../lib/i18n/t.pipe';
import { t, wording } from '../../lib/i18n/wording';
import { Api } from '../../lib/net/api';
import { Clock } from '../../lib/net/clock';
import { Socket } from '../../lib/net/socket';
import { Staleness } from '../../lib/net/staleness';
import { Button } from '../../lib/ui/button.directive';
import { EmptyComponent } from '../../lib/ui/empty.component';
import { ForumTimePipe } from '../../lib/ui/forum-time.pipe';
import { IconComponent } from '../../lib/ui/icon.component';
import { LoadStateComponent } from '../../lib/ui/load-state.component';
import { PageComponent } from '../../lib/ui/page.component';
import { SegmentsComponent } from '../../lib/ui/segments.component';

/** A busy area changes many times a second. */
const RELOAD_PAUSE = 2 * SECOND;

/** The hosts' list of one day's meetings in an area. */
@Component({
  selector: 'app-area-sheet',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [
    Button,
    EmptyComponent,
    ForumTimePipe,
    IconComponent,
    LoadStateComponent,
    PageComponent,
    SegmentsComponent,
    TPipe,
  ],
  template: `
    <app-page
      back="meetings"
      [heading]="sheet()?.name ?? ('tables.sheet' | t)"
      [eyebrow]="forum.zoneLabel()"
      [refreshes]="[source]"
    >
      @if (prints && rows().length > 0) {
        <ion-button actions fill="outline" size="small" [label]="'tables.print' | t" (click)="print()"
          ><app-icon slot="start" [icon]="icons.printOutline" /><span class="if-roomy">{{
            'tables.print' | t
          }}</span></ion-button
        >
      }
      @if (sheet(); as sheet) {
        <app-segments
          toolbar
          [label]="'myMeetings.date' | t"
          [options]="dates()"
          [value]="date() ?? sheet.date"
          (valueChange)="date.set($event)"
        />
      }
      @if (sheet(); as sheet) {
        @if (rows().length > 0) {
          <table #paper class="table">
            <caption>
              <bdi>{{ sheet.name }}</bdi>
              ·
              {{
                wording().date(sheet.date)
              }}
              ·
              {{
                forum.zoneLabel()
              }}
            </caption>
            <thead>
              <tr>
                <th scope="col">{{ 'myMeetings.time' | t }}</th>
                <th scope="col">{{ 'tables.table' | t }}</th>
                <th scope="col">{{ 'tables.names' | t }}</th>
              </tr>
            </thead>
            <tbody>
              @for (row of rows(); track row.id) {
                <tr [class.now]="row.start <= time() && row.end > time()" [class.muted]="row.end <= time()">
                  <td class="mono times">
                    {{ row.start | forumTime }}<br /><span class="muted">{{ row.end | forumTime }}</span>
                  </td>
                  <td class="mono">
                    @if (row.table) {
                      {{ wording().number(row.table) }}
                    } @else {
                      <span class="badge cue">{{ 'tables.noTable' | t }}</span>
                    }
                  </td>
                  <td class="names">
                    @for (name of row.names; track $index) {
                      <div>
                        <bdi>{{ name }}</bdi>
                      </div>
                    }
                  </td>
                </tr>
              }
            </tbody>
          </table>
          <p class="meta pad">{{ (prints ? 'tables.live' : 'tables.printInBrowser') | t }}</p>
        } @else {
          <app-empty [heading]="'tables.empty' | t" [text]="'tables.live' | t" [icon]="icons.gridOutline" />
        }
      } @else {
        <app-load-state [source]="source" />
      }
    </app-page>
  `,
  styles: `
    caption {
      display: none;
      padding-block-end: var(--s3);
      font-weight: 700;
      text-align: start;
    }
    tr {
      break-inside: avoid;
    }
    .times {
      font-size: var(--text-meta);
      white-space: nowrap;
    }
    .names {
      inline-size: 100%;
      overflow-wrap: anywhere;
    }
    .now {
      box-shadow: inset calc(3px * var(--forward)) 0 var(--go);
    }
    @media print {
      caption {
        display: table-caption;
      }
      .now {
        box-shadow: none;
      }
    }
  `,
})
export class AreaSheetPage {
  readonly id = input.required<string>();

  private readonly api = inject(Api);
  private readonly paper = viewChild<ElementRef<HTMLElement>>('paper');

  protected readonly forum = inject(CurrentForum);
  protected readonly time = inject(Clock).time;
  protected readonly wording = wording;
  protected readonly icons = { gridOutline, printOutline };
  protected readonly prints = canPrint();
  protected readonly date = signal<string | undefined>(undefined);
  protected readonly dates = computed(() => {
    const forum = this.forum.forum();
    const dates = forum ? datesBetween(forum.startDate, forum.endDate) : [];
    return dates.map((value) => ({ value, label: wording().date(value) }));
  });

  protected readonly source = loader(
    () =>
      this.api.call('GET /meeting-areas/:id/sheet', {
        params: { id: this.id() },
        query: { date: this.date() },
      }),
    {
      reloadOn: [
        inject(Staleness).suspected,
        inject(Socket)
          .on('area-sheet:changed')
          .pipe(
            filter(({ areaId }) => areaId === this.id()),
            throttleTime(RELOAD_PAUSE, undefined, { trailing: true }),
          ),
      ],
    },
  );
  protected readonly sheet = this.source.value;
  protected readonly rows = computed(() =>
    (this.sheet()?.meetings ?? []).map((row) => ({
      ...row,
      start: Date.parse(row.start),
      end: Date.parse(row.end),
      names: row.names.map((name) => name ?? t('myDay.deletedAccount')),
    })),
  );

  constructor() {
    forgetOnRefusal(this.source);
  }

  protected async print(): Promise<void> {
    const paper = this.paper();
    if (paper) await printElement(paper.nativeElement);
  }
}
