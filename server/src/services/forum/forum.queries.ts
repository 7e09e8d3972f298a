import type { Updateable } from 'kysely';
import type { Forum, ForumSetup } from '@core/types/api/forum';
import { newId } from '../../lib/crypto/ids';
import type { Db, Tables, Tx } from '../../types/database';
import { imageUrl } from '../images/images.service';

const DEFAULT_ACCENT = '#0a6cdb';

export async function selectForum(db: Db): Promise<Forum | null> {
  const row = await db.selectFrom('forum').selectAll().executeTakeFirst();
  if (!row) return null;
  const { id, name, timezone, startDate, endDate, accentColor, contactEmail, codeOfConduct } = row;
  return {
    ...{ id, name, timezone, startDate, endDate, accentColor, contactEmail, codeOfConduct },
    meetingPoints: JSON.parse(row.meetingPoints) as string[],
    agendaPublished: row.agendaPublished === 1,
    logoUrl: imageUrl(row.logoId),
  };
}

/** Gives whether this call created it. The primary key lets only one. */
export async function insertForum(
  tx: Tx,
  { name, timezone, startDate, endDate }: ForumSetup,
): Promise<boolean> {
  const created = await tx
    .insertInto('forum')
    .values({
      ...{ name, timezone, startDate, endDate },
      singleton: 1,
      id: newId(),
      meetingPoints: JSON.stringify(['Registration desk']),
      agendaPublished: 1,
      accentColor: DEFAULT_ACCENT,
    })
    .onConflict((clash) => clash.doNothing())
    .returning('id')
    .executeTakeFirst();
  return created !== undefined;
}

/** Locks the row, and gives the logo that it has after the update. */
export async function updateForumRow(tx: Tx, columns: Updateable<Tables['forum']>): Promise<string | null> {
  const row = await tx
    .updateTable('forum')
    .set({ ...columns, singleton: 1 })
    .returning('logoId')
    .executeTakeFirstOrThrow();
  return row.logoId;
}
