import { DAY, MINUTE } from '@core/types/limits/common';

/** Each queue is processed separately, so a slow mail server never delays a push. */
export type Queue = 'mail' | 'push' | 'general';

/** A kind of job, and the type of its JSON payload. */
export interface JobKind<Payload> {
  name: string;
  queue: Queue;
  /** Lower goes first within the queue. */
  priority: number;
  /** The longest pause between tries. */
  longestPause: number;
  /** How long after it was first due a job is tried. */
  giveUpAfter: number;
  payload?: Payload;
}

export const jobKind = <Payload>(
  name: string,
  options: Partial<Omit<JobKind<Payload>, 'name' | 'payload'>> = {},
): JobKind<Payload> => ({
  name,
  queue: 'general',
  priority: 5,
  longestPause: 5 * MINUTE,
  giveUpAfter: DAY,
  ...options,
});

/** A job runs at least once; `id` is the same for every try. */
export type JobRunner<Payload> = (payload: Payload, job: { id: string; attempt: number }) => Promise<void>;

/** Thrown by a runner that was told how long to wait. Any other error is retried with growing pauses. */
export class RetryLater extends Error {
  constructor(
    message: string,
    readonly pause: number,
  ) {
    super(message);
  }
}

/** Thrown by a runner when another try cannot help. */
export class PermanentFailure extends Error {}

/** An error's message, as it is stored. */
export const failureReason = ({ message }: Error): string => message.replaceAll('\0', '').slice(0, 300);
