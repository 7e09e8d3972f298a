import { setTimeout as sleep } from 'node:timers/promises';
import type { Client, Input, Outcome } from '../client';

const RETRY_MILLISECONDS = 150;
const LONGEST_OUTAGE = 90_000;

/** What the server acknowledged, and what went wrong. */
export class Ledger {
  readonly acknowledged = { votes: 0, bookmarks: 0, messages: 0, accepts: 0 };
  /** Answers that a fault explains: none at all, or 503. */
  readonly failures = { unreachable: 0, unavailable: 0 };
  /** Anything that no fault excuses. */
  readonly problems: string[] = [];
  readonly messageIds = new Set<string>();
  readonly acceptedIds = new Set<string>();
  /** Milliseconds that each answered request took, since this was last emptied. */
  readonly latencies: number[] = [];

  /** Repeats an attempt until it gives something, as a person with a retry button would. */
  async persist<T>(attempt: () => Promise<T | undefined>): Promise<T> {
    for (
      const deadline = Date.now() + LONGEST_OUTAGE;
      Date.now() < deadline;
      await sleep(RETRY_MILLISECONDS)
    ) {
      const result = await attempt();
      if (result !== undefined) return result;
    }
    throw new Error('The server did not come back.');
  }

  /** One try. It gives nothing where the outcome is unknown. */
  async once(client: Client, key: Parameters<Client['try']>[0], input?: Input): Promise<Outcome | undefined> {
    const began = performance.now();
    const outcome = await client.try(key, input).catch(() => undefined);
    client.answers.length = 0;
    if (!outcome) return void this.failures.unreachable++;
    if (outcome.status === 503) return void this.failures.unavailable++;
    this.latencies.push(performance.now() - began);
    return outcome;
  }

  /** The body of a request that has to succeed in the end. */
  async call(client: Client, key: Parameters<Client['try']>[0], input?: Input): Promise<any> {
    const { status, body } = await this.persist(() => this.once(client, key, input));
    if (status >= 400) throw new Error(`${key} answered ${status}: ${JSON.stringify(body)}`);
    return body;
  }
}
