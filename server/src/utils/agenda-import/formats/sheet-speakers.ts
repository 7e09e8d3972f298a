import { decodeHTMLStrict } from 'entities';
import type { RawSpeaker } from '../../../types/programme-file';

const LONGEST_CELL = 20_000;
const NOBODY = /^(tba|tbc|tbd|n\/a|none|[-–—?]+)$/i;
/** A comma parts names, but not inside brackets or before "Jr." or "PhD". */
const COMMA = /,(?![^(),]{0,80}\))(?! ?(?:jr|sr|ii|iii|iv|ph\.?d|m\.?d|mba|esq|inc|ltd)\.?(?:,|$))/i;

/** "Ada Lovelace and Alan Turing" are two people; "Smith & Sons" is left whole. */
function splitAtAnd(text: string): string[] {
  const parts = text.replace(/^(?:and|&) /, '').split(/ (?:and|&|und|et|\/) /);
  return parts.every((part) => part.includes(' ')) ? parts : [text];
}

function namesIn(cell: string): string[] {
  const text = decodeHTMLStrict(cell.slice(0, LONGEST_CELL));
  const parts = /[;|\n]/.test(text)
    ? text.split(/[;|\n]/)
    : text.split(COMMA).flatMap((part) => splitAtAnd(part.trim()));
  return parts.map((part) => part.trim()).filter((part) => part && !NOBODY.test(part));
}

export interface SpeakerDetails {
  email: string;
  organisation: string;
  title: string;
  bio: string;
}

/** The speakers of a row. A detail column counts where it has one value for each of them, in their order. */
export function sheetSpeakers(cells: string[], details: SpeakerDetails): RawSpeaker[] {
  const names = cells.flatMap(namesIn);
  const forEach = (cell: string, separator: RegExp): string[] => {
    const values =
      names.length === 1
        ? [cell]
        : cell
            .replace(/\n$/, '')
            .split(separator)
            .map((value) => value.trim());
    return values.length === names.length ? values : [];
  };
  const emails = forEach(details.email, /[;,\n]/);
  const organisations = forEach(details.organisation, /[;|\n]/);
  const titles = forEach(details.title, /[;|\n]/);

  return names.map((text, index) => {
    const bracketed = /<([^<>@\s]{1,64}@[^<>\s]{1,254})>$/.exec(text);
    return {
      name: text.slice(0, bracketed?.index).trim() || text,
      email: bracketed?.[1] ?? emails[index],
      organisation: organisations[index],
      title: titles[index],
      bio: names.length === 1 ? details.bio : '',
    };
  });
}
