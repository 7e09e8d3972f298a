// The words in which `table-classes.ts` is written.
import type { ExportRule, Identity, PersonLink, Removal } from '../../types/personal-data';

/** A table that erasure empties. */
export const personal = <Column extends string = never>(
  ...links: PersonLink<Column>[]
): { links: PersonLink<Column>[]; erasure: 'empty' } => ({
  links,
  erasure: 'empty',
});

/** Exports these columns. One named `at`, `start`, `end` or `…At` is written as an ISO 8601 time. */
export const listed = <Column extends string>(section: string, ...columns: Column[]): ExportRule<Column> => ({
  section,
  columns,
});

/** Exports the section as the table's feature shapes it. */
export const shaped = (section: string): ExportRule<never> => ({ section });

export const withheld = (reason: string): ExportRule<never> => ({ withheld: reason });

type LinkOptions = { holds?: keyof Identity; inside?: 'json' | 'text'; removal?: Removal };

/** A column whose row goes with the account. By default it holds a user's id. */
export const ofAccount = <Column extends string, Exported extends string = never>(
  column: Column,
  rule: ExportRule<Exported>,
  { holds = 'userId', inside, removal = 'delete' }: LinkOptions = {},
): PersonLink<Column | Exported> => ({ column, holds, inside, export: rule, until: 'account', removal });

/** A column whose row outlives the account, and goes with the registration. By default it holds an address. */
export const ofRegistration = <Column extends string, Exported extends string = never>(
  column: Column,
  rule: ExportRule<Exported>,
  because: string,
  { holds = 'email', inside, removal = 'delete' }: LinkOptions = {},
): PersonLink<Column | Exported> => ({
  column,
  holds,
  inside,
  export: rule,
  until: 'registration',
  removal,
  because,
});

/** A column whose row outlives the registration too. By default it holds an address. */
export const untilErasure = <Column extends string, Exported extends string = never>(
  column: Column,
  rule: ExportRule<Exported>,
  because: string,
  { holds = 'email', inside }: Omit<LinkOptions, 'removal'> = {},
): PersonLink<Column | Exported> => ({ column, holds, inside, export: rule, until: 'erasure', because });
