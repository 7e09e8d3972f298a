import type { Page } from '@playwright/test';

/** Parts that scroll sideways, or are cut off, by design. */
const MAY_BE_WIDER =
  '.chips, ion-segment, .table-wrap, .sr-only, app-stage, app-zoom-view *, app-day-grid, app-day-grid *, input, select';

/** The elements whose content is wider than they are. */
export const overflows = (page: Page) =>
  page.evaluate(
    (excused) =>
      [...document.querySelectorAll('body *')]
        .filter((element) => element.scrollWidth > element.clientWidth + 1 && element.clientWidth > 0)
        .filter((element) => {
          const { overflowX, textOverflow } = getComputedStyle(element);
          const frames = overflowX !== 'visible' || element.matches('.ion-page');
          return frames && textOverflow !== 'ellipsis' && !element.matches(excused);
        })
        .map(
          ({ localName, className, scrollWidth }) => `${localName}.${className} is ${scrollWidth} px wide`,
        ),
    MAY_BE_WIDER,
  );
