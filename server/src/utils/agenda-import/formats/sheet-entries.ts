import { decodeHTMLStrict } from 'entities';
import { phrase, type Text } from '@core/types/messages/phrase';
import type { TableRow } from '@core/types/table';
import type { RawEntry, RawSpeaker } from '../../../types/programme-file';
import type { MappingStep } from '../../mapping/mapping-step';
import { cellAt, columnsOf } from '../../tables/read-table';
import { checkEntryCount } from './entry-count';
import { entryStatus } from './entry-status';
import { typeOfKind } from './session-type';
import type { AudienceReader } from './sheet-audience';
import type { AgendaTable, Columns } from './sheet-columns';
import type { SheetField } from './sheet-fields';
import { isSchedExport } from './sheet-headers';
import type { Slot } from './sheet-slots';
import { askAboutCommas, sheetSpeakers, unlessBlank } from './sheet-speakers';

const YES = /^(y|yes|true|1|x|ja|oui|si|wahr|vrai)$/i;
const LINK_KINDS = ['stream', 'recording', 'slides', 'paper', 'web'] as const;
const WEB_ADDRESS = /https?:\/\/(?:(?![,;]https?:)[^\s|<>])+/gi;
const NO = /^(n|no|false|0|nein|non|falsch|faux)$/i;

export const whereIs = ({ sheet }: AgendaTable, { number }: TableRow, namesSheet: boolean): Text =>
  namesSheet
    ? phrase('agendaFile.sheetRow', { sheet, row: String(number) })
    : phrase('agendaFile.row', { row: String(number) });

function statusOf(cell: (field: SheetField) => string): Pick<RawEntry, 'cancelled' | 'withheld'> {
  if (NO.test(cell('published'))) return { withheld: phrase('agendaFile.notPublished') };
  if (YES.test(cell('private'))) return { withheld: phrase('agendaFile.private') };
  return YES.test(cell('cancelled')) ? { cancelled: true } : entryStatus(cell('status'));
}

function speakersIn({ row, table }: Slot, columns: Columns, step: MappingStep): RawSpeaker[] {
  const listed = table.fields.flatMap((field, column) =>
    field === 'speakers' || field === 'chairs'
      ? [{ text: cellAt(row, column), chairs: field === 'chairs' }]
      : [],
  );
  const inParts = `${cellAt(row, table.columns.firstName)} ${cellAt(row, table.columns.lastName)}`.trim();
  return sheetSpeakers(
    listed.some(({ text }) => text.includes(inParts))
      ? listed
      : [{ text: inParts, chairs: false }, ...listed],
    {
      email: cellAt(row, table.columns.email),
      organisation: decodeHTMLStrict(cellAt(row, columns.organisation)),
      title: decodeHTMLStrict(cellAt(row, columns.jobTitle)),
      bio: cellAt(row, columns.bio),
      photo: cellAt(row, table.columns.photo),
    },
    // Sched parts its speakers by commas, and has other places for their companies.
    isSchedExport(table.headers) ? () => 'people' : askAboutCommas(step),
  );
}

/** The row's speakers, and its texts in each other language. */
function translatedParts(slot: Slot, step: MappingStep): Pick<RawEntry, 'speakers' | 'translations'> {
  const speakers = speakersIn(slot, slot.table.columns, step);
  const translations: RawEntry['translations'] = {};
  for (const [locale, columns] of slot.table.translatedColumns) {
    const cell = (field: SheetField): string => cellAt(slot.row, columns[field]);
    translations[locale] = {
      title: decodeHTMLStrict(cell('title')),
      texts: [cell('subtitle'), cell('abstract'), cell('description')],
      track: decodeHTMLStrict(cell('track')),
      room: decodeHTMLStrict(cell('room')),
    };
    const translated = speakersIn(slot, columns, step);
    for (const [index, speaker] of speakers.entries())
      (speaker.translations ??= {})[locale] = translated[index] ?? {};
  }
  return { speakers, translations };
}

