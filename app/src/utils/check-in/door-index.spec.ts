import fc from 'fast-check';
import { expect, it } from 'vitest';
import { DoorIndex } from './door-index';

const person = (name: string, codes: string[] = [], endedCodes?: string[]) => ({
  ...{ id: name, name, organisation: null, codes, endedCodes },
});

it('follows a ticket that moves to another part, whichever part comes first', () => {
  for (const order of [
    [0, 1],
    [1, 0],
  ]) {
    const list = new DoorIndex();
    list.put({ index: 0, tag: 'a', people: [person('Ada', ['ticket', 'badge', 'gone'])] });
    const changed = [person('Ada', [], ['badge']), person('Ben', ['ticket'])];
    for (const index of order) list.put({ index, tag: 'b', people: [changed[index]!] });
    expect(list.holderOf('ticket')).toMatchObject({ person: { name: 'Ben' }, ended: false });
    expect(list.holderOf('badge')).toMatchObject({ person: { name: 'Ada' }, ended: true });
    expect(list.holderOf('gone')).toBeUndefined();
  }
});

it('finds the first matches in order of name', () => {
  const word = fc.stringMatching(/^[abc]{1,5}$/);
  fc.assert(
    fc.property(fc.uniqueArray(word, { maxLength: 40 }), word, (names, query) => {
      const list = new DoorIndex();
      names.forEach((name, index) => list.put({ index, tag: '', people: [person(name.toUpperCase())] }));
      const expected = names.filter((name) => name.includes(query.slice(0, 2))).sort();
      expect(list.search(query.slice(0, 2), 3).map(({ name }) => name!.toLowerCase())).toEqual(
        expected.slice(0, 3),
      );
    }),
    { seed: 15 },
  );
});
