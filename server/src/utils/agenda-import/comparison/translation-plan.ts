import { type PlainKey, phrase, type Text } from '@core/types/messages/phrase';
import type { Translations } from '@core/types/translations';
import {
  fromTexts,
  textsOf,
  type TranslatedText,
  translationsOfFields,
} from '@core/utils/i18n/translation-changes';
import type {
  ImportedSession,
  SourcedSession,
  StoredProgramme,
  TranslationWrite,
} from '../../../types/import-plan';
import type { FileEntry } from '../../../types/programme-file';
import type { HandEdits } from '../../collections/previews';
import { readTranslations } from '../../db/translations-column';
import { digestOf } from './comparable';

type Digests = Record<string, string>;

/** A session, track, room or speaker, with what the file and the forum have for it. */
interface Subject extends Omit<TranslationWrite, 'patch'> {
  key: string;
  name: string;
  inFile: Translations | undefined;
  current: Translations | undefined;
}

const LABELS: Record<string, PlainKey> = {
  'session title': 'importPlan.title',
  'session description': 'importPlan.description',
  'session track': 'importPlan.track',
  'room name': 'importPlan.room',
  'speaker title': 'importPlan.speakerTitle',
  'speaker organisation': 'importPlan.speakerOrganisation',
  'speaker bio': 'importPlan.speakerBio',
};

const labelOf = (kind: Subject['kind'], locale: string, field: string): Text =>
  phrase('translations.fieldIn', {
    field: phrase(LABELS[`${kind} ${field}`] ?? 'importPlan.title'),
    language: locale,
  });

/**
 * Compares translations three ways, text by text, as `mergeSession` does the plain fields. A session's record has
 * digests of the file's translations for it and for its track, room and speakers.
 */
export class TranslationPlan {
  readonly writes: TranslationWrite[] = [];
  private readonly recorded = new Map<string, Digests>();
  private readonly settled = new Map<string, Digests>();
  private readonly columns: Map<string, string | null | undefined>;
  /** Each language and field that the file fills in anywhere. Only there does a blank remove a translation. */
  private readonly covered: Set<string>;

  constructor(
    entries: FileEntry[],
    own: SourcedSession[],
    private readonly stored: StoredProgramme,
    private readonly handEdits: HandEdits,
  ) {
    for (const { imported } of own)
      for (const [key, digests] of Object.entries(imported.translated ?? {})) this.recorded.set(key, digests);
    this.columns = new Map([...stored.rooms, ...stored.speakers].map((row) => [row.id, row.translations]));
    const texts = entries.flatMap(({ translations }) => textsOf(translations));
    this.covered = new Set(texts.map(([locale, field]) => `session ${locale} ${field}`));
  }

  /** Plans an entry's translations and notes them in `imported`. Gives the names of those that change. */
  add(session: SourcedSession, entry: FileEntry, imported: ImportedSession): Text[] {
    const changed: Text[] = [];
    for (const subject of this.subjectsOf(session, entry, imported)) {
      const digests = this.settled.get(subject.key) ?? this.merge(subject, changed);
      this.settled.set(subject.key, digests);
      if (Object.keys(digests).length > 0) (imported.translated ??= {})[subject.key] = digests;
    }
    return changed;
  }

  private subjectsOf(session: SourcedSession, entry: FileEntry, imported: ImportedSession): Subject[] {
    const { id, title, track, translations } = session;
    const inFile = translationsOfFields(entry.translations, ['title', 'description']);
    const subjects: Subject[] = [
      { kind: 'session', id, key: id, name: title, inFile, current: translations },
    ];
    // A session that was moved to another track by hand must not rename that one.
    if (track && track === entry.track)
      subjects.push({
        ...{ kind: 'session', id, key: `track ${track}`, name: track },
        inFile: translationsOfFields(entry.translations, ['track']),
        current: this.stored.tracks?.get(track),
      });
    const named = (kind: Subject['kind'], id: string, name: string, inFile: Translations | undefined): void =>
      void subjects.push({
        kind,
        id,
        key: id,
        name,
        inFile,
        current: readTranslations(this.columns.get(id)),
      });
    if (imported.roomId) named('room', imported.roomId, entry.room ?? '', entry.roomTranslations);
    for (const [index, speakerId] of imported.speakerIds.entries())
      named('speaker', speakerId, entry.speakers[index]?.name ?? '', entry.speakers[index]?.translations);
    return subjects;
  }

  private merge({ kind, id, key, name, inFile, current }: Subject, changed: Text[]): Digests {
    const digests = { ...this.recorded.get(key) };
    const blanks = Object.keys(digests)
      .filter((place) => this.covered.has(`${kind} ${place}`))
      .map((place) => [...place.split(' '), ''] as TranslatedText);
    const patch: TranslatedText[] = [];
    for (const [locale, field, text] of textsOf(fromTexts([...blanks, ...textsOf(inFile)]))) {
      const place = `${locale} ${field}`;
      const [ours, base] = [current?.[locale]?.[field] ?? '', digests[place] ?? digestOf('')];
      if (ours !== text && base !== digestOf(text)) {
        const none = phrase('importPlan.none');
        const edit = {
          name,
          field: labelOf(kind, locale, field),
          byHand: ours || none,
          inFile: text || none,
        };
        // The record stays as it was, so the next import offers the change again.
        if (base !== digestOf(ours) && !this.handEdits.replaces(key, edit)) continue;
        patch.push([locale, field, text]);
        changed.push(edit.field);
      }
      digests[place] = digestOf(text);
    }
    if (patch.length > 0) this.writes.push({ kind, id, patch: fromTexts(patch) });
    return digests;
  }
}
