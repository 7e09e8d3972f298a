import type { ListedPerson, ListPart } from '@core/types/api/check-in';
import { compareText } from '@core/utils/text/compare-text';
import { searchableText, searchWords } from '@core/utils/text/fold-text';

type Entry = { person: ListedPerson; text: string };

const codesOf = ({ codes, endedCodes = [] }: ListedPerson): string[] => [...codes, ...endedCodes];

/** The door's list, arranged so that a code is found in one step and a part is replaced by itself. */
export class DoorIndex {
  readonly tags: string[] = [];
  private readonly parts = new Map<number, Entry[]>();
  private readonly holders = new Map<string, ListedPerson>();

  put({ index, tag, people }: ListPart): void {
    for (const { person } of this.parts.get(index) ?? []) {
      // A ticket may have moved to someone in a part that came first.
      for (const code of codesOf(person)) if (this.holders.get(code) === person) this.holders.delete(code);
    }
    for (const person of people) for (const code of codesOf(person)) this.holders.set(code, person);
    const textOf = ({ name, organisation }: ListedPerson): string =>
      searchableText(`${name ?? ''} ${organisation ?? ''}`);
    this.parts.set(
      index,
      people.map((person) => ({ person, text: textOf(person) })),
    );
    this.tags[index] = tag;
  }

  holderOf(digest: string): { person: ListedPerson; ended: boolean } | undefined {
    const person = this.holders.get(digest);
    return person && { person, ended: !person.codes.includes(digest) };
  }

  /** The first `limit` people, in order of name, whose name or organisation holds every word. */
  search(query: string, limit: number): ListedPerson[] {
    const words = searchWords(query);
    const best: Entry[] = [];
    for (const entries of this.parts.values()) {
      for (const entry of entries) {
        const last = best[limit - 1];
        if (last && compareText(entry.text, last.text) >= 0) continue;
        if (!words.every((word) => entry.text.includes(word))) continue;
        best.push(entry);
        best.sort((a, b) => compareText(a.text, b.text)).splice(limit);
      }
    }
    return best.map(({ person }) => person);
  }
}
