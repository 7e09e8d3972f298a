import { setImmediate } from 'node:timers/promises';
import type { ListedPerson } from '@core/types/api/check-in';
import type { GroupBadge } from '@core/types/api/groups';
import { DOOR_LIMITS } from '@core/types/limits/check-in';
import { SECOND } from '@core/types/limits/common';
import { hashSecret } from '../../lib/crypto/ids';
import { JsonAnswer } from '../../lib/http/answers';
import { type Context, perContext } from '../../lib/runtime/context';
import type { Attendee } from '../../types/check-in';
import { toDoorPerson } from '../../utils/check-in/door-person';
import { groupBy } from '../../utils/collections/group-by';
import { indexList } from '../registration/list-changes.service';
import {
  selectAttendees,
  selectBadgeCodes,
  selectBadgeGroups,
  selectBadgeMemberships,
  selectTickets,
} from './attendees.queries';

interface DoorList {
  size: number;
  groups: GroupBadge[];
  parts: { tag: string; json: string }[];
}

/** Reading the list costs more the longer it is, so it is reused for one second for each this many people. */
const PEOPLE_PER_SECOND_KEPT = 1000;

const kept = perContext((): { list?: Promise<DoorList> } => ({}));

const shorten = (digest: string): string => digest.slice(0, DOOR_LIMITS.digestLength);

/** Ids are random, so their first characters spread people evenly. */
const partOf = (id: string): number => Buffer.from(id, 'base64url').readUInt8() % DOOR_LIMITS.listParts;

async function readList(ctx: Context): Promise<DoorList> {
  await indexList(ctx);
  const db = ctx.store.scans;
  const people = await selectAttendees(db);
  const badges = groupBy(await selectBadgeCodes(db), ({ email }) => email);
  const tickets = groupBy(await selectTickets(db), ({ email }) => email);
  const memberships = groupBy(await selectBadgeMemberships(db), ({ registrationId }) => registrationId);

  const describe = (person: Attendee): ListedPerson => {
    const codes = (tickets.get(person.email) ?? []).map(({ digest }) => shorten(digest));
    const ended: string[] = [];
    for (const { code, state } of badges.get(person.email) ?? [])
      (state === 'ended' ? ended : codes).push(shorten(hashSecret(code)));
    const groupIds = memberships.get(person.registrationId)?.map(({ groupId }) => groupId);
    return {
      ...toDoorPerson(person, groupIds),
      codes: codes.sort(),
      ...(ended.length > 0 && { endedCodes: ended.sort() }),
    };
  };

  const byPart = groupBy(people, ({ id }) => id && String(partOf(id)));
  const parts: DoorList['parts'] = [];
  for (let index = 0; index < DOOR_LIMITS.listParts; index++) {
    const listed = JSON.stringify((byPart.get(String(index)) ?? []).map(describe));
    const tag = shorten(hashSecret(listed));
    parts.push({ tag, json: `{"index":${index},"tag":"${tag}","people":${listed}}` });
    await setImmediate();
  }
  return { size: people.length, groups: await selectBadgeGroups(db), parts };
}

function currentList(ctx: Context): Promise<DoorList> {
  const state = kept(ctx);
  const forget = (): void => void delete state.list;
  if (state.list) return state.list;
  state.list = readList(ctx);
  state.list.then(({ size }) => {
    const seconds = Math.floor(size / PEOPLE_PER_SECOND_KEPT);
    if (seconds === 0) forget();
    else setTimeout(forget, seconds * SECOND).unref();
  }, forget);
  return state.list;
}

/** The parts of the list that a phone with these tags lacks. */
export async function changedParts(ctx: Context, tags: string[]): Promise<JsonAnswer> {
  const { groups, parts } = await currentList(ctx);
  const changed = parts.filter(({ tag }, index) => tag !== tags[index]).map(({ json }) => json);
  return new JsonAnswer(
    Buffer.from(`{"groups":${JSON.stringify(groups)},"parts":[${changed.join()}]}`),
    false,
  );
}