/** Missing where the table has no column for links. */
function linksIn({ row, table }: Slot): RawEntry['links'] {
  const columns = LINK_KINDS.flatMap((kind) =>
    columnsOf(table.fields, kind).map((column) => ({ kind, column })),
  );
  if (columns.length === 0) return undefined;
  return columns.flatMap(({ kind, column }) =>
    (cellAt(row, column).match(WEB_ADDRESS) ?? []).map((url) => ({ kind, url: url.replace(/[,;]$/, '') })),
  );
}

function entryOf(slot: Slot, where: Text, step: MappingStep, audiences: AudienceReader): RawEntry {
  const { row, table, timing } = slot;
  const cell = (field: SheetField): string => cellAt(row, table.columns[field]);
  const label = (field: SheetField): string => unlessBlank(decodeHTMLStrict(cell(field)));
  const status = statusOf(cell);
  // Sched has no track column: organisers put their tracks under "type".
  const typeIsTrack = table.columns.track === undefined && !typeOfKind(cell('type'));
  return {
    where,
    // Some tools write the number 12 as 12.0.
    id: cell('id').replace(/^(\d+)[.,]0$/, '$1'),
    title: decodeHTMLStrict(cell('title')),
    texts: [cell('subtitle'), cell('abstract'), cell('description')].map(unlessBlank),
    kind: typeOfKind(cell('type')) ? cell('type') : cell('subtype'),
    track: label(typeIsTrack ? 'type' : 'track'),
    room: label('room'),
    ...translatedParts(slot, step),
    timing: row.broken ? { problem: phrase('tableFile.brokenRow') } : timing,
    links: linksIn(slot),
    ...status,
    ...(!status.withheld && audiences.read(unlessBlank(cell('audience')), cell('title'))),
  };
}

/** A cell of a grid has the title on its first line. */
function inRoom(entry: RawEntry, { row, table }: Slot, column: number): RawEntry {
  const [title = '', ...lines] = decodeHTMLStrict(cellAt(row, column)).split('\n');
  return { ...entry, id: '', title, texts: [lines.join('\n')], room: table.headers[column] ?? '' };
}

/** Adds a row to the session above it, whose title it shares. */
function join(above: RawEntry, { speakers, timing, groupIds }: RawEntry): void {
  if (!above.groupIds?.length) above.groupIds = groupIds ?? above.groupIds;
  above.speakers = [...above.speakers, ...speakers];
  if ('end' in above.timing && 'end' in timing)
    above.timing = { ...above.timing, end: Math.max(above.timing.end, timing.end) };
}

/**
 * A row is one session, or in a grid one for each room. A session takes several rows where its title is
 * merged down, and in exports that have a row for each speaker.
 */
export function entriesOf(
  slots: Slot[],
  namesSheet: boolean,
  step: MappingStep,
  audiences: AudienceReader,
): RawEntry[] {
  const entries: RawEntry[] = [];
  const lastInColumn = new Map<number, RawEntry>();
  const bySession = new Map<string, RawEntry>();

  for (const slot of slots) {
    const { row, table } = slot;
    const whole = entryOf(slot, whereIs(table, row, namesSheet), step, audiences);
    const rooms = columnsOf(table.fields, 'gridRoom');
    const filled = rooms.filter((column) => unlessBlank(cellAt(row, column)));
    for (const column of rooms.length ? filled : [table.columns.title ?? -1]) {
      const entry = rooms.length ? inRoom(whole, slot, column) : whole;
      const session = JSON.stringify([entry.id, entry.title, entry.room, entry.timing]);
      const sameSession = table.columns.lastName === undefined ? undefined : bySession.get(session);
      const above = row.merged?.includes(column) ? lastInColumn.get(column) : sameSession;
      if (above?.room === entry.room) {
        join(above, entry);
        continue;
      }
      checkEntryCount(entries.push(entry));
      lastInColumn.set(column, entry);
      bySession.set(session, entry);
    }
  }
  return entries;
}
