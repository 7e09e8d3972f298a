import { expect, it } from 'vitest';
import { isoFromField, toField } from './time-field';

it.each([
  ['Europe/Brussels', '2027-10-30T23:00:00.000Z', '2027-10-31T01:00'],
  ['Europe/Brussels', '2027-10-31T09:00:00.000Z', '2027-10-31T10:00'],
  ['America/New_York', '2027-03-14T06:30:00.000Z', '2027-03-14T01:30'],
  ['America/New_York', '2027-03-14T13:00:00.000Z', '2027-03-14T09:00'],
])(
  'times in an editor are not an hour off on either side of a clock change: %s, %s',
  (zone, moment, field) => {
    expect(toField(Date.parse(moment), zone)).toBe(field);
    expect(isoFromField(field, zone)).toBe(moment);
  },
);
