import { isRatable } from '@core/guards/ratable';
import type { Context } from '../../lib/runtime/context';
import type { SampleForum } from '../../types/sample';
import { readListedSessions } from '../programme/sessions.service';
import { upsertRatings } from './ratings.queries';

const VERDICTS: [stars: number, comment: string | null][] = [
  [5, 'Clear, practical, and honest about what did not work.'],
  [4, null],
  [5, null],
  [4, 'Good examples. I would have liked more time for questions.'],
  [3, 'The slides were hard to read from the back.'],
  [5, null],
  [4, null],
  [2, null],
  [5, 'I am taking this back to our council next week.'],
];

export async function addSampleRatings(ctx: Context, { now, people }: SampleForum): Promise<void> {
  const ended = (await readListedSessions(ctx.db, null)).filter((session) => isRatable(session, now));
  const audience = people.slice(30);
  const ratings = ended.flatMap(({ id: sessionId, type }, index) =>
    audience
      .slice(index, index + (type === 'keynote' ? 34 : 4 + ((index * 7) % 17)))
      .map(({ id: userId }, seat) => {
        const [stars = 4, comment = null] = VERDICTS[(index + seat) % VERDICTS.length] ?? [];
        return { sessionId, userId, stars, comment: seat < VERDICTS.length ? comment : null };
      }),
  );
  await ctx.write((tx) => upsertRatings(tx, ratings));
}
