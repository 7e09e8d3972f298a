import type { PushDevice } from '@core/types/api/push';

/** How pushes reach one kind of device. */
export interface PushChannel {
  /** Ties the device to the signed-in user, and gives what the server must know; `null` if no push can arrive. */
  connect(allowed: boolean): Promise<PushDevice | null>;
  /** Also works when `connect` has not run since the launch. */
  disconnect(): Promise<void>;
}
