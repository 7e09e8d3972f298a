import type { SessionType } from '@core/types/api/agenda';
import type { StoredType } from '../../types/agenda';
import type { Db, Tx } from '../../types/database';
import type { Translatable } from '@core/types/translations';
import { readTranslations } from '../../utils/db/translations-column';
import { withRoomName } from '../../utils/programme/named-translations';

export const selectOwnTypes = (db: Db): Promise<StoredType[]> =>
  db.selectFrom('sessionTypes').selectAll().orderBy('name').execute();

/** The plain type of each own type. */
export const selectTypeBases = async (db: Db): Promise<Map<string, SessionType>> =>
  new Map((await selectOwnTypes(db)).map(({ id, basedOn }) => [id, basedOn]));

/** Each own type's name, with its translations as a session's row holds them. */
export async function selectTypeNames(db: Db): Promise<Map<string, { name: string } & Translatable>> {
  return new Map(
    (await selectOwnTypes(db)).map(({ id, name, translations }) => [
      id,
      { name, translations: withRoomName(undefined, [], readTranslations(translations), 'typeName') },
    ]),
  );
}

export async function deleteOwnTypeRow(tx: Tx, id: string): Promise<void> {
  await tx.deleteFrom('sessionTypes').where('id', '=', id).execute();
}
