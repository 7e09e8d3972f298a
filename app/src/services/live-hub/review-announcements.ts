import { effect, inject } from '@angular/core';
import { countOf } from '@core/utils/text/count-of';
import { Announcer } from '../../lib/ui/announcer';

/** Tells a screen reader how much awaits review, whenever that grows. Call it in an injection context. */
export function announceReviews(waiting: () => number): void {
  const announcer = inject(Announcer);
  let before = 0;
  effect(() => {
    const now = waiting();
    if (now > before) announcer.say(`${countOf(now, 'item')} to review`);
    before = now;
  });
}
