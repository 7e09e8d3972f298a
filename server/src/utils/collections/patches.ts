/** The fields of `patch` that would really change `row`. */
export function differences<Row extends object>(row: Row, patch: Partial<Row>): Partial<Row> {
  const differs = ([field, value]: [string, unknown]): boolean => {
    const current = row[field as keyof Row];
    return (
      value !== undefined && (Array.isArray(value) ? value.join() !== String(current) : value !== current)
    );
  };
  return Object.fromEntries(Object.entries(patch).filter(differs)) as Partial<Row>;
}

export const patched = <Row extends object>(row: Row, patch: Partial<Row>): Row => ({
  ...row,
  ...differences(row, patch),
});

/** The rows that the patches really change, as they would be; `missing` is thrown for an unknown id. */
export function applyPatches<Row extends { id: string }>(
  rows: Row[],
  patches: (Partial<Row> & { id: string })[],
  missing: () => Error,
): { before: Row; after: Row }[] {
  const next = new Map(rows.map((row) => [row.id, row]));
  for (const patch of patches) {
    const row = next.get(patch.id);
    if (!row) throw missing();
    next.set(row.id, patched(row, patch));
  }
  return rows
    .map((before) => ({ before, after: next.get(before.id) as Row }))
    .filter(({ before, after }) => Object.keys(differences(before, after)).length > 0);
}

export const idsOf = (rows: { id: string }[]): string[] => rows.map(({ id }) => id);
