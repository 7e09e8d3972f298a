import { fork } from 'node:child_process';
import pLimit from 'p-limit';
import { refusalFrom, tooLarge } from '@core/types/errors';
import { SECOND } from '@core/types/limits/common';
import { phrase } from '@core/types/messages/phrase';
import type { EncodedImage, ImageOrder, ImageOutcome, ImageShape } from '../../types/image';
import { imageWorkerFile } from '../files/package-files';

/** An upload, or as a string an SVG that this program drew. */
export type ImageSource = Buffer | string;

/** JPEG, PNG and WebP, whose cost follows from the size in their header. */
const PLAIN_RASTER = /^(\xff\xd8\xff|\x89PNG|RIFF.{4}WEBP)/s;
/** The size of a typical photo from a phone. */
const LIGHT_PIXELS = 13_000_000;
const PATIENCE = { raster: 30 * SECOND, other: 10 * SECOND };

/**
 * Organisers' images have their own queue. A participant has one photo in progress at a time, so with two
 * slots one person cannot block the others. Cheap images run on Node's thread pool, which compression also
 * uses.
 */
const QUEUES = {
  organiser: { light: pLimit(1), heavy: pLimit(1), megabytes: 512 },
  participant: { light: pLimit(2), heavy: pLimit(2), megabytes: 256 },
};

export type ImageSender = keyof typeof QUEUES;

/** A small SVG can take hours or gigabytes to render, and only a process can be killed part-way. */
function encodeApart(order: ImageOrder, patience: number): Promise<EncodedImage> {
  return new Promise((resolve, reject) => {
    const child = fork(imageWorkerFile, {
      ...{ serialization: 'advanced', execArgv: [], env: { PATH: process.env['PATH'] } },
      ...{ stdio: ['ignore', 'ignore', 'ignore', 'ipc'], timeout: patience, killSignal: 'SIGKILL' },
    });
    child.on('error', reject);
    child.once('close', () => reject(tooLarge(phrase('refusal.imageTooComplex'))));
    child.once('message', (outcome: ImageOutcome) => {
      child.kill('SIGKILL');
      if ('image' in outcome) resolve(outcome.image);
      else reject(refusalFrom(outcome.refusal));
    });
    // If the child exits before it reads the message, its `close` handler reports that.
    child.send(order, () => undefined);
  });
}

/** Re-encodes an upload as WebP: upright, within its size, with no metadata, and never as SVG. */
export async function encodeImage(
  source: ImageSource,
  shape: ImageShape,
  sender: ImageSender = 'organiser',
): Promise<EncodedImage> {
  const { countPixels, toWebp } = await import('./image-codec');
  if (typeof source === 'string') return toWebp(Buffer.from(source), shape);
  const plain = PLAIN_RASTER.test(source.toString('latin1', 0, 12));
  const { light, heavy, megabytes } = QUEUES[sender];
  if (plain && (await countPixels(source)) <= LIGHT_PIXELS) return light(() => toWebp(source, shape));
  return heavy(() =>
    encodeApart({ bytes: source, shape, megabytes }, plain ? PATIENCE.raster : PATIENCE.other),
  );
}
