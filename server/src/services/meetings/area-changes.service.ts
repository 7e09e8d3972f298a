// What a change of an area does to the meetings in it. It never cancels one.
import { phrase } from '@core/types/messages/phrase';
import { appLinks } from '@core/utils/access/app-links';
import type { Context } from '../../lib/runtime/context';
import type { Tx } from '../../types/database';
import type { AreaRow, MeetingRow } from '../../types/tables/meetings';
import { chunks } from '../../utils/collections/chunks';
import { groupBy } from '../../utils/collections/group-by';
import { idsOf } from '../../utils/collections/patches';
import { peopleIn } from '../../utils/meetings/meeting-sides';
import { reseat } from '../../utils/meetings/table-assignment';
import { readPersons } from '../directory/persons.service';
import { queueMail } from '../mail/mail.service';
import { queueNotice } from '../push/push.service';
import { applyAreaName, selectStandingIn } from './areas.queries';
import { refreshMeetings } from './meeting-news.service';
import { updateMeetings } from './meetings.queries';
import { openingTest, toSitting } from './tables.service';

const everyoneIn = (rows: MeetingRow[]): string[] => [...new Set(rows.flatMap(peopleIn))];

/** Those whose table changed get a push. Those who are left without one must act, so they get a mail too. */
async function tellPeople(ctx: Context, tx: Tx, moved: MeetingRow[], lost: MeetingRow[]): Promise<void> {
  const userIds = everyoneIn([...moved, ...lost]);
  if (userIds.length === 0) return;
  const [title, path] = [phrase('areaNews.title'), appLinks.meetings()];
  await refreshMeetings(ctx, tx, userIds, 'reseated');
  await queueNotice(ctx, tx, {
    kind: 'personal',
    userIds,
    title,
    body: phrase('push.meetingSeeWhich'),
    path,
  });
  const text = [phrase('areaNews.lost'), ctx.settings.publicUrl + path];
  for (const chunk of chunks(everyoneIn(lost))) {
    for (const { email } of await readPersons(tx, chunk))
      await queueMail(ctx, tx, { to: email, subject: title, text });
  }
}

/** The caller has locked the area, and stored it as it is now. */
export async function followArea(
  ctx: Context,
  tx: Tx,
  zone: string,
  area: AreaRow,
  before: AreaRow | undefined,
): Promise<void> {
  const updatedAt = ctx.clock.now();
  const renamed = area.name !== before?.name;
  if (renamed) await applyAreaName(tx, area, updatedAt);
  const standing = await selectStandingIn(tx, area.id, updatedAt);
  if (renamed) {
    await updateMeetings(tx, idsOf(standing), { updatedAt });
    await refreshMeetings(ctx, tx, everyoneIn(standing));
  }

  const accepted = standing.filter(({ state }) => state === 'accepted');
  const tables = reseat(accepted.map(toSitting), area.tables, openingTest(area, zone), updatedAt);
  const moved = accepted.filter(({ id }) => tables.get(id));
  const lost = accepted.filter(
    ({ id, table, tableLost, start }) =>
      !tableLost && start > updatedAt && (tables.has(id) ? !tables.get(id) : !table),
  );
  for (const [table, rows] of groupBy(moved, ({ id }) => String(tables.get(id))))
    await updateMeetings(tx, idsOf(rows), { table: Number(table), tableLost: 0, updatedAt });
  await updateMeetings(tx, idsOf(lost), { table: null, tableLost: 1, updatedAt });
  await tellPeople(ctx, tx, moved, lost);
}

/** Call it before the area is deleted. */
export async function closeArea(ctx: Context, tx: Tx, area: AreaRow): Promise<void> {
  const updatedAt = ctx.clock.now();
  const coming = (await selectStandingIn(tx, area.id, updatedAt)).filter(({ start }) => start > updatedAt);
  await updateMeetings(tx, idsOf(coming), { table: null, tableLost: 1, updatedAt });
  const requests = coming.filter(({ state }) => state === 'pending');
  await refreshMeetings(ctx, tx, everyoneIn(requests));
  const accepted = coming.filter(({ state }) => state === 'accepted');
  await tellPeople(ctx, tx, [], accepted);
}
