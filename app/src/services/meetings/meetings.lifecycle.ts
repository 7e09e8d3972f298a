import { computed, inject, Injectable } from '@angular/core';
import type { MeetingNews } from '@core/types/api/meetings';
import { appLinks } from '@core/utils/access/app-links';
import { wallTime } from '@core/utils/time/forum-time';
import { Badges } from '../../lib/navigation/badges';
import { CurrentForum } from '../../lib/data/current-forum';
import { Navigation } from '../../lib/navigation/navigation';
import { Socket } from '../../lib/net/socket';
import { Dialogs } from '../../lib/ui/dialogs';
import type { Lifecycle } from '../../types/feature';
import type { Meeting } from '../../types/meeting';
import type { Reminder } from '../../types/reminder';
import { Reminders } from '../reminders/reminders.service';
import { Meetings } from './meetings.service';

const NEWS: Record<MeetingNews, string> = {
  requested: 'New meeting request',
  proposed: 'Another time was proposed for a meeting',
  accepted: 'Your meeting request was accepted',
  declined: 'Your meeting request was declined',
  unmoved: 'Your proposed time was declined. The meeting stands.',
  withdrawn: 'A proposed time was withdrawn',
  cancelled: 'A meeting was cancelled',
};

/** Keeps the tab's count and a reminder for each accepted meeting, and tells of news on other screens. */
@Injectable({ providedIn: 'root' })
export class MeetingsLifecycle implements Lifecycle {
  private readonly dialogs = inject(Dialogs);
  private readonly navigation = inject(Navigation);
  private readonly zone = inject(CurrentForum).zone;

  start(): void {
    const meetings = inject(Meetings);
    inject(Badges).add('more/meetings', meetings.waiting);
    inject(Reminders).register(
      'meetings',
      computed(() => meetings.source.value() && meetings.accepted().map((one) => this.toReminder(one))),
    );
    inject(Socket)
      .on('meetings:changed')
      .subscribe(({ news }) => {
        if (!news || this.navigation.url().endsWith('/meetings')) return;
        this.dialogs.toast(NEWS[news], {
          action: { label: 'View', run: () => this.navigation.open('meetings') },
        });
      });
  }

  private toReminder({ id, start, name, meetingPoint }: Meeting): Reminder {
    return {
      key: `meeting:${id}`,
      start,
      title: `Meeting with ${name}`,
      body: `Starts at ${wallTime(start, this.zone()).time} at ${meetingPoint}`,
      path: appLinks.meetings(),
    };
  }
}
