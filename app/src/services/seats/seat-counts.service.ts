import { inject, Injectable, signal, untracked } from '@angular/core';
import type { SeatCount } from '@core/types/api/seats';
import { SEAT_LIMITS } from '@core/types/limits/seats';
import { Socket } from '../../lib/net/socket';

/** Live counts for the sessions that are on a screen. */
@Injectable({ providedIn: 'root' })
export class SeatCounts {
  private readonly socket = inject(Socket);
  private readonly counts = signal<ReadonlyMap<string, SeatCount>>(new Map());
  private readonly watched: string[] = [];

  constructor() {
    this.socket.on('seats:counted').subscribe((count) => this.keep([count]));
    this.socket.connects.subscribe(() => this.watched.length > 0 && this.subscribe());
  }

  /** Unknown without a connection, since an old count would mislead. */
  of(sessionId: string): SeatCount | undefined {
    return this.socket.connected() ? this.counts().get(sessionId) : undefined;
  }

  /** Gives the function that ends the watching. */
  watch(sessionId: string): () => void {
    this.watched.push(sessionId);
    untracked(() => this.socket.connect());
    this.subscribe();
    return () => {
      this.watched.splice(this.watched.indexOf(sessionId), 1);
      this.counts.update((counts) => new Map([...counts].filter(([id]) => this.watched.includes(id))));
      this.subscribe();
    };
  }

  private subscribe(): void {
    this.socket.emit('seats:watch', { sessionIds: this.watched.slice(-SEAT_LIMITS.watched) }).then(
      ({ counts }) => this.keep(counts),
      // The next connection asks again.
      () => undefined,
    );
  }

  private keep(fresh: SeatCount[]): void {
    this.counts.update(
      (counts) => new Map([...counts, ...fresh.map((count) => [count.sessionId, count] as const)]),
    );
  }
}
