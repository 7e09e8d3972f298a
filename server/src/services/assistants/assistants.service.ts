import type { Assistance, DeskAssistance } from '@core/types/api/assistants';
import { conflict, invalid, notFound } from '@core/types/errors';
import { MEETING_LIMITS } from '@core/types/limits/meeting';
import { phrase } from '@core/types/messages/phrase';
import { toIso } from '@core/utils/time/forum-time';
import { newId } from '../../lib/crypto/ids';
import type { Context } from '../../lib/runtime/context';
import type { Actor } from '../../types/actor';
import type { Db, Tx } from '../../types/database';
import type { AssistantRow } from '../../types/tables/assistants';
import { spend } from '../account/counters.service';
import { recordAction } from '../audit/audit.service';
import { getReachable, requireNoBlockBetween } from '../directory/blocks.service';
import { getPerson, lockPeople, readPersons } from '../directory/persons.service';
import { getPerson as getDeskPerson } from '../registration/help-desk.service';
import { changeList, changePerson, endDeskSignIns } from '../registration/list-changes.service';
import { refreshBoth, tellOfNaming, tellOfRevoking } from './assistant-news.service';
import {
  deleteLink,
  insertLink,
  isRegistered,
  selectAccountIds,
  selectLink,
  selectLinks,
  type NamedRow,
} from './assistants.queries';

/** The contract drops the address from every answer but an organiser's. */
const present = ({ id, email, userId, name, namedBy, createdAt }: NamedRow): DeskAssistance => ({
  ...{ id, email, userId, name, namedBy },
  createdAt: toIso(createdAt),
});

export const listAssistance = async (
  db: Db,
  email: string,
): Promise<{ assistants: Assistance[]; assisting: Assistance[] }> => ({
  assistants: (await selectLinks(db, 'personEmail', email)).map(present),
  assisting: (await selectLinks(db, 'assistantEmail', email)).map(present),
});

export async function listAssistantsOf(
  ctx: Context,
  actor: Actor,
  deskId: string,
): Promise<DeskAssistance[]> {
  const { email } = await getDeskPerson(ctx, actor, deskId);
  return (await selectLinks(ctx.db, 'personEmail', email)).map(present);
}

const lockBoth = async (tx: Tx, emails: string[]): Promise<void> =>
  lockPeople(tx, [...(await selectAccountIds(tx, emails)).values()]);

/** Runs with the participant list locked. `onNew` is not called for someone who is the assistant already. */
async function addLink(
  ctx: Context,
  tx: Tx,
  link: Pick<AssistantRow, 'personEmail' | 'assistantEmail' | 'namedBy'>,
  onNew: () => Promise<void>,
): Promise<DeskAssistance> {
  const find = async (): Promise<[NamedRow | undefined, number]> => {
    const all = await selectLinks(tx, 'personEmail', link.personEmail);
    return [all.find(({ email }) => email === link.assistantEmail), all.length];
  };
  const [known, count] = await find();
  if (known) return present(known);
  if (count >= MEETING_LIMITS.assistants)
    throw conflict('too_many', phrase('assistantNews.tooMany', { max: MEETING_LIMITS.assistants }));
  await onNew();
  const row = { ...link, id: newId(), createdAt: ctx.clock.now() };
  await insertLink(tx, row);
  await endDeskSignIns(ctx, tx, [row.assistantEmail], 'helper');
  await tellOfNaming(ctx, tx, row);
  return present((await find())[0] as NamedRow);
}

export function nameOwnAssistant(ctx: Context, actor: Actor, userId: string): Promise<Assistance> {
  return changeList(ctx, async (tx) => {
    await lockPeople(tx, [actor.id, userId]);
    const { email } = await getReachable(ctx, tx, actor.id, userId);
    const link = { personEmail: actor.email, assistantEmail: email, namedBy: 'person' } as const;
    return addLink(ctx, tx, link, () => spend(ctx, tx, 'assistants', actor));
  });
}

export function nameAssistantFor(
  ctx: Context,
  actor: Actor,
  deskId: string,
  assistant: string,
): Promise<DeskAssistance> {
  return changePerson(ctx, deskId, async (tx, { email }) => {
    if (assistant === email) throw invalid(phrase('assistantNews.samePerson'), 'email');
    if (!(await isRegistered(tx, assistant)))
      throw invalid(phrase('areaRefusal.notRegistered', { email: assistant }), 'email');
    await lockBoth(tx, [email, assistant]);
    await requireNoBlockBetween(tx, email, assistant);
    return addLink(ctx, tx, { personEmail: email, assistantEmail: assistant, namedBy: 'organiser' }, () =>
      recordAction(ctx, tx, actor, 'assistant.named', phrase('areaLog.assistantNamed', { assistant, email })),
    );
  });
}

/** Every action for a person holds their lock, so none is committed after this. */
async function revoke(ctx: Context, tx: Tx, link: AssistantRow): Promise<void> {
  await lockBoth(tx, [link.personEmail, link.assistantEmail]);
  await deleteLink(tx, link.id);
  await refreshBoth(ctx, tx, link);
}

/** Either of the two may end it. */
export function endAssistance(ctx: Context, actor: Actor, id: string): Promise<void> {
  return ctx.write(async (tx) => {
    const link = await selectLink(tx, id);
    if (!link || ![link.personEmail, link.assistantEmail].includes(actor.email)) throw notFound('assistant');
    await revoke(ctx, tx, link);
    if (actor.email !== link.personEmail) await tellOfRevoking(ctx, tx, link);
  });
}

export function revokeAssistantFor(ctx: Context, actor: Actor, id: string): Promise<void> {
  return ctx.write(async (tx) => {
    const link = await selectLink(tx, id);
    if (!link) throw notFound('assistant');
    await revoke(ctx, tx, link);
    await tellOfRevoking(ctx, tx, link);
    const names = { assistant: link.assistantEmail, email: link.personEmail };
    await recordAction(ctx, tx, actor, 'assistant.revoked', phrase('areaLog.assistantRevoked', names));
  });
}

async function linksOf(db: Db, userId: string): Promise<NamedRow[]> {
  const [person] = await readPersons(db, [userId]);
  if (!person) return [];
  const { email } = person;
  return [
    ...(await selectLinks(db, 'personEmail', email)),
    ...(await selectLinks(db, 'assistantEmail', email)),
  ];
}

export async function endOnBlock(ctx: Context, tx: Tx, blockerId: string, blockedId: string): Promise<void> {
  for (const link of await linksOf(tx, blockerId)) if (link.userId === blockedId) await revoke(ctx, tx, link);
}

/** The rows go with the account, by their table's class. */
export async function refreshOnDeletion(ctx: Context, tx: Tx, userId: string): Promise<void> {
  for (const link of await linksOf(tx, userId)) await refreshBoth(ctx, tx, link);
}

export async function exportAssistance(ctx: Context, userId: string): Promise<Record<string, unknown>> {
  const { assistants, assisting } = await listAssistance(ctx.db, (await getPerson(ctx.db, userId)).email);
  const shape = ({ name, namedBy, createdAt }: Assistance): object => ({ name, namedBy, createdAt });
  return { assistants: assistants.map(shape), assisting: assisting.map(shape) };
}

export const isAssistant = async (db: Db, { email }: { email: string }): Promise<boolean> =>
  (await selectLinks(db, 'assistantEmail', email)).length > 0;
