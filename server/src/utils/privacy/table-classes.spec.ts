// The type check runs this file's `@ts-expect-error` lines: each fails it if the line below compiles.
import { expect, it } from 'vitest';
import type { Tables } from '../../types/database';
import type { TableClasses } from '../../types/personal-data';
import { listed, ofAccount, personal } from './class-builders';
import { TABLE_CLASSES } from './table-classes';

type Planted = TableClasses<Tables & { seats: { userId: string; sessionId: string } }>;

// @ts-expect-error A table with no class.
export const unclassed: Planted = { ...TABLE_CLASSES };
// @ts-expect-error A link through a column that the table lacks.
export const wrongLink: Planted['seats'] = personal(ofAccount('ownerId', listed('seats', 'sessionId')));
// @ts-expect-error An export of a column that the table lacks.
export const wrongColumn: Planted['seats'] = personal(ofAccount('userId', listed('seats', 'row')));

it('classes a new table in one line', () => {
  const classes: Planted = {
    ...TABLE_CLASSES,
    seats: personal(ofAccount('userId', listed('seats', 'sessionId'))),
  };
  expect(classes.seats).toMatchObject({
    links: [{ column: 'userId', holds: 'userId', until: 'account', removal: 'delete' }],
    erasure: 'empty',
  });
});
