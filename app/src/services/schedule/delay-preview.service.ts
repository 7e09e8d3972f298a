import { inject, Injectable } from '@angular/core';
import type { DelayInput, DelayOutcome } from '@core/types/api/schedule';
import { momentLabel, wallTime } from '@core/utils/forum-time';
import { Api } from '../../lib/api';
import { CurrentForum } from '../../lib/current-forum';
import { PreviewedAction } from '../../lib/previewed-action';
import { Sender } from '../../lib/sends/sender';

type Terms = Pick<DelayInput, 'sessionId' | 'mode' | 'minutes'>;

/** One delay, from its preview to being applied. */
@Injectable()
export class DelayPreview extends PreviewedAction<DelayOutcome> {
  private readonly api = inject(Api);
  private readonly zone = inject(CurrentForum).zone;
  private terms!: Terms;

  readonly sender = new Sender({
    key: () => `delay:${this.terms.sessionId}`,
    content: () => this.terms,
    summary: () => `${this.terms.minutes} min late`,
    // The new preview names the delay, and asks before adding to it.
    onArrived: () => void this.preview(),
    final: () => true,
  });

  async show(terms: Terms): Promise<void> {
    this.terms = terms;
    this.sender.edited();
    await Promise.all([this.preview(), this.sender.check()]);
  }

  protected fetchPreview(signal: AbortSignal): Promise<DelayOutcome> {
    return this.api.call('POST /delays', { query: { dryRun: 'true' }, body: this.terms, signal });
  }

  protected async send({ fingerprint }: DelayOutcome): Promise<DelayOutcome | undefined> {
    const body = { ...this.terms, fingerprint };
    let outcome: DelayOutcome | undefined;
    await this.sender.run(async (clientId) => {
      outcome = await this.api.call('POST /delays', { query: {}, body: { ...body, clientId } });
    });
    return outcome;
  }

  protected linesOf({ moves, heldBack }: DelayOutcome): string[] {
    const lines = moves.map(
      ({ title, to }) =>
        `${title}: ${momentLabel(Date.parse(to.start), this.zone())}–${wallTime(Date.parse(to.end), this.zone()).time}`,
    );
    return [...lines, heldBack ? 'Nobody is told' : 'Bookmarkers are told'];
  }
}
