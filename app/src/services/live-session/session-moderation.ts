import { computed, inject, Injectable } from '@angular/core';
import type { ModerationView } from '@core/types/api/moderation';
import type { Question } from '@core/types/api/questions';
import { withQuestionUpdate } from '@core/utils/live/live-state';
import { filter, map, merge } from 'rxjs';
import { Api } from '../../lib/net/api';
import { type Change, Feed } from '../../lib/data/feed';
import { perKey } from '../../lib/data/per-key';
import { Socket } from '../../lib/net/socket';
import type { MessageDecision, QuestionDecision } from '../../types/live';
import { Decisions, type JudgedMessage } from './decisions.service';
import { Duties } from './duties.service';
import type { LiveSession } from './live-session';
import { LiveSessions } from './live-sessions.service';

/** What a session's moderators see in addition to what participants see. Decisions show at once, and are fetched again if refused. */
export class SessionModeration {
  private readonly api = inject(Api);
  private readonly socket = inject(Socket);
  private readonly decisions = inject(Decisions);

  readonly review: Feed<ModerationView>;
  /** In every state. */
  readonly questions: Feed<Question[]>;

  readonly interrupted = computed(() => this.live.interrupted() || this.review.interrupted());
  readonly pending = computed(
    () => this.questions.value()?.filter(({ state }) => state === 'pending').length ?? 0,
  );
  readonly toReview = computed(() => this.review.value()?.toReview ?? []);

  constructor(readonly live: LiveSession) {
    const { api, socket } = this;
    const { sessionId } = live;
    const params = { sessionId };
    const rightsChanged = merge(socket.on('moderation:changed'), inject(Duties).changes);

    this.review = new Feed<ModerationView>({
      join: () => socket.emit('desk:watch', params),
      leave: () => socket.emit('desk:unwatch', params),
      fetch: () => api.call('GET /live/:sessionId/desk', { params }).then((view) => () => view),
      stale: merge(
        socket.on('desk:changed').pipe(filter((event) => event.sessionId === sessionId)),
        rightsChanged,
      ),
    });
    // Held together with the live session's content, which sends `leave`.
    this.questions = new Feed<Question[]>({
      join: () => socket.emit('join', params),
      fetch: () => api.call('GET /questions', { query: params }).then((questions) => () => questions),
      changes: socket.on('question:update').pipe(
        filter((event) => event.sessionId === sessionId),
        map(
          (update): Change<Question[]> =>
            (held) =>
              withQuestionUpdate(held, update),
        ),
      ),
      stale: rightsChanged,
    });
  }

  async decideQuestion(question: Question, decision: QuestionDecision): Promise<void> {
    const state = decision === 'stage' || decision === 'unstage' ? 'approved' : decision;
    const onStage = question.id === this.live.stageQuestionId();
    this.questions.update((all) => all.map((one) => (one.id === question.id ? { ...one, state } : one)));
    if (!(await this.decisions.question(question, decision, onStage))) this.questions.refresh();
  }

  async decideMessage(message: JudgedMessage, decision: MessageDecision): Promise<void> {
    await this.decisions.message(message, decision, () =>
      this.review.update((view) => ({
        ...view,
        toReview: view.toReview.filter(({ id }) => id !== message.id),
      })),
    );
    this.review.refresh();
  }
}

@Injectable({ providedIn: 'root' })
export class SessionModerations {
  readonly get = perKey((sessionId) => new SessionModeration(inject(LiveSessions).get(sessionId)));
}
