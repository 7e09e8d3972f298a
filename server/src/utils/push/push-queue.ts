import { PUSH_LIMITS } from '@core/types/limits/push';
import type { DuePush, Pile, PileKind, PushDraft, PushQueue } from '../../types/push';

export const NAMED_MESSAGES = 3;

export const emptyQueue = (): PushQueue => ({ sentAt: [], waiting: {} });

/**
 * Adds messages, given oldest first. One replaces a waiting message with its tag.
 * `sender` is the registration of the participant who caused them.
 */
export function enqueue(
  queue: PushQueue,
  kind: PileKind,
  messages: PushDraft[],
  now: number,
  sender?: string,
): PushQueue {
  const { since, latest, tags, senders = [] } = queue.waiting[kind] ?? { since: now, latest: [], tags: [] };
  const added = new Map(messages.map((message) => [message.tag, message]));
  const kept = latest.filter(({ tag }) => !added.has(tag));
  const pile: Pile = {
    since,
    latest: [...added.values(), ...kept].slice(0, NAMED_MESSAGES),
    tags: [...new Set([...tags, ...added.keys()])],
    ...(sender && { senders: [...new Set([...senders, sender])] }),
  };
  return { ...queue, waiting: { ...queue.waiting, [kind]: pile } };
}

/** When fewer than `allowed` of these times will lie in the window. */
const roomAt = (times: number[], allowed: number): number =>
  (times.at(-allowed) ?? -Infinity) + PUSH_LIMITS.window;

/** When both the limit on all participants' pushes and the limit on at least one of the pile's senders allow one. */
function participantsRoomAt({ fromParticipants = [] }: PushQueue, { senders = [] }: Pile): number {
  const timesOf = (sender?: string): number[] =>
    fromParticipants.filter((push) => !sender || push.senders.includes(sender)).map(({ at }) => at);
  const ownRoom = senders.map((sender) => roomAt(timesOf(sender), PUSH_LIMITS.fromOneParticipant));
  return Math.max(roomAt(timesOf(), PUSH_LIMITS.fromAllParticipants), Math.min(...ownRoom));
}

function mayGoAt(queue: PushQueue, kind: PileKind, pile: Pile): number {
  const room = roomAt(queue.sentAt, PUSH_LIMITS.perWindow);
  if (kind === 'participants') return Math.max(room, participantsRoomAt(queue, pile));
  if (kind !== 'sessions') return room;
  return Math.max(room, (queue.sessionsSentAt ?? -Infinity) + PUSH_LIMITS.sessionChangesMergeFor);
}

/** The pushes of the present window. One that a fast clock dated in the future counts as sent now. */
function recentPushes(
  queue: PushQueue,
  now: number,
): Required<Omit<PushQueue, 'waiting' | 'sessionsSentAt'>> {
  const inWindow = (at: number): boolean => at > now - PUSH_LIMITS.window;
  return {
    sentAt: queue.sentAt.filter(inWindow).map((at) => Math.min(at, now)),
    fromParticipants: (queue.fromParticipants ?? [])
      .filter(({ at }) => inWindow(at))
      .map(({ at, senders }) => ({ at: Math.min(at, now), senders })),
  };
}

const pilesOf = ({ waiting }: PushQueue): [PileKind, Pile][] => Object.entries(waiting) as [PileKind, Pile][];

/** Takes what may go now, longest waiting first. `dueAt` is when more may, or `null` if nothing waits. */
export function release(
  before: PushQueue,
  now: number,
): { queue: PushQueue; pushes: DuePush[]; dueAt: number | null } {
  const { sentAt, fromParticipants } = recentPushes(before, now);
  const queue: PushQueue = { sentAt, fromParticipants, waiting: {} };
  if (before.sessionsSentAt !== undefined) queue.sessionsSentAt = Math.min(before.sessionsSentAt, now);
  const pushes: DuePush[] = [];
  for (const [kind, pile] of pilesOf(before).sort(([, a], [, b]) => a.since - b.since)) {
    if (mayGoAt(queue, kind, pile) > now) {
      queue.waiting[kind] = pile;
      continue;
    }
    pushes.push({ kind, latest: pile.latest, count: pile.tags.length });
    sentAt.push(now);
    if (kind === 'sessions') queue.sessionsSentAt = now;
    if (pile.senders) fromParticipants.push({ at: now, senders: pile.senders });
  }
  const times = pilesOf(queue).map(([kind, pile]) => mayGoAt(queue, kind, pile));
  return { queue, pushes, dueAt: times.length > 0 ? Math.min(...times) : null };
}

export const waitingDrafts = (queue: PushQueue): PushDraft[] =>
  pilesOf(queue).flatMap(([, pile]) => pile.latest);

/** A pile with no message left that it could name is dropped. */
export function withoutDrafts(queue: PushQueue, dropped: string[]): PushQueue {
  const waiting: PushQueue['waiting'] = {};
  for (const [kind, pile] of pilesOf(queue)) {
    const latest = pile.latest.filter(({ tag }) => !dropped.includes(tag));
    const tags = pile.tags.filter((tag) => !dropped.includes(tag));
    if (latest.length > 0) waiting[kind] = { ...pile, latest, tags };
  }
  return { ...queue, waiting };
}
