import type { Page } from '@playwright/test';
import { LANGUAGES } from '@core/types/messages/languages';

const LETTERS = [...'abcdefghijklmnopqrstuvwxyz'];
const CODES = LETTERS.flatMap((first) => LETTERS.map((second) => first + second));

/** The longest come first, so that "Japanese" is not read as "Japan". */
function namesOf(type: 'language' | 'region', codes: string[]) {
  const names = new Intl.DisplayNames('en', { type, fallback: 'none' });
  return codes.flatMap((code) => names.of(code) ?? []).sort((a, b) => b.length - a.length);
}

/** What `Intl` writes in English, the names of formats, and the languages' own names. */
const NEVER_TRANSLATED = new RegExp(
  `\\b(${[
    '(Mon|Tue|Wed|Thu|Fri|Sat|Sun|Jan|Feb|Mar|Apr|May|Jun|Jul|Aug|Sep|Oct|Nov|Dec)[a-z]*',
    'AM|PM|am|pm|mins?|hrs?|days?|and|or|UTC',
    ...Object.values(LANGUAGES).map(({ name }) => name),
    ...namesOf('language', CODES),
    ...namesOf(
      'region',
      CODES.map((code) => code.toUpperCase()),
    ),
  ].join('|')})\\b`,
  'g',
);

/** Runs in the page. Zones, languages and countries in a menu are named by `Intl`. */
function shownTexts() {
  const texts: string[] = [];
  for (const element of document.querySelectorAll('ion-app *:not(style, option)')) {
    if (!element.checkVisibility()) continue;
    for (const node of element.childNodes) if (node instanceof Text) texts.push(node.data);
    for (const name of ['aria-label', 'data-label', 'placeholder', 'title', 'alt'])
      texts.push(element.getAttribute(name) ?? '');
  }
  return texts;
}

/**
 * For a page in the pseudo-language, whose messages hold no ASCII letter. Gives the function that lists the
 * ASCII words on screen which the server did not send. Call it before the page loads.
 */
export function watchForUntranslated(page: Page) {
  let sent = '';
  const add = (text: unknown) =>
    (sent += String(text)
      .replace(/\\n|\s+/g, ' ')
      .toLowerCase());
  page.on('response', (response) => {
    if (response.headers()['content-type']?.includes('json')) void response.text().then(add, () => undefined);
  });
  page.on('websocket', (socket) => socket.on('framereceived', ({ payload }) => add(payload)));
  return async () => {
    const runs = (await page.evaluate(shownTexts)).flatMap(
      (text) => text.replace(NEVER_TRANSLATED, '·').match(/(?<!\p{L})[a-z]{3,}( [a-z]+)*(?!\p{L})/giu) ?? [],
    );
    return [...new Set(runs)]
      .filter((run) => !sent.includes(run.toLowerCase()))
      .map((run) => `untranslated: ${run}`);
  };
}
