import type { OwnType, OwnTypePatch } from '@core/types/api/programme-tools';
import type { Edit } from '@core/types/edit-base';
import { conflict, notFound, Refusal } from '@core/types/errors';
import { AGENDA_LIMITS } from '@core/types/limits/agenda';
import { phrase } from '@core/types/messages/phrase';
import { requireUnchanged } from '../../guards/unchanged';
import { upsertRows } from '../../lib/db/bulk';
import type { Context } from '../../lib/runtime/context';
import type { Claim } from '../../lib/sends/send-once';
import type { StoredType } from '../../types/agenda';
import type { Db, Tx } from '../../types/database';
import { nameKey } from '../../utils/agenda-import/comparison/comparable';
import { patched } from '../../utils/collections/patches';
import { parseTranslations, patchTranslationsColumn } from '../../utils/db/translations-column';
import { recordChanges } from '../sync/changes.service';
import { lockAgenda } from './agenda-access.service';
import { deleteOwnTypeRow, selectOwnTypes } from './own-types.queries';
import { changeSessions } from './session-changes.service';
import { selectSessionIdsOfType } from './sessions.queries';

export { selectOwnTypes as readOwnTypes } from './own-types.queries';

export const listOwnTypes = async (ctx: Context): Promise<OwnType[]> =>
  (await selectOwnTypes(ctx.db)).map(parseTranslations);

async function storedType(db: Db, id: string): Promise<StoredType> {
  const type = (await selectOwnTypes(db)).find((each) => each.id === id);
  if (!type) throw notFound('session type');
  return type;
}

async function save(tx: Tx, before: StoredType, patch: OwnTypePatch): Promise<OwnType> {
  const translations = patchTranslationsColumn(before.translations, patch.translations);
  const type = patched(before, { ...patch, translations });
  const others = (await selectOwnTypes(tx)).filter(({ id }) => id !== type.id);
  if (others.some(({ name }) => nameKey(name) === nameKey(type.name))) {
    const message = phrase('refusal.typeNameTaken');
    throw new Refusal(409, 'type_name_taken', message, { fields: { name: message } });
  }
  const most = AGENDA_LIMITS.ownTypes;
  if (others.length >= most) throw conflict('too_many_types', phrase('refusal.manyTypes', { most }));
  await upsertRows(tx, 'sessionTypes', [type]);
  return parseTranslations(type);
}

export function createOwnType(
  ctx: Context,
  claim: Claim,
  input: OwnTypePatch & { name: string },
): Promise<OwnType> {
  return ctx.write(async (tx) => {
    const id = await claim(tx);
    await lockAgenda(tx);
    return save(tx, { id, name: input.name, basedOn: 'talk', translations: null }, input);
  });
}

export function editOwnType(
  ctx: Context,
  id: string,
  { base, ...patch }: Edit<OwnTypePatch>,
): Promise<OwnType> {
  return ctx.write(async (tx) => {
    await lockAgenda(tx);
    const before = await storedType(tx, id);
    requireUnchanged(parseTranslations(before), patch, base);
    const type = await save(tx, before, patch);
    const ids = await selectSessionIdsOfType(tx, id);
    await changeSessions(ctx, tx, { patch: ids.map((sessionId) => ({ id: sessionId, ownTypeId: id })) });
    // Each session's row carries the type's name.
    await recordChanges(ctx, tx, 'sessions', ids);
    return type;
  });
}

export function deleteOwnType(ctx: Context, id: string): Promise<void> {
  return ctx.write(async (tx) => {
    await lockAgenda(tx);
    await storedType(tx, id);
    const { length: count } = await selectSessionIdsOfType(tx, id);
    if (count > 0) throw conflict('type_in_use', phrase('refusal.typeInUse', { count }));
    await deleteOwnTypeRow(tx, id);
  });
}
