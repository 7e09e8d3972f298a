import {
  ChangeDetectionStrategy,
  Component,
  computed,
  effect,
  inject,
  input,
  signal,
  untracked,
} from '@angular/core';
import type { SessionStatus, Speaker } from '@core/types/api/agenda';
import { inLiveWindow } from '@core/guards/live-window';
import { isRatable } from '@core/guards/ratable';
import { sessionStatusAt } from '@core/utils/live/session-status';
import { asWritten } from '@core/utils/i18n/own-texts';
import {
  calendarClearOutline,
  chevronForward,
  createOutline,
  locationOutline,
  playOutline,
  radioOutline,
  star,
  starOutline,
  timeOutline,
} from 'ionicons/icons';
import { TPipe } from '../../lib/i18n/t.pipe';
import { say, wording } from '../../lib/i18n/wording';
import { Navigation } from '../../lib/navigation/navigation';
import { Clock } from '../../lib/net/clock';
import { Credentials } from '../../lib/net/credentials';
import { CurrentForum } from '../../lib/data/current-forum';
import { inFront } from '../../lib/device/resumed';
import { AvatarComponent } from '../../lib/ui/avatar.component';
import { Button } from '../../lib/ui/button.directive';
import { EmptyComponent } from '../../lib/ui/empty.component';
import { ForumTimePipe } from '../../lib/ui/forum-time.pipe';
import { IconComponent } from '../../lib/ui/icon.component';
import { LinkDirective } from '../../lib/ui/link.directive';
import { LoadStateComponent } from '../../lib/ui/load-state.component';
import { PageComponent } from '../../lib/ui/page.component';
import { RichTextComponent } from '../../lib/ui/rich-text.component';
import type { Session } from '../../types/agenda';
import { changesSince } from '../../utils/programme/session-changes';
import { affiliation, midnightsIn, TYPE_LABELS } from '../../utils/programme/session-labels';
import { SessionRatingComponent } from '../insights/session-rating.component';
import { LiveLinksComponent } from '../live-session/live-links.component';
import { Agenda } from '../programme/agenda.service';
import { Bookmarks } from '../programme/bookmarks.service';
import { Starring } from '../programme/starring.service';
import { MySeats } from '../programme/my-seats.service';
import { SeatComponent } from '../seats/seat.component';
import { TextLangPipe } from '../../lib/data/text-lang.pipe';
import { AudienceBadgeComponent } from '../groups/audience-badge.component';
import type { PlainKey } from '@core/types/messages/phrase';
import { watchLink } from '../../utils/programme/watch-link';
import { SessionMaterialsComponent } from './session-materials.component';
import { SessionMaterials } from './session-materials.service';
import { PresentersComponent } from '../partners/presenters.component';

@Component({
  selector: 'app-session',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [
    PresentersComponent,
    AudienceBadgeComponent,
    AvatarComponent,
    Button,
    EmptyComponent,
    ForumTimePipe,
    IconComponent,
    LinkDirective,
    LiveLinksComponent,
    LoadStateComponent,
    PageComponent,
    RichTextComponent,
    SessionMaterialsComponent,
    SeatComponent,
    SessionRatingComponent,
    TPipe,
    TextLangPipe,
  ],
  templateUrl: './session.page.html',
  styleUrl: './session.page.css',
})
export class SessionPage {
  readonly id = input.required<string>();

  protected readonly agenda = inject(Agenda);
  protected readonly bookmarks = inject(Bookmarks);
  protected readonly materials = inject(SessionMaterials);
  protected readonly seats = inject(MySeats);
  protected readonly starring = inject(Starring);
  protected readonly forum = inject(CurrentForum);
  protected readonly isOrganiser = inject(Credentials).isOrganiser;
  protected readonly descriptions = this.agenda.descriptions();
  private readonly time = inject(Clock).time;
  private readonly visible = signal(true);
  private readonly inFront = inFront();
  /** Kept from before this screen marked the session as seen, so that what changed stays readable. */
  private readonly seenBefore = signal<string | undefined>(undefined);

  protected readonly icons = {
    calendarClearOutline,
    chevronForward,
    createOutline,
    locationOutline,
    playOutline,
    radioOutline,
    star,
    starOutline,
    timeOutline,
  };
  protected readonly typeLabels = TYPE_LABELS;
  protected readonly watchLink = watchLink;
  protected readonly affiliation = affiliation;
  protected readonly session = inject(Navigation).keptWhileClosing(this.id, () =>
    this.agenda.session(this.id()),
  );

  protected readonly people = computed((): { heading: PlainKey; people: Speaker[] }[] => {
    const { speakers, chairs } = this.agenda.peopleOf(this.session() ?? { speakerIds: [] });
    return [
      { heading: chairs.length === 1 ? 'programme.chair' : 'programme.chairs', people: chairs },
      { heading: speakers.length === 1 ? 'programme.speaker' : 'programme.speakers', people: speakers },
    ];
  });

  constructor() {
    effect(() => {
      const session = this.session();
      if (!session || !this.visible() || !this.inFront() || !this.bookmarks.isChanged(session)) return;
      untracked(() => {
        this.seenBefore.update((seen) => seen ?? this.bookmarks.seenVersion(session.id));
        this.bookmarks.markSeen(session);
      });
    });
  }

  ionViewWillEnter(): void {
    this.visible.set(true);
  }

  ionViewDidLeave(): void {
    this.visible.set(false);
  }

  protected status(session: Session): SessionStatus {
    return sessionStatusAt(session, this.time());
  }

  protected joinable(session: Session): boolean {
    return inLiveWindow(session, this.time());
  }

  protected ratable(session: Session): boolean {
    return isRatable(session, this.time());
  }

  protected when(session: Session): { span: string; length: string } {
    const { start, end } = session;
    const words = wording();
    const until = midnightsIn(session, words.zone) > 0 ? ` – ${words.moment(end)}` : `–${words.time(end)}`;
    return { span: words.moment(start) + until, length: words.duration(end - start) };
  }

  protected changes(session: Session): string[] {
    const seen = this.seenBefore();
    // Edits are recorded in the forum's first language.
    const room = this.agenda.roomSource.written().get(session.roomId ?? '');
    return seen ? changesSince(asWritten(session), seen, room?.name ?? null, this.forum.zone()).map(say) : [];
  }
}
