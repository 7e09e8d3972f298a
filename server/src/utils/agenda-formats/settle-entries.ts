import { AGENDA_IMPORT_LIMITS } from '@core/types/agenda-import-limits';
import { tooLarge } from '@core/types/errors';
import { email } from '@core/types/fields';
import { TEXT_LIMITS } from '@core/types/limits';
import type {
  FileEntry,
  FileSpeaker,
  Programme,
  RawEntry,
  RawProgramme,
  RawSpeaker,
} from '../../types/programme-file';
import { digestOf } from '../agenda-comparison/comparable';
import { oneLine, richText, shortened } from './clean-text';
import { checkEntryCount } from './entry-count';
import { sessionTypeOf } from './session-type';

const LAST_MOMENT = Date.UTC(2200, 0);
const LONGEST_KEY = 200;

function keyOf(id: string): string | null {
  const key = oneLine(id);
  return key.length > LONGEST_KEY ? digestOf(key) : key || null;
}

function faultOf({ timing }: RawEntry, title: string): string | undefined {
  if (!title) return 'It has no title.';
  if ('problem' in timing) return timing.problem;
  if (timing.end === timing.start) return 'It has no length: it ends when it starts.';
  if (timing.end < timing.start) return 'It ends before it starts.';
  return timing.start >= 0 && timing.end < LAST_MOMENT ? undefined : 'Its year is not between 1970 and 2199.';
}

/** Cleans one file's text and fits it to the app's limits, noting whatever had to be shortened. */
class Cleaner {
  readonly notes = new Set<string>();
  private readonly speakers = new Map<string, FileSpeaker>();
  // Repeats of an event share their texts, and converting them is the costly part.
  private readonly descriptions = new Map<string[], string>();

  constructor(private readonly baseUrl: string | undefined) {}

  fit(text: string, max: number, what: string): string {
    if (text.length > max) this.notes.add(`${what} was cut to ${max.toLocaleString('en')} characters.`);
    return shortened(text, max);
  }

  /** An abstract is often repeated in full at the head of the description. */
  description(texts: string[], where: string): string {
    const known = this.descriptions.get(texts);
    if (known !== undefined) return known;
    const [subtitle = '', abstract = '', body = ''] = texts.map((text) => richText(text, this.baseUrl));
    const parts = [
      abstract.startsWith(subtitle) ? '' : subtitle,
      body.startsWith(abstract) ? '' : abstract,
      body,
    ];
    const text = this.fit(
      parts.filter(Boolean).join('\n\n'),
      TEXT_LIMITS.sessionDescription,
      `${where}: the description`,
    );
    this.descriptions.set(texts, text);
    return text;
  }

  /** One object for each person, to which every mention adds what the earlier ones left out. */
  speaker(raw: RawSpeaker, where: string): FileSpeaker[] {
    const name = this.fit(oneLine(raw.name), TEXT_LIMITS.name, `${where}: a speaker’s name`);
    if (!name) return [];
    const address = raw.email ? (email.safeParse(raw.email).data ?? null) : null;
    const id = keyOf(raw.id ?? '');
    let key = id ? `id:${id}` : `name:${name.toLowerCase()}`;
    const namesake = this.speakers.get(key);
    if (!id && address && namesake?.email && namesake.email !== address) key += ` ${digestOf(address)}`;
    if (id && namesake && namesake.name.toLowerCase() !== name.toLowerCase()) key += ` ${name.toLowerCase()}`;

    const speaker = this.speakers.get(key) ?? {
      key,
      name,
      email: null,
      title: null,
      organisation: null,
      bio: '',
    };
    const line = (text: string | undefined, max: number): string | null =>
      this.fit(oneLine(text ?? ''), max, `A detail of ${name}`) || null;
    speaker.email ??= address;
    speaker.title ??= line(raw.title, TEXT_LIMITS.jobTitle);
    speaker.organisation ??= line(raw.organisation, TEXT_LIMITS.organisation);
    speaker.bio ||= this.fit(
      richText(raw.bio ?? '', this.baseUrl),
      TEXT_LIMITS.speakerBio,
      `The bio of ${name}`,
    );
    if (this.speakers.set(key, speaker).size > AGENDA_IMPORT_LIMITS.speakers)
      throw tooLarge(
        `A programme may have at most ${AGENDA_IMPORT_LIMITS.speakers.toLocaleString('en')} speakers.`,
      );
    return [speaker];
  }

  entry(raw: RawEntry, title: string, where: string): Omit<FileEntry, 'key' | 'start' | 'end'> {
    const most = AGENDA_IMPORT_LIMITS.speakersPerSession;
    if (raw.speakers.length > most) this.notes.add(`${where}: only the first ${most} speakers were kept.`);
    const speakers = [...new Set(raw.speakers.slice(0, most).flatMap((each) => this.speaker(each, where)))];
    const fitted = this.fit(title, TEXT_LIMITS.sessionTitle, `${where}: the title`);
    return {
      title: fitted,
      description: this.description(raw.texts, where),
      type: sessionTypeOf(oneLine(raw.kind), fitted, speakers.length > 0),
      track: this.fit(oneLine(raw.track), TEXT_LIMITS.track, `${where}: the track`) || null,
      room: this.fit(oneLine(raw.room), TEXT_LIMITS.roomName, `${where}: the room`) || null,
      speakers,
      cancelled: raw.cancelled ?? false,
    };
  }
}

/** Makes each entry of any format either a valid session or a named problem. */
export function settleEntries(raw: RawProgramme): Omit<Programme, 'assumedTimezone'> {
  checkEntryCount(raw.entries.length);
  const cleaner = new Cleaner(raw.baseUrl);
  const entries: Programme['entries'] = [];
  const skipped: Programme['skipped'] = [];

  raw.entries.forEach((entry, index) => {
    const where = entry.where ?? `Entry ${index + 1}`;
    const key = keyOf(entry.id);
    const title = oneLine(entry.title);
    const reason = entry.withheld ?? faultOf(entry, title);
    if (reason) {
      const named = shortened(title, TEXT_LIMITS.sessionTitle);
      skipped.push({ where, title: named, reason: oneLine(reason), key, faulty: !entry.withheld });
    } else if ('start' in entry.timing)
      entries.push({ key, ...entry.timing, ...cleaner.entry(entry, title, where) });
  });

  return {
    format: raw.format,
    code: keyOf(raw.code?.toLowerCase() ?? ''),
    name: shortened(oneLine(raw.name ?? ''), TEXT_LIMITS.name) || null,
    entries,
    skipped,
    notes: [...(raw.notes ?? []), ...cleaner.notes].map(oneLine),
  };
}
