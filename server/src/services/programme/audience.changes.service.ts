import type { Context } from '../../lib/runtime/context';
import type { ChangedSessions, SessionRevision, StoredSession } from '../../types/agenda';
import type { Tx } from '../../types/database';
import type { AccessChange, Restrictions } from '../../types/visibility';
import { idsOf } from '../../utils/collections/patches';
import { publishingChanged } from '../forum/forum.service';
import { askToRefresh } from '../groups/members.service';
import { recordChanges, refreshSpread } from '../sync/changes.service';
import { onAccessChanged } from './programme.extension-points';
import {
  markSpeakers,
  NO_RESTRICTIONS,
  selectSessionAudiences,
  selectSpeakerAudiences,
} from './visibility.queries';
import { currentRestrictions, restrictionsChanged } from './visibility.service';

const isRestricted = ({ groupIds }: StoredSession): boolean => !!groupIds?.length;
const speakersOf = (sessions: StoredSession[]): string[] => [
  ...new Set(sessions.flatMap(({ speakerIds }) => speakerIds)),
];
const differ = ({ before, after }: SessionRevision, field: 'groupIds' | 'speakerIds'): boolean =>
  String(before[field] ?? []) !== String(after[field] ?? []);

async function runHandlers(ctx: Context, tx: Tx, change: AccessChange): Promise<void> {
  for (const handle of onAccessChanged.handlers(ctx)) await handle(ctx, tx, change);
}

/** Call after a change to people's groups or roles. */
export async function standingChanged(ctx: Context, tx: Tx, userIds: string[]): Promise<void> {
  if (userIds.length > 0 && (await selectSessionAudiences(tx)).size > 0)
    await runHandlers(ctx, tx, { userIds });
}

/** Call after a change to who speaks or moderates, since that opens a restricted session to them. */
export async function dutiesChanged(ctx: Context, tx: Tx): Promise<void> {
  const sessionIds = [...(await selectSessionAudiences(tx)).keys()];
  if (sessionIds.length === 0) return;
  await ctx.bus.publish(tx, restrictionsChanged, false);
  await runHandlers(ctx, tx, { sessionIds });
}

/** A speaker is seen through their sessions, so devices gain or lose them with those. */
async function followSpeakers(ctx: Context, tx: Tx, changed: ChangedSessions): Promise<void> {
  const recast = changed.revised.filter((one) => differ(one, 'groupIds') || differ(one, 'speakerIds'));
  const now = [...changed.created, ...recast.map(({ after }) => after)];
  const all = [...now, ...recast.map(({ before }) => before), ...changed.removed];
  if (speakersOf(all).length === 0) return;
  const audiences = await selectSpeakerAudiences(tx);
  const inRestricted = new Set(speakersOf(all.filter(isRestricted)));
  const concerned = speakersOf(all).filter((id) => audiences.has(id) || inRestricted.has(id));
  if (concerned.length === 0) return;
  const opened = new Set(speakersOf(now.filter((session) => !isRestricted(session))));
  // Someone who leaves a restricted session may have no other, and would then be listed to everyone.
  const left = [...inRestricted].filter((id) => !opened.has(id));
  await markSpeakers(tx, [...new Set([...speakersOf(now.filter(isRestricted)), ...left])], [...opened]);
  await recordChanges(ctx, tx, 'speakers', concerned);
  await recordChanges(ctx, tx, 'speakerTexts', concerned);
}

/** Runs in `changeSessions`, after the rows are written. */
export async function followAudiences(ctx: Context, tx: Tx, changed: ChangedSessions): Promise<void> {
  await followSpeakers(ctx, tx, changed);
  const revised = changed.revised.filter(({ before, after }) => isRestricted(before) || isRestricted(after));
  if (revised.length === 0 && ![...changed.created, ...changed.removed].some(isRestricted)) return;
  const regrouped = revised.filter((one) => differ(one, 'groupIds')).map(({ after }) => after);
  await recordChanges(ctx, tx, 'sessionTexts', idsOf(regrouped));
  await ctx.bus.publish(tx, restrictionsChanged, regrouped.length > 0);
  if (revised.length > 0) await runHandlers(ctx, tx, { sessionIds: revised.map(({ after }) => after.id) });
}

function withOtherOwnSessions(before: Restrictions, after: Restrictions): string[] {
  const people = new Set([...before.ownSessions.keys(), ...after.ownSessions.keys()]);
  return [...people].filter((id) => String(before.ownSessions.get(id)) !== String(after.ownSessions.get(id)));
}

/** Tells this node's apps to refresh when the sessions that they may see could have changed. */
export function announceViewChanges(ctx: Context): void {
  const tellEveryone = (): void =>
    ctx.realtime.toEveryoneHere(['view:changed', { spreadMs: refreshSpread(ctx) }]);
  const read = (): Promise<Restrictions> =>
    currentRestrictions(ctx).catch((error: unknown) => {
      ctx.report(error);
      return NO_RESTRICTIONS;
    });
  let known = read();
  ctx.bus.on(publishingChanged, tellEveryone);
  ctx.bus.on(restrictionsChanged, (regrouped) => {
    const before = known;
    known = read();
    if (regrouped) tellEveryone();
    else void Promise.all([before, known]).then((both) => askToRefresh(ctx, withOtherOwnSessions(...both)));
  });
}
