import type { StoredSource } from '../import-plan';

export interface AgendaImportTables {
  /** `imports` counts the files applied, so that an import can tell that another came in between. */
  importSources: StoredSource & { imports: number };
  /** `imported` is an `ImportedSession` as JSON. Entries of a file may share a `sourceKey`. */
  importedSessions: { sessionId: string; source: string; sourceKey: string | null; imported: string };
  /** The same for sessions that were deleted by hand, without their speakers. */
  deletedImports: { sessionId: string; source: string; sourceKey: string | null; imported: string };
  /** `imported` is that of a `SpeakerOrigin`, as JSON. */
  importedSpeakers: {
    source: string;
    key: string;
    speakerId: string;
    email: string | null;
    imported: string;
  };
}
