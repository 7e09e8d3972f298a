/** Something that starts at a time, and that the user wants to hear of ten minutes before. */
export interface Reminder {
  /** The same for as long as the thing exists, such as a session's id. */
  key: string;
  /** By the server's clock, in epoch milliseconds. */
  start: number;
  title: string;
  /** Names the time and place, since a tap does not reach the app on every phone. */
  body: string;
  /** The screen that a tap opens. */
  path: string;
}

/** One notification, as the device schedules it. */
export interface Alarm extends Pick<Reminder, 'title' | 'body' | 'path'> {
  id: number;
  /** By the phone's clock. */
  at: number;
  source: string;
}

export type NotificationPermission = 'granted' | 'denied' | 'prompt' | 'unsupported';
