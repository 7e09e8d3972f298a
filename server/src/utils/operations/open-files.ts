import type { Finding } from '../../types/finding';
import { ok, warn } from './findings';

/** Each person holds a socket, and in a vote an HTTP connection too. */
const FILES_PER_PERSON = 2;
const OWN_FILES = 500;
/** Planned for while the participant list is shorter, since it is often imported last. */
const SMALLEST_HALL = 2000;

export function judgeOpenFiles(limit: number, participants: number): Finding {
  const room = Math.max(0, Math.floor((limit - OWN_FILES) / FILES_PER_PERSON));
  if (room === Infinity) return ok('There is no limit.');
  const text = `The limit of ${limit} is enough for about ${room} people at once on this node.`;
  const needed = Math.max(participants, SMALLEST_HALL) * FILES_PER_PERSON + OWN_FILES;
  return limit >= needed
    ? ok(text)
    : warn(`${text} Raise it to ${needed} or more, with "ulimit -n" or systemd's LimitNOFILE.`);
}
