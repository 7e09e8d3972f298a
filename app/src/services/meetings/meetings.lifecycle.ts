import { computed, inject, Injectable } from '@angular/core';
import type { MeetingNews } from '@core/types/api/meetings';
import { appLinks } from '@core/utils/access/app-links';
import type { PlainKey } from '@core/types/messages/phrase';
import { placeOf } from '@core/utils/time/meeting-place';
import { t } from '../../lib/i18n/wording';
import { Badges } from '../../lib/navigation/badges';
import { Navigation } from '../../lib/navigation/navigation';
import { Socket } from '../../lib/net/socket';
import { Dialogs } from '../../lib/ui/dialogs';
import type { Lifecycle } from '../../types/feature';
import type { Meeting } from '../../types/meeting';
import type { Reminder } from '../../types/reminder';
import { Reminders } from '../reminders/reminders.service';
import { Meetings } from './meetings.service';

const NEWS: Record<MeetingNews, PlainKey> = {
  requested: 'myMeetings.newsRequested',
  proposed: 'myMeetings.newsProposed',
  accepted: 'myMeetings.newsAccepted',
  declined: 'myMeetings.newsDeclined',
  unmoved: 'myMeetings.newsUnmoved',
  withdrawn: 'myMeetings.newsWithdrawn',
  cancelled: 'myMeetings.newsCancelled',
  reseated: 'tables.news',
};

/** Keeps the tab's count and a reminder for each accepted meeting, and shows a toast for changes on other screens. */
@Injectable({ providedIn: 'root' })
export class MeetingsLifecycle implements Lifecycle {
  private readonly dialogs = inject(Dialogs);
  private readonly navigation = inject(Navigation);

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
        this.dialogs.toast(t(NEWS[news]), {
          action: { label: t('people.view'), run: () => this.navigation.open('meetings') },
        });
      });
  }

  private toReminder(meeting: Meeting): Reminder {
    const { id, start, name } = meeting;
    return {
      key: `meeting:${id}`,
      start,
      title: t('myDay.meetingWith', { name }),
      body: t('myMeetings.reminder', { time: { time: start }, place: placeOf(meeting) }),
      path: appLinks.meetings(),
    };
  }
}
