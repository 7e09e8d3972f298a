import type { Tx } from '../../types/database';
import type { FoundationTables } from '../../types/tables/foundation';

export async function insertAction(tx: Tx, action: FoundationTables['auditLog']): Promise<void> {
  await tx.insertInto('auditLog').values(action).execute();
}
