import fc from 'fast-check';
import { expect, it } from 'vitest';
import { DAY, MINUTE } from '@core/types/limits/common';
import { MOST_ALARMS, planAlarms, WEB_HORIZON } from './reminder-plan';

const reminder = (key: string, start: number) => ({ key, start, title: key, body: '', path: '' });
const native = { now: 0, offset: 0, horizon: Infinity };

it('plans the soonest of all sources, under distinct 32-bit ids', () => {
  const starts = fc.array(fc.integer({ min: -DAY, max: 40 * DAY }), { maxLength: 80, size: 'max' });
  const property = fc.property(starts, starts, (a, b) => {
    const sources = {
      a: a.map((start, n) => reminder(`${n}`, start)),
      b: b.map((start, n) => reminder(`${n}`, start)),
    };
    const alarms = planAlarms(sources, native);
    const soonest = [...a, ...b]
      .filter((start) => start > 0)
      .sort((x, y) => x - y)
      .slice(0, MOST_ALARMS);
    expect(alarms.map(({ at }) => at + 10 * MINUTE)).toEqual(soonest);
    expect(new Set(alarms.map(({ id }) => id)).size).toBe(alarms.length);
    expect(alarms.every(({ id }) => id === (id | 0))).toBe(true);
  });
  fc.assert(property, { seed: 1 });
});

it('keeps the id when a session moves, and corrects for a phone whose clock is wrong', () => {
  const [first] = planAlarms({ s: [reminder('k', 30 * MINUTE)] }, native);
  const [moved] = planAlarms({ s: [reminder('k', 90 * MINUTE)] }, { ...native, offset: 5 * MINUTE });
  expect(moved).toMatchObject({ id: first!.id, at: 75 * MINUTE });
});

it("leaves out what would overflow a browser's timer", () => {
  const alarms = planAlarms(
    { s: [reminder('near', 23 * DAY), reminder('far', 25 * DAY)] },
    { ...native, horizon: WEB_HORIZON },
  );
  expect(alarms.map(({ title }) => title)).toEqual(['near']);
});
