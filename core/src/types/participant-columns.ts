/** What a column of a participant list can hold. */
export const PARTICIPANT_FIELDS = [
  'email',
  'buyerEmail',
  'name',
  'firstName',
  'lastName',
  'organisation',
  'title',
  'role',
  'status',
  'groups',
  'ticketType',
  'ticketCode',
  'country',
  'languages',
  'link',
  'interests',
] as const;
export type ParticipantField = (typeof PARTICIPANT_FIELDS)[number];

/** The column of each field, counted from 0, or `null` for none. */
export type ParticipantColumns = Record<ParticipantField, number | null>;
