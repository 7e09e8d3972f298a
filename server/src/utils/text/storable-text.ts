/** Each run of white space as one space. Lone spaces are most of the runs, and are not matched. */
export const singleSpaced = (text: string): string => text.replace(/\s{2,}|[^\S ]/g, ' ');

/** Without control characters and broken surrogates, which PostgreSQL refuses, and with one kind of line break. */
export const storable = (text: string): string =>
  text
    .toWellFormed()
    .normalize()
    .replace(/\r\n?|[\v\u0085\u2028\u2029]/g, '\n')
    .replace(/[^\P{Cc}\n\t]|[\u200b\ufeff]/gu, '');

/** Far beyond what is kept of any line, so that cleaning a huge one costs no more than a long one. */
const LONGEST_SOURCE = 5000;

export const oneLine = (text: string): string =>
  singleSpaced(storable(text.trimStart().slice(0, LONGEST_SOURCE))).trim();

/** At most `max` UTF-16 units, ending in an ellipsis where something was left out. */
export const shortened = (text: string, max: number): string =>
  text.length <= max
    ? text
    : `${text
        .slice(0, max - 1)
        .replace(/[\ud800-\udbff]$/, '')
        .trimEnd()}…`;
