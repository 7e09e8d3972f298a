import { setImmediate as nextIteration } from 'node:timers/promises';
import { expect, it } from 'vitest';
import { Batches } from './batches';

/** Batches whose runs end only when the test lets them. */
function heldBatches() {
  const runs: string[][] = [];
  const held: (() => void)[] = [];
  const batches = new Batches<string, string>(async (_key, items) => {
    runs.push(items);
    await new Promise<void>((letGo) => held.push(letGo));
    if (items.includes('bad')) throw new Error('No.');
    return items.map((item) => item.toUpperCase());
  });
  async function finishRun(): Promise<void> {
    while (held.length === 0) await nextIteration();
    held.shift()!();
    await nextIteration();
  }
  return { batches, runs, finishRun };
}

it('runs a single call at once, and batches the calls that arrive meanwhile', async () => {
  const { batches, runs, finishRun } = heldBatches();
  const answers = [batches.add('poll', 'a')];
  await nextIteration();
  answers.push(batches.add('poll', 'b'), batches.add('poll', 'c'));
  await nextIteration();
  expect(runs).toEqual([['a']]);

  await finishRun();
  await finishRun();
  expect(runs).toEqual([['a'], ['b', 'c']]);
  expect(await Promise.all(answers)).toEqual(['A', 'B', 'C']);
});

it('rejects only the calls of a batch that fails, and runs the next batch', async () => {
  const { batches, finishRun } = heldBatches();
  const refused = expect(batches.add('poll', 'bad')).rejects.toThrow('No.');
  await nextIteration();
  const later = batches.add('poll', 'a');
  await finishRun();
  await finishRun();

  await refused;
  expect(await later).toBe('A');
});
