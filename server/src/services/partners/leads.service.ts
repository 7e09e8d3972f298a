import type { Consent, Lead, LeadScan } from '@core/types/api/leads';
import { conflict, forbidden, notFound } from '@core/types/errors';
import { id as anyId } from '@core/types/fields';
import { PARTNER_LIMITS } from '@core/types/limits/partners';
import { phrase } from '@core/types/messages/phrase';
import { appLinks } from '@core/utils/access/app-links';
import { requireScannable } from '../../guards/lead-scan';
import { newId } from '../../lib/crypto/ids';
import type { Context } from '../../lib/runtime/context';
import type { Actor } from '../../types/actor';
import type { Tx } from '../../types/database';
import { spend } from '../account/counters.service';
import { requireBadgeOwner } from '../directory/badges.service';
import { blockedWith } from '../directory/blocks.service';
import { getPerson, lockPeople } from '../directory/persons.service';
import { queueNotice } from '../push/push.service';
import { presentLeads, toConsent } from './lead-lists.service';
import * as queries from './leads.queries';
import { isOpen, type OpenLead } from './leads.queries';
import { selectStaffOf } from './staff.queries';
import { lockPartner, refreshMyPartners, refreshStaff, requireStaff } from './staff.service';

export function shareDetails(
  ctx: Context,
  { id: userId }: Pick<Actor, 'id'>,
  partnerId: string,
): Promise<Consent> {
  return ctx.write(async (tx) => {
    await lockPeople(tx, [userId]);
    await lockPartner(tx, partnerId);
    const before = await queries.selectLeadOfPair(tx, partnerId, userId);
    if (isOpen(before) && before.state === 'shared') return toConsent(before);
    const { id, source } = isOpen(before) ? before : { id: newId(), source: 'page' as const };
    const lead: OpenLead = { id, partnerId, userId, source, state: 'shared', at: ctx.clock.now() };
    await queries.putLead(tx, lead);
    refreshMyPartners(ctx, tx, [userId]);
    await refreshStaff(ctx, tx, [partnerId]);
    return toConsent(lead);
  });
}

/** The lead and its notes are deleted. Its id ends too, so that a note still queued on a phone finds nothing. */
export function withdrawDetails(ctx: Context, { id: userId }: Actor, partnerId: string): Promise<void> {
  return ctx.write(async (tx) => {
    await lockPeople(tx, [userId]);
    await lockPartner(tx, partnerId);
    const before = await queries.selectLeadOfPair(tx, partnerId, userId);
    if (!isOpen(before)) return;
    await queries.putLead(tx, { ...before, id: newId(), state: 'declined', at: ctx.clock.now() });
    refreshMyPartners(ctx, tx, [userId]);
    await refreshStaff(ctx, tx, [partnerId]);
  });
}

/** With `text` null, deletes the note. */
async function writeNote(
  ctx: Context,
  tx: Tx,
  author: Actor,
  lead: OpenLead,
  id: string,
  text: string | null,
): Promise<void> {
  const notes = await queries.selectNotes(tx, [lead.id]);
  const before = notes.find((note) => note.id === id);
  if (before && before.authorId !== author.id) throw forbidden(phrase('partnerRefusal.othersNote'));
  if (text === null) return queries.deleteNote(tx, lead.id, id);
  if (!before && notes.length >= PARTNER_LIMITS.notesPerLead)
    throw conflict('too_many', phrase('refusal.listFull', { max: PARTNER_LIMITS.notesPerLead }));
  await queries.putNote(tx, {
    leadId: lead.id,
    id,
    userId: lead.userId,
    authorId: author.id,
    text,
    createdAt: ctx.clock.now(),
  });
}

async function publishLead(ctx: Context, tx: Tx, row: OpenLead): Promise<Lead> {
  const [lead] = await presentLeads(tx, [row]);
  if (!lead) throw notFound('lead');
  await refreshStaff(ctx, tx, [row.partnerId]);
  return lead;
}

/** A push passes through a vendor, so it names neither the partner nor who scanned. */
async function ask(
  ctx: Context,
  tx: Tx,
  scanner: Actor,
  partnerId: string,
  userId: string,
): Promise<OpenLead> {
  await spend(ctx, tx, 'lead-scans', scanner);
  const lead: OpenLead = {
    id: newId(),
    partnerId,
    userId,
    state: 'scanned',
    source: 'scan',
    at: ctx.clock.now(),
  };
  await queries.putLead(tx, lead);
  refreshMyPartners(ctx, tx, [userId], true);
  await queueNotice(ctx, tx, {
    kind: 'personal',
    userIds: [userId],
    senderId: scanner.id,
    title: phrase('partnerPush.asked'),
    body: phrase('partnerPush.askedBody'),
    path: appLinks.sharedDetails(),
  });
  return lead;
}

/** Unlike a participant's scan, this opens no hidden profile. */
export function scanLead(
  ctx: Context,
  actor: Actor,
  partnerId: string,
  { code, at, note }: LeadScan,
): Promise<Lead> {
  return ctx.write(async (tx) => {
    await requireStaff(tx, actor, partnerId);
    const userId = await requireBadgeOwner(tx, code);
    await lockPeople(tx, [userId, actor.id]);
    await lockPartner(tx, partnerId);
    const person = await getPerson(tx, userId);
    const before = await queries.selectLeadOfPair(tx, partnerId, userId);
    requireScannable({
      lead: before,
      scannedAt: Math.min(at ?? Infinity, ctx.clock.now()),
      isColleague: (await selectStaffOf(tx, person.registrationId)).includes(partnerId),
      outOfReach: person.suspendedAt !== null || (await blockedWith(tx, actor)).has(userId),
    });
    const lead = isOpen(before) ? before : await ask(ctx, tx, actor, partnerId, userId);
    if (note) await writeNote(ctx, tx, actor, lead, note.id, note.text);
    return publishLead(ctx, tx, lead);
  });
}

/** To anyone but its partner's staff, a lead does not exist. With `text` null, deletes the note. */
export function setNote(
  ctx: Context,
  actor: Actor,
  leadId: string,
  noteId: string,
  text: string | null,
): Promise<Lead> {
  return ctx.write(async (tx) => {
    const found = await queries.selectLead(tx, leadId);
    const mine = found && (await selectStaffOf(tx, actor.registrationId)).includes(found.partnerId);
    if (!mine) throw notFound('lead');
    if (!anyId.safeParse(noteId).success) throw notFound('address');
    await lockPeople(tx, [found.userId, actor.id]);
    await lockPartner(tx, found.partnerId);
    // Read again under the locks: the person may have withdrawn meanwhile.
    const lead = await queries.selectLead(tx, leadId);
    if (!isOpen(lead)) throw notFound('lead');
    await writeNote(ctx, tx, actor, lead, noteId, text);
    return publishLead(ctx, tx, lead);
  });
}

/** Staff's phones follow a lead's changed profile, and forget a deleted one. */
export async function refreshLeadsOf(ctx: Context, tx: Tx, userIds: string[]): Promise<void> {
  await refreshStaff(ctx, tx, await queries.selectPartnersShowing(tx, userIds));
}
