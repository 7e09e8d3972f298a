import { inject, Injectable, signal } from '@angular/core';
import type { Seat } from '@core/types/api/seats';
import { overlaps } from '@core/utils/time/intervals';
import { t } from '../../lib/i18n/wording';
import { Api } from '../../lib/net/api';
import { hasCode } from '../../lib/net/api-error';
import { Socket } from '../../lib/net/socket';
import { Announcer } from '../../lib/ui/announcer';
import { Dialogs } from '../../lib/ui/dialogs';
import type { Session } from '../../types/agenda';
import { Agenda } from '../programme/agenda.service';
import { MySeats } from '../programme/my-seats.service';
import { Reminders } from '../reminders/reminders.service';

/** Reserving and giving up seats. Only the server can promise a seat, so nothing here is queued. */
@Injectable({ providedIn: 'root' })
export class Reservations {
  private readonly api = inject(Api);
  private readonly agenda = inject(Agenda);
  private readonly announcer = inject(Announcer);
  private readonly dialogs = inject(Dialogs);
  private readonly mine = inject(MySeats);
  private readonly reminders = inject(Reminders);
  private readonly working = signal<readonly string[]>([]);

  constructor() {
    inject(Socket)
      .on('seat:placed')
      .subscribe((seat) => {
        if (this.isBusy(seat.sessionId)) return;
        const known = this.mine.bySession().get(seat.sessionId);
        // The event may be older than the user's last action, so only a place is taken from it.
        if (known?.state !== seat.state) void this.mine.source.reload();
        else if (known.position !== seat.position) this.show(seat.sessionId, seat);
      });
  }

  isBusy(sessionId: string): boolean {
    return this.working().includes(sessionId);
  }

  /** The other sessions at the same time in which the user is seated. */
  clashesWith(session: Session): Session[] {
    return this.mine
      .sessions()
      .filter((other) => other.id !== session.id && !other.cancelled && overlaps(other, session));
  }

  /** Reserves a seat or joins the waiting list. If the seat would overlap another, it offers to swap. */
  reserve(session: Session): Promise<void> {
    return this.change(session, async () => {
      const seat = await this.ask(session, []).catch((error: unknown) => this.offerSwap(session, error));
      if (!seat) return;
      this.show(session.id, seat);
      this.announcer.say(seat.position ? t('seats.waiting', { position: seat.position }) : t('seats.seated'));
      void this.reminders.ask();
    });
  }

  async giveUp(session: Session): Promise<void> {
    const seated = this.mine.bySession().get(session.id)?.state === 'seated';
    const sure = await this.dialogs.confirm({
      heading: t(seated ? 'seats.giveUpQuestion' : 'seats.leaveQuestion'),
      text: t(seated ? 'seats.giveUpText' : 'seats.leaveText'),
      confirm: t(seated ? 'seats.giveUp' : 'seats.leave'),
      danger: true,
    });
    if (!sure) return;
    await this.change(session, async () => {
      await this.api.call('DELETE /sessions/:id/seat', { params: { id: session.id } });
      this.show(session.id, null);
    });
  }

  private ask({ id }: Session, giveUp: string[]): Promise<Seat> {
    return this.api.call('PUT /sessions/:id/seat', { params: { id }, body: { giveUp } });
  }

  private async offerSwap(session: Session, error: unknown): Promise<Seat | undefined> {
    if (!hasCode(error, 'seat_overlap')) throw error;
    await Promise.all([this.mine.source.reload(), this.agenda.reload()]);
    const clashes = this.clashesWith(this.agenda.session(session.id) ?? session);
    if (clashes.length === 0) throw error;
    const sure = await this.dialogs.confirm({
      heading: t('seats.swapQuestion'),
      text: t('seats.swapText', { titles: { all: clashes.map(({ title }) => title) } }),
      confirm: t('seats.swap'),
    });
    return sure
      ? this.ask(
          session,
          clashes.map(({ id }) => id),
        )
      : undefined;
  }

  private async change({ id }: Session, work: () => Promise<void>): Promise<void> {
    if (this.isBusy(id)) return;
    this.working.update((ids) => [...ids, id]);
    try {
      await work();
    } catch (error) {
      this.dialogs.failure(error);
      // Only the answer may have been lost.
      void this.mine.source.reload();
    } finally {
      this.working.update((ids) => ids.filter((other) => other !== id));
    }
  }

  private show(sessionId: string, seat: Seat | null): void {
    this.mine.source.update((all) => [
      ...all.filter((other) => other.sessionId !== sessionId),
      ...(seat ? [seat] : []),
    ]);
  }
}
