import { conflict, notFound } from '@core/types/errors';
import type { Context } from '../../lib/context';
import { upsertRows } from '../../lib/db/bulk';
import type { NamedChanges, StoredRoom } from '../../types/agenda';
import type { Tx } from '../../types/database';
import { applyPatches, idsOf, patched } from '../../utils/patches';
import { recordChanges } from '../sync/changes.service';
import { lockAgenda } from './agenda-access.service';
import { deleteRoomRow, selectFloorIds, selectRooms } from './rooms.queries';
import { selectSessionIdsInRoom } from './sessions.queries';

export { selectRooms as readRooms } from './rooms.queries';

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
      patched<StoredRoom>({ id: room.id, name: room.name, floorId: null, x: null, y: null }, room),
    ),
    ...revised.map(({ after }) => after),
  ];
  const floorIds = await selectFloorIds(tx);
  if (rooms.some(({ floorId }) => floorId && !floorIds.includes(floorId))) throw notFound('floor');
  await upsertRows(tx, 'rooms', rooms);
  await recordChanges(ctx, tx, 'rooms', idsOf(rooms));
}

function saveRoom(ctx: Context, id: string, changes: NamedChanges<StoredRoom>): Promise<StoredRoom> {
  return ctx.write(async (tx) => {
    await changeRooms(ctx, tx, changes);
    return (await selectRooms(tx, [id]))[0] as StoredRoom;
  });
}

export function createRoom(
  ctx: Context,
  id: string,
  room: Partial<StoredRoom> & { name: string },
): Promise<StoredRoom> {
  return saveRoom(ctx, id, { create: [{ ...room, id }] });
}

export const editRoom = (ctx: Context, id: string, patch: Partial<StoredRoom>): Promise<StoredRoom> =>
  saveRoom(ctx, id, { patch: [{ ...patch, id }] });

export function deleteRoom(ctx: Context, id: string): Promise<void> {
  return ctx.write(async (tx) => {
    await lockAgenda(tx);
    const { length } = await selectSessionIdsInRoom(tx, id);
    if (length > 0) {
      const sessions =
        length === 1 ? 'a session. Move or delete it' : `${length} sessions. Move or delete them`;
      throw conflict('room_in_use', `This room holds ${sessions} first.`);
    }
    if (!(await deleteRoomRow(tx, id))) throw notFound('room');
    await recordChanges(ctx, tx, 'rooms', [id]);
  });
}
