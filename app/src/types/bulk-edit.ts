/** What to change in several sessions. A field that is left out stays as it is. */
export interface BulkEdit {
  minutes?: number;
  /** `YYYY-MM-DD`. Each session keeps its time of day. */
  day?: string;
  roomId?: string | null;
  /** Only the sessions in this room get `roomId`. */
  fromRoomId?: string | null;
  track?: string | null;
  /** As `typeChoice` gives it. */
  type?: string;
  cancelled?: boolean;
  liveEnabled?: boolean;
}
