import type { Connection } from '@core/types/api/people';
import { conflict, forbidden, notFound } from '@core/types/errors';
import { toIso } from '@core/utils/time/forum-time';
import { phrase } from '@core/types/messages/phrase';
import {
  requireCooldownOver,
  requireNoOpenConnection,
  requireUnderRequestLimit,
} from '../../guards/connection-request';
import type { Context } from '../../lib/runtime/context';
import { newId } from '../../lib/crypto/ids';
import type { Actor } from '../../types/actor';
import type { Db, Tx } from '../../types/database';
import type { ConnectionRow } from '../../types/tables/directory';
import { countUse, resetLimit, spend, waitLeft } from '../account/counters.service';
import { viewOf } from '../programme/visibility.service';
import { getReachable } from './blocks.service';
import { refreshConnections, tellOfConnection } from './connection-news.service';
import * as queries from './connections.queries';
import { selectPersons } from './persons.queries';
import { asSeenIn, getPerson, lockPeople, privateCard, toCard } from './persons.service';
import { visibleAmong, type Viewer } from './visibility.service';

/** The cooldown is stored separately from the request, so deleting the request does not reset it. */
async function startCooldown(ctx: Context, tx: Tx, { fromUserId, toUserId }: ConnectionRow): Promise<void> {
  await countUse(ctx, tx, 'declined', await getPerson(tx, fromUserId), await getPerson(tx, toUserId));
}

/** Rows as `viewer` sees them. Connections with a suspended person are hidden until the suspension is lifted. */
async function present(ctx: Context, db: Db, viewer: Viewer, rows: ConnectionRow[]): Promise<Connection[]> {
  const people = await selectPersons(
    db,
    rows.map((row) => queries.otherOf(row, viewer.id)),
  );
  const visible = await visibleAmong(ctx, db, viewer, people);
  const seen = await asSeenIn(db, await viewOf(ctx, viewer), people);
  const cards = new Map(
    seen
      .filter(({ suspendedAt }) => suspendedAt === null)
      .map((person) => [person.id, visible.has(person.id) ? toCard(person) : privateCard(person.id)]),
  );
  return rows.flatMap((row) => {
    const person = cards.get(queries.otherOf(row, viewer.id));
    const respondedAt = row.respondedAt === null ? null : toIso(row.respondedAt);
    return person ? { ...row, createdAt: toIso(row.createdAt), respondedAt, person } : [];
  });
}

async function presentOne(ctx: Context, db: Db, viewer: Viewer, row: ConnectionRow): Promise<Connection> {
  const [connection] = await present(ctx, db, viewer, [row]);
  if (!connection) throw notFound('request');
  return connection;
}

export const listConnections = async (ctx: Context, actor: Viewer): Promise<Connection[]> =>
  present(ctx, ctx.db, actor, await queries.selectConnectionsOf(ctx.db, actor.id));

async function accept(ctx: Context, tx: Tx, row: ConnectionRow): Promise<ConnectionRow> {
  await resetLimit(tx, 'declined', await getPerson(tx, row.toUserId), await getPerson(tx, row.fromUserId));
  await tellOfConnection(ctx, tx, 'accepted', row.toUserId, row.fromUserId);
  return queries.updateState(tx, row.id, 'accepted', ctx.clock.now());
}

async function decline(ctx: Context, tx: Tx, row: ConnectionRow): Promise<ConnectionRow> {
  await startCooldown(ctx, tx, row);
  refreshConnections(ctx, tx, [row.fromUserId, row.toUserId]);
  return queries.updateState(tx, row.id, 'declined', ctx.clock.now());
}

export function requestConnection(ctx: Context, actor: Actor, toUserId: string): Promise<Connection> {
  return ctx.write(async (tx) => {
    await lockPeople(tx, [actor.id, toUserId]);
    const other = await getReachable(ctx, tx, actor.id, toUserId);
    const existing = await queries.selectBetween(tx, actor.id, toUserId);
    if (existing?.state === 'pending' && existing.toUserId === actor.id) {
      return presentOne(ctx, tx, actor, await accept(ctx, tx, existing));
    }
    const now = ctx.clock.now();
    requireNoOpenConnection(existing);
    requireCooldownOver(await waitLeft(ctx, tx, 'declined', actor, other));
    requireUnderRequestLimit(await queries.countOpenRequests(tx, actor.id));
    await spend(ctx, tx, 'connection-requests', actor);

    if (existing) await queries.deleteBetween(tx, actor.id, toUserId);
    const row = await queries.insertConnection(tx, {
      id: newId(),
      fromUserId: actor.id,
      toUserId,
      state: 'pending',
      createdAt: now,
      respondedAt: null,
    });
    await tellOfConnection(ctx, tx, 'requested', actor.id, toUserId);
    return presentOne(ctx, tx, actor, row);
  });
}

/** The actor's own connection, read again once its two people are locked. */
async function lockOwn(tx: Tx, actor: Actor, id: string): Promise<ConnectionRow> {
  const seen = await queries.selectConnection(tx, id);
  const people = seen ? [seen.fromUserId, seen.toUserId] : [];
  if (!people.includes(actor.id)) throw notFound('request');
  await lockPeople(tx, people);
  const row = await queries.selectConnection(tx, id);
  if (!row) throw notFound('request');
  return row;
}

/** Giving the same answer twice changes nothing. */
export function answerConnection(
  ctx: Context,
  actor: Actor,
  id: string,
  answer: 'accepted' | 'declined',
): Promise<Connection> {
  return ctx.write(async (tx) => {
    const row = await lockOwn(tx, actor, id);
    if (row.toUserId !== actor.id) throw forbidden(phrase('refusal.askedOnly'));
    if (row.state === answer) return presentOne(ctx, tx, actor, row);
    if (row.state !== 'pending') throw conflict('already_answered', phrase('refusal.requestAnswered'));
    return presentOne(ctx, tx, actor, await (answer === 'accepted' ? accept : decline)(ctx, tx, row));
  });
}

/** Deleting a request that one received counts as declining it. */
export function removeConnection(ctx: Context, actor: Actor, id: string): Promise<void> {
  return ctx.write(async (tx) => {
    const row = await lockOwn(tx, actor, id);
    if (row.state === 'pending' && row.toUserId === actor.id) await startCooldown(ctx, tx, row);
    await queries.deleteBetween(tx, row.fromUserId, row.toUserId);
    refreshConnections(ctx, tx, [row.fromUserId, row.toUserId]);
  });
}
