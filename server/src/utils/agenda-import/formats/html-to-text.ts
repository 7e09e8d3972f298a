import { Parser } from 'htmlparser2';
import { AGENDA_IMPORT_LIMITS } from '@core/types/limits/agenda-import';
import { badFile } from '@core/types/errors';
import { phrase } from '@core/types/messages/phrase';
import { singleSpaced } from '../../text/storable-text';

const words = (list: string): Set<string> => new Set(list.split(' '));
const PARAGRAPHS = words('p div h1 h2 h3 h4 h5 h6 blockquote pre table section article figure dl hr center');
const LINES = words('tr dt dd figcaption');
const HIDDEN = words('script style head title template iframe object svg noscript');
const INLINE = words(
  'a abbr b big body br cite code del em font html i img ins kbd li link mark meta ol q s small span strike strong sub sup tbody td tfoot th thead tt u ul wbr',
);

const isHtmlTag = (name: string): boolean =>
  PARAGRAPHS.has(name) ||
  LINES.has(name) ||
  INLINE.has(name) ||
  HIDDEN.has(name) ||
  /^[a-z]{1,2}:[a-z]+$/.test(name);

/** Plain text may hold `Vec<T>` or talk about `<script>`, so it takes a closing or line-breaking tag to be HTML. */
export function looksLikeHtml(text: string): boolean {
  for (const [, closed, other] of text.matchAll(/<\/([a-z][a-z\d]{0,9})>|<(br|p|li|hr|img)[\s/>]/gi))
    if (other || isHtmlTag(closed?.toLowerCase() ?? '')) return true;
  return false;
}

function linkText(label: string, href: string | undefined, baseUrl: string | undefined): string {
  const base = baseUrl && URL.canParse(baseUrl) ? baseUrl : undefined;
  const url = href && !href.startsWith('#') && URL.canParse(href, base) ? new URL(href, base) : undefined;
  if (!url || !/^https?:$/.test(url.protocol)) return label;
  const address = url.href.replaceAll('(', '%28').replaceAll(')', '%29');
  const name = singleSpaced(label).replaceAll('[', '(').replaceAll(']', ')').trim();
  const link = !name || name === href || name === url.href ? address : `[${name}](${address})`;
  return `${/^\s/.test(label) ? ' ' : ''}${link}${/\s$/.test(label) ? ' ' : ''}`;
}

/** HTML as paragraphs, list items and links. Text outside any block keeps its line breaks, as it is often Markdown. */
export function htmlToText(html: string, baseUrl?: string): string {
  const out: string[] = [];
  /** For each open list, its last number, or `null` for bullets. */
  const lists: (number | null)[] = [];
  const within = { block: 0, hidden: 0, pre: 0, item: 0 };
  let link: { from: number; href: string | undefined } | undefined;
  let afterBreak = false;
  let depth = 0;

  function count(name: string, step: number): void {
    if (HIDDEN.has(name)) within.hidden += step;
    if (name === 'pre') within.pre += step;
    if (name === 'li') within.item += step;
    if (PARAGRAPHS.has(name) || name === 'ul' || name === 'ol' || name === 'li') within.block += step;
  }

  function boundary(name: string): void {
    if (PARAGRAPHS.has(name)) out.push(within.item ? ' ' : '\n\n');
    else if ((name === 'ul' || name === 'ol') && !within.item) out.push('\n\n');
  }

  function itemMarker(): string {
    const number = lists.at(-1) ?? null;
    if (number === null) return '\n- ';
    lists[lists.length - 1] = number + 1;
    return `\n${number + 1}. `;
  }

  const parser: Parser = new Parser({
    onopentag(name, attributes, isImplied) {
      if (++depth > AGENDA_IMPORT_LIMITS.htmlNesting) throw badFile(phrase('agendaFile.descriptionTooDeep'));
      if (!isHtmlTag(name) && !within.hidden && !isImplied)
        out.push(html.slice(parser.startIndex, parser.endIndex + 1));
      boundary(name);
      count(name, 1);
      if (name === 'ul' || name === 'ol') lists.push(name === 'ol' ? 0 : null);
      else if (name === 'li') out.push(itemMarker());
      else if (name === 'br' || LINES.has(name)) out.push(within.item ? ' ' : '\n');
      else if (name === 'td' || name === 'th') out.push(' ');
      else if (name === 'a') link ??= { from: out.length, href: attributes['href']?.trim() };
      afterBreak = name === 'br';
    },
    ontext(text) {
      if (within.hidden) return;
      // Converted Markdown often leaves its lists as lines inside one paragraph.
      const flows = within.item || (within.block && !within.pre && !/\n ?(?:[-*•]|\d\d?\.) /.test(text));
      if (flows) out.push(singleSpaced(text));
      else out.push(afterBreak ? text.replace(/^ ?\n/, '') : text);
      afterBreak = false;
    },
    onclosetag(name) {
      depth--;
      count(name, -1);
      boundary(name);
      if (name === 'ul' || name === 'ol') lists.pop();
      if (name === 'a' && link) {
        out.push(linkText(out.splice(link.from).join(''), link.href, baseUrl));
        link = undefined;
      }
    },
  });
  parser.end(html);
  return out.join('');
}
