import { ChangeDetectionStrategy, Component, computed, effect, inject, input } from '@angular/core';
import { TPipe } from '../../lib/i18n/t.pipe';
import { Clock } from '../../lib/net/clock';
import { Connectivity } from '../../lib/net/connectivity';
import { Credentials } from '../../lib/net/credentials';
import { Button } from '../../lib/ui/button.directive';
import { LinkDirective } from '../../lib/ui/link.directive';
import { RowDirective } from '../../lib/ui/row.directive';
import type { Session } from '../../types/agenda';
import { MySeats } from '../programme/my-seats.service';
import { Reservations } from './reservations.service';
import { SeatCounts } from './seat-counts.service';

/** The seats of one session: how many are left, the user's own, and the next step. */
@Component({
  selector: 'app-seat',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [Button, LinkDirective, RowDirective, TPipe],
  templateUrl: './seat.component.html',
  styles: `
    ion-button {
      flex: 1 1 auto;
    }
    section {
      border-bottom: 1px solid var(--rule);
    }
  `,
})
export class SeatComponent {
  readonly session = input.required<Session>();

  private readonly clock = inject(Clock);
  private readonly counts = inject(SeatCounts);
  private readonly mine = inject(MySeats);
  private readonly id = computed(() => this.session().id);
  protected readonly reservations = inject(Reservations);
  protected readonly online = inject(Connectivity).online;
  protected readonly isOrganiser = inject(Credentials).isOrganiser;

  protected readonly seat = computed(() => this.mine.bySession().get(this.id()));
  protected readonly ended = computed(() => this.session().end <= this.clock.time());
  protected readonly open = computed(() => !this.ended() && !this.session().cancelled);
  protected readonly count = computed(() => {
    const [count, { capacity }] = [this.counts.of(this.id()), this.session()];
    if (!count || !capacity) return undefined;
    return { ...count, capacity, free: Math.max(0, capacity - count.taken) };
  });
  /** Checked each second, because people wait for this moment. */
  protected readonly opensAt = computed(() => {
    const at = Date.parse(this.session().bookingOpensAt ?? '');
    if (!(at > this.clock.now())) return undefined;
    this.clock.second();
    return at;
  });
  protected readonly clashes = computed(() =>
    this.seat() && this.open() ? this.reservations.clashesWith(this.session()).map(({ title }) => title) : [],
  );

  constructor() {
    effect((onCleanup) => onCleanup(this.counts.watch(this.id())));
  }
}
