/** A registration as the door and its badge need it. */
export interface Attendee {
  /** The help desk's id. It is `null` until the list is next indexed. */
  id: string | null;
  email: string;
  registrationId: string;
  name: string | null;
  organisation: string | null;
  suspendedAt: number | null;
}

export interface DoorSession {
  id: string;
  roomId: string | null;
  start: number;
  end: number;
  cancelled: boolean;
  capacity: number | null;
  groupIds: string[];
}
