import { MOST_LANGUAGES } from '@core/types/translations';
import { matchLocale } from '@core/utils/i18n/own-texts';
import type { ColumnFields } from '../../../types/import-mapping';
import { headerKey } from '../../tables/header-key';
import { type HeaderSynonyms, matchColumns, names } from '../../tables/read-table';
import { type SheetField, TRANSLATED } from './sheet-fields';

/** Ours first, then Sched's, pretalx's and Sessionize's, then what people type. A column goes to the first field that names it. */
const SYNONYMS = {
  id: names(
    'event_key, session id, event id, talk id, unique id, id, session code, code, uid, guid, key, ref, reference',
  ),
  title: names(
    'title, session title, proposal title, talk title, event title, presentation title, session name, event name, titel, titre, titulo, titolo, tytuł, название, العنوان, 标题, name, session, talk, presentation, event, subject, summary, activity, agenda item, item, topic, veranstaltung, programmpunkt',
  ),
  date: names(
    'date, start date, session date, event date, event start date, starts on, datum, startdatum, fecha, data, дата, التاريخ, 日期, day, tag, jour, dia',
  ),
  start: names(
    'start time, start, event_start, start date & time, start date and time, start datetime, session start, session start time, event start time, starts, starts at, start at, time start, scheduled at, begin, begins, begin time, from, time, times, time slot, slot, when, date & time, date and time, beginn, startzeit, von, uhrzeit, zeit, debut, heure de debut, heure, horaire, inicio, hora, inizio, początek, godzina, начало, время, البداية, الوقت, 开始, 开始时间, 时间',
  ),
  endDate: names('end date, event end date, ends on, enddatum'),
  end: names(
    'end time, end, event_end, end date & time, end date and time, end datetime, session end, session end time, event end time, ends, ends at, end at, time end, finish, finish time, finishes, stop, to, until, ende, endzeit, bis, fin, heure de fin, fine, einde, koniec, конец, النهاية, 结束, 结束时间',
  ),
  duration: names(
    'duration, scheduled duration, length, minutes, mins, duration minutes, duration min, duration mins, length minutes, duration hours, hours, dauer, duree, duracion, durata, المدة, 时长',
  ),
  timezone: names('time zone, tz, zeitzone'),
  room: names(
    'room, room name, venue, location, main location, session location, sessions main location, hall, stage, place, where, raum, saal, ort, salle, lieu, sala, lugar, zaal, зал, القاعة, 会场, 地点',
  ),
  track: names(
    'track, tracks, track name, session track, stream, theme, category, topic, thema, kategorie, thématique, temática, المسار, 专题',
  ),
  type: names(
    'type, session type, event_type, format, session format, submission type, kind, typ, art, tipo, النوع, 类型',
  ),
  subtype: names('event_subtype, subtype'),
  subtitle: names('subtitle, untertitel'),
  abstract: names('abstract, summary, short description, zusammenfassung, resume'),
  description: names(
    'description, session description, event description, details, about, beschreibung, descripcion, descrizione, opis, описание, الوصف, 简介',
  ),
  firstName: names('speaker first name, first name'),
  lastName: names('speaker last name, last name'),
  email: names('speaker emails, speaker email, speaker email address, email, emails, email address'),
  organisation: names(
    'speaker organisation, speaker organization, speaker company, speaker affiliation, organisation, organization, affiliation',
  ),
  jobTitle: names('speaker job title, speaker title, job title, tagline'),
  bio: names('speaker bio, speaker biography, bio, biography'),
  photo: names('speaker photo, speaker photos, photo, photo url, portrait, profile picture'),
  audience: names('audience, groups, group, restricted to, groupes, gruppen, grupos, المجموعات, 分组'),
  stream: names('stream url, stream link, live stream, livestream url, video_stream'),
  recording: names('recording, recording url, recording link, video, video url'),
  slides: names('slides, slides url, slides link'),
  paper: names('paper url, paper link'),
  web: names('links, link, web link, url, website, materials'),
  status: names('status, state, proposal state'),
  published: names('active, published, publish, visible'),
  private: names('invite_only, private'),
  cancelled: names('cancelled, canceled'),
} satisfies Partial<HeaderSynonyms<SheetField>>;

