import { inject, Pipe, type PipeTransform } from '@angular/core';
import { dateLabel, momentLabel, wallTime } from '@core/utils/time/forum-time';
import { CurrentForum } from '../data/current-forum';

/** A moment in the forum's zone: `09:30`, `Tue 4 May`, `Tue 4 May, 09:30`, or that with the zone's label. */
// Impure, so that it follows a change of zone.
@Pipe({ name: 'forumTime', pure: false })
export class ForumTimePipe implements PipeTransform {
  private readonly forum = inject(CurrentForum);

  transform(moment: string | number, style: 'time' | 'date' | 'moment' | 'zoned' = 'time'): string {
    const at = typeof moment === 'string' ? Date.parse(moment) : moment;
    const zone = this.forum.zone();
    if (style === 'time') return wallTime(at, zone).time;
    if (style === 'date') return dateLabel(wallTime(at, zone).date);
    return style === 'moment' ? momentLabel(at, zone) : `${momentLabel(at, zone)} ${this.forum.zoneLabel()}`;
  }
}
