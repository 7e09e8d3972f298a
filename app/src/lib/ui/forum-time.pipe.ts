import { inject, Pipe, type PipeTransform } from '@angular/core';
import { CurrentForum } from '../data/current-forum';
import { t, wording } from '../i18n/wording';

/** A moment in the forum's zone: `09:30`, `Tue 4 May`, `Tue 4 May, 09:30`, or that with the zone's label. */
// Impure, so that it follows a change of zone or language.
@Pipe({ name: 'forumTime', pure: false })
export class ForumTimePipe implements PipeTransform {
  private readonly forum = inject(CurrentForum);

  transform(moment: string | number, style: 'time' | 'date' | 'moment' | 'zoned' = 'time'): string {
    const at = typeof moment === 'string' ? Date.parse(moment) : moment;
    if (style === 'time') return wording().time(at);
    if (style === 'date') return wording().day(at);
    if (style === 'moment') return wording().moment(at);
    return t('common.zoned', { moment: { moment: at }, zone: this.forum.zoneLabel() });
  }
}
