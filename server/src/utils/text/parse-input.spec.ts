import { expect, test } from 'vitest';
import * as z from 'zod';
import type { Refusal } from '@core/types/errors';
import { english } from '../i18n/wording-for';
import { parseInput } from './parse-input';

function refusalOf(schema: z.ZodType, input: unknown) {
  try {
    return parseInput(schema, input);
  } catch (error) {
    return english.say((error as Refusal).text);
  }
}

const whole = z.object({ title: z.string() });

test.each([whole, whole.partial().required()])('a missing field is named in plain words', (schema) => {
  expect(refusalOf(schema, {})).toBe('title: This is required.');
  expect(refusalOf(schema, { title: 1 })).toMatch(/^title: .*expected string/);
});

test.each([
  [z.int(), 1.5, 'Give a whole number.'],
  [z.number().max(3), 4, 'Give 3 or less.'],
  [z.number().positive(), 0, 'Give more than 0.'],
  [z.string().max(2), 'abc', 'Use at most 2 characters.'],
  [z.enum(['a', 'b']), 'c', 'Give "a" or "b".'],
])('a built-in check has a catalogue message: %#', (schema, input, message) => {
  expect(refusalOf(schema, input)).toBe(message);
});
