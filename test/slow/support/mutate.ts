import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import type { Dice } from './dice';
import { ODD_TEXTS } from './odd-values';

const WORDS = [
  ...ODD_TEXTS,
  ...['00', '99', '24', '1e999', '0000', '99999999999999999999', '1969', '9999', 'Mars/Olympus', 'SECONDLY'],
  ...['&#0;', '&#xD800;', '&#x110000;', '&nothing;', '<![CDATA[', '\\u0000', '\\ud800', 'x'.repeat(60_000)],
];
const JSON_VALUES = [null, true, -1, 1e21, [], [null], {}, [[]], { en: null }, ...WORDS];

/** Replaces, repeats or drops a word or a line, so that the file mostly still parses. */
function mutateText(dice: Dice, text: string) {
  const pieces = text.split(dice.chance(0.75) ? /\b/ : /(?<=\n)/);
  const words = pieces.flatMap((piece, index) => (/\w/.test(piece) ? index : []));
  const at = words.length > 0 ? dice.pick(words) : 0;
  pieces[at] = dice.pick([dice.pick(WORDS), dice.pick(WORDS), dice.pick(pieces), pieces[at]!.repeat(2), '']);
  return pieces.join('');
}

function mutateJson(dice: Dice, value: any): unknown {
  const keys = value && typeof value === 'object' ? Object.keys(value) : [];
  if (keys.length === 0 || dice.chance(0.1)) {
    return typeof value === 'string' && dice.chance(0.5) ? mutateText(dice, value) : dice.pick(JSON_VALUES);
  }
  const key = dice.pick(keys);
  return Object.assign(Array.isArray(value) ? [...value] : { ...value }, {
    [key]: mutateJson(dice, value[key]),
  });
}

function mutateBytes(dice: Dice, original: Uint8Array) {
  if (dice.chance(0.2)) return original.subarray(0, dice.below(original.length));
  const bytes = Uint8Array.from(original);
  // Headers hold the sizes, so half the changes fall there.
  const at = dice.below(dice.chance(0.5) ? Math.min(bytes.length, 200) : bytes.length);
  return bytes.fill(dice.pick([0, 0xff, 0x7f, dice.below(256)]), at, at + 1 + dice.below(4));
}

function mutateOnce(dice: Dice, name: string, bytes: Uint8Array): Uint8Array {
  if (dice.chance(0.1) || !/\.(xlsx|json|xml|ics|csv|txt|svg)$/.test(name)) return mutateBytes(dice, bytes);
  try {
    if (name.endsWith('.json'))
      return strToU8(JSON.stringify(mutateJson(dice, JSON.parse(strFromU8(bytes)))));
    if (name.endsWith('.xlsx')) {
      const parts = unzipSync(bytes);
      const part = dice.pick(Object.keys(parts).filter((path) => /sheet|Strings|workbook|styles/.test(path)));
      return zipSync({ ...parts, [part]: strToU8(mutateText(dice, strFromU8(parts[part]!))) });
    }
  } catch {
    // An earlier change broke its structure, so it is plain bytes now.
  }
  return strToU8(mutateText(dice, strFromU8(bytes)));
}

/** A file with up to three changes that suit its kind. */
export function mutateFile(dice: Dice, { name, content }: { name: string; content: Uint8Array }) {
  for (let changes = 1 + dice.below(3); changes > 0; changes--) content = mutateOnce(dice, name, content);
  return { name, content };
}
