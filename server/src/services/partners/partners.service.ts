import type { Partner, PartnerInput } from '@core/types/api/partners';
import type { Edit } from '@core/types/edit-base';
import { conflict, notFound } from '@core/types/errors';
import { PARTNER_LIMITS } from '@core/types/limits/partners';
import { phrase } from '@core/types/messages/phrase';
import { isOrganiser } from '../../guards/access';
import { requireUnchanged } from '../../guards/unchanged';
import { arrange, nextPlace } from '../../lib/db/arranged';
import { encodeImage, type ImageSource } from '../../lib/images/images';
import type { Context } from '../../lib/runtime/context';
import { type Claim, unclaimed } from '../../lib/sends/send-once';
import type { Actor } from '../../types/actor';
import type { Db, Tx } from '../../types/database';
import type { PartnerRow, PartnersTables } from '../../types/tables/partners';
import type { View } from '../../types/visibility';
import { groupBy } from '../../utils/collections/group-by';
import { spend } from '../account/counters.service';
import { recordAction } from '../audit/audit.service';
import { deleteImage, imageUrl, storeImage } from '../images/images.service';
import { lockAgenda } from '../programme/agenda-access.service';
import { viewOf } from '../programme/visibility.service';
import { recordChanges } from '../sync/changes.service';
import { selectLeadUserIds } from './leads.queries';
import * as queries from './partners.queries';
import { lockPartner, refreshMyPartners, refreshStaff } from './staff.service';

const LOGO_EDGE = 512;

const toPartner = ({ logoId, links, pin, ...row }: PartnerRow, sessionIds: string[] = []): Partner => ({
  ...row,
  logoUrl: imageUrl(logoId),
  links: JSON.parse(links) as Partner['links'],
  pin: pin ? (JSON.parse(pin) as Partner['pin']) : null,
  sessionIds,
});

export async function listPartners(db: Db, ids: string[] | null, view: View): Promise<Partner[]> {
  const rows = await queries.selectPartners(db, ids);
  if (rows.length === 0) return [];
  const presented = groupBy(await queries.selectPresentations(db, view), ({ partnerId }) => partnerId);
  return rows.map((row) =>
    toPartner(
      row,
      presented.get(row.id)?.map(({ sessionId }) => sessionId),
    ),
  );
}

/** Runs a change of one partner, and gives the partner as `actor` sees it afterwards. */
async function publish(ctx: Context, actor: Actor, change: (tx: Tx) => Promise<string>): Promise<Partner> {
  const view = await viewOf(ctx, actor);
  return ctx.write(async (tx) => {
    const id = await change(tx);
    await recordChanges(ctx, tx, 'partners', [id]);
    return (await listPartners(tx, [id], view))[0] as Partner;
  });
}

async function toColumns(
  tx: Tx,
  { links, pin, ...plain }: Partial<PartnerInput>,
): Promise<Partial<PartnerRow>> {
  if (pin && !(await queries.hasFloor(tx, pin.floorId))) throw notFound('floor');
  return { ...plain, links: links && JSON.stringify(links), pin: pin && JSON.stringify(pin) };
}

export function addPartner(
  ctx: Context,
  actor: Actor,
  input: PartnerInput,
  claim: Claim = unclaimed,
): Promise<Partner> {
  return publish(ctx, actor, async (tx) => {
    const order = await nextPlace(tx, 'partners', PARTNER_LIMITS.partners);
    const id = await claim(tx);
    const blank = { tier: null, description: null, links: '[]', logoId: null, booth: null, pin: null };
    await queries.insertPartner(tx, { ...blank, id, name: input.name, order });
    await queries.updatePartner(tx, id, await toColumns(tx, input));
    return id;
  });
}

/** The caller must be an organiser or on the partner's staff. */
export function changePartner(
  ctx: Context,
  actor: Actor,
  id: string,
  { base, ...patch }: Edit<Partial<PartnerInput>>,
): Promise<Partner> {
  return publish(ctx, actor, async (tx) => {
    requireUnchanged(toPartner(await lockPartner(tx, id)), patch, base);
    await queries.updatePartner(tx, id, await toColumns(tx, patch));
    return id;
  });
}

/** With `null`, removes it. The caller must be an organiser or on the partner's staff. */
export async function replaceLogo(
  ctx: Context,
  actor: Actor,
  id: string,
  source: ImageSource | null,
): Promise<Partner> {
  const sender = isOrganiser(actor) ? 'organiser' : 'participant';
  if (source && sender === 'participant') await ctx.write((tx) => spend(ctx, tx, 'photos', actor));
  const image = source && (await encodeImage(source, { maxEdge: LOGO_EDGE }, sender));
  return publish(ctx, actor, async (tx) => {
    await deleteImage(tx, (await lockPartner(tx, id)).logoId);
    await queries.updatePartner(tx, id, { logoId: image ? await storeImage(tx, image) : null });
    return id;
  });
}

export function removePartner(ctx: Context, actor: Actor, id: string): Promise<void> {
  return ctx.write(async (tx) => {
    const { name, logoId } = await lockPartner(tx, id);
    await refreshStaff(ctx, tx, [id]);
    refreshMyPartners(ctx, tx, await selectLeadUserIds(tx, id));
    await queries.deletePartner(tx, id);
    await deleteImage(tx, logoId);
    await recordChanges(ctx, tx, 'partners', [id]);
    await recordAction(ctx, tx, actor, 'partner.deleted', phrase('partnerLog.deleted', { name }));
  });
}

export function arrangePartners(ctx: Context, ids: string[]): Promise<unknown> {
  return ctx.write(async (tx) => recordChanges(ctx, tx, 'partners', await arrange(tx, 'partners', ids)));
}

export async function setPresenting(
  ctx: Context,
  organiser: Actor,
  pair: PartnersTables['partnerSessions'],
  presents: boolean,
): Promise<void> {
  const view = await viewOf(ctx, organiser);
  await ctx.write(async (tx) => {
    await lockAgenda(tx);
    await lockPartner(tx, pair.partnerId);
    if (!presents) await queries.deletePresentation(tx, pair);
    else if (await queries.hasSession(tx, view, pair.sessionId)) await queries.insertPresentation(tx, pair);
    else throw notFound('session');
    const [partner] = (await listPartners(tx, [pair.partnerId], view)) as [Partner];
    if (partner.sessionIds.length > PARTNER_LIMITS.sessions)
      throw conflict('too_many', phrase('refusal.listFull', { max: PARTNER_LIMITS.sessions }));
    await recordChanges(ctx, tx, 'partners', [pair.partnerId]);
  });
}

/** A partner's row names only the sessions that its reader sees, so devices fetch it again when that may differ. */
export async function republishPresenters(ctx: Context, tx: Tx, sessionIds: string[]): Promise<void> {
  await recordChanges(ctx, tx, 'partners', await queries.selectPresenters(tx, sessionIds));
}
