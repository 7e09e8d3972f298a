import { Refusal } from '@core/types/errors';
import { MINUTE, SECOND, SIZE_LIMITS } from '@core/types/limits/common';
import { mayFetchPortrait, portraitRule } from '../../guards/portraits';
import { safeFetch } from '../../lib/fetching/safe-fetch';
import { jobKind } from '../../lib/outbox/job';
import type { Context } from '../../lib/runtime/context';
import type { Db, Tx } from '../../types/database';
import type { EncodedImage } from '../../types/image';
import type { Portrait } from '../../types/import-plan';
import { digestOf } from '../../utils/agenda-import/comparison/comparable';
import { idsOf } from '../../utils/collections/patches';
import { wantsPortrait } from '../../utils/programme/photo-source';
import { deleteImage, encodePortrait, storeImage } from '../images/images.service';
import { lockAgenda } from '../programme/agenda-access.service';
import { changeSpeakers, readSpeakers } from '../programme/speakers.service';
import { importTurns } from './import-turns.service';

/** One batch is fetched together and written in one transaction, so devices refresh once for it. */
const BATCH = 12;
const TIMEOUT = 10 * SECOND;
const TRIES = 3;
const RETRY_AFTER = 10 * MINUTE;
const TEMPORARY = ['fetch_timeout', 'fetch_unreachable', 'fetch_throttled', 'fetch_status'];

interface Work {
  waiting: Portrait[];
  /** Those that failed for a reason that may pass. They are tried again once `waiting` is done. */
  failed: Portrait[];
  round: number;
}

/** Each job queues the next, so an import's portraits take one of the queue's places at a time. */
const fetchPortraits = jobKind<Work>('fetch-portraits', { priority: 9 });

export async function queuePortraits(ctx: Context, tx: Tx, portraits: Portrait[]): Promise<void> {
  const waiting = portraits.filter(({ url }) => mayFetchPortrait(ctx.settings, new URL(url)));
  if (waiting.length > 0) await ctx.outbox.add(tx, fetchPortraits, { waiting, failed: [], round: 1 });
}

/** Leaves out speakers who were deleted, were given a photo by hand, or have this portrait already. */
async function stillWanted<Row extends Portrait>(
  db: Db,
  portraits: Row[],
): Promise<(Row & { photoId: string | null })[]> {
  const speakers = await readSpeakers(db, idsOf(portraits));
  return portraits.flatMap((portrait) => {
    const speaker = speakers.find(({ id }) => id === portrait.id);
    return speaker && wantsPortrait(speaker, digestOf(portrait.url))
      ? { ...portrait, photoId: speaker.photoId }
      : [];
  });
}

async function download(ctx: Context, url: string): Promise<EncodedImage | 'later' | 'never'> {
  try {
    const options = {
      rule: portraitRule(ctx.settings),
      maxBytes: SIZE_LIMITS.imageBytes,
      timeoutMs: TIMEOUT,
    };
    return await encodePortrait((await safeFetch(url, options)).bytes);
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    ctx.log.info({ host: new URL(url).host, code: error.code }, 'A portrait could not be imported');
    return TEMPORARY.includes(error.code) ? 'later' : 'never';
  }
}

async function queueRest(ctx: Context, tx: Tx, { waiting, failed, round }: Work): Promise<void> {
  if (waiting.length > 0) return ctx.outbox.add(tx, fetchPortraits, { waiting, failed, round });
  if (failed.length === 0 || round >= TRIES) return;
  const again = { waiting: failed, failed: [], round: round + 1 };
  await ctx.outbox.add(tx, fetchPortraits, again, { dueAt: ctx.clock.now() + RETRY_AFTER });
}

async function runBatch(ctx: Context, work: Work): Promise<void> {
  const fetched: (Portrait & { image: EncodedImage })[] = [];
  const failed = [...work.failed];
  const batch = await stillWanted(ctx.db, work.waiting.slice(0, BATCH));
  await Promise.all(
    batch.map(async ({ id, url }) => {
      const image = await download(ctx, url);
      if (image === 'later') failed.push({ id, url });
      else if (image !== 'never') fetched.push({ id, url, image });
    }),
  );
  const store = async (tx: Tx): Promise<void> => {
    await lockAgenda(tx);
    const wanted = await stillWanted(tx, fetched);
    const patch = [];
    for (const { id, url, image } of wanted)
      patch.push({ id, photoId: await storeImage(tx, image), photoSource: digestOf(url) });
    if (patch.length > 0) await changeSpeakers(ctx, tx, { patch });
    for (const { photoId } of wanted) await deleteImage(tx, photoId);
    await queueRest(ctx, tx, { ...work, waiting: work.waiting.slice(BATCH), failed });
  };
  // A write to the speakers would make an import that is under way plan again.
  await importTurns(ctx)(() => ctx.write(store));
}

export const startPortraits = (ctx: Context): void =>
  ctx.outbox.handle(fetchPortraits, (work) => runBatch(ctx, work));
