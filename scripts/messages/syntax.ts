import { parse, type Token } from '@messageformat/parser';

/** Every token of a message, those inside plurals and selects too. */
export function tokensOf(message: string): Token[] {
  const flatten = (tokens: Token[]): Token[] =>
    tokens.flatMap((token) =>
      'cases' in token ? [token, ...token.cases.flatMap((it) => flatten(it.tokens))] : token,
    );
  return flatten(parse(message, { strictPluralKeys: false }));
}

/** The TypeScript type of each parameter of a message. */
export function parametersOf(message: string): Map<string, string> {
  const types = new Map<string, string>();
  for (const token of tokensOf(message)) {
    if (token.type === 'content' || token.type === 'octothorpe') continue;
    const type = token.type === 'argument' ? 'Text' : token.type === 'select' ? 'string' : 'number';
    if (type !== 'Text' || !types.has(token.arg)) types.set(token.arg, type);
  }
  return types;
}

/** The message with the source of some tokens replaced. */
function rewrite(message: string, replace: (token: Token, source: string) => string | undefined): string {
  return tokensOf(message).reduceRight((text, token) => {
    const { offset, text: start } = token.ctx;
    const end = token.type === 'argument' ? message.indexOf('}', offset) + 1 : offset + start.length;
    const replacement = replace(token, message.slice(offset, end));
    return replacement === undefined ? text : text.slice(0, offset) + replacement + text.slice(end);
  }, message);
}

/** For a right-to-left language: each inserted text keeps its own direction and does not reorder the sentence. */
export const isolated = (message: string): string =>
  rewrite(message, ({ type }, source) => (type === 'argument' ? `\u2068${source}\u2069` : undefined));

const PLAIN = 'abcdefghijklmnopqrstuvwxyzABCDEFGHIJKLMNOPQRSTUVWXYZ';
const ACCENTED = 'áƀçďéƒğĥíĵķĺɱñóþǫŕšţúṽŵẋýžÁƁÇĎÉƑĞĤÍĴĶĹṀÑÓÞǪŔŠŢÚṼŴẊÝŽ';
const GROWTH = 0.4;

/** No letter of the message is ASCII any more, and each word is 40% longer. */
export const pseudo = (message: string): string =>
  rewrite(message, ({ type }, source) =>
    type === 'content'
      ? source
          .replace(/[a-z]+/gi, (word) => word + word.slice(-1).repeat(Math.round(word.length * GROWTH)))
          .replace(/[a-z]/gi, (letter) => ACCENTED.charAt(PLAIN.indexOf(letter)))
      : undefined,
  );
