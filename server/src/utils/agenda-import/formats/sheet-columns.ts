import { TABLE_LIMITS, type TableRow } from '@core/types/table';
import { SOURCE_LANGUAGE } from '@core/types/messages/languages';
import { MOST_LANGUAGES } from '@core/types/translations';
import { matchLocale } from '@core/utils/i18n/own-texts';
import {
  findTable,
  type HeadedTable,
  headerKey,
  type HeaderSynonyms,
  names,
  rowsUnder,
} from '../../tables/read-table';

/** Ours first, then Sched's, pretalx's and Sessionize's, then what people type. A column goes to the first field that names it. */
const SYNONYMS = {
  id: names(
    'event_key, session id, event id, talk id, id, session code, code, uid, guid, key, ref, reference',
  ),
  title: names(
    'title, session title, proposal title, talk title, event title, presentation title, session name, event name, titel, titre, titulo, titolo, name, session, talk, presentation, event, subject, summary, activity, agenda item, item, topic, veranstaltung, programmpunkt',
  ),
  date: names(
    'date, start date, session date, event date, event start date, starts on, datum, startdatum, fecha, data, day, tag, jour, dia',
  ),
  start: names(
    'start time, start, event_start, start date & time, start date and time, start datetime, session start, session start time, event start time, starts, starts at, start at, time start, scheduled at, begin, begins, begin time, from, time, times, time slot, slot, when, date & time, date and time, beginn, startzeit, von, uhrzeit, zeit, debut, heure de debut, heure, horaire, inicio, hora, inizio',
  ),
  endDate: names('end date, event end date, ends on, enddatum'),
  end: names(
    'end time, end, event_end, end date & time, end date and time, end datetime, session end, session end time, event end time, ends, ends at, end at, time end, finish, finish time, finishes, stop, to, until, ende, endzeit, bis, fin, heure de fin, fine, einde',
  ),
  duration: names(
    'duration, scheduled duration, length, minutes, mins, duration minutes, duration min, duration mins, length minutes, duration hours, hours, dauer, duree, duracion, durata',
  ),
  timezone: names('time zone, tz, zeitzone'),
  room: names(
    'room, room name, venue, location, hall, stage, place, where, raum, saal, ort, salle, lieu, sala, lugar, zaal',
  ),
  track: names('track, tracks, track name, session track, stream, theme, category, topic, thema, kategorie'),
  type: names(
    'type, session type, event_type, format, session format, submission type, kind, typ, art, tipo',
  ),
  subtype: names('event_subtype, subtype'),
  subtitle: names('subtitle, untertitel'),
  abstract: names('abstract, summary, short description, zusammenfassung, resume'),
  description: names(
    'description, session description, event description, details, about, beschreibung, descripcion, descrizione',
  ),
  email: names(
    'speaker emails, speaker email, speaker email address, speakers emails, presenter email, email, emails, email address',
  ),
  organisation: names(
    'speaker organisation, speaker organization, speaker company, organisation, organization, affiliation',
  ),
  jobTitle: names('speaker job title, speaker title, job title, tagline'),
  bio: names('speaker bio, speaker biography, bio, biography'),
  status: names('status, state, proposal state'),
  published: names('active, published, publish, visible'),
  private: names('invite_only, private'),
  cancelled: names('cancelled, canceled'),
} satisfies HeaderSynonyms<string>;

export type SheetField = keyof typeof SYNONYMS;

const SPEAKER_HEADER =
  /^(co)?(speaker|presenter|moderator|panell?ist|facilitator|chair|host|artist|author|person|who|presentedby|referent|referenten|referentin|referentinnen|sprecher|vortragende|intervenant|ponente|relatore|spreker)s?\d?(names?)?\d?$/;

type Columns = HeadedTable<SheetField>['columns'];

const TRANSLATED = [
  'title',
  'subtitle',
  'abstract',
  'description',
  'track',
  'room',
  'organisation',
  'jobTitle',
  'bio',
] as const;

