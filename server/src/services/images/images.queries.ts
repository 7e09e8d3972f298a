import type { Db, Tx } from '../../types/database';
import type { EncodedImage } from '../../types/image';

export async function insertImage(tx: Tx, image: EncodedImage & { id: string }): Promise<void> {
  await tx.insertInto('images').values(image).execute();
}

export async function deleteImageRow(tx: Tx, id: string): Promise<void> {
  await tx.deleteFrom('images').where('id', '=', id).execute();
}

export async function selectImageData(db: Db, id: string): Promise<Buffer | undefined> {
  return (await db.selectFrom('images').select('data').where('id', '=', id).executeTakeFirst())?.data;
}

export async function hasImage(db: Db, id: string): Promise<boolean> {
  return (await db.selectFrom('images').select('id').where('id', '=', id).executeTakeFirst()) !== undefined;
}
