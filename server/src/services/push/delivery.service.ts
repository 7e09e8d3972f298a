import { randomUUID } from 'node:crypto';
import { DAY, MINUTE, SECOND } from '@core/types/limits/common';
import type { Context } from '../../lib/runtime/context';
import { keepMeta, readMeta } from '../../lib/db/meta';
import { ALIASES_PER_CALL, OneSignal, type OneSignalBatch } from '../../lib/vendors/onesignal';
import { jobKind } from '../../lib/outbox/job';
import { generateKeys, WebPush, type VapidKeys } from '../../lib/vendors/web-push';
import type { Tx } from '../../types/database';
import type { PushMessage } from '../../types/push';
import { chunks } from '../../utils/collections/chunks';
import { isPushService } from '../../utils/push/push-hosts';
import { deleteEndpoint, selectAliases, selectSubscription, type Recipient } from './devices.queries';
import { isSuperseded } from './queues.queries';

export interface Delivery {
  to: Recipient;
  message: PushMessage;
}

interface BrowserPush {
  tokenHash: string;
  message: PushMessage;
}

/** Each distinct text is one call, and OneSignal's free plan allows 150 a second. Above this, summaries give only counts. */
const MOST_TEXTS = 500;
const KEYS = 'web-push-keys';
/** Push services refuse a loopback address as the operator's contact. */
const NO_CONTACT = 'mailto:no-reply@example.org';

const oneSignalJob = jobKind<OneSignalBatch>('onesignal', {
  queue: 'push',
  priority: 1,
  longestPause: MINUTE,
});
const webPushJob = jobKind<BrowserPush>('web-push', { queue: 'push', priority: 2, longestPause: MINUTE });
// Erasure keeps jobs of this kind: see the class of `jobs`.
const eraseJob = jobKind<string>('onesignal-erase', { priority: 9, giveUpAfter: 30 * DAY });

/** Made once and kept in the database, so that every node and every restored backup has the same. */
export async function webPushKeys(ctx: Context): Promise<VapidKeys> {
  const stored = await readMeta(ctx.db, KEYS);
  if (stored) return JSON.parse(stored) as VapidKeys;
  const made = JSON.stringify(await generateKeys());
  return JSON.parse(await ctx.write((tx) => keepMeta(tx, KEYS, made))) as VapidKeys;
}

function groupByText(deliveries: Delivery[]): { message: PushMessage; aliases: string[] }[] {
  const groups = new Map<string, { message: PushMessage; aliases: string[] }>();
  for (const { to, message } of deliveries) {
    const same = [message.tag, message.serial, message.title, message.body].join('\n');
    if (!groups.get(same)?.aliases.push(to.alias)) groups.set(same, { message, aliases: [to.alias] });
  }
  return [...groups.values()];
}

function batchesOf(deliveries: Delivery[]): OneSignalBatch[] {
  let groups = groupByText(deliveries);
  if (groups.length > MOST_TEXTS) {
    groups = groupByText(
      deliveries.map(({ to, message }) => ({
        to,
        message: { ...message, body: message.sharedBody ?? message.body },
      })),
    );
  }
  return groups.flatMap(({ message, aliases: all }) =>
    chunks(all, ALIASES_PER_CALL).map((aliases) => ({ message, aliases, idempotencyKey: randomUUID() })),
  );
}

/** To each person's browsers, and with `native` also to OneSignal, which skips aliases that have no phone. */
export async function queueDeliveries(
  ctx: Context,
  tx: Tx,
  deliveries: Delivery[],
  { native }: { native: boolean },
): Promise<void> {
  if (native && ctx.settings.oneSignal) await ctx.outbox.addMany(tx, oneSignalJob, batchesOf(deliveries));
  const pushes = deliveries.flatMap(({ to, message }) =>
    to.browsers.map((tokenHash) => ({ tokenHash, message })),
  );
  await ctx.outbox.addMany(tx, webPushJob, pushes);
}

/** Makes OneSignal forget one person, or everyone. */
export async function eraseAliases(ctx: Context, tx: Tx, userId?: string): Promise<void> {
  if (ctx.settings.oneSignal) await ctx.outbox.addMany(tx, eraseJob, await selectAliases(tx, userId));
}

/** How many more seconds a message is worth delivering. A late retry must not replace newer news. */
async function secondsLeft(ctx: Context, message: PushMessage, attempt: number): Promise<number> {
  if (attempt > 1 && (await isSuperseded(ctx.db, message))) return 0;
  return Math.floor((message.expiresAt - ctx.clock.now()) / SECOND);
}

export async function startDeliveries(ctx: Context): Promise<void> {
  const { oneSignal: account, publicUrl, pushTimeout, webPushHosts } = ctx.settings;
  const oneSignal = account && new OneSignal(account, pushTimeout);
  const contact = publicUrl.startsWith('https:') ? publicUrl : NO_CONTACT;
  const webPush = new WebPush(await webPushKeys(ctx), contact, pushTimeout);

  ctx.outbox.handle(eraseJob, async (alias) => oneSignal?.erase(alias));
  ctx.outbox.handle(oneSignalJob, async (batch, { attempt }) => {
    const ttl = await secondsLeft(ctx, batch.message, attempt);
    if (ttl > 0) await oneSignal?.send(batch, ttl);
  });
  ctx.outbox.handle(webPushJob, async ({ tokenHash, message }, { attempt }) => {
    // Read at send time, so that no push is sent after a sign-out.
    const to = await selectSubscription(ctx.db, tokenHash);
    const ttl = await secondsLeft(ctx, message, attempt);
    if (!to || ttl <= 0) return;
    if (!isPushService(to.endpoint, webPushHosts) || (await webPush.send(to, message, ttl)) === 'gone') {
      await ctx.write((tx) => deleteEndpoint(tx, to.endpoint));
    }
  });
}
