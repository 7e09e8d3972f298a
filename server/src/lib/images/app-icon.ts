export const CONSOLE_COLOUR = '#14181f';

export interface IconDesign {
  /** Without one, the icon is the app's own mark. */
  logo: Buffer | null;
  accent: string;
  size: number;
  /** The part of the edge that the picture takes; launchers crop the rest. */
  fill: number;
  /** `null` leaves the background transparent. */
  ground: string | null;
}

const mark = (accent: string): string =>
  `<svg xmlns="http://www.w3.org/2000/svg" viewBox="4 4 24 24" width="1024" height="1024">
    <circle cx="9" cy="10" r="3" fill="${accent}"/>
    <path d="M15 10h11M6 17h20M6 23h13" stroke="#f4f6f8" stroke-width="3"/>
  </svg>`;

/** A square PNG. With a background it has no alpha channel, as the App Store requires. */
export async function drawIcon({ logo, accent, size, fill, ground }: IconDesign): Promise<Buffer> {
  const { default: sharp } = await import('sharp');
  const edge = Math.round(size * fill);
  const input = await sharp(logo ?? Buffer.from(mark(accent)))
    .resize(edge, edge, { fit: 'inside' })
    .png()
    .toBuffer();
  const icon = sharp({
    create: { width: size, height: size, channels: 4, background: ground ?? '#00000000' },
  }).composite([{ input }]);
  return (ground ? icon.removeAlpha() : icon).png({ compressionLevel: 9 }).toBuffer();
}
