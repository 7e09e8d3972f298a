import { phrase } from '@core/types/messages/phrase';
import { appLinks } from '@core/utils/access/app-links';
import { inLocale, translationLocale } from '@core/utils/i18n/own-texts';
import { jobKind } from '../../lib/outbox/job';
import type { Context } from '../../lib/runtime/context';
import type { Tx } from '../../types/database';
import { readGroupIds } from '../../utils/db/group-ids-column';
import { getForum } from '../forum/forum.service';
import { localeOfAddress, sendMail } from '../mail/mail.service';
import { toAnnouncement } from './feed.service';
import { selectAddressees, selectAnnouncement, type AnnouncementRow } from './updates.queries';

interface Letter {
  announcementId: string;
  email: string;
}

/** After all other mail, since there may be thousands. */
export const announcementMail = jobKind<Letter>('announcement-mail', { queue: 'mail', priority: 8 });

/** One mail for each person in its audience, also for those who have not signed in. */
export async function queueMails(ctx: Context, tx: Tx, { id, groupIds }: AnnouncementRow): Promise<void> {
  const emails = await selectAddressees(tx, readGroupIds(groupIds));
  await ctx.outbox.addMany(
    tx,
    announcementMail,
    emails.map((email) => ({ announcementId: id, email })),
  );
}

/** A mail may wait for an hour, so its text and its audience are read when it is sent. */
export async function mailAnnouncement(ctx: Context, { announcementId, email }: Letter): Promise<void> {
  const row = await selectAnnouncement(ctx.db, announcementId);
  if (!row || (await selectAddressees(ctx.db, readGroupIds(row.groupIds), email)).length === 0) return;
  const forum = await getForum(ctx);
  const translation = translationLocale(forum.locales, await localeOfAddress(ctx.db, email));
  const { title, body } = inLocale(toAnnouncement(row), translation);
  const link = ctx.settings.publicUrl + appLinks.announcement(row.id);
  await sendMail(ctx, {
    to: email,
    subject: title.replace(/\s+/g, ' '),
    text: [
      body || title,
      [phrase('groupMail.readInApp', { forum: inLocale(forum, translation).name }), link],
    ],
  });
}
