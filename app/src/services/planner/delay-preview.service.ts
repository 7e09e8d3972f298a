import { effect, inject, Injectable } from '@angular/core';
import type { DelayInput, DelayOutcome } from '@core/types/api/schedule';
import { momentLabel, wallTime } from '@core/utils/time/forum-time';
import { Api } from '../../lib/net/api';
import { CurrentForum } from '../../lib/data/current-forum';
import { Drafts } from '../../lib/storage/drafts';
import { PreviewedAction } from '../../lib/previews/previewed-action';
import { sendNotices } from '../../lib/sends/send-notices';
import { Sender } from '../../lib/sends/sender';

type Terms = Pick<DelayInput, 'sessionId' | 'mode' | 'minutes'>;

const keyOf = (sessionId: string): string => `delay:${sessionId}`;

/** One delay, from its preview to being applied. */
@Injectable()
export class DelayPreview extends PreviewedAction<DelayOutcome> {
  private readonly api = inject(Api);
  private readonly drafts = inject(Drafts);
  private readonly zone = inject(CurrentForum).zone;
  private terms!: Terms;

  readonly sender = new Sender({
    key: () => keyOf(this.terms.sessionId),
    content: () => this.terms,
    summary: () => `${this.terms.minutes} min late`,
    // The new preview names the delay, and asks before adding to it.
    onArrived: () => void this.preview(),
    final: () => true,
  });

  constructor() {
    super();
    effect(() => this.sender.notice() && void this.dropSettled());
  }

  /** The terms of a delay of this session that was sent with no answer. */
  async unanswered(sessionId: string): Promise<Terms | undefined> {
    await this.drafts.ready;
    return this.drafts.get<Terms>(keyOf(sessionId))?.value;
  }

  async show(terms: Terms): Promise<void> {
    this.terms = terms;
    this.sender.edited();
    await Promise.all([this.preview(), this.sender.check()]);
    if (this.stage() !== 'saving') await this.dropSettled();
  }

  protected fetchPreview(signal: AbortSignal): Promise<DelayOutcome> {
    return this.api.call('POST /delays', { query: { dryRun: 'true' }, body: this.terms, signal });
  }

  protected async send({ fingerprint }: DelayOutcome): Promise<DelayOutcome | undefined> {
    const body = { ...this.terms, fingerprint };
    let outcome: DelayOutcome | undefined;
    await this.drafts.set(keyOf(body.sessionId), {
      label: `A delay of ${body.minutes} min`,
      value: this.terms,
    });
    await this.sender
      .run(async (clientId) => {
        outcome = await this.api.call('POST /delays', { query: {}, body: { ...body, clientId } });
      })
      .finally(() => this.dropSettled());
    return outcome;
  }

  protected linesOf({ moves, heldBack }: DelayOutcome): string[] {
    const lines = moves.map(
      ({ title, to }) =>
        `${title}: ${momentLabel(Date.parse(to.start), this.zone())}–${wallTime(Date.parse(to.end), this.zone()).time}`,
    );
    return [...lines, heldBack ? 'Nobody is told' : 'Bookmarkers are told'];
  }

  private async dropSettled(): Promise<void> {
    const notice = this.sender.notice();
    if (notice !== sendNotices.unknown && notice !== sendNotices.offline)
      await this.drafts.remove(keyOf(this.terms.sessionId));
  }
}
