import { STAND_IN_NAMES } from '@core/types/stand-in-names';
/** A person may speak before they finish their profile, and a reported message may outlive its author. */
export const authorName = (displayName: string | null): string =>
  displayName === null ? STAND_IN_NAMES.deleted : displayName || STAND_IN_NAMES.author;
