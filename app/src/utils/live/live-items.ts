import type { PlainKey } from '@core/types/messages/phrase';
import type { Session } from '../../types/agenda';
import type { LiveItem, LiveRow } from '../../types/live';

interface LiveNow {
  online: boolean;
  isOrganiser: boolean;
  running: Session[];
  justEnded: Session[];
  moderated: Session[];
  next: Session[];
}

/** A header and its rows, or nothing. A session may stand under several headers. */
function group(
  heading: PlainKey,
  sessions: Session[],
  row: (session: Session) => Omit<LiveRow, 'session'>,
): LiveItem[] {
  const rows = sessions.map((session) => ({ key: `${heading} ${session.id}`, session, ...row(session) }));
  return rows.length > 0 ? [{ key: heading, header: true }, ...rows] : [];
}

function whileOnline({ isOrganiser, running, justEnded, moderated }: LiveNow): LiveItem[] {
  return [
    ...(isOrganiser ? [{ key: 'queue' } as const] : []),
    ...(running.length === 0 ? [{ key: 'none' } as const] : []),
    ...group('live.onNow', running, ({ id, liveEnabled }) =>
      liveEnabled
        ? { link: `room/${id}`, badge: { text: 'live.join', tone: 'accent' } }
        : { link: `session/${id}` },
    ),
    ...group('live.justEnded', justEnded, ({ id }) => ({
      link: `room/${id}`,
      badge: { text: 'live.stillOpen', tone: 'accent' },
    })),
    ...group('live.youModerate', moderated, ({ id }) => ({
      link: `moderate/${id}`,
      badge: { text: 'live.moderate', tone: 'go' },
      dated: true,
    })),
  ];
}

/** The Live tab from top to bottom. */
export function liveItems(now: LiveNow): LiveItem[] {
  const items: LiveItem[] = [
    ...(now.online ? whileOnline(now) : [{ key: 'offline' } as const]),
    ...group('live.startingNext', now.next, ({ id }) => ({
      link: `session/${id}`,
      badge: { text: 'live.next', tone: 'cue' },
      dated: true,
    })),
  ];
  return items.some((item) => 'session' in item) ? [...items, { key: 'zone' }] : items;
}
