import type { LinkedSource, SourceKind, SourceRun } from '@core/types/api/sources';
import type { PlainKey } from '@core/types/messages/phrase';

interface Badge {
  label: PlainKey;
  tone: string;
}

export const KIND_LABELS: Record<SourceKind, Record<'name' | 'addressHint' | 'tokenHint', PlainKey>> = {
  programme: {
    name: 'sources.programme',
    addressHint: 'sources.programmeHint',
    tokenHint: 'sources.programmeToken',
  },
  pretix: { name: 'sources.pretix', addressHint: 'sources.pretixHint', tokenHint: 'sources.pretixToken' },
  eventbrite: {
    name: 'sources.eventbrite',
    addressHint: 'sources.eventbriteHint',
    tokenHint: 'sources.eventbriteToken',
  },
};

export const STATE_BADGES: Record<LinkedSource['state'], Badge> = {
  new: { label: 'sources.unchecked', tone: '' },
  current: { label: 'sources.current', tone: 'go' },
  review: { label: 'sources.waiting', tone: 'cue' },
  failing: { label: 'sources.failed', tone: 'danger' },
  paused: { label: 'sources.paused', tone: '' },
};

export const RUN_BADGES: Record<SourceRun['outcome'], Badge> = {
  applied: { label: 'sources.applied', tone: 'go' },
  review: { label: 'sources.held', tone: 'cue' },
  failed: STATE_BADGES.failing,
};
