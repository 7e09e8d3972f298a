export interface Bar {
  label: string;
  value: number;
  /** Shown in place of the value. */
  figure?: string;
  /** A screen that the label opens. */
  path?: string;
}
