import type { PollState } from '@core/types/api/polls';
import { MINUTE } from '@core/types/limits/common';
import type { Context } from '../../lib/runtime/context';
import { newId } from '../../lib/crypto/ids';
import type { SampleForum } from '../../types/sample';
import { sampleAudience, sampleLiveSessions } from '../live-session/live-session.sample';
import { insertPoll, upsertVotes } from './polls.queries';

type Entry = [
  session: 'keynote' | 'panel',
  state: PollState,
  question: string,
  votes: Record<string, number>,
];

// prettier-ignore
const POLLS: Entry[] = [
  ['keynote', 'closed', 'Has your city flooded in the last ten years?', { 'Yes, more than once': 41, 'Yes, once': 33, 'Not yet': 22 }],
  ['keynote', 'open', 'Where should the next million go?', { 'Higher sea walls': 14, 'Wetlands and room for the water': 37, 'Floating and raised homes': 19, 'Helping people move inland': 8 }],
  ['keynote', 'draft', 'After this talk, would you give a street back to the sea?', { Yes: 0, 'Only with compensation': 0, No: 0 }],
  ['panel', 'open', 'What keeps you off the ferry?', { 'A second ticket': 12, 'The timetable': 9, 'No room for my bike': 6 }],
];

export async function addSamplePolls(ctx: Context, sample: SampleForum): Promise<void> {
  const sessions = await sampleLiveSessions(ctx, sample);
  await ctx.write(async (tx) => {
    for (const [index, [session, state, question, tally]] of POLLS.entries()) {
      const [pollId, at] = [newId(), sample.now - (8 - 2 * index) * MINUTE];
      const options = Object.keys(tally).map((text) => ({ id: newId(), text }));
      await insertPoll(tx, {
        ...{ id: pollId, sessionId: sessions[session], question, state, options: JSON.stringify(options) },
        ...{ createdAt: at, openedAt: state === 'draft' ? null : at },
      });
      const voters = sampleAudience(sample);
      const votes = options.flatMap(({ id: optionId, text }) =>
        voters.splice(0, tally[text]).map(({ id: userId }) => ({ pollId, userId, optionId, at })),
      );
      if (votes.length > 0) await upsertVotes(tx, votes);
    }
  });
}
