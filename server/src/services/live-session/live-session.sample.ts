import type { Context } from '../../lib/runtime/context';
import { newId } from '../../lib/crypto/ids';
import type { SampleForum, SamplePerson } from '../../types/sample';
import { insertAssignment } from './moderators.queries';

/** The keynote and the panel that are under way in the sample forum. */
export async function sampleLiveSessions(
  { db }: Context,
  { now }: SampleForum,
): Promise<Record<'keynote' | 'panel', string>> {
  const running = db.selectFrom('sessions').select('id').where('start', '<=', now).where('end', '>', now);
  const find = async (type: 'keynote' | 'panel'): Promise<string> =>
    (await running.where('type', '=', type).executeTakeFirstOrThrow()).id;
  return { keynote: await find('keynote'), panel: await find('panel') };
}

/** Everyone but the four whose links are printed, who are left to vote and ask for themselves. */
export const sampleAudience = ({ people }: SampleForum): SamplePerson[] => people.slice(4);

export async function addSampleModerators(ctx: Context, sample: SampleForum): Promise<void> {
  const { panel } = await sampleLiveSessions(ctx, sample);
  const { track, roomId } = await ctx.db
    .selectFrom('sessions')
    .select(['track', 'roomId'])
    .where('id', '=', panel)
    .executeTakeFirstOrThrow();
  const [first, second] = sample.people.filter(({ role }) => role === 'participant').slice(-2) as [
    SamplePerson,
    SamplePerson,
  ];
  await ctx.write(async (tx) => {
    await insertAssignment(tx, { id: newId(), email: first.email, sessionId: null, roomId, track: null });
    await insertAssignment(tx, { id: newId(), email: second.email, sessionId: null, roomId: null, track });
  });
}