const KNOWN = new Set(Object.values(SYNONYMS).flat().map(headerKey));
const SPEAKER =
  /^(co)?(speaker|presenter|moderator|panell?ist|facilitator|chair|host|artist|author|person|who|presentedby|referent|referenten|referentin|referentinnen|sprecher|vortragende|intervenant|ponente|relatore|spreker|prelegent|prelegenci|докладчик|المتحدث|المتحدثون|演讲嘉宾|演讲者)s?\d?(names?)?\d?$/;
const CHAIR = /^(co)?(moderator|chair|host)/;
/** In brackets these are part of a column's name, as in pretalx's `Start (date)` and Indico's `Presenters (email)`. */
const HINT =
  /\((?!(?:date|time|e-?mails?|affiliations?|organi[sz]ations?|company|bio)\))[^()]*\)|\[[^[\]]*\]/gi;
const FORMAT_OR_ZONE = /\s(?:(?:[dmy]{1,4}[-/.]){2}[dmy]{2,4}|hh?:mm|utc|gmt|[A-Z]{1,3}[SD]T|CET)\b.*/i;

const languageNames = new Intl.DisplayNames('en', { type: 'language', fallback: 'none' });

/** A header without what explains it: `Duration (min)`, `Start UTC`, or a format on a second line. */
function bareName(header: string): string {
  const name = header.slice(0, 200).replace(HINT, '');
  const [firstLine = ''] = name.split('\n');
  const isKnown = (text: string): boolean => SPEAKER.test(headerKey(text)) || KNOWN.has(headerKey(text));
  const spellings = [name, name.replace(FORMAT_OR_ZONE, ''), firstLine];
  return spellings.map((text) => text.replace(/^(?:speakers|presenters?)\b/i, 'speaker')).find(isKnown) ?? '';
}

/** The language that a header ends in, as in `Title (fr)` or `Title [pt-BR]`, unless that is the forum's first. */
function otherLanguageOf(header: string, locales: string[]): string | undefined {
  const [, language, region] = /[([]([a-z]{2})(?:[-_]([a-z]{2}))?[)\]]\s*$/i.exec(header.slice(0, 200)) ?? [];
  if (!language || !languageNames.of(language)) return undefined;
  const tag = [language.toLowerCase(), region?.toUpperCase()].filter(Boolean).join('-');
  const locale = matchLocale(locales, tag) ?? tag;
  return locale === locales[0] ? undefined : locale;
}

export const isSchedExport = (headers: string[]): boolean => headers.includes('event_key');

/** The field that each header names. A column in another language fills a field such as `title:fr`. */
export function recogniseHeaders(headers: string[], locales: string[]): ColumnFields {
  const bare = headers.map(bareName);
  const languages = headers.map((header, column) => bare[column] && otherLanguageOf(header, locales));
  const fields: ColumnFields = bare.map(headerKey).map((key) => {
    if (!SPEAKER.test(key)) return null;
    return CHAIR.test(key) ? 'chairs' : 'speakers';
  });

  for (const locale of [undefined, ...[...new Set(languages)].filter(Boolean).slice(0, MOST_LANGUAGES)]) {
    const cells = bare.map((name, column) => (languages[column] === locale ? name : ''));
    for (const [field, column] of Object.entries(matchColumns(cells, SYNONYMS))) {
      const value = locale && TRANSLATED.some((each) => each === field) ? `${field}:${locale}` : field;
      if (!fields.includes(value)) fields[column] = value;
    }
  }
  // Sessionize calls the first speaker the owner. In other sheets an owner is one of the team.
  const keys = headers.map(headerKey);
  const namesSpeakers = fields.includes('speakers') || fields.includes('lastName');
  if (!namesSpeakers && keys.includes('owner') && keys.includes('owneremail')) {
    fields[keys.indexOf('owner')] = 'speakers';
    if (!fields.includes('email')) fields[keys.indexOf('owneremail')] = 'email';
  }
  // Sched's audience is a level, such as Beginner, and keeps nobody out.
  return fields.map((field) => (field === 'audience' && isSchedExport(headers) ? null : field));
}
