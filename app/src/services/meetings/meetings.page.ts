import {
  ChangeDetectionStrategy,
  Component,
  computed,
  effect,
  inject,
  signal,
  untracked,
} from '@angular/core';
import type { PlainKey } from '@core/types/messages/phrase';
import { appLinks } from '@core/utils/access/app-links';
import { cafeOutline, todayOutline } from 'ionicons/icons';
import { TPipe } from '../../lib/i18n/t.pipe';
import { Clock } from '../../lib/net/clock';
import { Connectivity } from '../../lib/net/connectivity';
import { CurrentForum } from '../../lib/data/current-forum';
import { Button } from '../../lib/ui/button.directive';
import { EmptyComponent } from '../../lib/ui/empty.component';
import { IconComponent } from '../../lib/ui/icon.component';
import { LinkDirective } from '../../lib/ui/link.directive';
import { LoadStateComponent } from '../../lib/ui/load-state.component';
import { PageComponent } from '../../lib/ui/page.component';
import { RowDirective } from '../../lib/ui/row.directive';
import { SteadyPipe } from '../../lib/ui/steady-list';
import type { Meeting } from '../../types/meeting';
import { MeetingCardComponent } from './meeting-card.component';
import { meetingLinks, MeetingLinksComponent } from './meeting-links.component';
import { Meetings } from './meetings.service';

const PAGE = 15;

interface Section {
  heading: PlainKey;
  all: Meeting[];
  /** Shown when the section is empty. Without it, an empty section is hidden. */
  none?: PlainKey;
}

@Component({
  selector: 'app-meetings-page',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [
    Button,
    EmptyComponent,
    IconComponent,
    LinkDirective,
    LoadStateComponent,
    MeetingCardComponent,
    MeetingLinksComponent,
    PageComponent,
    RowDirective,
    SteadyPipe,
    TPipe,
  ],
  host: { '(document:visibilitychange)': 'followVisibility()' },
  templateUrl: './meetings.page.html',
})
export class MeetingsPage {
  private readonly time = inject(Clock).time;
  private readonly onScreen = signal(false);
  private readonly inForeground = signal(!document.hidden);
  private readonly pages = signal<Record<string, number>>({});

  protected readonly meetings = inject(Meetings);
  protected readonly links = meetingLinks();
  protected readonly online = inject(Connectivity).online;
  protected readonly zoneLabel = inject(CurrentForum).zoneLabel;
  protected readonly dayIcon = todayOutline;
  protected readonly icon = cafeOutline;
  protected readonly myDay = appLinks.myAgenda();
  /** What was unseen during this visit, which stays marked until the user leaves. */
  protected readonly fresh = signal<ReadonlySet<string>>(new Set());

  protected readonly sections = computed(() => {
    const { incoming, upcoming, sent, past } = this.meetings.groups();
    const justOff = ({ id, end }: Meeting): boolean => this.fresh().has(id) && end > this.time();
    const sections: Section[] = [
      {
        heading: 'myMeetings.calledOff',
        all: past.filter((meeting) => justOff(meeting) && !meeting.leavesStanding),
      },
      {
        heading: 'myMeetings.notMoved',
        all: past.filter((meeting) => justOff(meeting) && meeting.leavesStanding),
      },
      { heading: 'myMeetings.incoming', all: incoming, none: 'people.nobodyWaiting' },
      { heading: 'myMeetings.upcoming', all: upcoming, none: 'myMeetings.noUpcoming' },
      { heading: 'myMeetings.sent', all: sent },
      { heading: 'myMeetings.past', all: past.filter((meeting) => !justOff(meeting)) },
    ];
    return sections.map((section) => ({
      ...section,
      shown: section.all.slice(0, PAGE * (this.pages()[section.heading] ?? 1)),
    }));
  });

  private readonly unseen = computed(() => this.meetings.all().filter(({ unseen }) => unseen));
  private readonly lastUnseen = computed(() =>
    this.unseen().reduce((last, { updatedAt }) => (updatedAt > last ? updatedAt : last), ''),
  );

  constructor() {
    effect(() => {
      const ids = this.onScreen() ? this.unseen().map(({ id }) => id) : [];
      if (ids.length > 0) this.fresh.update((fresh) => new Set([...fresh, ...ids]));
    });
    effect(() => {
      const upTo = this.lastUnseen();
      const looking = this.onScreen() && this.inForeground() && this.online();
      if (upTo && looking) untracked(() => void this.meetings.markSeen(upTo));
    });
  }

  ionViewWillEnter(): void {
    this.onScreen.set(true);
    this.links.reload();
  }

  ionViewDidLeave(): void {
    this.onScreen.set(false);
    this.fresh.set(new Set());
  }

  protected followVisibility(): void {
    this.inForeground.set(!document.hidden);
  }

  protected showMore(heading: string): void {
    this.pages.update((pages) => ({ ...pages, [heading]: (pages[heading] ?? 1) + 1 }));
  }
}
