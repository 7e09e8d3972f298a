import { decodeHTMLStrict } from 'entities';
import { htmlToText, looksLikeHtml } from './html-to-text';
import { singleSpaced } from './single-spaced';

/** Without control characters and broken surrogates, which PostgreSQL refuses, and with one kind of line break. */
const storable = (text: string): string =>
  text
    .toWellFormed()
    .normalize()
    .replace(/\r\n?|[\v\u0085\u2028\u2029]/g, '\n')
    .replace(/[^\P{Cc}\n\t]|[\u200b\ufeff]/gu, '');

/** Far beyond what is kept of any field, so that cleaning a huge one costs no more than a long one. */
const LONGEST_SOURCE = { line: 5000, text: 500_000 };

export const oneLine = (text: string): string =>
  singleSpaced(storable(text.trimStart().slice(0, LONGEST_SOURCE.line))).trim();

/** At most `max` UTF-16 units, ending in an ellipsis where something was left out. */
export const shortened = (text: string, max: number): string =>
  text.length <= max
    ? text
    : `${text
        .slice(0, max - 1)
        .replace(/[\ud800-\udbff]$/, '')
        .trimEnd()}…`;

/** Markdown that the app does not draw becomes the nearest thing that it does. */
const simplifyLine = (line: string): string =>
  singleSpaced(line)
    .trim()
    .replace(/^([-*_=])(?: ?\1){2,}$|^-$/, '')
    .replace(/^#{1,6} /, '')
    .replace(/^[*+•·] /, '- ')
    .replace(/^(\d{1,3})\) /, '$1. ')
    .replace(/(?<![\w*])\*\*([^\s*][^*]{0,500})\*\*(?![\w*])/g, '$1')
    .replace(/!(\[[^[\]]{1,200}\]\(http)/g, '$1');

/** Plain text, Markdown or HTML as the app's own text: paragraphs, `- ` and `1. ` items, and links. */
export function richText(source: string, baseUrl?: string): string {
  const text = source
    .slice(0, LONGEST_SOURCE.text)
    .replace(/\r\n?/g, '\n')
    .replace(/<(https?:\/\/[^\s<>]{1,2000})>/g, '$1');
  const plain = looksLikeHtml(text) ? htmlToText(text, baseUrl) : decodeHTMLStrict(text);
  return storable(plain)
    .split('\n')
    .map(simplifyLine)
    .join('\n')
    .replace(/\n{3,}/g, '\n\n')
    .trim();
}
