import {
  afterNextRender,
  ChangeDetectionStrategy,
  Component,
  computed,
  inject,
  Injector,
  input,
  linkedSignal,
  signal,
  untracked,
  viewChild,
} from '@angular/core';
import { Router } from '@angular/router';
import { SESSION_TYPES } from '@core/types/limits/agenda';
import { calendarClearOutline, close, searchOutline, star, starOutline } from 'ionicons/icons';
import { TPipe } from '../../lib/i18n/t.pipe';
import { t, wording } from '../../lib/i18n/wording';
import { Clock } from '../../lib/net/clock';
import { Credentials } from '../../lib/net/credentials';
import { CurrentForum } from '../../lib/data/current-forum';
import { FirstScreen } from '../../lib/startup/first-screen';
import { EmptyComponent } from '../../lib/ui/empty.component';
import { IconComponent } from '../../lib/ui/icon.component';
import { IonicFrame } from '../../lib/ui/ionic-frame';
import { LinkDirective } from '../../lib/ui/link.directive';
import { LoadStateComponent } from '../../lib/ui/load-state.component';
import { PageComponent } from '../../lib/ui/page.component';
import { SearchComponent } from '../../lib/ui/search.component';
import { SegmentsComponent } from '../../lib/ui/segments.component';
import { type ListPlace, VirtualListComponent } from '../../lib/ui/virtual-list.component';
import type { AgendaItem, ResultItem, Session } from '../../types/agenda';
import { agendaItems, indexOfNow } from '../../utils/programme/agenda-days';
import { TYPE_LABELS } from '../../utils/programme/session-labels';
import { MyDayComponent } from '../meetings/my-day.component';
import { NotificationNudgeComponent } from '../push/notification-nudge.component';
import { AgendaDays } from '../programme/agenda-days.service';
import { Agenda } from '../programme/agenda.service';
import { Bookmarks } from '../programme/bookmarks.service';
import { LostBookmarksComponent } from './lost-bookmarks.component';
import { MovedBookmarksComponent } from './moved-bookmarks.component';
import { SessionRowComponent } from '../programme/session-row.component';
import { SessionSearch } from '../programme/session-search.service';
import { TimeStripComponent } from '../programme/time-strip.component';
import { Sync } from '../../lib/data/sync';
import { resultItems } from '../../utils/programme/search-results';
import type { PlainKey } from '@core/types/messages/phrase';

@Component({
  selector: 'app-agenda',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [
    EmptyComponent,
    IconComponent,
    LinkDirective,
    LoadStateComponent,
    LostBookmarksComponent,
    MovedBookmarksComponent,
    MyDayComponent,
    NotificationNudgeComponent,
    PageComponent,
    SearchComponent,
    SegmentsComponent,
    SessionRowComponent,
    TPipe,
    TimeStripComponent,
    VirtualListComponent,
  ],
  templateUrl: './agenda.page.html',
  styleUrl: './agenda.page.css',
})
export class AgendaPage {
  /** `?mine=1` opens My agenda. */
  readonly mine = input<string>();

  protected readonly agenda = inject(Agenda);
  protected readonly days = inject(AgendaDays);
  protected readonly forum = inject(CurrentForum);
  protected readonly isOrganiser = inject(Credentials).isOrganiser;
  private readonly bookmarks = inject(Bookmarks);
  private readonly search = inject(SessionSearch);
  private readonly clock = inject(Clock);
  private readonly router = inject(Router);
  private readonly injector = inject(Injector);
  private readonly list = viewChild(VirtualListComponent);
  private readonly myDay = viewChild<{ planned(): boolean }>('myDay');

  protected readonly icons = { calendarClearOutline, close, searchOutline, star, starOutline };
  protected readonly label = (key: PlainKey): string => t(key);
  protected readonly settled = signal(false);

