import { phrase, type Phrase } from '@core/types/messages/phrase';

type Kind = 'announcement' | 'floor' | 'page' | 'poll' | 'room' | 'session' | 'speaker';

/** Names an unsaved form, as in `Changes to the room “Hall A”`. */
export const draftLabel = (kind: Kind, name: string): Phrase =>
  name.trim() ? phrase('drafts.changes', { kind, name: name.trim() }) : phrase('drafts.unfinished', { kind });
