/** A person may speak before they finish their profile, and a reported message may outlive its author. */
export const authorName = (displayName: string | null): string =>
  displayName === null ? 'Deleted account' : displayName || 'Participant';
