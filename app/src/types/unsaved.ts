/** A page or sheet that asks before typed text is thrown away. */
export interface HoldsUnsavedChanges {
  hasUnsavedChanges(): boolean;
  /** The user chose to throw it away, so its draft goes too. */
  discardChanges?(): void;
}
