import { decodeHTMLStrict } from 'entities';
import { singleSpaced, storable } from '../../text/storable-text';
import { htmlToText, looksLikeHtml } from './html-to-text';

/** Far beyond the longest description, so that cleaning a huge one costs no more than a long one. */
const LONGEST_SOURCE = 500_000;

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
    .slice(0, LONGEST_SOURCE)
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
