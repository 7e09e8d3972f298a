import { booleanAttribute, ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import { dateLabel, wallTime } from '@core/utils/time/forum-time';
import { sessionStatusAt } from '@core/utils/live/session-status';
import { star, starOutline } from 'ionicons/icons';
import { Clock } from '../../lib/net/clock';
import { CurrentForum } from '../../lib/data/current-forum';
import { IconComponent } from '../../lib/ui/icon.component';
import { LinkDirective } from '../../lib/ui/link.directive';
import { RowDirective } from '../../lib/ui/row.directive';
import type { Session } from '../../types/agenda';
import { midnightsIn, TYPE_LABELS } from '../../utils/programme/session-labels';
import { Agenda } from './agenda.service';
import { Bookmarks } from './bookmarks.service';
import { Starring } from './starring.service';

/** A session in any list. Its content joins the badges. */
@Component({
  selector: 'app-session-row',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [IconComponent, LinkDirective, RowDirective],
  styleUrl: './session-row.component.css',
  host: { class: 'row tracked', '[attr.data-status]': 'status()', '[style.--track]': 'text().colour' },
  template: `
    @let row = text();
    <div class="times mono">
      <span>{{ row.start }}</span>
      <span class="end"><span class="sr-only">to </span>{{ row.end }}</span>
    </div>
    <div class="row-main">
      <a class="row-link row-title" dir="auto" [appLink]="link() ?? 'session/' + session().id">{{
        session().title
      }}</a>
      @if (row.speakers) {
        <span class="row-meta speakers two-lines">{{ row.speakers }}</span>
      }
      <span class="row-meta">{{ row.place }}</span>
      <div class="cluster badges">
        @if (status() === 'live') {
          <span class="badge live">Live</span>
        } @else if (status() === 'cancelled') {
          <span class="badge danger">Cancelled</span>
        }
        @if (changed()) {
          <span class="badge cue">Changed</span>
        }
        @if (clash() ?? clashing()) {
          <span class="badge">Clash</span>
        }
        <ng-content />
      </div>
    </div>
    <button
      appRow
      type="button"
      class="plain-button icon"
      [attr.aria-label]="'Bookmark ' + session().title"
      [attr.aria-pressed]="starred()"
      (click)="starring.toggle(session())"
    >
      <app-icon [icon]="starred() ? star : starOutline" />
    </button>
    @if (status() === 'live') {
      <i class="elapsed" [style.width.%]="elapsed()"></i>
    }
  `,
})
export class SessionRowComponent {
  readonly session = input.required<Session>();
  /** Names the day, for lists that span several. */
  readonly dated = input(false, { transform: booleanAttribute });
  /** Where a tap leads; by default to the session's detail. */
  readonly link = input<string>();
  /** Whether it clashes, where the list knows of more than bookmarks. */
  readonly clash = input<boolean>();

  private readonly agenda = inject(Agenda);
  private readonly bookmarks = inject(Bookmarks);
  private readonly time = inject(Clock).time;
  private readonly zone = inject(CurrentForum).zone;
  protected readonly starring = inject(Starring);
  protected readonly star = star;
  protected readonly starOutline = starOutline;

  protected readonly status = computed(() => sessionStatusAt(this.session(), this.time()));
  protected readonly starred = computed(() => this.bookmarks.has(this.session().id));
  protected readonly changed = computed(() => this.bookmarks.isChanged(this.session()));
  protected readonly clashing = computed(
    () =>
      this.starred() && this.status() !== 'ended' && this.bookmarks.clashesWith(this.session()).length > 0,
  );
  protected readonly elapsed = computed(() => {
    const { start, end } = this.session();
    return (100 * (this.time() - start)) / (end - start);
  });
  protected readonly text = computed(() => {
    const session = this.session();
    const start = wallTime(session.start, this.zone());
    const end = wallTime(session.end, this.zone());
    const overnight = midnightsIn(session, this.zone()) > 0;
    const place = [
      this.dated() && dateLabel(start.date),
      overnight && `Until ${dateLabel(end.date)}`,
      this.agenda.room(session.roomId)?.name,
      session.type !== 'talk' && TYPE_LABELS[session.type],
      session.track,
    ];
    return {
      start: start.time,
      end: end.time,
      place: place.filter(Boolean).join(' · '),
      speakers: this.agenda.speakerNames(session),
      colour: this.agenda.colourOf(session),
    };
  });
}
