import fc from 'fast-check';
import { expect, it } from 'vitest';
import { findClashes } from './clashes';
import { overlaps } from './intervals';

const session = fc
  .record({
    start: fc.nat(30),
    length: fc.integer({ min: 1, max: 10 }),
    cancelled: fc.boolean(),
    roomId: fc.constantFrom('a', 'b', null),
    speakerIds: fc.subarray(['x', 'y', 'z']),
  })
  .map((s) => ({ ...s, end: s.start + s.length }));

it('marks exactly the sessions that comparing every pair would', () => {
  const property = fc.property(fc.array(session, { maxLength: 15 }), (sessions) => {
    const marked = new Set(findClashes(sessions).flatMap(({ first, second }) => [first, second]));
    const held = sessions.filter(({ cancelled }) => !cancelled);
    const share = (a: any, b: any) =>
      (a.roomId && a.roomId === b.roomId) || a.speakerIds.some((id: string) => b.speakerIds.includes(id));
    expect(sessions.filter((s) => marked.has(s))).toEqual(
      held.filter((a) => held.some((b) => a !== b && overlaps(a, b) && share(a, b))),
    );
  });
  fc.assert(property, { seed: 1 });
});
