import type { LinkKind, SessionLink } from '@core/types/api/materials';
import { LINK_KINDS, MATERIAL_LIMITS } from '@core/types/limits/materials';
import { foldText } from '@core/utils/text/fold-text';
import { webAddress } from '@core/utils/text/web-address';
import type { RawLink } from '../../../types/programme-file';
import { oneLine, shortened } from '../../text/storable-text';

/** Whole titles and their first words only: "Stream processing" and "Paper trail" are ordinary links. */
const TITLES: [LinkKind, RegExp][] = [
  ['stream', /^(live ?(stream|video)|watch live)\b|^stream$/],
  ['recording', /^(video|audio) recording\b|^(recording|aufzeichnung|enregistrement|grabacion)( ?\(|$)/],
  ['slides', /\b(slides|slide ?deck|folien|diapositives|diapositivas)\b|^presentation$/],
  ['paper', /^(paper|preprint)( ?[(:]|$)/],
];

function kindOf(word: string, title: string): LinkKind {
  const named = LINK_KINDS.find((kind) => kind === word.trim().toLowerCase());
  if (named && named !== 'web') return named;
  return TITLES.find(([, pattern]) => pattern.test(foldText(title)))?.[0] ?? 'web';
}

/** A web address from a file. One that starts with `/` is on the file's own site, and `www.` needs no scheme. */
export function addressIn(raw: string, baseUrl: string | undefined): string | undefined {
  const text = oneLine(raw).replace(/^www\./i, 'https://$&');
  const url = webAddress(text, text.startsWith('/') ? baseUrl : undefined);
  return url && url.length <= MATERIAL_LIMITS.url ? url : undefined;
}

/** An entry's links, each address once, and how many others had to be left out. */
export function entryLinks(
  raw: RawLink[],
  baseUrl: string | undefined,
): { links: SessionLink[]; dropped: number } {
  const links = new Map<string, SessionLink>();
  let dropped = 0;
  for (const link of raw) {
    const url = addressIn(link.url, baseUrl);
    if (!link.url.trim() || links.has(url ?? '')) continue;
    const title = shortened(oneLine(link.title ?? ''), MATERIAL_LIMITS.linkTitle);
    if (!url || links.size >= MATERIAL_LIMITS.linksPerSession) dropped++;
    else links.set(url, { kind: kindOf(link.kind ?? '', title), title, url });
  }
  return { links: [...links.values()], dropped };
}
