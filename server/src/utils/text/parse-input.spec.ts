import { expect, test } from 'vitest';
import * as z from 'zod';
import { parseInput } from './parse-input';

const whole = z.object({ title: z.string() });

test.each([whole, whole.partial().required()])('a missing field is named in plain words', (schema) => {
  expect(() => parseInput(schema, {})).toThrow('title: This is required.');
  expect(() => parseInput(schema, { title: 1 })).toThrow(/^title: .*expected string/);
});
