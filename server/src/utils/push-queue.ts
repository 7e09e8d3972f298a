import { PUSH_LIMITS } from '@core/types/push-limits';
import type { Notice } from '../types/notices';
import type { Pile, PushMessage, PushQueue } from '../types/push';
import { summarise } from './push-messages';

type Kind = Notice['kind'];

export const NAMED_MESSAGES = 3;

export const emptyQueue = (): PushQueue => ({ sentAt: [], waiting: {} });

/** Adds messages, given oldest first. One replaces a waiting message with its tag. */
export function enqueue(queue: PushQueue, kind: Kind, messages: PushMessage[], now: number): PushQueue {
  const { since, latest, tags } = queue.waiting[kind] ?? { since: now, latest: [], tags: [] };
  const added = new Map(messages.map((message) => [message.tag, message]));
  const kept = latest.filter(({ tag }) => !added.has(tag));
  const pile: Pile = {
    since,
    latest: [...added.values(), ...kept].slice(0, NAMED_MESSAGES),
    tags: [...new Set([...tags, ...added.keys()])],
  };
  return { ...queue, waiting: { ...queue.waiting, [kind]: pile } };
}

function mayGoAt({ sentAt, sessionsSentAt = -Infinity }: PushQueue, kind: Kind): number {
  const allowed = kind === 'personal' ? PUSH_LIMITS.personalPerWindow : PUSH_LIMITS.perWindow;
  const room = (sentAt.at(-allowed) ?? -Infinity) + PUSH_LIMITS.window;
  return kind === 'sessions' ? Math.max(room, sessionsSentAt + PUSH_LIMITS.sessionChangesMergeFor) : room;
}

/** Takes what may go now, longest waiting first. `dueAt` is when more may, or `null` if nothing waits. */
export function release(
  before: PushQueue,
  now: number,
): { queue: PushQueue; pushes: PushMessage[]; dueAt: number | null } {
  const sentAt = before.sentAt.filter((at) => at > now - PUSH_LIMITS.window);
  const queue: PushQueue = { ...before, sentAt, waiting: {} };
  const pushes: PushMessage[] = [];
  const piles = Object.entries(before.waiting) as [Kind, Pile][];
  for (const [kind, pile] of piles.sort(([, a], [, b]) => a.since - b.since)) {
    if (mayGoAt(queue, kind) > now) {
      queue.waiting[kind] = pile;
      continue;
    }
    pushes.push(summarise(kind, pile.latest, pile.tags.length));
    sentAt.push(now);
    if (kind === 'sessions') queue.sessionsSentAt = now;
  }
  const times = (Object.keys(queue.waiting) as Kind[]).map((kind) => mayGoAt(queue, kind));
  return { queue, pushes, dueAt: times.length > 0 ? Math.min(...times) : null };
}
