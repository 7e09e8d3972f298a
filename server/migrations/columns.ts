import type { ColumnDefinitionBuilder } from 'kysely';

type Column = (column: ColumnDefinitionBuilder) => ColumnDefinitionBuilder;

export const primary: Column = (column) => column.notNull().primaryKey();
export const required: Column = (column) => column.notNull();

export const defaulting =
  (value: number | string): Column =>
  (column) =>
    column.notNull().defaultTo(value);

/** A reference, such as `users.id`, whose row takes this one with it. Index the column too. */
export const ownedBy =
  (target: string): Column =>
  (column) =>
    column.notNull().references(target).onDelete('cascade').onUpdate('cascade');

/** A reference that is cleared when its row goes. */
export const linkedTo =
  (target: string): Column =>
  (column) =>
    column.references(target).onDelete('set null').onUpdate('cascade');
