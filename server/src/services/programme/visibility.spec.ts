import fc from 'fast-check';
import { expect, it } from 'vitest';
import { ownForum } from '../../../../test/support/use-forum';
import { newId } from '../../lib/crypto/ids';
import type { UserSocket } from '../../lib/realtime/realtime';
import type { View } from '../../types/visibility';
import { idsOf } from '../../utils/collections/patches';
import { audienceOf, notifiable } from './audience.service';
import { changeSessions } from './session-changes.service';
import { changeSpeakers } from './speakers.service';
import { canSee, keyOfView, viewOf, viewOfKey, visibleSessions, visibleSpeakers } from './visibility.service';
import { findOrCreateGroups } from '../groups/groups.service';

const SPEAKERS = 4;
const ROLES = ['participant', 'speaker', 'partner', 'organiser'] as const;
const programmes = fc.record({
  agendaPublished: fc.boolean(),
  sessions: fc.array(
    fc.record({
      cancelled: fc.boolean(),
      groups: fc.uniqueArray(fc.nat(2), { maxLength: 2 }),
      speakers: fc.uniqueArray(fc.nat(SPEAKERS - 1), { maxLength: 2 }),
    }),
    { maxLength: 5 },
  ),
});

it('gives the same sessions by the guard, the query, the cache key and the audience', async () => {
  const forum = await ownForum();
  const { ctx } = forum;
  const added = await forum.addPeople(ROLES.length, (index) => ({ role: ROLES[index] }));
  const people = added.map(({ id }, index) => ({ id, role: ROLES[index]! }));
  const speakers = Array.from({ length: SPEAKERS }, (_, index) => ({
    id: newId(),
    name: `No. ${index}`,
    email: index === 0 ? added[1]!.email : null,
  }));
  const groupIds = [...(await ctx.write((tx) => findOrCreateGroups(tx, ['A', 'B', 'C']))).values()];
  // The participant is in two groups and the partner in one. The speaker is in none, but is speaker No. 0.
  const groupsOf = [[0, 1], [], [1], []];
  for (const [index, { email }] of added.entries())
    for (const group of groupsOf[index]!)
      await forum.organiser.call('PUT /groups/:id/members/:email', {
        params: { id: groupIds[group]!, email },
      });
  await ctx.write((tx) => changeSpeakers(ctx, tx, { create: speakers }));
  const queried = async (view: View) =>
    idsOf(await visibleSessions(ctx.db, view).select('id').execute()).sort();
  let remove: string[] = [];

  const property = fc.asyncProperty(programmes, async ({ agendaPublished, sessions }) => {
    const create = sessions.map(({ cancelled, groups, speakers: places }) => ({
      ...{ id: newId(), title: 'Talk', type: 'talk' as const, start: 1, end: 2, cancelled },
      groupIds: groups.map((group) => groupIds[group]!).sort(),
      speakerIds: places.map((place) => speakers[place]!.id),
    }));
    await ctx.write((tx) => changeSessions(ctx, tx, { create, remove }));
    remove = idsOf(create);
    await forum.organiser.call('PATCH /forum', { body: { agendaPublished } });

    for (const [place, person] of people.entries()) {
      const view = await viewOf(ctx, person);
      const seen = create.filter(({ id }) => canSee(view, id));
      const isOrganiser = person.role === 'organiser';
      const admitted = create.filter((_, index) => {
        const { groups, speakers: places } = sessions[index]!;
        const isMember = groups.length === 0 || groups.some((group) => groupsOf[place]!.includes(group));
        return isOrganiser || isMember || (person.role === 'speaker' && places.includes(0));
      });
      expect(seen).toEqual(agendaPublished || isOrganiser ? admitted : []);
      expect(await queried(view)).toEqual(idsOf(seen).sort());
      expect(await queried(viewOfKey(keyOfView(view)))).toEqual(idsOf(seen).sort());
      const seenSpeakers = idsOf(await visibleSpeakers(ctx.db, view).select('id').execute());
      for (const id of create.flatMap(({ speakerIds }) => speakerIds))
        expect(seenSpeakers.includes(id)).toBe(seen.some(({ speakerIds }) => speakerIds.includes(id)));
      if (isOrganiser || !agendaPublished) expect(seenSpeakers).toHaveLength(isOrganiser ? SPEAKERS : 0);

      const socket = { data: { actor: person } } as UserSocket;
      for (const { id } of create)
        expect((await audienceOf(ctx, id))([socket])).toEqual(canSee(view, id) ? [socket] : []);
      const pairs = create.map(({ id }) => ({ sessionId: id, userId: person.id }));
      expect(await notifiable(ctx.db, pairs)).toEqual(
        agendaPublished ? pairs.filter(({ sessionId }) => idsOf(admitted).includes(sessionId)) : [],
      );
    }
  });
  await fc.assert(property, { seed: 13, numRuns: 25 });
});
