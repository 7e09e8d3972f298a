import { DIRECT_MESSAGE_LIMITS } from '@core/types/limits/direct-messages';

interface Numbered {
  seq: number;
}

/** Oldest first. Only the unbroken run that ends at the newest message is kept, so a thread never hides a gap. */
export function mergeMessages<Message extends Numbered>(
  known: readonly Message[],
  fresh: readonly Message[],
): Message[] {
  const all = [...new Map([...known, ...fresh].map((message) => [message.seq, message])).values()];
  all.sort((one, other) => one.seq - other.seq);
  return all.slice(
    Math.max(
      0,
      all.findLastIndex(({ seq }, index) => all[index - 1]?.seq !== seq - 1),
    ),
  );
}

/** Whether a thread holds the latest page of a conversation whose last message has this number. */
export const isCurrent = (thread: readonly Numbered[], lastSeq: number): boolean =>
  (thread.at(-1)?.seq ?? 0) >= lastSeq && thread.length >= Math.min(lastSeq, DIRECT_MESSAGE_LIMITS.page);
