import { effect, inject, untracked } from '@angular/core';
import { t } from '../../lib/i18n/wording';
import { Announcer } from '../../lib/ui/announcer';

/** Tells a screen reader how much awaits review, whenever that grows. Call it in an injection context. */
export function announceReviews(waiting: () => number): void {
  const announcer = inject(Announcer);
  let before = 0;
  effect(() => {
    const now = waiting();
    if (now > before) untracked(() => announcer.say(t('moderation.itemsToReview', { count: now })));
    before = now;
  });
}
