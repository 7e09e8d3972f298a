import { AGENDA_IMPORT_LIMITS } from '@core/types/limits/agenda-import';
import { tooLarge } from '@core/types/errors';
import { email } from '@core/types/fields';
import { SIZE_LIMITS, TEXT_LIMITS } from '@core/types/limits/common';
import { phrase, type Text } from '@core/types/messages/phrase';
import type { TranslationsPatch } from '@core/types/translations';
import { patchTranslations, withTranslations } from '@core/utils/i18n/translation-changes';
import type { FileEntry, FileSpeaker, RawEntry, RawSpeaker } from '../../../types/programme-file';
import { digestOf, nameKey } from '../comparison/comparable';
import { oneLine, shortened } from '../../text/storable-text';
import { Notes } from './notes';
import { richText } from './clean-text';
import { sessionTypeOf } from './session-type';
import { addressIn, entryLinks } from './entry-links';

const LONGEST_KEY = 200;

export function keyOf(id: string): string | null {
  const key = oneLine(id);
  return key.length > LONGEST_KEY ? digestOf(key) : key || null;
}

/** Cleans one file's text and fits it to the app's limits, noting whatever had to be shortened. */
export class EntryCleaner {
  readonly notes = new Notes();
  droppedLinks = 0;
  private readonly speakers = new Map<string, FileSpeaker>();
  // Repeats of an event share their texts, and a speaker's sessions a bio; converting them is the costly part.
  private readonly converted = new Map<string, string>();
  private readonly tracks = new Map<string, string>();
  private descriptionLength = 0;

  constructor(private readonly baseUrl: string | undefined) {}

  private fit(text: string, max: number, noteOnCut: (max: number) => Text): string {
    if (text.length > max) this.notes.add(noteOnCut(max));
    return shortened(text, max);
  }

  private rich(source: string): string {
    const text = this.converted.get(source) ?? richText(source, this.baseUrl);
    this.converted.set(source, text);
    return text;
  }

  /** An abstract is often repeated in full at the head of the description. */
  private description(texts: string[], where: Text): string {
    const parts = texts.map((text) => this.rich(text)).filter(Boolean);
    const whole = parts.filter((part, index) => !parts[index + 1]?.startsWith(part)).join('\n\n');
    const text = this.fit(whole, TEXT_LIMITS.sessionDescription, (max) =>
      phrase('agendaFile.descriptionCut', { where, max }),
    );
    // A repeating event copies its description to each occurrence, so a small file can exceed the limit.
    if ((this.descriptionLength += text.length) > SIZE_LIMITS.importBytes)
      throw tooLarge(phrase('agendaFile.descriptionsTooLong'));
    return text;
  }

  /** The file's first spelling stands for all, so that "Water" and "water" do not become two filters. */
  private track(raw: string, where: Text): string | null {
    const name = this.fit(oneLine(raw), TEXT_LIMITS.track, (max) =>
      phrase('agendaFile.trackCut', { where, max }),
    );
    const first = this.tracks.get(nameKey(name)) ?? name;
    this.tracks.set(nameKey(name), first);
    return first || null;
  }

  /** One object for each person, to which every mention adds what the earlier ones left out. */
  private speaker(raw: RawSpeaker, where: Text): FileSpeaker[] {
    const name = this.fit(oneLine(raw.name), TEXT_LIMITS.name, (max) =>
      phrase('agendaFile.speakerNameCut', { where, max }),
    );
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
      this.fit(oneLine(text ?? ''), max, () => phrase('agendaFile.detailCut', { name, max })) || null;
    speaker.email ??= address;
    speaker.title ??= line(raw.title, TEXT_LIMITS.jobTitle);
    speaker.organisation ??= line(raw.organisation, TEXT_LIMITS.organisation);
    const bio = (text: string | undefined): string =>
      this.fit(this.rich(text ?? ''), TEXT_LIMITS.speakerBio, (max) =>
        phrase('agendaFile.bioCut', { name, max }),
      );
    speaker.bio ||= bio(raw.bio);
    const photoUrl = speaker.photoUrl ?? addressIn(raw.photoUrl ?? '', this.baseUrl);
    if (photoUrl) speaker.photoUrl = photoUrl;
    const translated = Object.entries(raw.translations ?? {}).map(([locale, texts]) => [
      locale,
      {
        title: line(texts.title, TEXT_LIMITS.jobTitle),
        organisation: line(texts.organisation, TEXT_LIMITS.organisation),
        bio: bio(texts.bio),
      },
    ]);
    const inFile = patchTranslations(undefined, Object.fromEntries(translated) as TranslationsPatch);
    if (inFile) speaker.translations = patchTranslations(inFile, speaker.translations);
    if (this.speakers.set(key, speaker).size > AGENDA_IMPORT_LIMITS.speakers)
      throw tooLarge(phrase('agendaFile.tooManySpeakers', { most: AGENDA_IMPORT_LIMITS.speakers }));
    return [speaker];
  }

  private title(title: string, where: Text): string {
    return this.fit(title, TEXT_LIMITS.sessionTitle, (max) => phrase('agendaFile.titleCut', { where, max }));
  }

  private room(raw: string, where: Text): string | null {
    return (
      this.fit(oneLine(raw), TEXT_LIMITS.roomName, (max) => phrase('agendaFile.roomCut', { where, max })) ||
      null
    );
  }

  private translations(raw: RawEntry, where: Text): Pick<FileEntry, 'translations' | 'roomTranslations'> {
    const [session, room]: [TranslationsPatch, TranslationsPatch] = [{}, {}];
    for (const [locale, texts] of Object.entries(raw.translations ?? {})) {
      session[locale] = {
        title: this.title(oneLine(texts.title), where),
        description: this.description(texts.texts, where),
        track: this.track(texts.track, where),
      };
      room[locale] = { name: this.room(texts.room, where) };
    }
    const roomTranslations = patchTranslations(undefined, room);
    return {
      ...withTranslations(patchTranslations(undefined, session)),
      ...(roomTranslations && { roomTranslations }),
    };
  }

  entry(raw: RawEntry, title: string, where: Text): Omit<FileEntry, 'key' | 'start' | 'end'> {
    const most = AGENDA_IMPORT_LIMITS.speakersPerSession;
    if (raw.speakers.length > most) this.notes.add(phrase('agendaFile.speakersCut', { where, most }));
    const people = raw.speakers
      .slice(0, most)
      .flatMap((each) => this.speaker(each, where).map((speaker) => ({ speaker, chair: each.chair })));
    const speakers = [...new Set(people.map(({ speaker }) => speaker))];
    const chairs = people.flatMap(({ speaker, chair }) => (chair ? speaker.key : []));
    const { links, dropped } = entryLinks(raw.links ?? [], this.baseUrl);
    this.droppedLinks += dropped;
    const kind = oneLine(raw.kind);
    const fitted = this.title(title, where);
    return {
      title: fitted,
      description: this.description(raw.texts, where),
      type: sessionTypeOf(kind, fitted, speakers.length > 0),
      ...(kind && { kind: shortened(kind, TEXT_LIMITS.track) }),
      track: this.track(raw.track, where),
      room: this.room(raw.room, where),
      ...this.translations(raw, where),
      speakers,
      ...(chairs.length > 0 && { chairs }),
      ...(links.length > 0 && { links }),
      cancelled: raw.cancelled ?? false,
    };
  }
}
