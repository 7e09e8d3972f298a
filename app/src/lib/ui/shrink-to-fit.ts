const STEP = 0.92;
const MOST_STEPS = 24;
/** Past this step a word that is still too wide is broken rather than made smaller. */
const WHOLE_WORD_STEPS = 9;

const overflows = ({ scrollWidth, clientWidth, scrollHeight, clientHeight }: HTMLElement): boolean =>
  scrollWidth > clientWidth || scrollHeight > clientHeight + 1;

/**
 * Lowers `--fit` on each box until its text fits. The box has a fixed size, and multiplies its font size by
 * `var(--fit, 1)`. All are measured before any is changed, so hundreds cost only a few layouts.
 */
export function shrinkToFit(boxes: HTMLElement[]): void {
  for (const { style } of boxes) {
    style.removeProperty('--fit');
    style.overflowWrap = 'normal';
  }
  let tight = boxes;
  for (let step = 1; step <= MOST_STEPS && tight.length > 0; step++) {
    tight = tight.filter(overflows);
    for (const { style } of tight) {
      style.setProperty('--fit', String(STEP ** step));
      if (step === WHOLE_WORD_STEPS) style.overflowWrap = 'anywhere';
    }
  }
}
