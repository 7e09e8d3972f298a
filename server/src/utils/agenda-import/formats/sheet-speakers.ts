import { decodeHTMLStrict } from 'entities';
import { phrase } from '@core/types/messages/phrase';
import { foldText } from '@core/utils/text/fold-text';
import type { RawSpeaker } from '../../../types/programme-file';
import type { MappingStep } from '../../mapping/mapping-step';

const LONGEST_CELL = 20_000;
/** "Na" is a name, so that marker counts in capitals only. */
const BLANK_MARKER = /^(?:tba|tbc|tbd|#?n\/a|n\. ?[an]\.?|none|null|[-–—?._/*]+)$/i;
/** A comma parts names, but not inside brackets or before "Jr." or "PhD". */
const COMMA = /,(?![^(),]{0,80}\))(?! ?(?:jr|sr|ii|iii|iv|ph\.?d|m\.?d|mba|esq|inc|ltd)\.?(?:,|$))/i;
const INSTITUTION =
  /univers|uniwers|institu|hochschule|politec|polytec|академ|универс|институт|جامعة|大学|公司|\b(?:college|school|academy|faculty|department|ministry|ministere|ministerium|agency|council|commission|foundation|fondation|stiftung|association|society|cent(?:re|er|ro)|zentrum|laborator\w+|labs?|museum|library|hospital|bank|group|company|corporation|corp|gmbh|inc|ltd|llc|plc)\b/;
const ABBREVIATION = /^\p{Lu}{2,6}(?:\s|$)/u;

/** How to read a comma: by what follows it, or always as one of the three. */
export type CommaRule = 'detect' | 'people' | 'organisation' | 'surname';

type Named = Pick<RawSpeaker, 'name' | 'organisation'>;

/** The cell, or nothing where it only says that it is blank. */
export const unlessBlank = (cell: string): string => (cell === 'NA' || BLANK_MARKER.test(cell) ? '' : cell);

const isInstitution = (text: string): boolean =>
  INSTITUTION.test(foldText(text.replace(/\([^()]*\)|<[^<>]*>/g, ''))) ||
  (ABBREVIATION.test(text) && !/^\p{Lu}{2,} \p{Lu}+$|^(?:DJ|MC) /u.test(text));

/** "Ada Lovelace and Alan Turing" are two people; "Smith & Sons" is left whole. */
function splitAtAnd(text: string): string[] {
  const parts = text.replace(/^(?:and|&) /, '').split(/ (?:and|&|und|et|\/) /);
  return parts.every((part) => part.includes(' ')) ? parts : [text];
}

export const askAboutCommas =
  (step: MappingStep) =>
  (example: string): CommaRule =>
    step.ask(
      'speakerCommas',
      {
        text: phrase('sheetQuestion.commas'),
        options: {
          detect: phrase('sheetQuestion.commaDetect'),
          people: phrase('sheetQuestion.commaPeople'),
          organisation: phrase('sheetQuestion.commaOrganisation'),
          surname: phrase('sheetQuestion.commaSurname'),
        },
        examples: [example],
      },
      'detect',
    );

/** `isOnePerson` where the cell parts its people in another way, so that a comma does not. */
function peopleIn(text: string, isOnePerson: boolean, ruleFor: (example: string) => CommaRule): Named[] {
  const pieces = text
    .split(COMMA)
    .map((piece) => unlessBlank(piece.trim()))
    .filter(Boolean);
  const [first = '', ...rest] = pieces;
  const isDoubtful = rest.length === 1 || rest.some(isInstitution);
  const rule = isDoubtful ? ruleFor(text) : 'people';
  if (rule === 'organisation') return [{ name: first, organisation: rest.join(', ') }];
  if (rule === 'surname') return [{ name: [...rest, first].join(' ') }];
  if (isOnePerson && !(rule === 'detect' && rest.some(isInstitution))) return [{ name: text }];

  const people: Named[] = [];
  for (const piece of pieces) {
    const last = people.at(-1);
    const followsInstitution = last?.organisation && (isOnePerson || !piece.includes(' '));
    if (last && rule === 'detect' && (isInstitution(piece) || followsInstitution))
      last.organisation = [last.organisation, piece].filter(Boolean).join(', ');
    else people.push(...splitAtAnd(piece).map((name) => ({ name })));
  }
  return people;
}

function namesIn(cell: string, ruleFor: (example: string) => CommaRule): Named[] {
  const parts = decodeHTMLStrict(cell.slice(0, LONGEST_CELL)).split(/[;|\n]/);
  return parts
    .map((part) => unlessBlank(part.trim()))
    .filter(Boolean)
    .flatMap((part) => peopleIn(part, parts.length > 1, ruleFor));
}

export interface SpeakerDetails {
  email: string;
  organisation: string;
  title: string;
  bio: string;
  photo: string;
}

/** Indico repeats each name in its columns of details: `Ada Ek (Harbour Institute)`, `Ada Ek <ada@example.org>`. */
function detailAfter(name: string, cell: string): string | undefined {
  const at = cell.indexOf(name);
  const [, inBrackets, address] =
    /^ (?:\((.*?)\)(?=[,;]|$)|<(.*?)>)/.exec(cell.slice(at + name.length)) ?? [];
  return at < 0 ? undefined : (inBrackets ?? address);
}

/** The people of a row. A detail column counts if it has one value for each, in order, or for each but the chairs. */
export function sheetSpeakers(
  cells: { text: string; chairs: boolean }[],
  details: SpeakerDetails,
  ruleFor: (example: string) => CommaRule,
): RawSpeaker[] {
  const people = cells.flatMap(({ text, chairs }) =>
    namesIn(text, ruleFor).map((person) => ({ ...person, ...(chairs && { chair: true }) })),
  );
  const speakers = people.filter(({ chair }) => !chair);
  const forEach = (whole: string, separator: RegExp, fewest = speakers): (string | undefined)[] => {
    const cell = whole.slice(0, LONGEST_CELL);
    const repeatsNames = people.some(({ name }) => cell === name || detailAfter(name, cell) !== undefined);
    if (repeatsNames) return people.map(({ name }) => detailAfter(name, cell));
    const values = people.length === 1 ? [cell] : cell.replace(/\n$/, '').split(separator);
    const owners = values.length === people.length ? people : fewest;
    if (values.length !== owners.length) return [];
    const byOwner = new Map(owners.map((owner, index) => [owner, unlessBlank(values[index]?.trim() ?? '')]));
    return people.map((person) => byOwner.get(person));
  };
  // An address gives access, so it is never guessed to be the speaker's rather than the chair's.
  const emails = forEach(details.email, /[;,\n]/, people);
  const organisations = forEach(details.organisation, /[;|\n]/);
  const titles = forEach(details.title, /[;|\n]/);
  const photos = forEach(details.photo, /[;|\n]/);

  return people.map(({ organisation, ...person }, index) => ({
    ...person,
    photoUrl: photos[index],
    email: emails[index],
    organisation: organisations[index] || organisation,
    title: titles[index],
    bio: people.length === 1 ? details.bio : '',
  }));
}
