import { newId } from '../../lib/crypto/ids';
import type { Tables, Tx } from '../../types/database';
import { insertAction } from './audit.queries';

/** Adds an entry with a past time to the sample's log. */
export const addSampleAction = (tx: Tx, action: Omit<Tables['auditLog'], 'id' | 'phrase'>): Promise<void> =>
  insertAction(tx, { id: newId(), phrase: null, ...action });
