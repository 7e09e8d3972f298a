export interface PushTables {
  /** One for each signed-in device that takes pushes. A native one has no subscription here. */
  pushDevices: {
    tokenHash: string;
    userId: string;
    endpoint: string | null;
    p256dh: string | null;
    auth: string | null;
  };
  /** Notices, as JSON, that have not yet been shared out among their people. */
  notices: { id: string; serial: number; notice: string };
  /** The serial of the newest notice about each session. */
  pushSubjects: { tag: string; serial: number };
  /** A `PushQueue` as JSON, and when something that waits in it may go. */
  pushQueues: { userId: string; queue: string; dueAt: number | null };
  sentReminders: { userId: string; key: string; start: number };
}
