export interface AuditTables {
  auditLog: { id: string; at: number; actorEmail: string; action: string; detail: string };
}
