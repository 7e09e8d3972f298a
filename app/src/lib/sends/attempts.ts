import { inject, Injectable, untracked } from '@angular/core';
import { SECOND } from '@core/types/limits/common';
import { Api } from '../net/api';
import { DeviceCache } from '../storage/device-cache';
import { Drafts } from '../storage/drafts';

const PREFIX = 'send:';
/** How long a list of drafts waits to hear what became of their sends. */
const PATIENCE = 1.5 * SECOND;

/** A send whose answer has not come. It is on the device before the request leaves. */
export interface Attempt {
  clientId: string;
  /** What was confirmed, as JSON. */
  content: string;
  /** The draft of the same key as it was then. */
  draft?: string;
  /** Its text or title, by which a notice names it. */
  summary: string;
  /** The server has some version of it, so that a further send with this id is a correction. */
  arrived?: boolean;
  /** Its draft was cleared, so that what is typed next is something else. */
  abandoned?: boolean;
}

/** The unanswered sends on this device, each under the key of its draft. */
@Injectable({ providedIn: 'root' })
export class Attempts {
  private readonly api = inject(Api);
  private readonly cache = inject(DeviceCache);
  private readonly drafts = inject(Drafts);

  /** Read each time, since another browser tab may have settled it. */
  get(key: string): Promise<Attempt | undefined> {
    return this.cache.get<Attempt>(PREFIX + key, 'queue');
  }

  set(key: string, attempt: Attempt): Promise<void> {
    return this.cache.set(PREFIX + key, attempt, 'queue');
  }

  remove(key: string): Promise<void> {
    return this.cache.remove(PREFIX + key, 'queue');
  }

  /** Whether it arrived, or `undefined` while the server is out of reach. */
  ask({ clientId }: Attempt, timeoutMs?: number): Promise<boolean | undefined> {
    return this.api.call('POST /sends/settle', { body: { clientId }, timeoutMs }).then(
      ({ arrived }) => arrived,
      () => undefined,
    );
  }

  /** A draft's content, by which a later edit of it is noticed. */
  snapshot(key: string): string | undefined {
    const draft = untracked(() => this.drafts.get(key));
    return draft && JSON.stringify([draft.value, draft.image]);
  }

  /** Removes a draft together with its attempt, so that the next one is something new. */
  async discard(key: string): Promise<void> {
    await Promise.all([this.drafts.remove(key), this.remove(key)]);
  }

  /** Discards each draft that turns out to have been delivered, and gives the keys of those still in doubt. */
  async dropDelivered(): Promise<ReadonlySet<string>> {
    await this.drafts.ready;
    const inDoubt = new Set<string>();
    const settle = async (key: string): Promise<void> => {
      const attempt = await this.get(key);
      if (!attempt || attempt.draft !== this.snapshot(key)) return;
      // That an earlier version arrived says nothing of a correction.
      const arrived = attempt.arrived ? undefined : await this.ask(attempt, PATIENCE);
      if (arrived === undefined) inDoubt.add(key);
      else if (arrived && attempt.draft === this.snapshot(key)) await this.discard(key);
    };
    await Promise.all([...untracked(this.drafts.all).keys()].map(settle));
    return inDoubt;
  }
}
