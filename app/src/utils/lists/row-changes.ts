export interface RowChange<Row> {
  rev: number;
  rows: readonly Row[];
  removed: readonly string[];
}

/** The rows after the changes, which are applied oldest first whatever order they came in. */
export function withChanges<Row extends { id: string }>(
  rows: Iterable<Row>,
  changes: readonly RowChange<Row>[],
): Map<string, Row> {
  const byId = new Map<string, Row>();
  for (const row of rows) byId.set(row.id, row);
  for (const change of [...changes].sort((a, b) => a.rev - b.rev)) {
    for (const id of change.removed) byId.delete(id);
    for (const row of change.rows) byId.set(row.id, row);
  }
  return byId;
}
