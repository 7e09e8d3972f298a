/** Where a control is, in pixels, and what it says. */
export interface ControlLook {
  x: number;
  y: number;
  label: string;
}

/** A smaller shift leaves the control under a finger that was aimed at it. */
const STILL_WITHIN = 6;

/** A count in a label, as in "Upvote, 12 so far", does not change what the control does. */
const meaning = ({ label }: ControlLook): string => label.replace(/[\d\s]+/g, ' ');

/** No control of the row had this meaning before. */
export const isNew = (control: ControlLook, before: readonly ControlLook[]): boolean =>
  !before.some((old) => meaning(old) === meaning(control));

/** No control of the row had this meaning at this place before. */
export const hasMoved = (control: ControlLook, before: readonly ControlLook[]): boolean =>
  isNew(
    control,
    before.filter(({ x, y }) => Math.hypot(x - control.x, y - control.y) <= STILL_WITHIN),
  );
