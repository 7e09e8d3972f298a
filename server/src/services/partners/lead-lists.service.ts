import type { Consent, Lead, MyPartners } from '@core/types/api/leads';
import { phrase } from '@core/types/messages/phrase';
import { foldText } from '@core/utils/text/fold-text';
import { toIso, wallTime } from '@core/utils/time/forum-time';
import type { FileAnswer } from '../../lib/http/answers';
import type { Context } from '../../lib/runtime/context';
import type { Actor } from '../../types/actor';
import type { Db } from '../../types/database';
import { groupBy } from '../../utils/collections/group-by';
import { wordingFor } from '../../utils/i18n/wording-for';
import { type Cell, writeCsv } from '../../utils/tables/write-csv';
import { recordAction } from '../audit/audit.service';
import { nameOf, readPersons } from '../directory/persons.service';
import { isListed } from '../directory/visibility.service';
import { getForum } from '../forum/forum.service';
import { imageUrl } from '../images/images.service';
import * as queries from './leads.queries';
import { selectEmployers, selectStaffOf } from './staff.queries';
import { lockPartner, requireStaff } from './staff.service';

export const toConsent = ({ partnerId, state, at }: queries.OpenLead): Consent => ({
  partnerId,
  state,
  at: toIso(at),
});

/** The one place that decides what staff see of a person. Until they share, it is what the directory shows. */
export async function presentLeads(db: Db, rows: queries.OpenLead[]): Promise<Lead[]> {
  const people = new Map(
    (
      await readPersons(
        db,
        rows.map(({ userId }) => userId),
      )
    ).map((person) => [person.id, person]),
  );
  const notes = groupBy(
    await queries.selectNotes(
      db,
      rows.map(({ id }) => id),
    ),
    ({ leadId }) => leadId,
  );
  return rows.flatMap(({ id, partnerId, userId, state, source, at }) => {
    const person = people.get(userId);
    if (!person || person.suspendedAt !== null) return [];
    const [listed, shared] = [isListed(person), state === 'shared'];
    const named = listed || shared;
    return {
      ...{ id, partnerId, state, source, at: toIso(at) },
      userId: listed ? userId : null,
      photoUrl: listed ? imageUrl(person.photoId) : null,
      displayName: named ? nameOf(person) : null,
      title: named ? person.title : null,
      organisation: named ? person.organisation : null,
      email: shared ? person.email : null,
      notes: (notes.get(id) ?? []).map(({ id, text, authorId, authorName, createdAt }) => ({
        id,
        text,
        authorId,
        authorName,
        createdAt: toIso(createdAt),
      })),
    };
  });
}

export async function getMyPartners(db: Db, actor: Actor): Promise<MyPartners> {
  const [staffOf, own] = await Promise.all([
    selectStaffOf(db, actor.registrationId),
    queries.selectLeadsOfUsers(db, [actor.id]),
  ]);
  const leads = await presentLeads(db, await queries.selectLeadsOfPartners(db, staffOf));
  return { consents: own.map(toConsent), staffOf, leads };
}

export async function listLeads(db: Db, actor: Actor, partnerId: string): Promise<Lead[]> {
  await requireStaff(db, actor, partnerId);
  const rows = await queries.selectLeadsOfPartners(db, [partnerId]);
  return presentLeads(
    db,
    rows.filter(({ state }) => state === 'shared'),
  );
}

export async function exportLeads(
  ctx: Context,
  actor: Actor,
  partnerId: string,
  delimiter: string,
  locale: string,
): Promise<FileAnswer> {
  const leads = await listLeads(ctx.db, actor, partnerId);
  const name = await ctx.write(async (tx) => {
    const { name } = await lockPartner(tx, partnerId);
    await recordAction(
      ctx,
      tx,
      actor,
      'partner.exported',
      phrase('partnerLog.exported', { name, count: leads.length }),
    );
    return name;
  });
  const { t, zone } = wordingFor(locale, (await getForum(ctx)).timezone);
  const head = [
    ...[t('csv.name'), t('csv.email'), t('csv.jobTitle'), t('csv.organisation')],
    ...[t('leadsFile.shared', { zone }), t('leadsFile.source'), t('leadsFile.notes')],
  ];
  const rows = leads.map((lead): Cell[] => {
    const { date, time } = wallTime(Date.parse(lead.at), zone);
    const notes = lead.notes
      .map(({ authorName, text }) => t('leadsFile.note', { name: authorName, text }))
      .join('\n');
    const source = t(lead.source === 'scan' ? 'leadsFile.byScan' : 'leadsFile.byPage');
    return [lead.displayName, lead.email, lead.title, lead.organisation, `${date} ${time}`, source, notes];
  });
  return {
    content: [...writeCsv(head, rows.length > 0 ? [rows] : [], delimiter)].join(''),
    fileName: `${['leads', ...(foldText(name).match(/[a-z\d]+/g) ?? [])].join('-').slice(0, 60)}.csv`,
  };
}

/** For "Download my data". Notes about a person are theirs to read, without the author's name. */
export async function exportPartnerData({ db }: Context, userId: string): Promise<Record<string, unknown>> {
  const dated = <Row extends { at: number }>(rows: Row[]): object[] =>
    rows.map((row) => ({ ...row, at: toIso(row.at) }));
  return {
    sharedWithPartners: dated(await queries.selectOwnLeads(db, userId)),
    partnerNotesAboutMe: dated(await queries.selectNotesAbout(db, userId)),
    partnerStaff: await selectEmployers(db, userId),
  };
}
