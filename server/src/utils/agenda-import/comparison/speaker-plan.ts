import { isDeepStrictEqual } from 'node:util';
import type { ImportWrites, SpeakerOrigin, StoredProgramme, KnownSpeaker } from '../../../types/import-plan';
import type { FileSpeaker } from '../../../types/programme-file';
import { groupBy } from '../../collections/group-by';
import type { HandEdits } from '../../collections/previews';
import { wantsPortrait } from '../../programme/photo-source';
import { digestOf, nameKey } from './comparable';
import { mergeSpeaker, speakerRecord } from './merge-speaker';

/** Finds the speaker for each person in a file, and plans new speakers and changed details. */
export class SpeakerPlan {
  readonly writes: Pick<ImportWrites, 'newSpeakers' | 'speakerUpdates' | 'origins' | 'portraits'> = {
    portraits: [],
    newSpeakers: [],
    speakerUpdates: [],
    origins: [],
  };
  private readonly ids = new Map<string, string>();
  private readonly names: Map<string, string>;

  constructor(
    private readonly source: string,
    people: FileSpeaker[],
    stored: StoredProgramme,
    private readonly newId: () => string,
    handEdits: HandEdits,
  ) {
    this.names = new Map(stored.speakers.map(({ id, name }) => [id, name]));
    const byId = new Map(stored.speakers.map((speaker) => [speaker.id, speaker]));
    const own = new Map(
      stored.origins.filter((origin) => origin.source === source).map((origin) => [origin.key, origin]),
    );
    const fileEmails = new Map(
      stored.origins.flatMap(({ speakerId, email }) => (email ? [[speakerId, email]] : [])),
    );
    const emailOf = (speaker: KnownSpeaker): string | null =>
      speaker.email ?? fileEmails.get(speaker.id) ?? null;

    const originsOf = groupBy(stored.origins, ({ speakerId }) => speakerId);
    const unclaimed = new Set(stored.speakers);
    const claim = (person: FileSpeaker, speaker: KnownSpeaker | undefined): boolean => {
      if (!speaker || !unclaimed.delete(speaker)) return false;
      const origin = own.get(person.key);
      const records = (originsOf.get(speaker.id) ?? []).map(({ imported }) => imported);
      const { patch, imported } = mergeSpeaker(
        speaker,
        person,
        { base: origin?.imported, records },
        handEdits,
      );
      if (Object.keys(patch).length) this.writes.speakerUpdates.push({ id: speaker.id, patch });
      this.planPortrait(person, speaker, origin);
      this.remember(person, speaker.id, imported, origin);
      return true;
    };

    const strangers = people.filter(
      (person) => !claim(person, byId.get(own.get(person.key)?.speakerId ?? '')),
    );
    const byEmail = groupBy(unclaimed, emailOf);
    const unaddressed = strangers.filter((person) => !claim(person, byEmail.get(person.email ?? '')?.[0]));
    // A name is enough only where one person on each side has it, and no addresses disagree.
    const byName = groupBy(unclaimed, ({ name }) => nameKey(name));
    for (const [name, [person, namesake]] of groupBy(unaddressed, (each) => nameKey(each.name))) {
      const [speaker, other] = byName.get(name) ?? [];
      if (person && speaker && !namesake && !other && !(person.email && emailOf(speaker)))
        claim(person, speaker);
    }
  }

  /** A speaker is made only once a session needs one, so one that was deleted by hand stays deleted. */
  idFor(person: FileSpeaker): string {
    const known = this.ids.get(person.key);
    if (known) return known;
    const id = this.newId();
    const { name, title, organisation, bio } = person;
    this.writes.newSpeakers.push({ id, name, title, organisation, bio });
    this.names.set(id, name);
    this.planPortrait(person, { id });
    this.remember(person, id, speakerRecord(person));
    return id;
  }

  nameOf(id: string): string {
    return this.names.get(id) ?? '';
  }

  /** A photo is replaced only when the file's address for it changes, so two sources do not take turns. */
  private planPortrait(
    { photoUrl: url }: FileSpeaker,
    speaker: Pick<KnownSpeaker, 'id' | 'photoId' | 'photoSource'>,
    origin?: SpeakerOrigin,
  ): void {
    if (!url || !wantsPortrait(speaker, digestOf(url))) return;
    const before = origin?.imported.photoDigest;
    if (!speaker.photoId || (before && before !== digestOf(url)))
      this.writes.portraits.push({ id: speaker.id, url });
  }

  private remember(
    person: FileSpeaker,
    speakerId: string,
    imported: SpeakerOrigin['imported'],
    before?: SpeakerOrigin,
  ): void {
    this.ids.set(person.key, speakerId);
    const email = person.email ?? before?.email ?? null;
    const photoDigest = person.photoUrl ? digestOf(person.photoUrl) : before?.imported.photoDigest;
    const record = { ...imported, ...(photoDigest && { photoDigest }) };
    const origin = { source: this.source, key: person.key, speakerId, email, imported: record };
    if (!isDeepStrictEqual(origin, before)) this.writes.origins.push(origin);
  }
}
