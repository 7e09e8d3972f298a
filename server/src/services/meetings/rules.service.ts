import type { MeetingRule, RulePatch } from '@core/types/api/availability';
import type { Edit } from '@core/types/edit-base';
import { notFound } from '@core/types/errors';
import { phrase } from '@core/types/messages/phrase';
import type { AskFacts } from '../../guards/may-ask';
import { requireUnchanged } from '../../guards/unchanged';
import type { Context } from '../../lib/runtime/context';
import type { Actor } from '../../types/actor';
import type { Db } from '../../types/database';
import { recordAction } from '../audit/audit.service';
import type { PersonRow } from '../directory/persons.service';
import { requireGroups } from '../groups/groups.service';
import { groupsOfUsers, lockGroups } from '../groups/members.service';
import { selectGroupRules, selectRulesOver, upsertRule } from './availability.queries';

/** What `mayAsk` decides on. */
export async function askFacts(db: Db, senderId: string, invitee: PersonRow): Promise<AskFacts> {
  const rules = await selectRulesOver(db, invitee.registrationId);
  const senderGroupIds = rules.length > 0 ? (await groupsOfUsers(db, [senderId])).get(senderId) : [];
  return { meetingsEnabled: invitee.meetingsEnabled, rules, senderGroupIds: senderGroupIds ?? [] };
}

/** A deleted group drops out of the rules that named it, and those stay restricted. */
export async function listRules(db: Db): Promise<MeetingRule[]> {
  const groups = await selectGroupRules(db);
  const known = new Set(groups.map(({ id }) => id));
  return groups.map((group) => ({
    ...group,
    restricted: group.restricted === 1,
    fromGroupIds: (JSON.parse(group.fromGroupIds ?? '[]') as string[]).filter((id) => known.has(id)),
  }));
}

/** Requests that were already sent stay. Naming the senders restricts the group, unless `restricted` is given too. */
export function changeRule(
  ctx: Context,
  actor: Actor,
  id: string,
  { base, ...patch }: Edit<RulePatch>,
): Promise<MeetingRule> {
  return ctx.write(async (tx) => {
    await lockGroups(tx);
    const rules = await listRules(tx);
    const before = rules.find((rule) => rule.id === id);
    if (!before) throw notFound('group');
    requireUnchanged(before, patch, base);
    await requireGroups(tx, patch.fromGroupIds, 'fromGroupIds');
    const restricted = patch.restricted ?? (before.restricted || patch.fromGroupIds !== undefined);
    const fromGroupIds = [...new Set(patch.fromGroupIds ?? before.fromGroupIds)].sort();
    await upsertRule(tx, {
      groupId: id,
      restricted: restricted ? 1 : 0,
      fromGroupIds: JSON.stringify(fromGroupIds),
    });
    await recordAction(ctx, tx, actor, 'meeting-rule.changed', phrase('areaLog.rule', { name: before.name }));
    return { ...before, restricted, fromGroupIds };
  });
}
