import { signal } from '@angular/core';
import { expect, it } from 'vitest';
import { optimistic } from './optimistic';

/** Each save waits until the test ends it. */
function setUp() {
  const saved = signal(0);
  const failures: unknown[] = [];
  const saves: { value: number; end(error?: string): void }[] = [];
  const shown = optimistic(saved, (error) => failures.push(error));
  const change = (value: number, subject?: string) =>
    shown.change(
      value,
      () =>
        new Promise<void>((resolve, reject) =>
          saves.push({ value, end: (error) => (error ? reject(error) : resolve(saved.set(value))) }),
        ),
      subject,
    );
  const started = () => saves.map(({ value }) => value);
  return { saved, failures, saves, shown: shown.value, change, started };
}

it('keeps the last change on show while earlier ones are confirmed, and skips those that it overtook', async () => {
  const { saved, saves, shown, change, started } = setUp();
  change(1, 'a');
  await expect.poll(started).toEqual([1]);
  change(2, 'b');
  change(3, 'a');
  change(4, 'a');
  saves[0]!.end();
  await expect.poll(started).toEqual([1, 2]);
  expect(shown()).toBe(4);
  saves[1]!.end();
  await expect.poll(started).toEqual([1, 2, 4]);
  saves[2]!.end();
  saved.set(9);
  await expect.poll(shown).toBe(9);
});

it('goes back to what is saved when a change fails', async () => {
  const { failures, saves, shown, change, started } = setUp();
  change(1);
  expect(shown()).toBe(1);
  await expect.poll(started).toEqual([1]);
  saves[0]!.end('refused');
  await expect.poll(shown).toBe(0);
  expect(failures).toEqual(['refused']);
});
