import type { Tables } from './database';

/** The values by which a row can name a person. Those of the account are `null` while there is none. */
export interface Identity {
  email: string;
  /** The hash of `email`. */
  emailDigest: string;
  registrationId: string;
  userId: string | null;
  /** The hash of `userId`. */
  userDigest: string | null;
  photoId: string | null;
}

/** What "Download my data" holds of the rows that name a person. */
export type ExportRule<Column> =
  /** These columns of each row. */
  | { section: string; columns: Column[] }
  /** What the table's feature gives for the section through `exportSections`. */
  | { section: string; columns?: undefined }
  /** Nothing, for this reason. */
  | { withheld: string };

/** `unlink` sets the column to null, for a row that others still need. */
export type Removal = 'delete' | 'unlink';

/** How long a row names a person. What outlives the account needs a reason. */
export type Retention =
  | { until: 'account'; removal: Removal }
  | { until: 'registration'; removal: Removal; because: string }
  | { until: 'erasure'; because: string };

/** A column that names a person. */
export type PersonLink<Column> = Retention & {
  column: Column;
  holds: keyof Identity;
  /** Set where the value is only a part of the column: a string in its JSON, or a part of its text. */
  inside?: 'json' | 'text';
  export: ExportRule<Column>;
};

/** What erasure after the forum does to a table. */
export type ErasureRule<Column extends string> =
  | 'empty'
  /** Keeps the rows, and sets the columns that name people to null. */
  | 'unlink'
  /** Deletes the rows that are someone's profile photo. */
  | 'photos'
  /** Empties it but for the rows in which each of these columns has one of its values, or is null. */
  | { emptyExcept: Partial<Record<Column, string[] | null>> };

export interface PersonalTable<Column extends string> {
  links: PersonLink<Column>[];
  erasure: ErasureRule<Column>;
}

/** A class for every table. A table that is missing, or a column that its table lacks, does not compile. */
export type TableClasses<Schema = Tables> = {
  [Name in keyof Schema]: 'impersonal' | PersonalTable<keyof Schema[Name] & string>;
};
