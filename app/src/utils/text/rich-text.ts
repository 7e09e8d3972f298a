import type { TextBlock, TextSpan } from '../../types/rich-text';

const ITEM = /^\s*(?:[-*•]|(\d{1,4}[.)]))\s+(?=\S)/;
// Every repetition is bounded or consumes its match, so that hostile text costs linear time.
const LINK =
  /\[([^[\]\n]{1,500})\]\(((?:https?:\/\/|mailto:)(?:[^\s()]|\([^\s()]{0,200}\)){1,2000})\)|(?:https?:\/\/|\bwww\.(?=\w))[^\s<>"]+/gi;

/** A bare address without the punctuation of the sentence around it. */
function bareAddress(text: string): string {
  const closes = text.includes('(') ? ".,;:!?'’”]" : ".,;:!?'’”])";
  let end = text.length;
  while (closes.includes(text.charAt(end - 1))) end--;
  return text.slice(0, end);
}

function spansOf(text: string): TextSpan[] {
  const spans: TextSpan[] = [];
  let from = 0;
  for (const { 0: whole, 1: label, 2: target, index } of text.matchAll(LINK)) {
    const address = target ?? bareAddress(whole);
    const href = address.replace(/^www\./i, 'https://$&');
    spans.push({ text: text.slice(from, index) }, { text: label ?? address, href });
    from = index + (target ? whole : address).length;
  }
  return [...spans, { text: text.slice(from) }].filter((span) => span.text);
}

/** Reads the stored subset of Markdown: paragraphs, lists and links. Everything else stays text. */
export function parseRichText(text: string): TextBlock[] {
  const blocks: (Omit<TextBlock, 'items'> & { lines: string[] })[] = [];
  let afterBlank = true;
  for (const line of text.split(/\r?\n/)) {
    if (!line.trim()) {
      afterBlank = true;
      continue;
    }
    const [marker = '', number] = ITEM.exec(line) ?? [];
    const kind = marker ? (number ? 'numbers' : 'bullets') : 'paragraph';
    const last = blocks.at(-1);
    const content = line.slice(marker.length).trim();
    if (last?.kind === kind && !(afterBlank && kind === 'paragraph')) last.lines.push(content);
    else blocks.push({ kind, ...(number && { markers: [] }), lines: [content] });
    if (number) blocks.at(-1)?.markers?.push(number);
    afterBlank = false;
  }
  return blocks.map(({ lines, ...block }) => ({
    ...block,
    items: (block.kind === 'paragraph' ? [lines.join('\n')] : lines).map(spansOf),
  }));
}

const EXCERPT_LENGTH = 240;

/** The start of a text as one line for a list: links by their labels, and a dot between unfinished lines. */
export function excerptOf(text: string): string {
  return parseRichText(text)
    .flatMap(({ items, markers }) =>
      items.map((spans, index) =>
        `${markers?.[index] ?? ''} ${spans.map((span) => span.text).join('')}`.trim(),
      ),
    )
    .join('\n')
    .slice(0, EXCERPT_LENGTH)
    .replace(/([.,:;!?])\n/g, '$1 ')
    .replaceAll('\n', ' · ');
}
