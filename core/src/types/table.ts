/** A row that is not empty. `number` is the one a spreadsheet shows beside it. Cells are trimmed. */
export interface TableRow {
  number: number;
  cells: string[];
  /** The columns in which the row shares a merged cell with the row above. */
  merged?: number[];
  /** The columns in which the row shares a merged cell with the column before. They are empty. */
  mergedAcross?: number[];
  /** A quotation mark on this line is not closed or is out of place, so its cells are a guess. */
  broken?: boolean;
}

export const TABLE_LIMITS = {
  rows: 250_000,
  /** Empty rows included: the height of an Excel sheet. */
  sheetRows: 1_048_576,
  columns: 1000,
  cells: 12_000_000,
  /** Those within cells included. */
  lineBreaks: 2_000_000,
  unpackedBytes: 120 * 1024 * 1024,
  /** Of a workbook's XML. */
  elements: 8_000_000,
  nesting: 64,
  archiveEntries: 2000,
  /** How far down the header may be, under titles and notes. */
  headerSearchRows: 30,
} as const;
