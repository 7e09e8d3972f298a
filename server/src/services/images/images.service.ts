import { notFound } from '@core/types/errors';
import { newId } from '../../lib/ids';
import type { EncodedImage } from '../../lib/images';
import type { Db, Tx } from '../../types/database';

export const imageUrl = (id: string | null): string | null => (id ? `/api/images/${id}` : null);

/** Images live in the database, so every node and every backup has them. Encode before the transaction. */
export async function storeImage(tx: Tx, image: EncodedImage): Promise<string> {
  const id = newId() + newId();
  await tx
    .insertInto('images')
    .values({ id, ...image })
    .execute();
  return id;
}

export async function deleteImage(tx: Tx, id: string | null): Promise<void> {
  if (id) await tx.deleteFrom('images').where('id', '=', id).execute();
}

export async function readImage(db: Db, id: string): Promise<Buffer> {
  const image = await db.selectFrom('images').select('data').where('id', '=', id).executeTakeFirst();
  if (!image) throw notFound('image');
  return image.data;
}
