import fc from 'fast-check';
import { expect, it } from 'vitest';
import {
  hiddenByModerator,
  reportedBy,
  restoredByModerator,
  withdrawn,
  type Standing,
} from './message-states';

const reported = (message: Standing) => reportedBy(message.reportCount + 1)(message);

it("never lets reports undo a moderator's ruling, nor a deleted message return or outlast its review", () => {
  const steps = fc.array(
    fc.constantFrom(reported, reported, reported, withdrawn, hiddenByModerator, restoredByModerator),
  );
  const property = fc.property(fc.boolean(), steps, (held, transitions) => {
    let message: Standing = {
      state: held ? 'held' : 'visible',
      text: 'Hi',
      reportCount: 0,
      needsReview: held ? 1 : 0,
      restored: 0,
    };
    for (const transition of transitions) {
      const before = message;
      message = { ...before, ...transition(before) };
      if (before.state === 'deleted') expect(message.state).toBe('deleted');
      if (transition === reported && before.restored) expect(message.state).toBe(before.state);
      if (message.state === 'deleted') expect(message.text !== '').toBe(message.needsReview === 1);
      if (message.state === 'visible' && !message.restored) expect(message.reportCount).toBeLessThan(3);
    }
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});