  protected readonly chosenDay = signal('');
  protected readonly day = computed(() => this.days.orOpening(this.chosenDay()));
  protected readonly onlyMine = linkedSignal<string | undefined, boolean>({
    source: this.mine,
    // The tab's own button comes back without the parameter, and must not switch the filter off.
    computation: (mine, previous) => mine === '1' || (previous?.value ?? false),
  });
  /** Tracks have other names in another language, so a switch clears the choice. */
  protected readonly track = linkedSignal({ source: inject(Sync).textLocale, computation: () => '' });
  protected readonly type = signal('');
  protected readonly ionicReady = inject(IonicFrame).ready;
  protected readonly searching = signal(false);
  protected readonly query = signal('');
  protected readonly allDays = computed(() => this.query().trim() !== '');
  protected readonly narrowed = computed(() => this.track() !== '' || this.type() !== '' || this.allDays());
  private readonly found = computed(() => (this.allDays() ? this.search.ranked(this.query()) : undefined));
  /** Whether any session matches the words, though a filter may hide it. */
  protected readonly anyFound = computed(() => Object.values(this.found() ?? {}).flat().length > 0);
  protected readonly myDayShown = computed(
    () => this.onlyMine() && !this.narrowed() && this.agenda.ready() && !!this.myDay()?.planned(),
  );
  /** Sorted for the reader's language after the first screen, because `Intl.Collator` is slow to set up. */
  protected readonly tracks = computed(() =>
    this.settled() ? [...this.agenda.tracks()].sort(wording().compare) : this.agenda.tracks(),
  );
  /** The plain types in use, and then the organisers' own. */
  protected readonly types = computed(() => {
    const names = new Map(this.agenda.sessions().map((each) => [each.ownTypeId ?? each.type, each.typeName]));
    return [
      ...SESSION_TYPES.filter((type) => names.has(type)).map((type) => ({
        value: type,
        label: t(TYPE_LABELS[type]),
      })),
      ...[...names].flatMap(([value, label]) => (label ? { value, label } : [])),
    ];
  });

  protected readonly items = computed((): ResultItem[] => {
    const [track, type, onlyMine] = [this.track(), this.type(), this.onlyMine()];
    const passes = (session: Session): boolean =>
      (!track || session.track === track) &&
      (!type || (session.ownTypeId ?? session.type) === type) &&
      (!onlyMine || this.bookmarks.has(session.id));
    const found = this.found();
    if (found)
      return resultItems({
        inTitle: found.inTitle.filter(passes),
        inDetails: found.inDetails.filter(passes),
        inDescription: found.inDescription.filter(passes),
      });
    const { sessions = [], continuing = [] } = this.days.byDate().get(this.day()) ?? {};
    return agendaItems({ sessions: sessions.filter(passes), continuing: continuing.filter(passes) });
  });
  protected readonly count = computed(() => this.items().filter(({ header }) => !header).length);

  private readonly jumps = signal(0);
  /** The scroll position when search was opened. Changing the day or a filter resets it. */
  private readonly beforeSearch = linkedSignal<unknown, ListPlace | undefined>({
    source: () => [this.jumps(), this.day(), this.track(), this.type(), this.onlyMine()],
    computation: () => undefined,
  });
  private readonly isEmpty = computed(() => this.items().length === 0);
  /** Today's list opens at the current time, others at the top. A refresh or a bookmark does not scroll. */
  protected readonly jump = computed((): ListPlace => {
    for (const choice of [this.jumps, this.isEmpty, this.track, this.type, this.onlyMine, this.query])
      choice();
    if (this.allDays()) return { index: 0 };
    const atNow = this.day() === untracked(this.days.current);
    const index = atNow ? indexOfNow(untracked(this.items) as AgendaItem[], this.clock.now()) : 0;
    return { ...(untracked(this.beforeSearch) ?? { index }) };
  });

  constructor() {
    void inject(FirstScreen).shown.then(() => this.settled.set(true));
  }

  protected jumpToNow(): void {
    this.closeSearch();
    this.chosenDay.set(this.days.current());
    this.jumps.update((count) => count + 1);
  }

  protected toggleMine(): void {
    this.onlyMine.update((on) => !on);
    if (this.mine()) void this.router.navigate(['/agenda'], { replaceUrl: true });
  }

  protected openSearch(): void {
    this.beforeSearch.set(this.list()?.place());
    this.searching.set(true);
    afterNextRender(() => setTimeout(() => this.search.prepare()), { injector: this.injector });
  }

  protected closeSearch(): void {
    this.searching.set(false);
    this.query.set('');
  }

  protected clearFilters(): void {
    this.track.set('');
    this.type.set('');
    if (this.onlyMine() && this.allDays()) this.toggleMine();
  }
}
