import type { SpeakerMatch, SpeakerMatches } from '@core/types/api/agenda-import';
import { foldText } from '@core/utils/text/fold-text';
import { groupBy } from '../collections/group-by';

export interface LinkableSpeaker {
  id: string;
  name: string;
  organisation: string | null;
  sessionTitle: string | null;
  linkedEmail: string | null;
  /** The address that an imported file gave. */
  fileEmail: string | null;
}

export interface LinkableParticipant {
  email: string;
  /** From the participant list. */
  name: string | null;
  /** From their own profile. */
  displayName: string | null;
  organisation: string | null;
}

const MOST_CANDIDATES = 10;
const HONORIFIC = /^(dr|prof|professor|mr|mrs|ms|mx|sir|dame|phd|md)$/;

/** "Dr. Zoë Müller" and "MULLER, Zoe" are the same name. */
function nameWords(name: string | null): string | null {
  const words = foldText(name ?? '')
    .replaceAll("'", '')
    .split(/[^\p{L}\p{M}\p{N}]+/u);
  return (
    words
      .filter((word) => word && !HONORIFIC.test(word))
      .sort()
      .join(' ') || null
  );
}

/** Gathers, from one page of participants after another, those who could be one of the unlinked speakers. */
export class LinkSuggester {
  private readonly unlinked: LinkableSpeaker[];
  private readonly taken: Set<string | null>;
  private readonly speakersByName: Map<string, LinkableSpeaker[]>;
  private readonly wantedEmails: Set<string | null>;
  private readonly byEmail = new Map<string | null, LinkableParticipant>();
  private readonly byName = new Map<string | null, LinkableParticipant[]>();

  constructor(private readonly speakers: LinkableSpeaker[]) {
    this.unlinked = speakers.filter(({ linkedEmail }) => !linkedEmail);
    this.taken = new Set(speakers.map(({ linkedEmail }) => linkedEmail));
    this.speakersByName = groupBy(this.unlinked, ({ name }) => nameWords(name));
    this.wantedEmails = new Set(this.unlinked.map(({ fileEmail }) => fileEmail));
  }

  consider(participants: LinkableParticipant[]): void {
    for (const person of participants.filter(({ email }) => !this.taken.has(email))) {
      if (this.wantedEmails.has(person.email)) {
        this.byEmail.set(person.email, person);
        continue;
      }
      for (const name of new Set([nameWords(person.name), nameWords(person.displayName)])) {
        const known = this.byName.get(name) ?? [];
        if (this.speakersByName.has(name ?? '') && known.length < MOST_CANDIDATES)
          this.byName.set(name, [...known, person]);
      }
    }
  }

  suggestions(): SpeakerMatches {
    const sharingAddress = groupBy(this.unlinked, ({ fileEmail }) => fileEmail);
    const matches = this.unlinked.flatMap(
      ({ id, name, organisation, sessionTitle, fileEmail }): SpeakerMatch[] => {
        const addressed = this.byEmail.get(fileEmail);
        const people = addressed ? [addressed] : (this.byName.get(nameWords(name)) ?? []);
        const rivals = addressed
          ? sharingAddress.get(addressed.email)
          : this.speakersByName.get(nameWords(name) ?? '');
        const alone = people.length === 1 && rivals?.length === 1;
        const matchedBy = alone ? (addressed ? 'email' : 'name') : 'several';
        // The list's name is shown first: anyone can give their own profile a speaker's name.
        const candidates = people.map((person) => ({ ...person, name: person.name ?? person.displayName }));
        return people.length
          ? [{ speakerId: id, name, organisation, sessionTitle, matchedBy, candidates }]
          : [];
      },
    );
    return {
      matches: matches.sort((a, b) => a.name.localeCompare(b.name)),
      linked: this.speakers.length - this.unlinked.length,
      unmatched: this.unlinked.length - matches.length,
    };
  }
}
