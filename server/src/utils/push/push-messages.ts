import { PUSH_LIMITS } from '@core/types/limits/push';
import { appLinks } from '@core/utils/access/app-links';
import { momentLabel, wallTime } from '@core/utils/time/forum-time';
import type { Notice, SessionNotice } from '../../types/notices';
import type { DueReminder, PileKind, PushMessage } from '../../types/push';

const NAMED_IN_SUMMARY = 60;
const SESSION_TAG = 'session:';
const SESSION_CHANGED = 'Session changed: ';

type Kind = PileKind | 'reminders';

const SUMMARIES: Record<Kind, { title: string; path?: string }> = {
  sessions: { title: 'of your sessions changed', path: appLinks.myAgenda() },
  everyone: { title: 'new announcements', path: appLinks.updates() },
  personal: { title: 'updates for you' },
  participants: { title: 'updates for you' },
  reminders: { title: 'things on your agenda start soon', path: appLinks.myAgenda() },
};

/** One line of at most `max` UTF-16 units, never cut inside a surrogate pair. */
function clip(text: string, max: number): string {
  const line = text.replace(/[\s\p{Cc}]+/gu, ' ').trim();
  return line.length <= max ? line : `${line.slice(0, max - 1).replace(/\p{Surrogate}$/u, '')}…`;
}

const fitted = (message: PushMessage): PushMessage => ({
  ...message,
  title: clip(message.title, PUSH_LIMITS.title),
  // OneSignal refuses an empty text.
  body: clip(message.body, PUSH_LIMITS.body) || clip(message.title, PUSH_LIMITS.body),
});

const at = (place: string | null): string => (place ? ` · ${place}` : '');

function describeChange({ change, start, roomName }: SessionNotice, zone: string): string {
  if (change === 'cancelled') return 'This session is cancelled.';
  if (change === 'deleted') return 'This session was removed from the agenda.';
  return `Now ${momentLabel(start, zone)}${at(roomName)}`;
}

/** What a notice says, and to whom; `null` is everyone. */
export function messagesOf(
  notice: Notice,
  { serial, now, zone }: { serial: number; now: number; zone: string },
): { message: PushMessage; userIds: string[] | null }[] {
  const shared = { serial, expiresAt: now + PUSH_LIMITS.worthDeliveringFor };
  if (notice.kind !== 'sessions') {
    const { title, body, path } = notice;
    const message = fitted({ ...shared, title, body, path, tag: `notice:${serial}` });
    return [{ message, userIds: notice.kind === 'personal' ? notice.userIds : null }];
  }
  return notice.sessions.map((session) => ({
    userIds: session.userIds,
    message: fitted({
      ...shared,
      title: SESSION_CHANGED + session.title,
      body: describeChange(session, zone),
      path: session.change === 'deleted' ? appLinks.myAgenda() : appLinks.session(session.sessionId),
      tag: SESSION_TAG + session.sessionId,
    }),
  }));
}

/**
 * The key under which a push service may replace an undelivered message with a newer one. Only a session's
 * changes have one, because Firebase keeps just four such keys for a phone that is offline.
 */
export const collapseKeyOf = ({ tag }: PushMessage): string | undefined =>
  tag.startsWith(SESSION_TAG) ? tag : undefined;

export const reminderMessage = ({ key, title, place, start, path }: DueReminder, zone: string): PushMessage =>
  fitted({
    title,
    body: `Starts at ${wallTime(start, zone).time}${at(place)}`,
    path,
    tag: `reminder:${key}`,
    serial: start,
    expiresAt: start,
  });

/** One push for `count` messages, of which `latest` are named. */
export function summarise(kind: Kind, latest: PushMessage[], count: number): PushMessage {
  const newest = latest[0] as PushMessage;
  if (count === 1) return newest;
  const lines = latest.map(({ title, body }) => {
    const name = clip(kind === 'sessions' ? title.slice(SESSION_CHANGED.length) : title, NAMED_IN_SUMMARY);
    return kind === 'everyone' ? name : `${name}: ${clip(body, NAMED_IN_SUMMARY)}`;
  });
  if (count > latest.length) lines.push(`and ${count - latest.length} more`);
  return {
    ...newest,
    title: `${count} ${SUMMARIES[kind].title}`,
    body: lines.join('\n'),
    sharedBody: 'Open the app to see them.',
    path: SUMMARIES[kind].path ?? newest.path,
    tag: `${kind}:${newest.serial}`,
  };
}
