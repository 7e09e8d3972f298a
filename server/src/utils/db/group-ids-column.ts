/** Group ids are stored as a sorted JSON array, and none as null. */
export const groupIdsColumn = (ids: readonly string[] = []): string | null =>
  ids.length > 0 ? JSON.stringify([...new Set(ids)].sort()) : null;

export const readGroupIds = (column: string | null): string[] =>
  column ? (JSON.parse(column) as string[]) : [];
