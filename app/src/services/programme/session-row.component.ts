import { booleanAttribute, ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import { sessionStatusAt } from '@core/utils/live/session-status';
import { star, starOutline } from 'ionicons/icons';
import { TPipe } from '../../lib/i18n/t.pipe';
import { t, wording } from '../../lib/i18n/wording';
import { Clock } from '../../lib/net/clock';
import { IconComponent } from '../../lib/ui/icon.component';
import { LinkDirective } from '../../lib/ui/link.directive';
import { RowDirective } from '../../lib/ui/row.directive';
import type { Session } from '../../types/agenda';
import { midnightsIn, TYPE_LABELS } from '../../utils/programme/session-labels';
import { Agenda } from './agenda.service';
import { Bookmarks } from './bookmarks.service';
import { MySeats } from './my-seats.service';
import { Starring } from './starring.service';
import { TextLangPipe } from '../../lib/data/text-lang.pipe';

/** A session in any list. Projected content is shown beside the badges. */
@Component({
  selector: 'app-session-row',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [IconComponent, LinkDirective, RowDirective, TPipe, TextLangPipe],
  styleUrl: './session-row.component.css',
  host: { class: 'row tracked', '[attr.data-status]': 'status()', '[style.--track]': 'text().colour' },
  template: `
    @let row = text();
    <div class="times mono" [style.min-width.ch]="row.timeWidth">
      <span>{{ row.start }}</span>
      <span class="end"
        ><span class="sr-only">{{ row.to }} </span>{{ row.end }}</span
      >
    </div>
    <div class="row-main">
      <a
        class="row-link row-title"
        dir="auto"
        [attr.lang]="session() | textLang: 'title'"
        [appLink]="link() ?? 'session/' + session().id"
        >{{ session().title }}</a
      >
      @if (row.speakers) {
        <span class="row-meta speakers two-lines" dir="auto">{{ row.speakers }}</span>
      }
      <span class="row-meta">{{ row.place }}</span>
      <div class="cluster badges">
        @if (status() === 'live') {
          <span class="badge live">{{ 'programme.live' | t }}</span>
        } @else if (status() === 'cancelled') {
          <span class="badge danger">{{ 'programme.cancelled' | t }}</span>
        }
        @if (changed()) {
          <span class="badge cue">{{ 'programme.changed' | t }}</span>
        }
        @if (clash() ?? clashing()) {
          <span class="badge">{{ 'programme.clash' | t }}</span>
        }
        @if (status() === 'scheduled' || status() === 'live') {
          @if (seat()?.position; as position) {
            <span class="badge cue">{{ 'seatBadge.waiting' | t: { position } }}</span>
          } @else if (seat()) {
            <span class="badge go">{{ 'seatBadge.seated' | t }}</span>
          } @else if (session().capacity) {
            <span class="badge">{{ 'seatBadge.bookable' | t }}</span>
          }
        }
        <ng-content />
      </div>
    </div>
    <button
      appRow
      type="button"
      class="plain-button icon"
      [attr.aria-label]="row.bookmark"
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
  /** Overrides the clash badge, for a list that also counts meetings. */
  readonly clash = input<boolean>();

  private readonly agenda = inject(Agenda);
  private readonly bookmarks = inject(Bookmarks);
  private readonly seats = inject(MySeats);
  private readonly time = inject(Clock).time;

  protected readonly starring = inject(Starring);
  protected readonly star = star;
  protected readonly starOutline = starOutline;

  protected readonly status = computed(() => sessionStatusAt(this.session(), this.time()));
  protected readonly starred = computed(() => this.bookmarks.has(this.session().id));
  protected readonly seat = computed(() => this.seats.bySession().get(this.session().id));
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
    const words = wording();
    const place = [
      this.dated() && words.day(session.start),
      midnightsIn(session, words.zone) > 0 && t('programme.until', { date: words.day(session.end) }),
      this.agenda.room(session.roomId)?.name,
      session.typeName ?? (session.type !== 'talk' && t(TYPE_LABELS[session.type])),
      session.track,
    ];
    return {
      start: words.time(session.start),
      end: words.time(session.end),
      // As wide as the locale's longest time, so that the titles of all rows line up.
      timeWidth: words.clockTime('22:30').length,
      to: t('programme.spokenTo'),
      bookmark: t('programme.bookmarkNamed', { title: session.title }),
      // The right-to-left mark keeps neighbouring Latin names in the line's order.
      place: place.filter(Boolean).join(words.direction === 'rtl' ? '\u200f · ' : ' · '),
      speakers: this.agenda.billing(session),
      colour: this.agenda.colourOf(session),
    };
  });
}
