import { notFound } from '@core/types/errors';
import { newId } from '../../lib/ids';
import { encodeImage } from '../../lib/images';
import type { Db, Tx } from '../../types/database';
import type { EncodedImage } from '../../types/image';
import { deleteImageRow, insertImage, selectImageData } from './images.queries';

export const imageUrl = (id: string | null): string | null => (id ? `/api/images/${id}` : null);

/** The photo of a person or a speaker. */
export const encodePortrait = (bytes: Buffer): Promise<EncodedImage> =>
  encodeImage(bytes, { maxEdge: 384, square: true });

/** Images live in the database, so every node and every backup has them. Encode before the transaction. */
export async function storeImage(tx: Tx, image: EncodedImage): Promise<string> {
  const id = newId() + newId();
  await insertImage(tx, { id, ...image });
  return id;
}

export async function deleteImage(tx: Tx, id: string | null): Promise<void> {
  if (id) await deleteImageRow(tx, id);
}

export async function readImage(db: Db, id: string): Promise<Buffer> {
  const data = await selectImageData(db, id);
  if (!data) throw notFound('image');
  return data;
}
