import { inject, Injectable } from '@angular/core';
import type { DelayInput, DelayOutcome } from '@core/types/api/schedule';
import { momentLabel, wallTime } from '@core/utils/forum-time';
import { Api } from '../../lib/api';
import { CurrentForum } from '../../lib/current-forum';
import { PreviewedAction } from '../../lib/previewed-action';

type Terms = Pick<DelayInput, 'sessionId' | 'mode' | 'minutes'>;

/** One delay, from its preview to being applied. */
@Injectable()
export class DelayPreview extends PreviewedAction<DelayOutcome> {
  private readonly api = inject(Api);
  private readonly zone = inject(CurrentForum).zone;
  private terms!: Terms;

  show(terms: Terms): Promise<void> {
    this.terms = terms;
    return this.preview();
  }

  protected fetchPreview(signal: AbortSignal): Promise<DelayOutcome> {
    return this.api.call('POST /delays', { query: { dryRun: 'true' }, body: this.terms, signal });
  }

  protected send({ fingerprint }: DelayOutcome): Promise<DelayOutcome> {
    return this.api.call('POST /delays', { query: {}, body: { ...this.terms, fingerprint } });
  }

  protected linesOf({ moves, heldBack }: DelayOutcome): string[] {
    const lines = moves.map(
      ({ title, to }) =>
        `${title}: ${momentLabel(Date.parse(to.start), this.zone())}–${wallTime(Date.parse(to.end), this.zone()).time}`,
    );
    return [...lines, heldBack ? 'Nobody is told' : 'Bookmarkers are told'];
  }
}
