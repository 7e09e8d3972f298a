import { effect, inject, Injectable } from '@angular/core';
import type { DelayInput, DelayOutcome } from '@core/types/api/schedule';
import { phrase } from '@core/types/messages/phrase';
import { Api } from '../../lib/net/api';
import { Drafts } from '../../lib/storage/drafts';
import { PreviewedAction } from '../../lib/previews/previewed-action';
import { sendNotices } from '../../lib/sends/send-notices';
import { Sender } from '../../lib/sends/sender';
import { t } from '../../lib/i18n/wording';

type Terms = Pick<DelayInput, 'sessionId' | 'mode' | 'minutes'>;

const keyOf = (sessionId: string): string => `delay:${sessionId}`;

/** One delay, from its preview to being applied. */
@Injectable()
export class DelayPreview extends PreviewedAction<DelayOutcome> {
  private readonly api = inject(Api);
  private readonly drafts = inject(Drafts);

  private terms!: Terms;

  readonly sender = new Sender({
    key: () => keyOf(this.terms.sessionId),
    content: () => this.terms,
    summary: () => t('planner.late', { count: this.terms.minutes }),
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
      label: phrase('planner.draft', { count: body.minutes }),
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
    const lines = moves.map(({ title, to }) =>
      t('planner.move', {
        title,
        start: { moment: Date.parse(to.start) },
        end: { time: Date.parse(to.end) },
      }),
    );
    return [...lines, heldBack ? t('planner.nobodyTold') : t('planner.bookmarkersTold')];
  }

  private async dropSettled(): Promise<void> {
    const notice = this.sender.notice();
    if (notice !== sendNotices.unknown && notice !== sendNotices.offline)
      await this.drafts.remove(keyOf(this.terms.sessionId));
  }
}
