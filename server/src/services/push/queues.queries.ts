import { newId } from '../../lib/crypto/ids';
import type { Db, Tx } from '../../types/database';
import type { StoredNotice } from '../../types/notices';
import type { PushDraft, PushMessage, PushQueue } from '../../types/push';
import { chunks } from '../../utils/collections/chunks';

export interface UserQueue {
  userId: string;
  queue: PushQueue;
  dueAt: number | null;
}

export async function insertNotice(tx: Tx, serial: number, notice: StoredNotice): Promise<void> {
  await tx
    .insertInto('notices')
    .values({ id: newId(), serial, notice: JSON.stringify(notice) })
    .execute();
}

export async function takeOldestNotice(
  tx: Tx,
): Promise<{ serial: number; notice: StoredNotice } | undefined> {
  const row = await tx
    .deleteFrom('notices')
    .where('id', 'in', tx.selectFrom('notices').select('id').orderBy('serial').limit(1))
    .returningAll()
    .executeTakeFirst();
  return row && { serial: row.serial, notice: JSON.parse(row.notice) as StoredNotice };
}

export async function saveSubjects(tx: Tx, messages: PushDraft[]): Promise<void> {
  for (const chunk of chunks([
    ...new Map(messages.map(({ tag, serial }) => [tag, { tag, serial }])).values(),
  ])) {
    await tx
      .insertInto('pushSubjects')
      .values(chunk)
      .onConflict((clash) =>
        clash.column('tag').doUpdateSet((row) => ({ serial: row.ref('excluded.serial') })),
      )
      .execute();
  }
}

export async function isSuperseded(db: Db, { tag, serial }: PushMessage): Promise<boolean> {
  const newer = db
    .selectFrom('pushSubjects')
    .select('tag')
    .where('tag', '=', tag)
    .where('serial', '>', serial);
  return (await newer.executeTakeFirst()) !== undefined;
}

export async function selectQueues(db: Db, userIds: string[]): Promise<Map<string, PushQueue>> {
  const queues = new Map<string, PushQueue>();
  for (const ids of chunks(userIds)) {
    const rows = await db.selectFrom('pushQueues').selectAll().where('userId', 'in', ids).execute();
    for (const { userId, queue } of rows) queues.set(userId, JSON.parse(queue) as PushQueue);
  }
  return queues;
}

export async function saveQueues(tx: Tx, queues: UserQueue[]): Promise<void> {
  for (const chunk of chunks(queues)) {
    await tx
      .insertInto('pushQueues')
      .values(chunk.map(({ userId, queue, dueAt }) => ({ userId, queue: JSON.stringify(queue), dueAt })))
      .onConflict((clash) =>
        clash
          .column('userId')
          .doUpdateSet((row) => ({ queue: row.ref('excluded.queue'), dueAt: row.ref('excluded.dueAt') })),
      )
      .execute();
  }
}

export async function selectDueUserIds(db: Db, by: number): Promise<string[]> {
  const rows = await db.selectFrom('pushQueues').select('userId').where('dueAt', '<=', by).execute();
  return rows.map(({ userId }) => userId);
}

export async function selectNextDueAt(db: Db): Promise<number | null> {
  const waiting = db.selectFrom('pushQueues').select('dueAt').where('dueAt', 'is not', null);
  return (await waiting.orderBy('dueAt').limit(1).executeTakeFirst())?.dueAt ?? null;
}
