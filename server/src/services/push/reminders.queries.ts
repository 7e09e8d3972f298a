import type { Tables, Tx } from '../../types/database';
import { chunks } from '../../utils/collections/chunks';

/** Returns the reminders that were not recorded before. If nodes race, each reminder goes to exactly one. */
export async function claimReminders(
  tx: Tx,
  reminders: Tables['sentReminders'][],
): Promise<Tables['sentReminders'][]> {
  const claimed = [];
  for (const chunk of chunks(reminders)) {
    const insert = tx.insertInto('sentReminders').values(chunk);
    claimed.push(
      ...(await insert
        .onConflict((clash) => clash.doNothing())
        .returningAll()
        .execute()),
    );
  }
  return claimed;
}

export async function deleteSentReminders(tx: Tx, startedBefore: number): Promise<void> {
  await tx.deleteFrom('sentReminders').where('start', '<', startedBefore).execute();
}

export async function deleteEarlyReminders(tx: Tx, startingAfter: number): Promise<void> {
  await tx.deleteFrom('sentReminders').where('start', '>', startingAfter).execute();
}
