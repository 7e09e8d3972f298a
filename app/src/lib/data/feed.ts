import { computed, effect, inject, signal, type Signal, untracked } from '@angular/core';
import { takeUntilDestroyed } from '@angular/core/rxjs-interop';
import { SECOND } from '@core/types/limits/common';
import type { Observable } from 'rxjs';
import type { Loadable } from '../../types/loadable';
import { hasCode } from '../net/api-error';
import { Backoff } from '../net/backoff';
import { Connectivity } from '../net/connectivity';
import { loadState } from './load-state';
import { Socket } from '../net/socket';

export type Change<Value> = (value: Value) => Value;

interface FeedOptions<Value> {
  /** Asks the server for the events. */
  join?: () => Promise<unknown>;
  leave?: () => Promise<unknown>;
  /** Resolves to a function, because what is held may change while the request is under way. */
  fetch: (held: Value | undefined) => Promise<(held: Value | undefined) => Value>;
  /** Each must be harmless if the fetched value already holds it. */
  changes?: Observable<Change<Value>>;
  /** Events that only say to fetch again. */
  stale?: Observable<unknown>;
}

/**
 * A value that follows the socket with no gap: on each connection it joins, sets events aside, fetches,
 * and then applies them. It follows only while someone holds it. Create it in an injection context.
 */
export class Feed<Value> implements Loadable {
  private readonly socket = inject(Socket);
  private readonly current = signal<Value | undefined>(undefined);
  private readonly failure = signal<unknown>(undefined);
  /** Events may be applied: nothing has been missed since the last fetch. */
  private inStep = false;
  private holders = 0;
  private turn = 0;
  private joined = false;
  private fetchAgain = false;
  /** Set while a fetch is under way. */
  private aside?: Change<Value>[];
  private readonly retries = new Backoff({ first: 2 * SECOND, last: 20 * SECOND });

  readonly value = this.current.asReadonly();
  readonly error = this.failure.asReadonly();
  readonly state = loadState(() => this.current() !== undefined, this.error, inject(Connectivity).online);
  /** What is shown may be out of date, and nothing can be sent. */
  readonly interrupted = computed(() => !this.socket.connected() || this.failure() !== undefined);

  constructor(private readonly options: FeedOptions<Value>) {
    this.socket.connects.pipe(takeUntilDestroyed()).subscribe(() => void this.reload());
    options.stale?.pipe(takeUntilDestroyed()).subscribe(() => this.refresh());
    options.changes?.pipe(takeUntilDestroyed()).subscribe((change) => {
      if (this.aside) this.aside.push(change);
      else if (this.inStep) this.update(change);
    });
  }

  /** Follows until the returned function is called. */
  hold(): () => void {
    if (this.holders++ === 0) {
      this.socket.connect();
      if (this.socket.connected()) void this.reload();
      else this.retryLater();
    }
    return () => {
      if (--this.holders > 0) return;
      this.abandon();
      // With no connection there is nothing to leave.
      this.options.leave?.().catch(() => undefined);
    };
  }

  update(change: Change<Value>): void {
    this.current.update((value) => value && change(value));
  }

  /** Shows a confirmed write. A fetch under way may predate it, so it is applied to that too. */
  confirm(change: Change<Value>): void {
    this.update(change);
    this.aside?.push(change);
  }

  reload(): Promise<void> {
    this.abandon();
    return this.holders > 0 ? untracked(() => this.catchUp()) : Promise.resolve();
  }

  /** Fetches again. A fetch under way finishes first, so that a stream of changes cannot starve the screen. */
  refresh(): void {
    if (this.aside) this.fetchAgain = true;
    else if (this.holders > 0) void this.catchUp();
  }

  private abandon(): void {
    this.turn++;
    this.joined = false;
    this.aside = undefined;
    this.inStep = false;
    this.retries.cancel();
  }

  private async catchUp(): Promise<void> {
    const turn = ++this.turn;
    const aside: Change<Value>[] = (this.aside = []);
    this.fetchAgain = false;
    try {
      // Without a socket the value is still worth showing; the next connection starts this afresh.
      if (!this.joined && this.socket.connected()) {
        await this.options.join?.();
        if (turn !== this.turn) return;
        this.joined = true;
      }
      const fetched = await this.options.fetch(this.current());
      if (turn !== this.turn) return;
      this.current.update((held) => aside.reduce((value, change) => change(value), fetched(held)));
      this.aside = undefined;
      this.inStep = this.joined;
      this.failure.set(undefined);
      this.retries.reset();
      if (this.fetchAgain) this.refresh();
    } catch (error) {
      if (turn !== this.turn) return;
      this.abandon();
      this.failure.set(error);
      if (hasCode(error, 'forbidden') || hasCode(error, 'not_found')) this.current.set(undefined);
      else this.retryLater();
    }
  }

  private retryLater(): void {
    this.retries.schedule(() => void this.reload());
  }
}

/** Holds the feeds that `wanted` names, for as long as it names them. */
export function holdFeeds(wanted: Signal<readonly Pick<Feed<unknown>, 'hold'>[]>): void {
  effect((onCleanup) => {
    const feeds = wanted();
    const releases = untracked(() => feeds.map((feed) => feed.hold()));
    onCleanup(() => releases.forEach((release) => release()));
  });
}
