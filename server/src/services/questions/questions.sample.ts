import type { QuestionState } from '@core/types/api/questions';
import { SECOND } from '@core/types/limits/common';
import type { Context } from '../../lib/runtime/context';
import { newId } from '../../lib/crypto/ids';
import type { SampleForum, SamplePerson } from '../../types/sample';
import { sampleAudience, sampleLiveSessions } from '../live-session/live-session.sample';
import { insertQuestions, insertUpvotes } from './questions.queries';

type Entry = [
  session: 'keynote' | 'panel',
  state: QuestionState,
  upvotes: number,
  anonymous: 0 | 1,
  text: string,
];

// prettier-ignore
const QUESTIONS: Entry[] = [
  ['keynote', 'answered', 18, 0, 'Which sea-level scenario are the maps on your second slide based on?'],
  ['keynote', 'approved', 42, 0, 'How do you tell a neighbourhood that it is the one that will not be defended?'],
  ['keynote', 'approved', 31, 1, 'Our council still grants permits in the flood plain. What finally made other cities stop?'],
  ['keynote', 'approved', 17, 0, 'Who maintains a wetland after the project money runs out?'],
  ['keynote', 'approved', 9, 0, 'Do insurers give any credit for green defences, or only for concrete?'],
  ['keynote', 'hidden', 0, 1, 'Is lunch included today?'],
  ['keynote', 'pending', 0, 0, 'What can a town of 20,000 copy from this without a research budget?'],
  ['keynote', 'pending', 0, 1, 'Were the residents in your second example asked before the dyke was moved?'],
  ['panel', 'approved', 11, 0, 'How is the fare split when a trip uses all three operators?'],
  ['panel', 'pending', 0, 0, 'Does the single ticket work for people with no bank card?'],
];

export async function addSampleQuestions(ctx: Context, sample: SampleForum): Promise<void> {
  const sessions = await sampleLiveSessions(ctx, sample);
  const audience = sampleAudience(sample).reverse();
  const rows = QUESTIONS.map(([session, state, , anonymous, text], index) => ({
    ...{ id: newId(), sessionId: sessions[session], userId: (audience[3 + 4 * index] as SamplePerson).id },
    ...{
      clientId: null,
      text,
      anonymous,
      state,
      createdAt: sample.now - (QUESTIONS.length - index) * 50 * SECOND,
    },
  }));
  const upvotes = rows.flatMap(({ id: questionId }, index) =>
    audience.slice(0, QUESTIONS[index]?.[2]).map(({ id: userId }) => ({ questionId, userId })),
  );
  await ctx.write(async (tx) => {
    await insertQuestions(tx, rows);
    await insertUpvotes(tx, upvotes);
  });
}
