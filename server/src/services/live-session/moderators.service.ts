import type { Moderator, NewModerator } from '@core/types/api/moderation';
import { invalid, notFound } from '@core/types/errors';
import { phrase } from '@core/types/messages/phrase';
import { isOrganiser } from '../../guards/access';
import type { Context } from '../../lib/runtime/context';
import { takeLock } from '../../lib/db/meta';
import { type Claim, sendOnce } from '../../lib/sends/send-once';
import type { Actor } from '../../types/actor';
import type { Db, Tx } from '../../types/database';
import { canSee, viewOf } from '../programme/visibility.service';
import { recordAction } from '../audit/audit.service';
import { endDeskSignIns } from '../registration/list-changes.service';
import { moderatorsChanged } from './live-sessions.service';
import { selectLiveSessions } from './live-sessions.queries';
import {
  deleteAssignment,
  insertAssignment,
  isModeratorOrSpeaker,
  isRegistered,
  selectAssignments,
  selectModeratedSessionIds,
  selectRoomName,
} from './moderators.queries';
import { dutiesChanged } from '../programme/audience.changes.service';

export { selectAssignments as listModerators } from './moderators.queries';

type Scope = Pick<Moderator, 'sessionId' | 'roomId' | 'track'>;

async function describeScope(
  db: Db,
  { sessionId, roomId, track }: Scope,
): Promise<{ kind: 'track' | 'room' | 'session'; name: string }> {
  if (track) return { kind: 'track', name: track };
  const name = roomId
    ? await selectRoomName(db, roomId)
    : (await selectLiveSessions(db, [sessionId as string]))[0]?.title;
  const kind = roomId ? 'room' : 'session';
  if (name === undefined)
    throw invalid(phrase(roomId ? 'refusal.unknownRoom' : 'refusal.unknownSession'), `${kind}Id`);
  return { kind, name };
}

async function announce(ctx: Context, tx: Tx, userId: string | null): Promise<void> {
  await ctx.bus.publish(tx, moderatorsChanged, null);
  await dutiesChanged(ctx, tx);
  if (userId) tx.afterCommit(() => ctx.realtime.toUsers([userId], 'moderation:changed'));
}

/** Repeating an assignment returns the existing one. */
export function assignModerator(
  ctx: Context,
  actor: Actor,
  body: NewModerator & { clientId?: string },
): Promise<Moderator> {
  return sendOnce(
    ctx,
    'moderator',
    { actor, body },
    {
      create: (claim, input) => assign(ctx, actor, claim, input),
      repeat: (id) => getAssignment(ctx.db, id),
      async describe(id) {
        const assignment = await getAssignment(ctx.db, id);
        return phrase('refusal.alreadyModerator', {
          email: assignment.email,
          ...(await describeScope(ctx.db, assignment)),
        });
      },
    },
  );
}

async function getAssignment(db: Db, id: string): Promise<Moderator & { userId: string | null }> {
  const [assignment] = await selectAssignments(db, { id });
  if (!assignment) throw notFound('assignment');
  return assignment;
}

function assign(ctx: Context, actor: Actor, claim: Claim, input: NewModerator): Promise<Moderator> {
  const { email, sessionId = null, roomId = null, track = null } = input;
  const duty = { email, sessionId, roomId, track };
  return ctx.write(async (tx) => {
    await takeLock(tx, 'moderators');
    if (!(await isRegistered(tx, email))) throw invalid(phrase('refusal.notOnList'), 'email');
    const scope = await describeScope(tx, duty);
    const same = (await selectAssignments(tx, { email })).find(
      (other) => other.sessionId === sessionId && other.roomId === roomId && other.track === track,
    );
    if (same) return same;
    const row = { ...duty, id: await claim(tx) };
    await insertAssignment(tx, row);
    await endDeskSignIns(ctx, tx, [email], 'helper');
    await recordAction(
      ctx,
      tx,
      actor,
      'moderator.assigned',
      phrase('log.moderatorAssigned', { email, ...scope }),
    );
    const [{ name = '', userId = null } = {}] = await selectAssignments(tx, { id: row.id });
    await announce(ctx, tx, userId);
    return { ...row, name };
  });
}

export function removeModerator(ctx: Context, actor: Actor, id: string): Promise<void> {
  return ctx.write(async (tx) => {
    const assignment = await getAssignment(tx, id);
    await deleteAssignment(tx, id);
    const detail = phrase('log.moderatorRemoved', {
      email: assignment.email,
      ...(await describeScope(tx, assignment)),
    });
    await recordAction(ctx, tx, actor, 'moderator.removed', detail);
    await announce(ctx, tx, assignment.userId);
  });
}

export async function myDuties(
  ctx: Context,
  actor: Actor,
): Promise<{ all: boolean; sessionIds: string[]; onCall: boolean }> {
  const all = isOrganiser(actor);
  const onCall = !all && (await isModeratorOrSpeaker(ctx.db, actor.email));
  const view = await viewOf(ctx, actor);
  const moderated = onCall ? await selectModeratedSessionIds(ctx.db, actor.email) : [];
  return { all, onCall, sessionIds: moderated.filter((id) => canSee(view, id)) };
}

/** An assignment counts even while its room or track has no session. */
export const isAssigned = async (db: Db, email: string): Promise<boolean> =>
  (await selectAssignments(db, { email })).length > 0;
