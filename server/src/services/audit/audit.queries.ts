import type { Tx } from '../../types/database';
import type { AuditTables } from '../../types/tables/audit';

export async function insertAction(tx: Tx, action: AuditTables['auditLog']): Promise<void> {
  await tx.insertInto('auditLog').values(action).execute();
}
