import { fork } from 'node:child_process';
import pLimit from 'p-limit';
import { Refusal, tooLarge } from '@core/types/errors';
import { SECOND } from '@core/types/limits';
import type { EncodedImage, ImageOrder, ImageOutcome, ImageShape } from '../types/image';
import { imageWorkerFile } from './package-files';

/** An upload, or as a string an SVG that this program drew. */
export type ImageSource = Buffer | string;

/** JPEG, PNG and WebP, whose cost follows from the size in their header. */
const PLAIN_RASTER = /^(\xff\xd8\xff|\x89PNG|RIFF.{4}WEBP)/s;
/** A phone camera's usual picture. */
const LIGHT_PIXELS = 13_000_000;
const PATIENCE = { raster: 30 * SECOND, other: 10 * SECOND };

// Decoding shares Node's four threads with compression and file reads.
const lightTurn = pLimit(2);
const heavyTurn = pLimit(1);

/** A drawing of a few kilobytes can take hours or gigabytes, and only a process can be stopped part-way. */
function encodeApart(order: ImageOrder, patience: number): Promise<EncodedImage> {
  return new Promise((resolve, reject) => {
    const child = fork(imageWorkerFile, {
      ...{ serialization: 'advanced', execArgv: [], env: { PATH: process.env['PATH'] } },
      ...{ stdio: ['ignore', 'ignore', 'ignore', 'ipc'], timeout: patience, killSignal: 'SIGKILL' },
    });
    child.on('error', reject);
    child.once('close', () =>
      reject(tooLarge('This image is too complex. Save it as a smaller JPEG or PNG.')),
    );
    child.once('message', (outcome: ImageOutcome) => {
      child.kill('SIGKILL');
      if ('image' in outcome) resolve(outcome.image);
      else reject(new Refusal(outcome.status, outcome.refusal.error, outcome.refusal.message));
    });
    // A child that is gone before it has read the order is dealt with when it closes.
    child.send(order, () => undefined);
  });
}

/** Re-encodes an upload as WebP: upright, within its size, with no metadata, and never as SVG. */
export async function encodeImage(source: ImageSource, shape: ImageShape): Promise<EncodedImage> {
  const { countPixels, toWebp } = await import('./image-codec');
  if (typeof source === 'string') return toWebp(Buffer.from(source), shape);
  const plain = PLAIN_RASTER.test(source.toString('latin1', 0, 12));
  if (plain && (await countPixels(source)) <= LIGHT_PIXELS) return lightTurn(() => toWebp(source, shape));
  return heavyTurn(() => encodeApart({ bytes: source, shape }, plain ? PATIENCE.raster : PATIENCE.other));
}
