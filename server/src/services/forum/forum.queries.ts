import type { Updateable } from 'kysely';
import type { Forum, ForumSetup } from '@core/types/api/forum';
import { SOURCE_LANGUAGE } from '@core/types/messages/languages';
import { withTranslations } from '@core/utils/i18n/translation-changes';
import { newId } from '../../lib/crypto/ids';
import type { Db, Tables, Tx } from '../../types/database';
import { imageUrl } from '../images/images.service';
import { readTranslations } from '../../utils/db/translations-column';
import { readList } from '../../utils/account/details-columns';

const DEFAULT_ACCENT = '#0a6cdb';

export async function selectForum(db: Db): Promise<Forum | null> {
  const row = await db.selectFrom('forum').selectAll().executeTakeFirst();
  if (!row) return null;
  const { id, name, timezone, startDate, endDate, accentColor, contactEmail, codeOfConduct } = row;
  return {
    ...{ id, name, timezone, startDate, endDate, accentColor, contactEmail, codeOfConduct },
    meetingPoints: JSON.parse(row.meetingPoints) as string[],
    interests: readList(row.interests),
    agendaPublished: row.agendaPublished === 1,
    logoUrl: imageUrl(row.logoId),
    locales: row.locales ? (JSON.parse(row.locales) as string[]) : [SOURCE_LANGUAGE],
    ...withTranslations(readTranslations(row.translations)),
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

const TRANSLATED_TABLES = [
  'forum',
  'sessions',
  'tracks',
  'rooms',
  'speakers',
  'announcements',
  'essentials',
  'polls',
] as const;

/** A quotation mark inside a text is escaped in JSON, so only a language's key matches. */
export async function hasTranslationsInto(db: Db, locale: string): Promise<boolean> {
  for (const table of TRANSLATED_TABLES) {
    const rows = db.selectFrom(table).select('id').where('translations', 'like', `%"${locale}":{"%`);
    if (await rows.limit(1).executeTakeFirst()) return true;
  }
  return false;
}
