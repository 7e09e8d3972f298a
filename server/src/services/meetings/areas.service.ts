import type { AreaInput, MeetingArea } from '@core/types/api/meeting-areas';
import type { Edit } from '@core/types/edit-base';
import { invalid, notFound } from '@core/types/errors';
import { MEETING_HOURS } from '@core/types/limits/meeting';
import { phrase } from '@core/types/messages/phrase';
import { isOrganiser } from '../../guards/access';
import { requireValidArea } from '../../guards/meeting-area';
import { requireUnchanged } from '../../guards/unchanged';
import { takeLock } from '../../lib/db/meta';
import type { Context } from '../../lib/runtime/context';
import { type Claim, unclaimed } from '../../lib/sends/send-once';
import type { Actor } from '../../types/actor';
import type { Db, Tx } from '../../types/database';
import type { AreaRow } from '../../types/tables/meetings';
import { recordAction } from '../audit/audit.service';
import { getForum } from '../forum/forum.service';
import { endDeskSignIns } from '../registration/list-changes.service';
import { closeArea, followArea } from './area-changes.service';
import { refreshSheetsOf } from './area-sheets.service';
import {
  countBooked,
  deleteArea,
  lockArea,
  replaceHosts,
  selectAreas,
  selectHosts,
  selectRegistered,
  upsertArea,
} from './areas.queries';

async function present(ctx: Context, db: Db, viewer: Actor, areas: AreaRow[]): Promise<MeetingArea[]> {
  const hosts = areas.length > 0 ? await selectHosts(db) : [];
  const shown: MeetingArea[] = [];
  for (const area of areas) {
    const hostEmails = hosts.filter(({ areaId }) => areaId === area.id).map(({ email }) => email);
    const details = isOrganiser(viewer) && {
      hostEmails,
      ...(await countBooked(db, area.id, ctx.clock.now())),
    };
    shown.push({ ...area, hosting: hostEmails.includes(viewer.email), ...details });
  }
  return shown;
}

const presentOne = async (ctx: Context, db: Db, viewer: Actor, area: AreaRow): Promise<MeetingArea> =>
  (await present(ctx, db, viewer, [area]))[0] as MeetingArea;

export const listAreas = async (ctx: Context, viewer: Actor): Promise<MeetingArea[]> =>
  present(ctx, ctx.db, viewer, await selectAreas(ctx.db));

/** Hosts read who meets whom, so each new one is logged. */
async function setHosts(ctx: Context, tx: Tx, actor: Actor, area: AreaRow, emails: string[]): Promise<void> {
  const registered = await selectRegistered(tx, emails);
  const unknown = emails.find((email) => !registered.includes(email));
  if (unknown) throw invalid(phrase('areaRefusal.notRegistered', { email: unknown }), 'hostEmails');
  const before = (await selectHosts(tx)).filter(({ areaId }) => areaId === area.id);
  const added = registered.filter((email) => !before.some((host) => host.email === email));
  await replaceHosts(tx, area.id, registered);
  await endDeskSignIns(ctx, tx, added, 'helper');
  for (const email of added)
    await recordAction(ctx, tx, actor, 'area.host-added', phrase('areaLog.host', { email, name: area.name }));
}

/** Runs under the lock on the list of areas, which keeps their names distinct. */
async function save(
  ctx: Context,
  tx: Tx,
  actor: Actor,
  zone: string,
  before: AreaRow | undefined,
  { hostEmails, ...area }: AreaRow & Pick<AreaInput, 'hostEmails'>,
): Promise<MeetingArea> {
  const others = (await selectAreas(tx)).filter(({ id }) => id !== area.id);
  requireValidArea(area, others);
  await upsertArea(tx, area);
  // Before the hosts change, so that a former host's open sheet closes.
  await refreshSheetsOf(ctx, tx, [area.id]);
  if (hostEmails) await setHosts(ctx, tx, actor, area, hostEmails);
  if ((['name', 'tables', 'opens', 'closes'] as const).some((field) => area[field] !== before?.[field])) {
    await followArea(ctx, tx, zone, area, before);
    const { name, tables, opens, closes } = area;
    await recordAction(
      ctx,
      tx,
      actor,
      'area.saved',
      phrase('areaLog.saved', { name, tables, opens, closes }),
    );
  }
  return presentOne(ctx, tx, actor, area);
}

export async function addArea(
  ctx: Context,
  actor: Actor,
  input: AreaInput,
  claim: Claim = unclaimed,
): Promise<MeetingArea> {
  const { timezone } = await getForum(ctx);
  return ctx.write(async (tx) => {
    await takeLock(tx, 'meeting-areas');
    return save(ctx, tx, actor, timezone, undefined, { ...MEETING_HOURS, ...input, id: await claim(tx) });
  });
}

async function lockForChange(tx: Tx, id: string): Promise<AreaRow> {
  await takeLock(tx, 'meeting-areas');
  const area = await lockArea(tx, 'id', id);
  if (!area) throw notFound('meeting area');
  return area;
}

export async function changeArea(
  ctx: Context,
  actor: Actor,
  id: string,
  { base, ...patch }: Edit<Partial<AreaInput>>,
): Promise<MeetingArea> {
  const { timezone } = await getForum(ctx);
  return ctx.write(async (tx) => {
    const before = await lockForChange(tx, id);
    requireUnchanged(await presentOne(ctx, tx, actor, before), patch, base);
    return save(ctx, tx, actor, timezone, before, { ...before, ...patch });
  });
}

export function removeArea(ctx: Context, actor: Actor, id: string): Promise<void> {
  return ctx.write(async (tx) => {
    const area = await lockForChange(tx, id);
    await refreshSheetsOf(ctx, tx, [id]);
    await closeArea(ctx, tx, area);
    await deleteArea(tx, id);
    await recordAction(ctx, tx, actor, 'area.deleted', phrase('areaLog.deleted', { name: area.name }));
  });
}
