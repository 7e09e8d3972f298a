import sharp from 'sharp';
import type { EncodedImage } from '../../types/image';

/** The grey levels that are invisible on the dark header, and on white. */
const DARK = 70;
const PALE = 225;

/** Adds a white background to a logo that would be hard to see on the app's dark header. */
export async function plateIfDark(logo: EncodedImage): Promise<EncodedImage> {
  const pixels = await sharp(logo.data).ensureAlpha().raw().toBuffer();
  let [drawn, dark, pale] = [0, 0, 0];
  for (let at = 0; at < pixels.length; at += 4) {
    if (pixels.readUInt8(at + 3) < 128) continue;
    const grey =
      0.3 * pixels.readUInt8(at) + 0.59 * pixels.readUInt8(at + 1) + 0.11 * pixels.readUInt8(at + 2);
    drawn++;
    if (grey < DARK) dark++;
    if (grey > PALE) pale++;
  }
  const hasOwnGround = drawn > 0.9 * logo.width * logo.height;
  if (hasOwnGround || dark <= drawn / 4 || pale > drawn / 20) return logo;

  const { data, info } = await sharp(logo.data)
    .flatten({ background: 'white' })
    .extend({ ...margins(Math.ceil(Math.min(logo.width, logo.height) / 8)), background: 'white' })
    .webp({ quality: 85 })
    .toBuffer({ resolveWithObject: true });
  return { data, width: info.width, height: info.height };
}

const margins = (size: number): Record<'top' | 'right' | 'bottom' | 'left', number> => ({
  top: size,
  right: size,
  bottom: size,
  left: size,
});
