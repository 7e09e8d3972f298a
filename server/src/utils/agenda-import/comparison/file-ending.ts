import type { ImportedSession, ImportPlan, SourcedSession } from '../../../types/import-plan';
import type { FileEntry, Programme } from '../../../types/programme-file';

const LAST_SESSIONS = 3;

/** A CSV file that is cut at a line end is still well formed. It is told by the loss of its last sessions. */
export class FileEnding {
  private readonly last: FileEntry[];
  private isChanged = false;

  constructor({ format, entries }: Programme) {
    this.last =
      format === 'spreadsheet' ? entries.filter(({ cancelled }) => !cancelled).slice(-LAST_SESSIONS) : [];
  }

  /** Notes in a session's new record whether its entry is among the last. */
  mark(entry: FileEntry, imported: ImportedSession, before?: ImportedSession): void {
    if (this.last.includes(entry)) imported.atEnd = true;
    else delete imported.atEnd;
    this.isChanged ||= imported.atEnd !== before?.atEnd;
  }

  /** `removed` are those of the source's sessions that the file no longer has. */
  compare(own: SourcedSession[], removed: SourcedSession[]): ImportPlan['ending'] {
    const earlier = own.filter(({ imported, cancelled }) => imported.atEnd && !cancelled);
    const isGone = earlier.length > 0 && earlier.every((session) => removed.includes(session));
    if (isGone && removed.length >= LAST_SESSIONS) return 'missing';
    return this.isChanged ? 'changed' : 'same';
  }
}
