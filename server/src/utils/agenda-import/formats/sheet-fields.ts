import { phrase, type PlainKey } from '@core/types/messages/phrase';
import type { ColumnFields, FieldChoice } from '../../../types/import-mapping';

/** What a column of a programme can hold, in the order in which the mapping step offers it. */
const LABELS = {
  title: 'sheetField.title',
  date: 'sheetField.date',
  start: 'sheetField.start',
  end: 'sheetField.end',
  endDate: 'sheetField.endDate',
  duration: 'sheetField.duration',
  timezone: 'sheetField.timezone',
  room: 'sheetField.room',
  gridRoom: 'sheetField.gridRoom',
  track: 'sheetField.track',
  type: 'sheetField.type',
  subtype: 'sheetField.subtype',
  subtitle: 'sheetField.subtitle',
  abstract: 'sheetField.abstract',
  description: 'sheetField.description',
  speakers: 'sheetField.speakers',
  chairs: 'sheetField.chairs',
  firstName: 'sheetField.firstName',
  lastName: 'sheetField.lastName',
  email: 'sheetField.email',
  organisation: 'sheetField.organisation',
  jobTitle: 'sheetField.jobTitle',
  bio: 'sheetField.bio',
  photo: 'sheetField.photo',
  audience: 'sheetField.audience',
  stream: 'sheetField.stream',
  recording: 'sheetField.recording',
  slides: 'sheetField.slides',
  paper: 'sheetField.paper',
  web: 'sheetField.web',
  id: 'sheetField.id',
  status: 'sheetField.status',
  published: 'sheetField.published',
  private: 'sheetField.private',
  cancelled: 'sheetField.cancelled',
} as const satisfies Record<string, PlainKey>;

export type SheetField = keyof typeof LABELS;

const SEVERAL: SheetField[] = ['speakers', 'chairs', 'gridRoom', 'web'];

export const TRANSLATED = [
  'title',
  'subtitle',
  'abstract',
  'description',
  'track',
  'room',
  'organisation',
  'jobTitle',
  'bio',
] as const satisfies SheetField[];

/** The languages of the columns that fill a field such as `title:fr`. */
export const languagesIn = (fields: ColumnFields): string[] => [
  ...new Set(fields.flatMap((field) => field?.split(':').slice(1) ?? [])),
];

/** Every field, and the translated ones again for each of these languages. */
export function fieldChoices(languages: string[]): FieldChoice[] {
  const plain = (Object.keys(LABELS) as SheetField[]).map((value) => ({
    value,
    label: phrase(LABELS[value]),
    several: SEVERAL.includes(value),
  }));
  const translated = [...new Set(languages)].flatMap((language) =>
    TRANSLATED.map((field) => ({
      value: `${field}:${language}`,
      label: phrase('sheetField.inLanguage', { field: phrase(LABELS[field]), language }),
      several: false,
    })),
  );
  return [...plain, ...translated];
}
