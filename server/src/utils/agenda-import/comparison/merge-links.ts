import { isDeepStrictEqual } from 'node:util';
import type { SessionLink } from '@core/types/api/materials';
import { MATERIAL_LIMITS } from '@core/types/limits/materials';

const byAddress = (links: SessionLink[]): Map<string, SessionLink> =>
  new Map(links.map((link) => [link.url, link]));

/**
 * Three-way, link by link. One that was added, changed or removed by hand stays so, and the others follow the
 * file. `base` is what the file had at the last import.
 */
export function mergeLinks(
  current: SessionLink[],
  base: SessionLink[] = [],
  inFile: SessionLink[] = [],
): SessionLink[] {
  const [ours, was, theirs] = [byAddress(current), byAddress(base), byAddress(inFile)];
  const kept = current.flatMap((link) =>
    isDeepStrictEqual(link, was.get(link.url)) ? (theirs.get(link.url) ?? []) : link,
  );
  const added = inFile.filter(({ url }) => !was.has(url) && !ours.has(url));
  return [...kept, ...added].slice(0, MATERIAL_LIMITS.linksPerSession);
}
