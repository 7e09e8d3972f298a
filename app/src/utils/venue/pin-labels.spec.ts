import { expect, it } from 'vitest';
import { placeLabels } from './pin-labels';

const row = Array.from({ length: 20 }, (_, index) => ({
  id: `${index}`,
  name: `Room ${index}`,
  x: index / 19,
  y: 0.5,
}));

it('names more of a crowded row as the plan grows, and at last all of it', () => {
  const named = [1, 2, 8].map((zoom) => placeLabels(row, { width: 300 * zoom, height: 200 * zoom }).size);
  expect(named[0]).toBeLessThan(named[1]!);
  expect(named[2]).toBe(20);
});

it('puts the name of a pin at the top edge below it', () => {
  const pins = [
    { id: 'top', name: 'Roof', x: 0.5, y: 0 },
    { id: 'bottom', name: 'Dock', x: 0.5, y: 1 },
  ];
  expect([...placeLabels(pins, { width: 300, height: 200 }).values()]).toEqual(['below', 'above']);
});
