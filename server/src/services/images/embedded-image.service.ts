import { basename } from 'node:path/posix';
import type { Db } from '../../types/database';
import { selectImageData } from './images.queries';

/** The image at an `imageUrl` as a `data:` address, for a file that must stand alone. */
export async function embedImage(db: Db, url: string | null): Promise<string | null> {
  const data = url && (await selectImageData(db, basename(url)));
  return data ? `data:image/webp;base64,${data.toString('base64')}` : null;
}
