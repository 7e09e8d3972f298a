import type { Bit } from './columns';

export interface ForumTables {
  forum: {
    singleton: 1;
    id: string;
    name: string;
    timezone: string;
    startDate: string;
    endDate: string;
    /** A JSON array of strings. */
    meetingPoints: string;
    /** A JSON array of strings. */
    interests: string | null;
    agendaPublished: Bit;
    logoId: string | null;
    accentColor: string;
    contactEmail: string | null;
    codeOfConduct: string | null;
    /** A JSON array of language tags; English until an organiser picks them. */
    locales: string | null;
    translations: string | null;
  };
}
