import fc from 'fast-check';
import { expect, test } from 'vitest';
import { afterSave, contested, type FieldChanges, merged, pending, withInput } from './field-changes';

const step = fc.record({
  who: fc.constantFrom('me', 'them'),
  field: fc.constantFrom('a', 'b', 'c'),
  value: fc.constantFrom('', 'x', 'y', 'z'),
});

test('a form keeps what was typed, follows the rest, and contests only what both changed', () => {
  fc.assert(
    fc.property(fc.array(step, { maxLength: 20 }), (steps) => {
      const stored: Record<string, string> = { a: '', b: '', c: '' };
      const typed = new Map<string, { over: string; value: string }>();
      let changes: FieldChanges = {};
      for (const { who, field, value } of steps) {
        const shown = merged(changes, stored);
        if (who === 'them') stored[field] = value;
        else {
          typed.set(field, { over: typed.get(field)?.over ?? stored[field]!, value });
          changes = withInput(changes, shown, { ...shown, [field]: value });
        }
        changes = pending(changes, stored);
        if (typed.get(field)?.value === stored[field]) typed.delete(field);

        for (const name of Object.keys(stored)) {
          const own = typed.get(name);
          expect(merged(changes, stored)[name]).toBe(own?.value ?? stored[name]);
          expect(contested(changes, stored).includes(name)).toBe(!!own && own.over !== stored[name]);
        }
      }
    }),
    { seed: 1 },
  );
});

test('text typed during a save is kept, and does not contest that save', () => {
  const changes = { a: { base: '', mine: 'one ' }, b: { base: '', mine: 'two and more' } };
  const stored = { a: 'one', b: 'two' };
  const left = afterSave(changes, { a: 'one ', b: 'two ' }, stored);
  expect(merged(left, stored)).toEqual({ a: 'one', b: 'two and more' });
  expect(contested(left, stored)).toEqual([]);
});
