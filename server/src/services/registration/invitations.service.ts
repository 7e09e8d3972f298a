import type { InvitationRequest, InvitationStatus } from '@core/types/api/participants';
import { DAY } from '@core/types/limits/common';
import { DESK_LIMITS } from '@core/types/limits/participant';
import { invitationText } from '@core/utils/text/invitation-text';
import { phrase } from '@core/types/messages/phrase';
import { requireAsPreviewed } from '../../guards/as-previewed';
import type { Context } from '../../lib/runtime/context';
import { failureReason, jobKind, PermanentFailure } from '../../lib/outbox/job';
import { sendOnce } from '../../lib/sends/send-once';
import type { Actor } from '../../types/actor';
import { fingerprintOf } from '../../utils/collections/previews';
import { readerOf } from '../../utils/i18n/reader';
import { wordMail } from '../../utils/mail/word-mail';
import { recordAction } from '../audit/audit.service';
import { getForum } from '../forum/forum.service';
import {
  claimInvitees,
  countInvitedAt,
  insertNote,
  selectInvitationStatus,
  selectNote,
  selectUndelivered,
} from './invitations.queries';
import { changeList, indexList } from './list-changes.service';
import { selectRegistrants, updateRegistrant } from './registrants.queries';

interface Invitation {
  email: string;
  noteId: string | null;
}

/** Sent after all other mail, and retried for longer than a provider's daily quota lasts. */
export const invitationJob = jobKind<Invitation>('invitation', {
  queue: 'mail',
  priority: 9,
  giveUpAfter: 3 * DAY,
});

export async function getInvitationStatus(ctx: Context): Promise<InvitationStatus> {
  const remindBefore = ctx.clock.now() - DESK_LIMITS.invitationGap;
  const counts = await selectInvitationStatus(ctx.store.scans, remindBefore, invitationJob.name);
  const status = { ...counts, fingerprint: fingerprintOf([counts.uninvited, counts.remindable]) };
  if (status.failed === 0) return { ...status, undelivered: [] };
  // This gives each of them a desk id.
  await indexList(ctx);
  return { ...status, undelivered: await selectUndelivered(ctx.store.scans, DESK_LIMITS.undeliveredShown) };
}

export function invitePeople(
  ctx: Context,
  actor: Actor,
  { fingerprint, ...body }: InvitationRequest & { clientId?: string; fingerprint?: string },
): Promise<{ invited: number }> {
  const { remind = false, note } = body;
  return sendOnce(
    ctx,
    'invitations',
    { actor, body },
    {
      async create(claim, _request, sentAt) {
        if (fingerprint) requireAsPreviewed(fingerprint, (await getInvitationStatus(ctx)).fingerprint);
        const id = await ctx.write(async (tx) => {
          const claimed = await claim(tx);
          if (note) await insertNote(tx, claimed, note);
          return claimed;
        });
        return queueInvitations(ctx, actor, { remind, noteId: note ? id : null, now: sentAt });
      },
      // A long list is queued in several transactions, so the first try may have stopped part-way.
      async repeat(id, sentAt) {
        await queueInvitations(ctx, actor, { remind, noteId: note ? id : null, now: sentAt });
        return { invited: await countInvitedAt(ctx.db, sentAt) };
      },
      async describe(id, sentAt) {
        const count = await countInvitedAt(ctx.db, sentAt);
        const sent = await selectNote(ctx.db, id);
        return sent
          ? phrase('refusal.invitationsSentWithNote', { count, note: sent })
          : phrase('refusal.invitationsSent', { count });
      },
    },
  );
}

async function queueInvitations(
  ctx: Context,
  actor: Actor,
  { remind, noteId, now }: { remind: boolean; noteId: string | null; now: number },
): Promise<{ invited: number }> {
  const remindBefore = remind ? now - DESK_LIMITS.invitationGap : 0;
  const queuePage = (after: string): Promise<string[]> =>
    changeList(ctx, async (tx) => {
      const emails = await claimInvitees(tx, after, remindBefore, now);
      await ctx.outbox.addMany(
        tx,
        invitationJob,
        emails.map((email) => ({ email, noteId })),
      );
      return emails;
    });
  let invited = 0;
  for (let page = await queuePage(''); page.length > 0; page = await queuePage(page.at(-1) as string))
    invited += page.length;
  if (invited > 0)
    await ctx.write((tx) =>
      recordAction(ctx, tx, actor, 'participants.invited', phrase('log.invited', { count: invited })),
    );
  return { invited };
}

/** A long queue gives people time to sign in or be removed, so each is looked up again. */
export async function sendInvitation(ctx: Context, { email, noteId }: Invitation): Promise<void> {
  const [person] = await selectRegistrants(ctx.db, [email]);
  if (!person || person.userId || person.suspended) return;
  const note = noteId && (await selectNote(ctx.db, noteId));
  const [forum, { publicUrl }] = [await getForum(ctx), ctx.settings];
  // An invitee has no account, so no locale either.
  const { wording } = readerOf(forum, null);
  const text = invitationText(wording, forum, publicUrl, email, note);
  try {
    await ctx.mailer.send(wordMail(wording, { to: email, ...text }, publicUrl));
  } catch (error) {
    const overdue = ctx.clock.now() - (person.invitedAt ?? 0) >= invitationJob.giveUpAfter;
    if (error instanceof PermanentFailure || overdue) {
      const invitationFailure = failureReason(error as Error);
      await ctx.write((tx) => updateRegistrant(tx, email, { invitation: 'failed', invitationFailure }));
    }
    throw error;
  }
  await ctx.write((tx) => updateRegistrant(tx, email, { invitation: 'sent', invitationFailure: null }));
}
