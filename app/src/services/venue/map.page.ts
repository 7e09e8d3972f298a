import {
  ChangeDetectionStrategy,
  Component,
  computed,
  effect,
  type ElementRef,
  inject,
  input,
  linkedSignal,
  viewChild,
} from '@angular/core';
import { close, mapOutline } from 'ionicons/icons';
import { TPipe } from '../../lib/i18n/t.pipe';
import { Clock } from '../../lib/net/clock';
import { CurrentForum } from '../../lib/data/current-forum';
import { Button } from '../../lib/ui/button.directive';
import { EmptyComponent } from '../../lib/ui/empty.component';
import { ForumTimePipe } from '../../lib/ui/forum-time.pipe';
import { IconComponent } from '../../lib/ui/icon.component';
import { LoadStateComponent } from '../../lib/ui/load-state.component';
import { PageComponent } from '../../lib/ui/page.component';
import { SegmentsComponent } from '../../lib/ui/segments.component';
import { ZoomButtonsComponent } from '../../lib/ui/zoom-buttons.component';
import type { Session } from '../../types/agenda';
import { Agenda } from '../programme/agenda.service';
import { FloorPlanComponent } from './floor-plan.component';
import { RoomSessionsComponent } from './room-sessions.component';
import { Venue } from './venue.service';
import { PartnerRowComponent } from '../partners/partner-row.component';
import { Booths } from './booths.service';

@Component({
  selector: 'app-map',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [
    PartnerRowComponent,
    Button,
    EmptyComponent,
    FloorPlanComponent,
    ForumTimePipe,
    IconComponent,
    LoadStateComponent,
    PageComponent,
    RoomSessionsComponent,
    SegmentsComponent,
    TPipe,
    ZoomButtonsComponent,
  ],
  templateUrl: './map.page.html',
  styleUrl: './plan-layout.css',
})
export class MapPage {
  /** The room to highlight. */
  readonly room = input<string>();
  /** The partner whose booth to highlight. */
  readonly booth = input<string>();

  private readonly time = inject(Clock).time;
  private readonly allBooths = inject(Booths).all;
  private readonly panel = viewChild<ElementRef<HTMLElement>>('panel');

  protected readonly plan = viewChild(FloorPlanComponent);
  protected readonly agenda = inject(Agenda);
  protected readonly venue = inject(Venue);
  protected readonly zoneLabel = inject(CurrentForum).zoneLabel;
  protected readonly icons = { close, mapOutline };

  protected readonly floors = computed(() => this.venue.floors().filter(({ imageUrl }) => imageUrl));
  protected readonly options = computed(() =>
    this.floors().map(({ id, name }) => ({ value: id, label: name })),
  );
  protected readonly chosenId = linkedSignal(() => this.room() ?? this.booth());
  protected readonly chosen = computed(() => this.agenda.room(this.chosenId() ?? null));
  private readonly openingFloorId = computed(
    () =>
      (this.agenda.room(this.room() ?? null) ?? this.allBooths().find(({ id }) => id === this.booth()))
        ?.floorId,
  );
  private readonly floorId = linkedSignal(() => this.openingFloorId());
  /** None while the chosen room is on no floor, since any plan would mislead. */
  protected readonly floor = computed(() =>
    this.chosen()?.floorId === null
      ? undefined
      : (this.floors().find(({ id }) => id === this.floorId()) ?? this.floors()[0]),
  );

  protected readonly sessionsByRoom = computed(() => {
    const byRoom = new Map<string | null, Session[]>(this.agenda.rooms().map(({ id }) => [id, []]));
    for (const session of this.agenda.sessions())
      if (!session.cancelled) byRoom.get(session.roomId)?.push(session);
    return byRoom;
  });
  /** This floor's rooms, each with what is on or comes next. */
  protected readonly rooms = computed(() =>
    this.agenda
      .rooms()
      .filter(({ floorId }) => floorId === this.floor()?.id)
      .map((room) => {
        const session = this.sessionsByRoom()
          .get(room.id)
          ?.find(({ end }) => end > this.time());
        return { ...room, session, live: session !== undefined && session.start <= this.time() };
      }),
  );
  protected readonly booths = computed(() =>
    this.allBooths().filter(({ floorId }) => floorId === this.floor()?.id),
  );
  protected readonly chosenBooth = computed(() => this.booths().find(({ id }) => id === this.chosenId()));
  protected readonly pins = computed(() => [...this.rooms(), ...this.booths()]);
  protected readonly liveRoomIds = computed(
    () => new Set(this.rooms().flatMap(({ id, live }) => (live ? id : []))),
  );

  constructor() {
    effect(() => {
      this.chosenId();
      this.panel()?.nativeElement.scrollTo(0, 0);
    });
  }

  protected showFloor(id: string): void {
    this.floorId.set(id);
    this.chosenId.set(undefined);
  }
}
