/** How a preview differs from the one before it, in the previews' own lines. */
export interface PreviewChanges {
  added: string[];
  gone: string[];
  /** The action got no answer, so the difference may be its own work. */
  unanswered?: boolean;
}

/** Equal lines are counted, since two meetings at one time read alike. */
function surplus(lines: string[], others: string[]): string[] {
  const left = new Map<string, number>();
  for (const line of others) left.set(line, (left.get(line) ?? 0) + 1);
  return lines.filter((line) => {
    const count = left.get(line) ?? 0;
    left.set(line, count - 1);
    return count <= 0;
  });
}

export const previewChanges = (before: string[], after: string[]): PreviewChanges => ({
  added: surplus(after, before),
  gone: surplus(before, after),
});
