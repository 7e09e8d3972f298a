import type { Partner } from '@core/types/api/partners';

type Links = Partner['links'];

export const linksToLines = (links: Links): string =>
  links.map(({ title, url }) => `${title} ${url}`.trim()).join('\n');

/** On each line, the last word is the address and the words before it are the title. */
export const linesToLinks = (lines: string): Links =>
  lines.split('\n').flatMap((line) => {
    const [, title = '', url] = /^(.*\s)?(\S+)$/.exec(line.trim()) ?? [];
    return url ? { title: title.trim(), url } : [];
  });
