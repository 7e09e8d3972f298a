import { PUSH_LIMITS } from '@core/types/limits/push';
import { phrase, type Text } from '@core/types/messages/phrase';
import { appLinks } from '@core/utils/access/app-links';
import { inLocale } from '@core/utils/i18n/own-texts';
import type { Notice, SessionNotice } from '../../types/notices';
import type { DueReminder, PushDraft } from '../../types/push';

const SESSION_TAG = 'session:';
const SESSION_PATH = appLinks.session('');

/** One line of at most `max` UTF-16 units, never cut inside a surrogate pair. No-break spaces stay. */
export function clip(text: string, max: number): string {
  const line = text.replace(/(?:[^\S\u00a0\u202f]|\p{Cc})+/gu, ' ').trim();
  return line.length <= max ? line : `${line.slice(0, max - 1).replace(/\p{Surrogate}$/u, '')}…`;
}

/** A waiting draft is stored once for each recipient, so an organiser's long text is cut before that. */
const shortened = (text: Text, max: number): Text => (typeof text === 'string' ? clip(text, max) : text);

function describeChange({ change, start, roomName: place }: SessionNotice): Text {
  if (change === 'cancelled') return phrase('push.sessionCancelled');
  if (change === 'deleted') return phrase('push.sessionRemoved');
  const when = { moment: start };
  return place ? phrase('push.nowAtPlace', { when, place }) : phrase('push.nowAt', { when });
}

/** A notice's drafts with one translation of the organisers' texts: one for each of its sessions, or else one. */
export function draftsOf(
  notice: Notice,
  { serial, now }: { serial: number; now: number },
  translation?: string,
): PushDraft[] {
  const shared = { serial, expiresAt: now + PUSH_LIMITS.worthDeliveringFor };
  if (notice.kind !== 'sessions') {
    const { title, body, path } = notice.kind === 'everyone' ? inLocale(notice, translation) : notice;
    const texts = { title: shortened(title, PUSH_LIMITS.title), body: shortened(body, PUSH_LIMITS.body) };
    return [{ ...shared, ...texts, path, tag: `notice:${serial}` }];
  }
  return notice.sessions
    .map((session) => inLocale(session, translation))
    .map((session) => ({
      ...shared,
      name: session.title,
      title: phrase('push.sessionChanged', { title: session.title }),
      body: describeChange(session),
      path: session.change === 'deleted' ? appLinks.myAgenda() : appLinks.session(session.sessionId),
      tag: SESSION_TAG + session.sessionId,
    }));
}

/** For each person whom a notice names, which of its drafts they get, by index. */
export function addresseesOf(notice: Notice): Map<string, number[]> {
  const parts = notice.kind === 'sessions' ? notice.sessions : notice.kind === 'personal' ? [notice] : [];
  const indexes = new Map<string, number[]>();
  for (const [index, { userIds }] of parts.entries()) {
    for (const id of userIds) if (!indexes.get(id)?.push(index)) indexes.set(id, [index]);
  }
  return indexes;
}

/**
 * The key under which a push service may replace an undelivered message with a newer one. Only a session's
 * changes have one, because Firebase keeps just four such keys for a phone that is offline.
 */
export const collapseKeyOf = ({ tag }: { tag: string }): string | undefined =>
  tag.startsWith(SESSION_TAG) ? tag : undefined;

/** The session whose change a push tells of, or whose page it opens. */
export function sessionOfPush({ tag, path }: { tag: string; path: string }): string | undefined {
  if (tag.startsWith(SESSION_TAG)) return tag.slice(SESSION_TAG.length);
  return path.startsWith(SESSION_PATH) ? path.slice(SESSION_PATH.length) : undefined;
}

export function reminderDraft(reminder: DueReminder, translation: string | undefined): PushDraft {
  const { key, title, place, start, path } = inLocale(reminder, translation);
  const time = { time: start };
  const body = place ? phrase('push.startsAtPlace', { time, place }) : phrase('push.startsAt', { time });
  return { title, body, path, tag: `reminder:${key}`, serial: start, expiresAt: start };
}
