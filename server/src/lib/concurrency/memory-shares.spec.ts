import fc from 'fast-check';
import { expect, it } from 'vitest';
import { MemoryShares } from './memory-shares';

function transfers(rules) {
  const shares = new MemoryShares(rules);
  const live = new Map();
  const start = (key, name, bytes) => {
    const claim = shares.claim(key, () => live.delete(name));
    live.set(name, { key, bytes });
    claim.grow(bytes);
    return claim;
  };
  return { start, live };
}

it('takes memory back from the largest holder, oldest first, but none that is being worked on', () => {
  const { start, live } = transfers({ each: 70, total: 100 });
  start('ada', 'worked on', 20).pin();
  start('ada', 'older', 20);
  start('ada', 'newer', 20);
  start('ben', 'large', 35);
  start('cy', 'small', 10);
  expect([...live.keys()]).toEqual(['worked on', 'newer', 'large', 'small']);
});

it('frees what was released, and lets a holder’s only claim exceed their share', () => {
  const { start, live } = transfers({ each: 10, total: 100 });
  start('ada', 'sent', 90).release();
  start('ada', 'large', 90);
  expect([...live.keys()]).toEqual(['sent', 'large']);
});

it('keeps every holder and the total within bounds, and never evicts a modest holder', () => {
  const claims = fc.array(fc.tuple(fc.constantFrom('a', 'b', 'c', 'd'), fc.integer({ min: 1, max: 40 })));
  fc.assert(
    fc.property(claims, (wanted) => {
      const { start, live } = transfers({ each: 40, total: 100 });
      const held = (key?) =>
        [...live.values()].reduce((sum, one) => sum + (!key || one.key === key ? one.bytes : 0), 0);
      start('modest', 'photo', 19);
      wanted.forEach(([key, bytes], name) => {
        start(key, name, bytes);
        expect([held(key) <= 40, held() <= 100, live.has('photo')]).toEqual([true, true, true]);
      });
    }),
    { seed: 1 },
  );
});
