import type { Context } from '../../lib/runtime/context';
import type { Db } from '../../types/database';
import type { SampleForum, SamplePerson } from '../../types/sample';
import { groupKey } from '../../utils/groups/group-names';
import { createGroup, groupIdsByKey } from './groups.service';
import { changeMembers, registrationIdsOf } from './members.service';

type SampleGroup = 'Delegation' | 'Press' | 'Programme committee';

/** The id of one of the sample's groups, as an audience. */
export async function sampleAudience(db: Db, name: SampleGroup): Promise<string[]> {
  return [(await groupIdsByKey(db)).get(groupKey(name)) as string];
}

/** Of the two participants whose links are printed, the first is in no group and the second is press. */
export async function addSampleGroups(ctx: Context, sample: SampleForum): Promise<void> {
  const others = sample.people.filter(
    (person) => person.role === 'participant' && !sample.participants.includes(person),
  );
  const groups: [SampleGroup, boolean, SamplePerson[]][] = [
    ['Delegation', true, others.slice(0, 12)],
    ['Press', true, [sample.participants[1], ...others.slice(12, 18)]],
    ['Programme committee', false, [sample.organiser, ...others.slice(10, 12)]],
  ];
  for (const [name, badge, people] of groups) {
    const { id: groupId } = await createGroup(ctx, { name, badge });
    await ctx.write(async (tx) => {
      const ids = await registrationIdsOf(
        tx,
        people.map(({ email }) => email),
      );
      await changeMembers(ctx, tx, {
        add: [...ids.values()].map((registrationId) => ({ groupId, registrationId })),
      });
    });
  }
}
