import type { MyQuestion, NewQuestion } from '@core/types/api/questions';
import { Refusal } from '@core/types/errors';
import { LIVE_LIMITS } from '@core/types/limits/live';
import { phrase, type Phrase } from '@core/types/messages/phrase';
import { requireLiveWindow } from '../../guards/live-session';
import type { Context } from '../../lib/runtime/context';
import { alreadySent } from '../../lib/sends/receipts';
import { type Claim, sendOnce } from '../../lib/sends/send-once';
import type { Actor } from '../../types/actor';
import type { Tx } from '../../types/database';
import type { LiveSession } from '../../types/live';
import { toBit } from '../../utils/db/bits';
import {
  lockLiveSettings,
  signalLive,
  tellPerson,
  visibleSession,
} from '../live-session/live-sessions.service';
import { lockPeople } from '../directory/persons.service';
import { asSeenBy } from './question-reads.service';
import {
  deleteQuestionRow,
  insertQuestions,
  selectOwnRows,
  updateAnonymous,
  type QuestionRow,
} from './questions.queries';
import { getQuestion } from './questions.service';

interface Asked {
  session: LiveSession;
  userId: string;
  text: string;
  anonymous: boolean;
}

function requireUnderQuestionLimit(asked: QuestionRow[]): void {
  const { pendingQuestions, questionsPerPerson } = LIVE_LIMITS;
  const tooMany = (message: Phrase): Refusal => new Refusal(429, 'too_many', message);
  if (asked.length >= questionsPerPerson) {
    throw tooMany(phrase('refusal.manyQuestions', { max: questionsPerPerson }));
  }
  if (asked.filter(({ state }) => state === 'pending').length >= pendingQuestions) {
    throw tooMany(phrase('refusal.pendingQuestions', { count: pendingQuestions }));
  }
}

async function announce(ctx: Context, tx: Tx, { session, userId }: Asked, id: string): Promise<string> {
  await signalLive(ctx, tx, session.id, { privateQuestions: [id] });
  tellPerson(ctx, tx, userId, session.id);
  return id;
}

async function store(ctx: Context, tx: Tx, asked: Asked, claim: Claim): Promise<string> {
  const { session, userId, text, anonymous } = asked;
  const createdAt = ctx.clock.now();
  await lockPeople(tx, [userId]);
  requireLiveWindow(session, createdAt);
  requireUnderQuestionLimit(await selectOwnRows(tx, session.id, userId));
  const id = await claim(tx);
  await insertQuestions(tx, [
    {
      ...{ id, sessionId: session.id, userId, clientId: null, text, createdAt },
      ...{ anonymous: toBit(anonymous), state: 'pending' },
    },
  ]);
  return announce(ctx, tx, asked, id);
}

/** Other text gets another id, so that a moderator who read the old text cannot approve the new one unread. */
async function amend(ctx: Context, tx: Tx, asked: Asked, id: string, claim: Claim): Promise<string> {
  await lockPeople(tx, [asked.userId]);
  await lockLiveSettings(tx, asked.session.id);
  const first = await getQuestion(tx, id);
  if (first.text === asked.text && first.anonymous === asked.anonymous) return id;
  if (first.state !== 'pending') {
    const key = first.anonymous ? 'refusal.questionSentAnonymously' : 'refusal.questionSent';
    throw alreadySent(phrase(key, { text: first.text }));
  }
  if (first.text === asked.text) {
    await updateAnonymous(tx, id, toBit(asked.anonymous));
    return announce(ctx, tx, asked, id);
  }
  await deleteQuestionRow(tx, id);
  await announce(ctx, tx, asked, id);
  return store(ctx, tx, asked, claim);
}

export async function askQuestion(ctx: Context, actor: Actor, body: NewQuestion): Promise<MyQuestion> {
  const session = await visibleSession(ctx, actor, body.sessionId);
  const asked = { session, userId: actor.id, text: body.text, anonymous: body.anonymous };
  const call = { actor, body };
  const storedId = await sendOnce(ctx, `question ${session.id}`, call, {
    create: (claim) => ctx.write((tx) => store(ctx, tx, asked, claim)),
    repeat: async (id) => id,
    change: (id, _content, claim) => ctx.write((tx) => amend(ctx, tx, asked, id, claim)),
  });
  return asSeenBy(actor, await getQuestion(ctx.db, storedId), false);
}
