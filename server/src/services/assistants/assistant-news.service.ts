// Pushes and mail name nobody: they pass through vendors, and a name is text that a participant wrote.
import type { MeetingNews } from '@core/types/api/meetings';
import { phrase, type Phrase } from '@core/types/messages/phrase';
import { appLinks } from '@core/utils/access/app-links';
import type { Context } from '../../lib/runtime/context';
import type { Tx } from '../../types/database';
import type { AssistantRow } from '../../types/tables/assistants';
import { groupBy } from '../../utils/collections/group-by';
import { getForum } from '../forum/forum.service';
import { queueMail } from '../mail/mail.service';
import { queueNotice } from '../push/push.service';
import { selectAccountIds, selectAssistantsOf } from './assistants.queries';

export async function refreshBoth(ctx: Context, tx: Tx, link: AssistantRow): Promise<void> {
  const userIds = [...(await selectAccountIds(tx, [link.personEmail, link.assistantEmail])).values()];
  if (userIds.length > 0) tx.afterCommit(() => ctx.realtime.toUsers(userIds, 'assistants:changed'));
}

async function mail(ctx: Context, tx: Tx, to: string, news: Phrase): Promise<void> {
  const subject = phrase('assistantNews.subject', { forum: (await getForum(ctx)).name });
  await queueMail(ctx, tx, { to, subject, text: [news, ctx.settings.publicUrl + appLinks.assistants()] });
}

/** The person is always mailed, so that someone who used their phone cannot name an assistant unnoticed. */
export async function tellOfNaming(ctx: Context, tx: Tx, link: AssistantRow): Promise<void> {
  const byOrganiser = link.namedBy === 'organiser';
  const toPerson = phrase(byOrganiser ? 'assistantNews.namedForYou' : 'assistantNews.youNamed');
  const toAssistant = phrase('assistantNews.youAssist');
  await refreshBoth(ctx, tx, link);
  await mail(ctx, tx, link.personEmail, toPerson);
  if (byOrganiser) await mail(ctx, tx, link.assistantEmail, toAssistant);

  const ids = await selectAccountIds(tx, [link.personEmail, link.assistantEmail]);
  const [personId, assistantId] = [ids.get(link.personEmail), ids.get(link.assistantEmail)];
  const push = {
    kind: 'personal',
    title: phrase('assistantNews.title'),
    path: appLinks.assistants(),
  } as const;
  if (byOrganiser && personId) await queueNotice(ctx, tx, { ...push, userIds: [personId], body: toPerson });
  if (!assistantId) return;
  const senderId = byOrganiser ? undefined : personId;
  await queueNotice(ctx, tx, { ...push, userIds: [assistantId], senderId, body: toAssistant });
}

/** For a person who did not end it themselves, and may be relying on the assistant. */
export const tellOfRevoking = (ctx: Context, tx: Tx, link: AssistantRow): Promise<void> =>
  mail(ctx, tx, link.personEmail, phrase('assistantNews.ended'));

export async function tellAssistants(
  ctx: Context,
  tx: Tx,
  userIds: string[],
  news: MeetingNews | null,
  senderId?: string,
): Promise<void> {
  for (const [userId, links] of groupBy(await selectAssistantsOf(tx, userIds), (link) => link.personId)) {
    const assistantIds = links.map(({ assistantId }) => assistantId);
    tx.afterCommit(() => ctx.realtime.toUsers(assistantIds, 'assisting:changed', { userId, news }));
    if (!news) continue;
    await queueNotice(ctx, tx, {
      kind: 'personal',
      userIds: assistantIds,
      senderId,
      title: phrase('assistantNews.meetingTitle'),
      body: phrase('push.meetingSeeWhich'),
      path: appLinks.assisting(userId),
    });
  }
}
