import type { Edit } from '@core/types/edit-base';
import { conflict, notFound } from '@core/types/errors';
import type { Room } from '@core/types/api/agenda';
import { phrase } from '@core/types/messages/phrase';
import { requireOwnRoomName } from '../../guards/room-name';
import { requireUnchanged } from '../../guards/unchanged';
import type { Context } from '../../lib/runtime/context';
import { upsertRows } from '../../lib/db/bulk';
import type { Claim } from '../../lib/sends/send-once';
import type { NamedChanges, Requested, StoredRoom } from '../../types/agenda';
import type { Tx } from '../../types/database';
import { applyPatches, idsOf, patched } from '../../utils/collections/patches';
import { recordChanges } from '../sync/changes.service';
import { lockAgenda } from './agenda-access.service';
import { deleteRoomRow, selectFloorIds, selectRooms } from './rooms.queries';
import { selectSessionIdsInRoom } from './sessions.queries';
import { parseTranslations, patchTranslationsColumn } from '../../utils/db/translations-column';

export { selectRooms as readRooms } from './rooms.queries';

export const listRooms = async (ctx: Context, ids: string[] | null): Promise<Room[]> =>
  (await selectRooms(ctx.db, ids)).map(parseTranslations);

/** The one way in which rooms are added, renamed or placed on a floor. */
export async function changeRooms(
  ctx: Context,
  tx: Tx,
  { create = [], patch = [] }: NamedChanges<StoredRoom>,
): Promise<void> {
  await lockAgenda(tx);
  const revised = applyPatches(await selectRooms(tx, idsOf(patch)), patch, () => notFound('room'));
  const rooms = [
    ...create.map((room) =>
      patched<StoredRoom>(
        { id: room.id, name: room.name, floorId: null, x: null, y: null, translations: null },
        room,
      ),
    ),
    ...revised.map(({ after }) => after),
  ];
  const floorIds = await selectFloorIds(tx);
  if (rooms.some(({ floorId }) => floorId && !floorIds.includes(floorId))) throw notFound('floor');
  await upsertRows(tx, 'rooms', rooms);
  await recordChanges(ctx, tx, 'rooms', idsOf(rooms));
}

/** A change by hand. A name is checked only when it is new, so rooms that share one can still be placed. */
async function saveRoom(ctx: Context, tx: Tx, id: string, changes: NamedChanges<StoredRoom>): Promise<Room> {
  await lockAgenda(tx);
  const before = await selectRooms(tx, null);
  await changeRooms(ctx, tx, changes);
  const room = (await selectRooms(tx, [id]))[0] as StoredRoom;
  requireOwnRoomName(room, before);
  return parseTranslations(room);
}

export function createRoom(
  ctx: Context,
  claim: Claim,
  room: Requested<StoredRoom> & { name: string },
): Promise<Room> {
  return ctx.write(async (tx) => {
    const id = await claim(tx);
    const translations = patchTranslationsColumn(null, room.translations);
    return saveRoom(ctx, tx, id, { create: [{ ...room, id, translations }] });
  });
}

export function editRoom(
  ctx: Context,
  id: string,
  { base, ...patch }: Edit<Requested<StoredRoom>>,
): Promise<Room> {
  return ctx.write(async (tx) => {
    await lockAgenda(tx);
    const [room] = await selectRooms(tx, [id]);
    if (!room) throw notFound('room');
    requireUnchanged(parseTranslations(room), patch, base);
    const translations = patchTranslationsColumn(room.translations, patch.translations);
    return saveRoom(ctx, tx, id, { patch: [{ ...patch, id, translations }] });
  });
}

export function deleteRoom(ctx: Context, id: string): Promise<void> {
  return ctx.write(async (tx) => {
    await lockAgenda(tx);
    const { length } = await selectSessionIdsInRoom(tx, id);
    if (length > 0) {
      throw conflict('room_in_use', phrase('refusal.roomInUse', { count: length }));
    }
    if (!(await deleteRoomRow(tx, id))) throw notFound('room');
    await recordChanges(ctx, tx, 'rooms', [id]);
  });
}
