/** A page or sheet that asks before typed text is thrown away. */
export interface HoldsUnsavedChanges {
  hasUnsavedChanges(): boolean;
}
