import type { Text } from '@core/types/messages/phrase';

/** A change that shows on the device and that the server has not confirmed. It never changes once made. */
export interface QueuedWrite<Value = unknown> {
  id: string;
  /** Orders the writes. */
  at: number;
  /** Names the handler that sends it, such as `vote`. */
  kind: string;
  /** What it changes, such as a poll's id. A later write of the same kind and subject replaces it. */
  subject: string;
  value: Value;
  /** Names it to the user, as in `Your vote for “Yes”`. With none, its loss is not mentioned. */
  label?: Text;
}

export type Intent<Value = unknown> = Omit<QueuedWrite<Value>, 'id' | 'at'>;

/** How one kind of write reaches the server. */
export interface WriteHandler<Value = unknown> {
  /** Must be safe to repeat, and must bring the saved state up to date before it resolves. */
  send(subject: string, value: Value): Promise<unknown>;
  /** Fetches the saved state, after a refusal or after another tab has sent the write. Never rejects. */
  refresh(value: Value): unknown;
  /** What to tell the user, by error code, in place of the write's label and the server's message. */
  refusals?: Record<string, Text>;
}

/** The unsent writes of one kind. The readers are signals. */
export interface Writes<Value> {
  /** Shows at once, and resolves when it is stored. */
  add(subject: string, value: Value, label?: Text): Promise<void>;
  /** The last intent for each subject. */
  unsent(): ReadonlyMap<string, Value>;
  /** A try has failed, and the write waits for the next. */
  delayed(subject: string): boolean;
}