export interface AgendaTable extends HeadedTable<SheetField> {
  speakerColumns: number[];
  /** Columns such as `Title (fr)`, by language. */
  translatedColumns: Map<string, Columns>;
}

/** `Duration (min)` and `Published? (Y/N)` explain themselves in brackets, but pretalx's `Start (date)` is a name. */
const withoutHint = (header: string): string =>
  header.slice(0, 200).replace(/\((?!(?:date|time)\))[^()]*\)|\[[^[\]]*\]/gi, '');

const languageNames = new Intl.DisplayNames('en', { type: 'language', fallback: 'none' });

/** The language that a header ends in, as in `Title (fr)` or `Title [pt-BR]`, unless that is the forum's first. */
function otherLanguageOf(header: string, locales: string[]): string | undefined {
  const [, language, region] = /[([]([a-z]{2})(?:[-_]([a-z]{2}))?[)\]]\s*$/i.exec(header.slice(0, 200)) ?? [];
  if (!language || !languageNames.of(language)) return undefined;
  const tag = [language.toLowerCase(), region?.toUpperCase()].filter(Boolean).join('-');
  const locale = matchLocale(locales, tag) ?? tag;
  return locale === locales[0] ? undefined : locale;
}

/** The header's cells in one of the other languages, or with none given, all the rest. */
const cellsIn = (row: TableRow, locales: string[], locale?: string): TableRow => ({
  ...row,
  cells: row.cells.map((cell) => (otherLanguageOf(cell, locales) === locale ? withoutHint(cell) : '')),
});

function translatedColumnsOf(header: TableRow, locales: string[]): Map<string, Columns> {
  const named = new Set(header.cells.flatMap((cell) => otherLanguageOf(cell, locales) ?? []));
  return new Map(
    [...named].slice(0, MOST_LANGUAGES).map((locale) => {
      const columns: Columns = findTable([[cellsIn(header, locales, locale)]], SYNONYMS, [])?.columns ?? {};
      return [
        locale,
        Object.fromEntries(
          TRANSLATED.flatMap((field) => (field in columns ? [[field, columns[field]]] : [])),
        ),
      ];
    }),
  );
}

const findIn = (top: TableRow[]): HeadedTable<SheetField> | undefined =>
  findTable([top], SYNONYMS, ['title', 'start']) ?? findTable([top], SYNONYMS, ['title', 'date']);

/** The table of sessions on a sheet: the one whose header has a title and a time. */
export function findAgendaTable(
  sheet: TableRow[],
  locales: string[] = [SOURCE_LANGUAGE],
): AgendaTable | undefined {
  const top = sheet.slice(0, TABLE_LIMITS.headerSearchRows);
  const inAnyLanguage = findIn(top.map((row) => ({ ...row, cells: row.cells.map(withoutHint) })));
  const found = findIn(top.map((row) => cellsIn(row, locales))) ?? inAnyLanguage;
  const header = sheet.find(({ number }) => number === found?.header.number);
  if (!found || !header) return undefined;

  // A field that the file has in another language only is read from there.
  const others = Object.entries(
    inAnyLanguage?.header.number === header.number ? inAnyLanguage.columns : {},
  ).filter(([, column]) => otherLanguageOf(header.cells[column] ?? '', locales));
  const columns: Columns = { ...Object.fromEntries(others), ...found.columns };
  // "Start date" and "End date" with no time columns beside them hold the times as well.
  if (columns.start === undefined) [columns.start, columns.date] = [columns.date, undefined];
  if (columns.end === undefined && columns.date === undefined)
    [columns.end, columns.endDate] = [columns.endDate, undefined];
  const speakerColumns = found.header.cells.flatMap((cell, index) =>
    SPEAKER_HEADER.test(headerKey(cell)) ? [index] : [],
  );
  return {
    header,
    columns,
    speakerColumns,
    translatedColumns: translatedColumnsOf(header, locales),
    rows: rowsUnder(header, sheet),
  };
}
