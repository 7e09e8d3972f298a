import type { Floor, FloorInput } from '@core/types/api/venue';
import { CONTENT_LIMITS } from '@core/types/limits/content';
import type { Edit } from '@core/types/edit-base';
import { notFound } from '@core/types/errors';
import { requireUnchanged } from '../../guards/unchanged';
import type { Context } from '../../lib/runtime/context';
import { arrange, nextPlace } from '../../lib/db/arranged';
import { encodeImage, type ImageSource } from '../../lib/images/images';
import { type Claim, unclaimed } from '../../lib/sends/send-once';
import type { Tx } from '../../types/database';
import { lockAgenda } from '../programme/agenda-access.service';
import { changeRooms, readRooms } from '../programme/rooms.service';
import { deleteImage, imageUrl, storeImage } from '../images/images.service';
import { recordChanges } from '../sync/changes.service';
import { deleteFloor, insertFloor, selectFloors, updateFloor, type FloorRow } from './venue.queries';

/** Small print stays readable when zoomed, and a phone can still decode it. */
const PLAN_EDGE = 3200;

const toFloor = ({ imageId, ...floor }: FloorRow): Floor => ({ ...floor, imageUrl: imageUrl(imageId) });

export const listFloors = async (ctx: Context, ids: string[] | null): Promise<Floor[]> =>
  (await selectFloors(ctx.db, ids)).map(toFloor);

async function published(ctx: Context, tx: Tx, row: FloorRow | undefined): Promise<Floor> {
  if (!row) throw notFound('floor');
  await recordChanges(ctx, tx, 'floors', [row.id]);
  return toFloor(row);
}

export function addFloor(
  ctx: Context,
  { name, order }: FloorInput,
  claim: Claim = unclaimed,
): Promise<Floor> {
  return ctx.write(async (tx) => {
    const last = await nextPlace(tx, 'floors', CONTENT_LIMITS.floors);
    const row = { id: await claim(tx), name, order: order ?? last, imageId: null, aspectRatio: null };
    await insertFloor(tx, row);
    return published(ctx, tx, row);
  });
}

export function changeFloor(
  ctx: Context,
  id: string,
  { base, ...patch }: Edit<Partial<FloorInput>>,
): Promise<Floor> {
  return ctx.write(async (tx) => {
    // An empty update takes the row's lock.
    const before = await updateFloor(tx, id, {});
    if (before) requireUnchanged(before, patch, base);
    return published(ctx, tx, await updateFloor(tx, id, patch));
  });
}

export async function replacePlan(
  ctx: Context,
  id: string,
  source: ImageSource,
  maxEdge = PLAN_EDGE,
): Promise<Floor> {
  const image = await encodeImage(source, { maxEdge });
  return ctx.write(async (tx) => {
    await deleteImage(tx, (await updateFloor(tx, id, {}))?.imageId ?? null);
    const plan = { imageId: await storeImage(tx, image), aspectRatio: image.width / image.height };
    return published(ctx, tx, await updateFloor(tx, id, plan));
  });
}

export function removeFloor(ctx: Context, id: string): Promise<unknown> {
  return ctx.write(async (tx) => {
    await lockAgenda(tx);
    const pinned = (await readRooms(tx, null)).filter(({ floorId }) => floorId === id);
    await changeRooms(ctx, tx, {
      patch: pinned.map((room) => ({ id: room.id, floorId: null, x: null, y: null })),
    });
    const row = await deleteFloor(tx, id);
    await deleteImage(tx, row?.imageId ?? null);
    return published(ctx, tx, row);
  });
}

export function arrangeFloors(ctx: Context, ids: string[]): Promise<unknown> {
  return ctx.write(async (tx) => recordChanges(ctx, tx, 'floors', await arrange(tx, 'floors', ids)));
}
