import { badFile, Refusal, tooLarge } from '@core/types/errors';
import { SIZE_LIMITS } from '@core/types/limits';

export interface EncodedImage {
  data: Buffer;
  width: number;
  height: number;
}

export interface ImageShape {
  /** The longest side, in pixels. */
  maxEdge: number;
  /** Crop to a square. */
  square?: boolean;
}

/** Re-encodes an upload as WebP: upright, within its size, with no metadata, and never as SVG. */
export async function encodeImage(bytes: Buffer, { maxEdge, square }: ImageShape): Promise<EncodedImage> {
  const { default: sharp } = await import('sharp');
  sharp.cache(false);
  try {
    const { width, height, format } = await sharp(bytes, { limitInputPixels: false }).metadata();
    if (width * height > SIZE_LIMITS.imagePixels) {
      throw tooLarge(
        `This image has more than ${SIZE_LIMITS.imagePixels / 1e6} megapixels. Use a smaller one.`,
      );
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
    throw badFile('This file cannot be read as an image. Use JPEG, PNG, WebP, AVIF, GIF or SVG.');
  }
}
