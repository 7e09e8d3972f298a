import { inject, Injectable } from '@angular/core';
import type { NewQuestion, Question } from '@core/types/api/questions';
import { t } from '../../lib/i18n/wording';
import { Api } from '../../lib/net/api';
import { Dialogs } from '../../lib/ui/dialogs';
import type { LiveSession } from '../live-session/live-session';

/** What a participant does with questions. */
@Injectable({ providedIn: 'root' })
export class Asking {
  private readonly api = inject(Api);
  private readonly dialogs = inject(Dialogs);

  async ask(live: LiveSession, body: Omit<NewQuestion, 'sessionId'>): Promise<void> {
    const asked = await this.api.call('POST /questions', { body: { ...body, sessionId: live.sessionId } });
    live.mine.confirm((mine) =>
      mine.questions.some(({ id }) => id === asked.id)
        ? mine
        : { ...mine, questions: [...mine.questions, asked] },
    );
  }

  async withdraw(live: LiveSession, { id, text }: Question): Promise<void> {
    const question = { heading: t('questions.deleteSure'), text, confirm: t('common.delete') };
    await this.dialogs.attemptIfSure(question, async () => {
      await this.api.call('DELETE /questions/:id', { params: { id } });
      live.mine.confirm((mine) => ({ ...mine, questions: mine.questions.filter((one) => one.id !== id) }));
    });
  }
}
