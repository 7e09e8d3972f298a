import type { DirectMessage } from '@core/types/api/direct-messages';
import { notFound, Refusal } from '@core/types/errors';
import { MINUTE, SECOND } from '@core/types/limits/common';
import { phrase } from '@core/types/messages/phrase';
import { appLinks } from '@core/utils/access/app-links';
import { overLimit } from '../../guards/limits';
import { refusalToWrite } from '../../guards/may-write';
import { Batches } from '../../lib/concurrency/batches';
import { takeLock } from '../../lib/db/meta';
import { jobKind } from '../../lib/outbox/job';
import { perContext, type Context } from '../../lib/runtime/context';
import { claimAll, sendOnce, type Claim } from '../../lib/sends/send-once';
import type { Actor } from '../../types/actor';
import type { Tx } from '../../types/database';
import type { DirectMessageRow } from '../../types/tables/direct-messages';
import { idsOf } from '../../utils/collections/patches';
import { pairOf } from '../../utils/directory/pair';
import { countUses } from '../account/counters.service';
import { queueNotice } from '../push/push.service';
import { toMessage } from './conversations.service';
import { insertMessages, selectFirstUnread, selectLastSeqs, selectMessage } from './direct-messages.queries';
import { writingFacts } from './writing-facts.service';

/** Someone who has the conversation open reads a message within this time, and gets no push. */
const PUSH_AFTER = 5 * SECOND;
/** Unread messages that follow each other within this time make one push. */
const PUSH_AGAIN_AFTER = 10 * MINUTE;

/** The ids of messages that are pushed if they are still unread. */
export const unreadMessagesJob = jobKind<string[]>('unread-messages');

interface Outgoing extends Pick<DirectMessageRow, 'fromUserId' | 'toUserId' | 'text' | 'clientId'> {
  actor: Actor;
  claim: Claim;
}

/** Gives each message's id, or its refusal. The whole batch shares the statements of each step. */
async function admit(ctx: Context, tx: Tx, batch: Outgoing[]): Promise<Map<Outgoing, string | Refusal>> {
  const outcomes = new Map<Outgoing, string | Refusal>();
  const undecided = (): Outgoing[] => batch.filter((outgoing) => !outcomes.has(outgoing));

  const factsFor = await writingFacts(tx, batch);
  for (const outgoing of batch) {
    const refusal = refusalToWrite(factsFor(outgoing));
    if (refusal) outcomes.set(outgoing, refusal);
  }
  const allowed = undecided();
  const waits = await countUses(
    ctx,
    tx,
    'direct-messages',
    allowed.map(({ actor }) => actor),
  );
  allowed.forEach((outgoing, index) => {
    const wait = waits[index];
    if (wait) outcomes.set(outgoing, overLimit('direct-messages', wait));
  });
  const counted = undecided();
  const ids = await claimAll(
    tx,
    counted.map(({ claim }) => claim),
  );
  counted.forEach((outgoing, index) => outcomes.set(outgoing, ids[index] as string | Refusal));
  return outcomes;
}

async function store(ctx: Context, tx: Tx, batch: Outgoing[]): Promise<(DirectMessageRow | Refusal)[]> {
  // With one writer at a time, each conversation is numbered without gaps.
  await takeLock(tx, 'direct-messages');
  const admitted = await admit(ctx, tx, batch);
  const lastSeqs = await selectLastSeqs(tx, [...new Set(batch.map(({ fromUserId }) => fromUserId))]);
  const outcomes = batch.map((outgoing): DirectMessageRow | Refusal => {
    const id = admitted.get(outgoing) as string | Refusal;
    if (id instanceof Refusal) return id;
    const { fromUserId, toUserId, text, clientId } = outgoing;
    const pair = pairOf(fromUserId, toUserId);
    const seq = (lastSeqs.get(pair) ?? 0) + 1;
    lastSeqs.set(pair, seq);
    return { id, pair, seq, fromUserId, toUserId, text, clientId, createdAt: ctx.clock.now() };
  });
  const rows = outcomes.filter((outcome): outcome is DirectMessageRow => !(outcome instanceof Refusal));
  if (rows.length === 0) return outcomes;
  await insertMessages(tx, rows);
  await ctx.outbox.add(tx, unreadMessagesJob, idsOf(rows), { dueAt: ctx.clock.now() + PUSH_AFTER });
  tx.afterCommit(() => {
    for (const row of rows)
      for (const id of [row.toUserId, row.fromUserId])
        ctx.realtime.toUsers([id], 'direct-message', toMessage(row, id));
  });
  return outcomes;
}

const batches = perContext(
  (ctx) => new Batches<Outgoing, DirectMessageRow>((_key, batch) => ctx.write((tx) => store(ctx, tx, batch))),
);

export async function sendMessage(
  ctx: Context,
  actor: Actor,
  body: { toUserId: string; text: string; clientId?: string },
): Promise<DirectMessage> {
  const sender = { actor, fromUserId: actor.id, clientId: body.clientId ?? null };
  const row = await sendOnce(
    ctx,
    // The recipient is part of the content, so that no receipt names them.
    'direct-message',
    { actor, body },
    {
      create: (claim, content) => batches(ctx).add('', { ...content, ...sender, claim }),
      async repeat(id) {
        const sent = await selectMessage(ctx.db, id);
        if (!sent) throw notFound('person');
        return sent;
      },
      describe: async () => phrase('messageRefusal.alreadySent'),
    },
  );
  return toMessage(row, actor.id);
}

/** A push passes through a vendor and shows on a locked screen, so it holds no text and no name. */
export async function pushUnread(ctx: Context, ids: string[]): Promise<void> {
  const unread = await selectFirstUnread(ctx.db, ids, PUSH_AGAIN_AFTER);
  if (unread.length === 0) return;
  await ctx.write(async (tx) => {
    const factsFor = await writingFacts(tx, unread);
    for (const { fromUserId, toUserId } of unread.filter((message) => !refusalToWrite(factsFor(message))))
      await queueNotice(ctx, tx, {
        kind: 'personal',
        userIds: [toUserId],
        senderId: fromUserId,
        title: phrase('messagePush.title'),
        body: phrase('messagePush.body'),
        path: appLinks.conversation(fromUserId),
      });
  });
}
