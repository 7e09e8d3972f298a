import { expect, test } from 'vitest';
import { hasMoved, isNew } from './control-change';

const at = (label: string, y = 0, x = 0) => ({ label, x, y });

test.each([
  ['nothing changed', [at('Accept')], at('Accept', 2), [false, false]],
  ['a count changed', [at('Upvote, 9 so far')], at('Upvote, 10 so far'), [false, false]],
  ['its row moved up', [at('Accept', 80)], at('Accept'), [true, false]],
  ['it took the place of another', [at('Edit'), at('Delete', 0, 90)], at('Delete'), [true, false]],
  ['it turned into its opposite', [at('Connect')], at('Withdraw'), [true, true]],
])('whether a control has moved or is new when %s', (_name, before, control, expected) => {
  expect([hasMoved(control, before), isNew(control, before)]).toEqual(expected);
});
