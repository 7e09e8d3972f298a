import { setImmediate as nextTurn } from 'node:timers/promises';
import { expect, it, onTestFinished, vi } from 'vitest';
import { Batches } from './batches';

/** Batches whose pauses never end by themselves, and whose runs end when they are let go. */
function heldBatches() {
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout', 'performance'] });
  onTestFinished(() => void vi.useRealTimers());
  const runs: string[][] = [];
  const held: (() => void)[] = [];
  const batches = new Batches<string, string>(async (_key, items) => {
    runs.push(items);
    await new Promise<void>((letGo) => held.push(letGo));
    if (items.includes('bad')) throw new Error('No.');
    return items.map((item) => item.toUpperCase());
  });
  async function finishRun(): Promise<void> {
    while (held.length === 0) await nextTurn();
    held.shift()!();
    await nextTurn();
  }
  return { batches, runs, finishRun };
}

it('runs gathering calls on a flush, which ends once they are answered', async () => {
  const { batches, runs, finishRun } = heldBatches();
  const answers = [batches.add('poll', 'a')];
  await finishRun();
  answers.push(batches.add('poll', 'b'), batches.add('poll', 'c'));
  await nextTurn();
  await nextTurn();
  expect(runs).toEqual([['a']]);

  const flushed = vi.fn();
  void batches.flush('poll').then(flushed);
  await nextTurn();
  expect(flushed).not.toHaveBeenCalled();
  await finishRun();
  expect(flushed).toHaveBeenCalled();
  expect(runs).toEqual([['a'], ['b', 'c']]);
  expect(await Promise.all(answers)).toEqual(['A', 'B', 'C']);
});

it('flushes behind a run that is under way, and leaves a failure to its callers', async () => {
  const { batches, runs, finishRun } = heldBatches();
  void batches.add('poll', 'a');
  await nextTurn();
  const refused = batches.add('poll', 'bad');
  const flushed = batches.flush('poll');
  await finishRun();
  await finishRun();

  await Promise.all([flushed, batches.flush('idle')]);
  await expect(refused).rejects.toThrow('No.');
  expect(runs).toEqual([['a'], ['bad']]);
});
