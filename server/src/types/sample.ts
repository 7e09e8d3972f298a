import type { Forum } from '@core/types/api/forum';
import type { Role } from '@core/types/fields';

export interface SamplePerson {
  id: string;
  email: string;
  role: Role;
  displayName: string;
  title: string;
  organisation: string;
}

/** What features build their part of the sample forum on. Today is its second day, between 09:00 and 16:00. */
export interface SampleForum {
  now: number;
  forum: Forum;
  /** Everyone, the four below included. */
  people: SamplePerson[];
  /** The four whose sign-in links are printed. */
  organiser: SamplePerson;
  speaker: SamplePerson;
  participants: [SamplePerson, SamplePerson];
}
