import { appLinks } from '@core/utils/access/app-links';
import { overlaps } from '@core/utils/time/intervals';
import { phrase } from '@core/types/messages/phrase';
import type { Context } from '../../lib/runtime/context';
import type { Move } from '../../types/agenda';
import type { Db, Tx } from '../../types/database';
import { queueMail } from '../mail/mail.service';
import { notifiable } from '../programme/audience.service';
import { queueNotice } from '../push/push.service';
import { acceptedMeetingsWithin } from '../meetings/meetings.service';
import { selectPresentingUsers, type PresentingUser } from './delays.queries';

const TITLE = phrase('push.clash');
const BODY = phrase('push.clashBody');

/** The speakers with a meeting that a move runs into, each once. Clashes from before the move are left out. */
export async function speakersWithNewClashes(ctx: Context, db: Db, moves: Move[]): Promise<PresentingUser[]> {
  const moveOf = new Map(moves.map((move) => [move.sessionId, move]));
  const speakers = await notifiable(db, await selectPresentingUsers(db, [...moveOf.keys()]));
  if (speakers.length === 0) return [];
  const within = moves
    .map(({ to }) => to)
    .reduce((all, { start, end }) => ({ start: Math.min(all.start, start), end: Math.max(all.end, end) }));
  const userIds = [...new Set(speakers.map(({ userId }) => userId))];

  const clashing = new Map<string, PresentingUser>();
  for (const meeting of await acceptedMeetingsWithin(db, userIds, within)) {
    const speaker = speakers.find(({ userId, sessionId }) => {
      const { from, to } = moveOf.get(sessionId) as Move;
      return userId === meeting.userId && overlaps(meeting, to) && !overlaps(meeting, from);
    });
    if (speaker && meeting.end > ctx.clock.now()) clashing.set(speaker.userId, speaker);
  }
  return [...clashing.values()];
}

/** By mail too, since someone else will be kept waiting if the push is missed. */
export async function tellSpeakers(ctx: Context, tx: Tx, speakers: PresentingUser[]): Promise<void> {
  if (speakers.length === 0) return;
  const path = appLinks.meetings();
  await queueNotice(ctx, tx, {
    kind: 'personal',
    userIds: speakers.map(({ userId }) => userId),
    title: TITLE,
    body: BODY,
    path,
  });
  const text = [BODY, ctx.settings.publicUrl + path];
  for (const { email } of speakers) await queueMail(ctx, tx, { to: email, subject: TITLE, text });
}
