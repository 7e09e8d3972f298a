import type { Interval } from '@core/types/interval';
import type { Actor } from './actor';
import type { Db } from './database';

/** The person whose meetings are read or changed. */
export interface Principal extends Pick<Actor, 'id' | 'email' | 'role' | 'registrationId'> {
  /** Set where an assistant acts for them. */
  assistant?: Actor & {
    /** Refuses if the assistant has been revoked. Call it with the person locked. */
    confirm(db: Db): Promise<void>;
  };
}

/** Tables that are in use for the same span. */
export interface Booking extends Interval {
  tables: number[];
}

/** A meeting in an area. */
export interface Sitting extends Interval {
  id: string;
  people: string[];
  table: number | null;
}

/** A group whose members take meeting requests only from the members of some groups. */
export interface RequestRule {
  groupId: string;
  fromGroupIds: string[];
}
