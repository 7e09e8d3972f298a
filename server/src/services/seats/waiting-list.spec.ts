import fc from 'fast-check';
import { expect, it } from 'vitest';
import { addSession, editSession } from '../../../../test/support/agenda';
import { release } from '../../../../test/support/seats';
import { useForum } from '../../../../test/support/use-forum';

const forum = useForum();

/** Minutes from now. The middle session overlaps both others, which do not overlap each other. */
const STARTS = [60, 90, 120];
const PEOPLE = 4;

const [session, person] = [fc.nat(STARTS.length - 1), fc.nat(PEOPLE - 1)];
const step = fc.oneof(
  {
    weight: 6,
    arbitrary: fc.record({ does: fc.constantFrom('reserve', 'reserve', 'swap'), session, person }),
  },
  { weight: 3, arbitrary: fc.record({ does: fc.constant('release'), session, person }) },
  {
    weight: 1,
    arbitrary: fc.record({ does: fc.constant('resize'), session, capacity: fc.integer({ min: 1, max: 3 }) }),
  },
);

it('whatever people and organisers do, the list stays fair and no seat is wasted', async () => {
  const property = fc.asyncProperty(fc.array(step, { minLength: 20, maxLength: 30 }), async (steps) => {
    const people = await forum.addPeople(PEOPLE);
    const ids: string[] = [];
    for (const from of STARTS) ids.push((await addSession(forum, 'Workshop', { from, capacity: 1 })).id);
    const capacities = STARTS.map(() => 1);
    let before = STARTS.map(() => ({ seated: [] as string[], waiting: [] as string[] }));

    for (const next of steps) {
      const id = ids[next.session]!;
      const actor = 'person' in next ? people[next.person]! : undefined;
      if ('capacity' in next)
        await editSession(forum, { id }, { capacity: (capacities[next.session] = next.capacity) });
      else if (next.does === 'release') await release(actor!, { id });
      else {
        const body = next.does === 'swap' ? { giveUp: ids } : undefined;
        const answer = await actor!.try('PUT /sessions/:id/seat', { params: { id }, body });
        if (answer.status === 200) expect(await actor!.call('GET /seats')).toContainEqual(answer.body);
        else expect([next.does, answer.body.error]).toEqual(['reserve', 'seat_overlap']);
      }

      const rows = await forum.ctx.db
        .selectFrom('seats')
        .selectAll()
        .where('sessionId', 'in', ids)
        .orderBy('turn')
        .execute();
      const those = (sessionId: string, wanted: string) =>
        rows.filter((row) => row.sessionId === sessionId && row.state === wanted).map(({ userId }) => userId);
      const after = ids.map((one) => ({ seated: those(one, 'seated'), waiting: those(one, 'waiting') }));

      for (const [index, { seated, waiting }] of after.entries()) {
        const was = before[index]!;
        const busy = (userId: string) =>
          [index - 1, index + 1].some((other) => after[other]?.seated.includes(userId));
        const gained = seated.filter((userId) => !was.seated.includes(userId));
        const others = (list: string[]) => list.filter((userId) => userId !== actor?.id);

        expect(seated.filter(busy), 'two seats at once').toEqual([]);
        if (gained.length > 0) expect(seated.length, 'over capacity').toBeLessThanOrEqual(capacities[index]!);
        if (seated.length < capacities[index]!)
          expect(waiting.filter(busy), 'a wasted seat').toEqual(waiting);
        expect(seated, 'a lost seat').toEqual(expect.arrayContaining(others(was.seated)));
        expect(others(waiting), 'a changed order').toEqual(
          others(was.waiting).filter((one) => !gained.includes(one)),
        );
        if (waiting.some((userId) => !was.waiting.includes(userId)))
          expect(waiting.at(-1), 'a jumped queue').toBe(actor?.id);
        for (const userId of gained) {
          const ahead = was.waiting.includes(userId)
            ? was.waiting.slice(0, was.waiting.indexOf(userId))
            : was.waiting;
          expect(
            ahead.filter((one) => waiting.includes(one) && !busy(one)),
            'passed over',
          ).toEqual([]);
        }
      }
      before = after;
    }
  });
  await fc.assert(property, { seed: 15, numRuns: 12 });
}, 120_000);
