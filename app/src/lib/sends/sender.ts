import { inject, signal, untracked } from '@angular/core';
import { takeUntilDestroyed } from '@angular/core/rxjs-interop';
import { SECOND } from '@core/types/limits/common';
import { filter, interval, merge } from 'rxjs';
import { ApiError, hasCode } from '../net/api-error';
import { Connectivity } from '../net/connectivity';
import { randomId } from '../device/random-id';
import { type Attempt, Attempts } from './attempts';
import { type SendNotice, sendNotices } from './send-notices';

const CHECK_EVERY = 5 * SECOND;

export interface SenderOptions {
  /** Names the send on this device, such as `question:SESSION`. */
  key(): string;
  /** What would be sent now. */
  content(): unknown;
  summary?(): string;
  /** What would be sent now turns out to have arrived: clear its draft. */
  onArrived?(): void;
  /** It cannot be corrected, so an edited draft becomes a send of its own once the user has been told. */
  final?: () => boolean;
}

const isUnanswered = (error: unknown): boolean =>
  error instanceof ApiError && (error.status === 0 || (error.code === 'server' && error.temporary));

/**
 * Sends one draft once. After a lost answer it asks the server whether the request arrived before it says
 * anything, and goes on asking after Back or a reload. Create it in an injection context.
 */
export class Sender {
  private readonly attempts = inject(Attempts);
  private readonly connectivity = inject(Connectivity);
  private turn: Promise<unknown> = Promise.resolve();
  private waiting = 0;
  private inDoubt = false;

  /** What is known of a send whose answer was lost. */
  readonly notice = signal<SendNotice | undefined>(undefined);

  constructor(private readonly options: SenderOptions) {
    merge(this.connectivity.recovered, interval(CHECK_EVERY).pipe(filter(() => this.connectivity.online())))
      .pipe(
        filter(() => this.inDoubt && this.waiting === 0),
        takeUntilDestroyed(),
      )
      .subscribe(() => void this.check());
  }

  /**
   * `post` may be called twice with one id. Rejects with a refusal. Resolves to false where the answer was
   * lost and the draft must stay; `notice` then says why.
   */
  run(post: (clientId: string) => Promise<unknown>): Promise<boolean> {
    const [content, summary] = [this.content(), this.options.summary?.() ?? ''];
    const draft = this.attempts.snapshot(this.key());
    return this.inTurn(async () => {
      this.tell(undefined);
      const earlier = await this.load();
      const continues = earlier && (!earlier.abandoned || earlier.content === content);
      const arrived = continues ? earlier.arrived || (await this.attempts.ask(earlier)) : false;
      if (arrived === undefined) return this.tell(sendNotices.unknown);
      const clientId = earlier && arrived ? earlier.clientId : randomId();
      return this.deliver({ clientId, content, draft, summary, arrived }, post);
    });
  }

  /** Finds out what became of an earlier send. Call it once the draft is restored. */
  check(): Promise<unknown> {
    return this.inTurn(async () => {
      const attempt = await this.load();
      if (!attempt) return this.inDoubt && this.tell(undefined);
      const arrived = await this.attempts.ask(attempt);
      if (arrived === undefined) return this.tell(sendNotices.unknown);
      if (!arrived) return this.finish(sendNotices.notSent(attempt.summary));
      if (!attempt.arrived && attempt.content === this.content()) return this.conclude(attempt);
      const { abandoned, summary } = attempt;
      if (abandoned || this.options.final?.())
        return this.finish(attempt.arrived ? sendNotices.versionSent : sendNotices.sent(summary));
      await this.store({ ...attempt, arrived });
      return this.tell(sendNotices.correctable);
    });
  }

  /** The draft was cleared or discarded. */
  abandon(): Promise<unknown> {
    return this.inTurn(async () => {
      const attempt = await this.load();
      if (attempt) await this.store({ ...attempt, abandoned: true });
      if (untracked(this.notice) === sendNotices.correctable) await this.finish(undefined);
    });
  }

  /** The draft was edited, so that news of an earlier send has been read. */
  edited(): void {
    if (!untracked(this.notice)?.lasting) this.notice.set(undefined);
  }

  private async deliver(attempt: Attempt, post: (clientId: string) => Promise<unknown>): Promise<boolean> {
    const wasOnline = this.connectivity.online();
    await this.store(attempt);
    if (await this.answered(attempt, post)) return true;
    const arrived = await this.attempts.ask(attempt);
    if (arrived === undefined) return this.tell(wasOnline ? sendNotices.unknown : sendNotices.offline);
    if (!arrived) return this.finish(sendNotices.notSent(''));
    // The same request again makes nothing new, and brings the answer that was lost.
    if (await this.answered({ ...attempt, arrived }, post)) return true;
    return attempt.arrived ? this.tell(sendNotices.unknown) : this.conclude(attempt);
  }

  private async answered(attempt: Attempt, post: (clientId: string) => Promise<unknown>): Promise<boolean> {
    try {
      await post(attempt.clientId);
    } catch (error) {
      if (isUnanswered(error)) return false;
      // A correction that was refused for what it says can be mended and sent again.
      const isOver = !attempt.arrived || hasCode(error, 'already_sent') || hasCode(error, 'not_found');
      if (isOver) await this.finish(undefined);
      throw error;
    }
    await this.finish(undefined);
    return true;
  }

  private conclude({ content, summary }: Attempt): Promise<false> {
    if (content === this.content()) this.options.onArrived?.();
    return this.finish(sendNotices.sent(summary));
  }

  private async finish(notice: SendNotice | undefined): Promise<false> {
    await this.attempts.remove(this.key());
    return this.tell(notice);
  }

  private tell(notice: SendNotice | undefined): false {
    this.inDoubt = notice === sendNotices.unknown || notice === sendNotices.offline;
    this.notice.set(notice);
    return false;
  }

  /** One step at a time, so that a check cannot close the id of a request that is on its way. */
  private inTurn<Result>(step: () => Promise<Result>): Promise<Result> {
    this.waiting++;
    const result = this.turn.then(step).finally(() => this.waiting--);
    this.turn = result.catch(() => undefined);
    return result;
  }

  private content(): string {
    return JSON.stringify(untracked(() => this.options.content()) ?? null);
  }

  private key(): string {
    return untracked(() => this.options.key());
  }

  private load(): Promise<Attempt | undefined> {
    return this.attempts.get(this.key());
  }

  private store(attempt: Attempt): Promise<void> {
    return this.attempts.set(this.key(), attempt);
  }
}
