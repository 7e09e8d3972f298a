import sharp from 'sharp';
import { badFile, Refusal, tooLarge } from '@core/types/errors';
import { SIZE_LIMITS } from '@core/types/limits/common';
import { phrase } from '@core/types/messages/phrase';
import type { EncodedImage, ImageShape } from '../../types/image';

sharp.cache(false);

/** From the header alone; 0 if that cannot be read. */
export const countPixels = (bytes: Buffer): Promise<number> =>
  sharp(bytes, { limitInputPixels: false })
    .metadata()
    .then(
      ({ width, height }) => width * height,
      () => 0,
    );

export async function toWebp(bytes: Buffer, { maxEdge, square }: ImageShape): Promise<EncodedImage> {
  try {
    const { width, height, format } = await sharp(bytes, { limitInputPixels: false }).metadata();
    if (width * height > SIZE_LIMITS.imagePixels) {
      throw tooLarge(phrase('refusal.imagePixels', { megapixels: SIZE_LIMITS.imagePixels / 1e6 }));
    }
    const scalable = format === 'svg';
    const edge = square && !scalable ? Math.min(maxEdge, width, height) : maxEdge;
    const { data, info } = await sharp(bytes, { autoOrient: true, failOn: 'error' })
      .timeout({ seconds: 20 })
      .resize(edge, edge, { fit: square ? 'cover' : 'inside', withoutEnlargement: !scalable })
      .webp({ quality: 85 })
      .toBuffer({ resolveWithObject: true });
    return { data, width: info.width, height: info.height };
  } catch (error) {
    if (error instanceof Refusal) throw error;
    throw badFile(phrase('refusal.notAnImage'));
  }
}
