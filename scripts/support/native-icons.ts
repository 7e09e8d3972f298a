import { readFile, writeFile } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import sharp from 'sharp';
import { drawIcon } from '../../server/src/lib/images/app-icon';
import type { NativeSettings } from './native-settings';

const TALLY = '#d92b3a';
const DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const IOS_ASSETS = 'ios/App/App/Assets.xcassets';

function cutRound(png: Buffer, size: number): Promise<Buffer> {
  const radius = size / 2;
  const disc = `<svg width="${size}" height="${size}"><circle cx="${radius}" cy="${radius}" r="${radius}"/></svg>`;
  return sharp(png)
    .ensureAlpha()
    .composite([{ input: Buffer.from(disc), blend: 'dest-in' }])
    .png()
    .toBuffer();
}

/** The launcher icons and splash screens, from the logo or else the app's own mark. */
export async function drawNativeIcons(root: string, settings: NativeSettings): Promise<void> {
  const logo = settings.logo ? await readFile(resolve(root, settings.logo)) : null;
  const draw = (size: number, fill: number, ground: string | null = settings.iconColor): Promise<Buffer> =>
    drawIcon({ logo, accent: TALLY, size, fill, ground });
  const save = async (file: string, png: Promise<Buffer>): Promise<void> =>
    writeFile(join(root, file), await png);

  await save(`${IOS_ASSETS}/AppIcon.appiconset/AppIcon-512@2x.png`, draw(1024, 0.68));
  await save(`${IOS_ASSETS}/Splash.imageset/splash.png`, draw(2732, 0.14));
  for (const [density, scale] of Object.entries(DENSITIES)) {
    const name = `android/app/src/main/res/mipmap-${density}/ic_launcher`;
    await save(`${name}.png`, draw(48 * scale, 0.68));
    await save(`${name}_round.png`, cutRound(await draw(48 * scale, 0.62), 48 * scale));
    // An adaptive icon is 108 dp, of which launchers show a circle of at least 66.
    await save(`${name}_foreground.png`, draw(108 * scale, 0.43, null));
  }
}
