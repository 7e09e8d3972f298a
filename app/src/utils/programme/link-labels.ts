import type { LinkKind } from '@core/types/api/materials';
import type { PlainKey } from '@core/types/messages/phrase';

export const LINK_LABELS: Record<LinkKind, PlainKey> = {
  stream: 'materials.stream',
  recording: 'materials.recording',
  slides: 'materials.slides',
  paper: 'materials.paper',
  web: 'materials.web',
};

export const hostOf = (url: string): string => new URL(url).host.replace(/^www\./, '');

/** To one decimal, and never 0. */
export const inMegabytes = (bytes: number): number => Math.max(1, Math.round((bytes * 10) / 2 ** 20)) / 10;
