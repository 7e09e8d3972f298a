import type { ImportMapping, MappedColumn, MappingQuestion } from '@core/types/import-mapping';
import type { Text } from '@core/types/messages/phrase';
import type { TableRow } from '@core/types/table';

export interface Sheet {
  /** Empty for a CSV file. */
  name: string;
  hidden: boolean;
  rows: TableRow[];
}

/** The field that each column of a table fills, in the columns' order. */
export type ColumnFields = (string | null)[];

export interface FieldChoice {
  value: string;
  label: Text;
  several: boolean;
}

export interface Question extends Omit<MappingQuestion, 'text' | 'options'> {
  text: Text;
  options: { value: string; label: Text }[];
}

/** The API's `UnderstoodFile`, before it is worded for the caller. */
export interface Understood {
  needs: Text | null;
  remembered: boolean;
  questions: Question[];
  sheets: { name: string; used: boolean; remark: Text | null }[];
  tables: { sheets: string[]; columns: (Omit<MappedColumn, 'name'> & { name: Text })[] }[];
  fields: FieldChoice[];
}

/** The choices made for a source, with digests of its headers by which its next file is recognised. */
export interface RememberedMapping {
  headers: string[];
  mapping: ImportMapping;
}

export interface MappingRequest {
  mapping?: ImportMapping;
  /** A file that needs a choice is described instead of refused. */
  mayAsk?: boolean;
}
