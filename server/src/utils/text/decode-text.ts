import { isAscii } from 'node:buffer';
import iconv from 'iconv-lite';
import { chardet } from 'jschardet';
import { badFile } from '@core/types/errors';
import { phrase, type Text } from '@core/types/messages/phrase';
import type { MappingStep } from '../mapping/mapping-step';

const USUAL = 'windows-1252';
// Code pages cannot be told apart in a short list, so the organiser is asked about the others.
const DETECTED = ['utf-8', 'utf-8-sig', 'utf-16', 'utf-16-le', 'utf-16-be', USUAL];

/** The encodings on offer, each with the script or region that uses it. */
const OFFERED = {
  [USUAL]: 'western',
  'windows-1250': 'central',
  'windows-1251': 'cyrillic',
  'windows-1253': 'greek',
  'windows-1254': 'turkish',
  'windows-1255': 'hebrew',
  'windows-1256': 'arabic',
  'windows-1257': 'baltic',
  'windows-874': 'thai',
  'iso-8859-2': 'central',
  macintosh: 'western',
  cp850: 'western',
  gb18030: 'chinese',
  big5: 'chinese',
  shift_jis: 'japanese',
  'euc-kr': 'korean',
  'utf-8': 'unicode',
};

const SAMPLE = { before: 40, bytes: 20_000, values: 20, label: 30 };

/** The first values that have a character outside ASCII, as they read in this encoding. */
function affected(bytes: Uint8Array, encoding: string): string[] {
  const from = Math.max(0, bytes.findIndex((byte) => byte > 127) - SAMPLE.before);
  return iconv
    .decode(bytes.subarray(from, from + SAMPLE.bytes), encoding)
    .split(/[\r\n\t,;:|"<>]+/)
    .filter((value) => /\P{ASCII}/u.test(value))
    .slice(0, SAMPLE.values);
}

function askEncoding(bytes: Uint8Array, step: MappingStep): string {
  const options = Object.entries(OFFERED).map(([encoding, script]): [string, Text] => [
    encoding,
    phrase('mapping.encoding', {
      script,
      encoding,
      example: affected(bytes, encoding)[0]?.trim().slice(0, SAMPLE.label) ?? '',
    }),
  ]);
  const question = { text: phrase('mapping.whichEncoding'), options };
  const encoding = step.ask('encoding', question, USUAL);
  return step.ask('encoding', { ...question, examples: affected(bytes, encoding) }, USUAL);
}

/** The text of an uploaded file, without its byte-order mark. */
export function decodeText(bytes: Uint8Array, step: MappingStep): string {
  if (bytes.length === 0) throw badFile(phrase('tableFile.empty'));
  const { encoding } = chardet.detect(bytes, { includeEncodings: DETECTED, maxBytes: bytes.length });
  if (!encoding) throw badFile(phrase('tableFile.unreadable'));
  const isAmbiguous = encoding.toLowerCase() === USUAL && !isAscii(bytes);
  return iconv.decode(bytes, isAmbiguous ? askEncoding(bytes, step) : encoding.replace(/-sig$/i, ''));
}
