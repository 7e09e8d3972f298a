import { effect, inject, signal, untracked } from '@angular/core';
import { takeUntilDestroyed } from '@angular/core/rxjs-interop';
import { merge, type Observable } from 'rxjs';
import type { Loadable } from '../../types/loadable';
import { Connectivity } from '../net/connectivity';
import { loadState } from './load-state';

/** One fetched value. Only the newest request counts. */
export class Resource<Value> implements Loadable {
  private readonly current = signal<Value | undefined>(undefined);
  private readonly failure = signal<unknown>(undefined);
  private readonly inFlight = signal(false);
  private latest = 0;
  private edits = 0;

  readonly value = this.current.asReadonly();
  readonly error = this.failure.asReadonly();
  readonly busy = this.inFlight.asReadonly();
  readonly state = loadState(() => this.current() !== undefined, this.error, inject(Connectivity).online);

  constructor(
    private readonly fetch: () => Promise<Value>,
    private readonly onChange?: (value: Value) => void,
  ) {}

  /** Shows what the device had saved, and lets that be drawn before asking for more. */
  start(saved: Value | undefined): void {
    if (this.value() === undefined) this.show(saved);
    if (saved === undefined) void this.reload();
    else setTimeout(() => void this.reload());
  }

  reload(): Promise<void> {
    return untracked(() => this.follow(this.fetch()));
  }

  /** Shows the result of a write. An answer in flight may predate it, and is asked for again. */
  set(value: Value): void {
    this.edits++;
    this.accept(value);
  }

  update(change: (value: Value) => Value): void {
    const value = untracked(this.current);
    if (value === undefined) this.edits++;
    else this.set(change(value));
  }

  /** Replaces what is shown, without counting as a change. */
  show(value: Value | undefined): void {
    this.current.set(value);
  }

  async follow(request: Promise<Value>): Promise<void> {
    const turn = ++this.latest;
    const edits = this.edits;
    this.failure.set(undefined);
    this.inFlight.set(true);
    try {
      const value = await request;
      if (turn !== this.latest) return;
      if (edits !== this.edits) return await this.reload();
      this.accept(value);
    } catch (error) {
      if (turn === this.latest) this.failure.set(error);
    } finally {
      if (turn === this.latest) this.inFlight.set(false);
    }
  }

  private accept(value: Value): void {
    this.current.set(value);
    this.onChange?.(value);
  }
}

export interface ResourceOptions {
  /** Reloads whenever one of these emits, such as `socket.on('meeting:changed')`. */
  reloadOn?: Observable<unknown>[];
}

/** Data that is not kept. Loads again when a signal that `fetch` read changes, and when the network returns. */
export function loader<Value>(
  fetch: () => Promise<Value>,
  { reloadOn = [], keepPrevious = false }: ResourceOptions & { keepPrevious?: boolean } = {},
): Resource<Value> {
  const resource = new Resource(fetch);
  effect(() => {
    const request = fetch();
    untracked(() => {
      if (!keepPrevious) resource.show(undefined);
      void resource.follow(request);
    });
  });
  reloadWhen(resource, [inject(Connectivity).recovered, ...reloadOn]);
  return resource;
}

export function reloadWhen(resource: Loadable, triggers: Observable<unknown>[]): void {
  merge(...triggers)
    .pipe(takeUntilDestroyed())
    .subscribe(() => void resource.reload());
}
