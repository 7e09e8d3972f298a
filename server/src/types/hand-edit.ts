import type { Text } from '@core/types/messages/phrase';

/** A value that was set by hand, and the other value that an imported file has. */
export interface Disagreement {
  /** The session, speaker or person. */
  name: string;
  field: Text;
  byHand: Text;
  inFile: Text;
}

/** The API's `HandEdit`, before it is worded for the caller. */
export interface FoundEdit extends Disagreement {
  id: string;
  replaced: boolean;
}
