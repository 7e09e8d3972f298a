import fc from 'fast-check';
import { expect, it } from 'vitest';
import { PROFILE_LIMITS } from '@core/types/limits/profiles';
import { NEIGHBOURS, suggest, type Tagged } from './suggestions';

const TAGS = ['interest:a', 'interest:b', 'interest:c', 'language:en', 'country:NO'];
const idOf = (index: number) => `p${String(index).padStart(3, '0')}`;
const crowd = fc
  .array(fc.subarray(TAGS), { minLength: 1, maxLength: 90, size: 'max' })
  .map((all): Tagged[] => all.map((tags, index) => ({ id: idOf(index), tags })));
const seeded = { seed: 17, numRuns: 40 };

function timesSuggested(people: Tagged[]) {
  const ids = people.flatMap((viewer) => suggest(viewer, people, new Set()).map(({ id }) => id));
  return (id: string) => ids.filter((other) => other === id).length;
}

it('suggests only others who are not excluded, for exactly what both show, and as many as there are', () => {
  const property = fc.property(crowd, fc.array(fc.nat(90)), fc.nat(), (people, left, pick) => {
    const [viewer, excluded] = [people[pick % people.length]!, new Set(left.map(idOf))];
    const possible = people
      .filter(({ id }) => id !== viewer.id && !excluded.has(id))
      .map(({ id, tags }) => ({ id, tags: viewer.tags.filter((tag) => tags.includes(tag)) }))
      .filter(({ tags }) => tags.length > 0);
    const chosen = suggest(viewer, people, excluded);
    expect(possible).toEqual(expect.arrayContaining(chosen));
    expect(new Set(chosen.map(({ id }) => id)).size).toBe(
      Math.min(possible.length, PROFILE_LIMITS.suggestions),
    );
    expect(suggest(viewer, people.toReversed(), excluded)).toEqual(chosen);
  });
  fc.assert(property, seeded);
});

it('sends a bounded number of people to anyone', () => {
  const property = fc.property(crowd, (people) => {
    const times = timesSuggested(people);
    for (const { id, tags } of people) expect(times(id)).toBeLessThanOrEqual(NEIGHBOURS * tags.length);
  });
  fc.assert(property, seeded);
});

it('suggests everyone equally often in a crowd that is all alike', () => {
  const people = Array.from({ length: 100 }, (_, index) => ({ id: idOf(index), tags: TAGS }));
  const times = timesSuggested(people);
  expect(new Set(people.map(({ id }) => times(id)))).toEqual(new Set([PROFILE_LIMITS.suggestions]));
});

it('puts the one who shares a rare interest before a crowd that shares a language', () => {
  const viewer = { id: 'a', tags: ['language:en', 'interest:a'] };
  const people = Array.from({ length: 50 }, (_, index) => ({ id: idOf(index), tags: ['language:en'] }));
  const rare = { id: 'z', tags: ['interest:a'] };
  expect(suggest(viewer, [...people, rare], new Set())[0]).toEqual(rare);
});
