import { LRUCache } from 'lru-cache';
import { notFound } from '@core/types/errors';
import { perContext, type Context } from '../../lib/runtime/context';
import { newId } from '../../lib/crypto/ids';
import { encodeImage, type ImageSender } from '../../lib/images/images';
import type { Tx } from '../../types/database';
import type { EncodedImage } from '../../types/image';
import { deleteImageRow, hasImage, insertImage, selectImageData } from './images.queries';

export const imageUrl = (id: string | null): string | null => (id ? `/api/images/${id}` : null);

/** The photo of a person or a speaker. */
export const encodePortrait = (bytes: Buffer, sender?: ImageSender): Promise<EncodedImage> =>
  encodeImage(bytes, { maxEdge: 384, square: true }, sender);

/** Images live in the database, so every node and every backup has them. Encode before the transaction. */
export async function storeImage(tx: Tx, image: EncodedImage): Promise<string> {
  const id = newId() + newId();
  await insertImage(tx, { id, ...image });
  return id;
}

export async function deleteImage(tx: Tx, id: string | null): Promise<void> {
  if (id) await deleteImageRow(tx, id);
}

/** An image never changes, so all who are downloading it share one copy in memory. */
const recentImages = perContext(
  (ctx) =>
    new LRUCache<string, Buffer>({
      max: 2000,
      maxSize: 24 * 1024 * 1024,
      sizeCalculation: ({ length }) => length,
      ignoreFetchAbort: true,
      fetchMethod: (id) => selectImageData(ctx.db, id),
    }),
);

export async function readImage(ctx: Context, id: string): Promise<Buffer> {
  const data = (await hasImage(ctx.db, id)) && (await recentImages(ctx).fetch(id));
  if (!data) throw notFound('image');
  return data;
}
