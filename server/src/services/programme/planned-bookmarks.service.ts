import type { Bookmark } from '@core/types/api/agenda';
import { phrase, type Phrase } from '@core/types/messages/phrase';
import { toIso } from '@core/utils/time/forum-time';
import type { Context } from '../../lib/runtime/context';
import type { StoredSession } from '../../types/agenda';
import type { Db, Tx } from '../../types/database';
import type { MembershipChanges } from '../../types/groups';
import { groupBy } from '../../utils/collections/group-by';
import { groupsOfUsers, refreshDevices, userIdsOf } from '../groups/members.service';
import { usersInGroups } from '../groups/viewers.service';
import { standingChanged } from './audience.changes.service';
import { insertBookmarks } from './bookmarks.queries';
import {
  deletePlannedBookmarks,
  selectPlannedSessions,
  selectTitleUsingGroup,
} from './planned-bookmarks.queries';

/** Putting a session into a group's My day bookmarks it for each member, who may take the star off again. */
async function applyPlan(
  ctx: Context,
  tx: Tx,
  { id: sessionId, updatedAt: seenVersion }: { id: string; updatedAt: number },
  { joining, leaving }: { joining: string[]; leaving: string[] },
): Promise<void> {
  const bookmark = { sessionId, seenVersion, createdAt: ctx.clock.now(), planned: 1 } as const;
  await insertBookmarks(
    tx,
    joining.map((userId) => ({ ...bookmark, userId })),
  );
  await deletePlannedBookmarks(
    tx,
    leaving.map((userId) => ({ sessionId, userId })),
  );
}

/** Runs in `changeSessions`, after the rows are written. */
export async function followPlans(
  ctx: Context,
  tx: Tx,
  sessions: { before?: StoredSession; after: StoredSession }[],
): Promise<void> {
  const concerned = new Set<string>();
  for (const { before, after } of sessions) {
    const [was, is] = [before?.plannedGroupIds ?? [], after.plannedGroupIds ?? []];
    if (String(was) === String(is)) continue;
    const [former, present] = [new Set(await usersInGroups(tx, was)), new Set(await usersInGroups(tx, is))];
    const joining = [...present].filter((id) => !former.has(id));
    const leaving = [...former].filter((id) => !present.has(id));
    await applyPlan(ctx, tx, after, { joining, leaving });
    for (const id of [...joining, ...leaving]) concerned.add(id);
  }
  await refreshDevices(ctx, tx, [...concerned]);
}

/** Gives people the planned sessions of the groups that they joined, and takes back those of groups that they left. */
export async function followMembers(ctx: Context, tx: Tx, changes: MembershipChanges): Promise<void> {
  const [added, removed] = [changes.added, changes.removed].map((rows) =>
    groupBy(rows, (row) => row.groupId),
  );
  const people = [...changes.added, ...changes.removed].map(({ registrationId }) => registrationId);
  const accounts = await userIdsOf(tx, people);
  const planned = await selectPlannedSessions(tx);
  const memberships = await groupsOfUsers(tx, planned.length > 0 ? [...accounts.values()] : []);
  for (const session of planned) {
    const usersOf = (byGroup: typeof added): string[] => {
      const rows = session.plannedGroupIds.flatMap((groupId) => byGroup?.get(groupId) ?? []);
      return [...new Set(rows.flatMap(({ registrationId }) => accounts.get(registrationId) ?? []))];
    };
    const stays = (userId: string): boolean =>
      session.plannedGroupIds.some((groupId) => memberships.get(userId)?.includes(groupId));
    const leaving = usersOf(removed).filter((userId) => !stays(userId));
    await applyPlan(ctx, tx, session, { joining: usersOf(added), leaving });
  }
  await standingChanged(ctx, tx, [...accounts.values()]);
}

/** The bookmarks that a new member of the group would have. */
export async function plannedBookmarks(db: Db, userId: string, groupId: string): Promise<Bookmark[]> {
  return (await selectPlannedSessions(db))
    .filter(({ plannedGroupIds }) => plannedGroupIds.includes(groupId))
    .map(({ id, updatedAt }) => ({
      userId,
      sessionId: id,
      createdAt: toIso(updatedAt),
      seenVersion: toIso(updatedAt),
    }));
}

export async function sessionUsing(db: Db, groupId: string): Promise<Phrase | undefined> {
  const title = await selectTitleUsingGroup(db, groupId);
  return title === undefined ? undefined : phrase('groupRefusal.usedBySession', { title });
}
