export interface AuditTables {
  auditLog: {
    id: string;
    at: number;
    actorEmail: string;
    action: string;
    /** In English. */
    detail: string;
    /** The same as a `Text` in JSON. */
    phrase: string | null;
  };
}
