import { takeLock } from '../../lib/db/meta';
import type { Tx } from '../../types/database';

/** Every write to sessions, rooms or speakers takes this lock first, so its reads stay valid until it commits. */
export const lockAgenda = (tx: Tx): Promise<void> => takeLock(tx, 'agenda');
