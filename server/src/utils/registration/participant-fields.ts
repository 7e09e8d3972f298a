import { phrase, type PlainKey } from '@core/types/messages/phrase';
import { PARTICIPANT_FIELDS, type ParticipantField } from '@core/types/participant-columns';
import type { FieldChoice } from '../../types/import-mapping';

export const FIELD_LABELS: Record<ParticipantField, PlainKey> = {
  email: 'listField.email',
  buyerEmail: 'listField.buyerEmail',
  name: 'listField.name',
  firstName: 'listField.firstName',
  lastName: 'listField.lastName',
  organisation: 'participantFile.organisation',
  title: 'participantFile.jobTitle',
  role: 'participantFile.role',
  status: 'listField.status',
  groups: 'listField.groups',
  ticketType: 'listField.ticketType',
  ticketCode: 'listField.ticketCode',
  country: 'listField.country',
  languages: 'listField.languages',
  link: 'listField.link',
  interests: 'listField.interests',
};

export const LIST_FIELDS: FieldChoice[] = PARTICIPANT_FIELDS.map((value) => ({
  value,
  label: phrase(FIELD_LABELS[value]),
  several: value === 'status' || value === 'groups',
}));
