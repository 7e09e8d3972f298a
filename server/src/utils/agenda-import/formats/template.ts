import { type Cell, writeCsv } from '../../tables/write-csv';

const COLUMNS = [
  'ID',
  'Title',
  'Date',
  'Start',
  'End',
  'Room',
  'Track',
  'Type',
  'Speakers',
  'Speaker emails',
  'Description',
  'Status',
] as const;

type Example = Partial<Record<(typeof COLUMNS)[number], Cell>>;

const EXAMPLES: Example[] = [
  {
    Title: 'Example: opening keynote',
    Start: '09:00',
    End: '09:45',
    Room: 'Main hall',
    Type: 'keynote',
    Speakers: 'Ada Example',
    'Speaker emails': 'ada@example.org',
    Description: 'Replace these rows with your own. Only Title and the times are needed.',
  },
  {
    Title: 'Example: coffee break',
    Start: '09:45',
    End: '10:15',
    Room: 'Foyer',
    Type: 'break',
    Description: 'The types are keynote, panel, workshop, talk and break.',
  },
  {
    Title: 'Example: panel',
    Start: '10:15',
    End: '11:00',
    Room: 'Main hall',
    Track: 'Policy',
    Type: 'panel',
    Speakers: 'Ada Example; Ben Example',
    'Speaker emails': 'ada@example.org; ben@example.org',
    Description: 'Keep each ID when you edit the file: it is how a later import finds the session.',
  },
  {
    Title: 'Example: workshop',
    Start: '10:15',
    End: '12:00',
    Room: 'Room 2',
    Track: 'Practice',
    Type: 'workshop',
    Speakers: 'Ben Example',
    'Speaker emails': 'ben@example.org',
    Description: 'Write cancelled or draft under Status to cancel a row or leave it out.',
    Status: 'draft',
  },
];

/** Example rows on the forum's first day. */
export function agendaTemplate(date: string): string {
  const rows = EXAMPLES.map((example, index): Example => ({ ...example, ID: index + 1, Date: date }));
  const cells = rows.map((row) => COLUMNS.map((column) => row[column] ?? null));
  return [...writeCsv([...COLUMNS], [cells], ',')].join('');
}
