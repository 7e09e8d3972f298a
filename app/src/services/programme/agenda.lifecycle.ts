import { computed, effect, inject, Injectable } from '@angular/core';
import { appLinks } from '@core/utils/access/app-links';
import { wallTime } from '@core/utils/time/forum-time';
import { CurrentForum } from '../../lib/data/current-forum';
import { ImageCache } from '../../lib/storage/image-cache';
import { Navigation } from '../../lib/navigation/navigation';
import { Notifications } from '../../lib/device/notifications';
import type { Session } from '../../types/agenda';
import type { Lifecycle } from '../../types/feature';
import type { Reminder } from '../../types/reminder';
import { Agenda } from './agenda.service';
import { Bookmarks } from './bookmarks.service';
import { Reminders } from '../reminders/reminders.service';

/** Saves the whole programme for offline use, and keeps a reminder for each bookmark. */
@Injectable({ providedIn: 'root' })
export class AgendaLifecycle implements Lifecycle {
  start(): Promise<void> {
    const agenda = inject(Agenda);
    const bookmarks = inject(Bookmarks);
    const navigation = inject(Navigation);
    const { zone } = inject(CurrentForum);
    agenda.descriptions();
    agenda.bios();
    const images = inject(ImageCache);
    effect(() => {
      const photos = agenda.speakerSource.rows().map(({ photoUrl }) => photoUrl);
      if (agenda.speakerSource.state() === 'ready') void images.keep('speakers', photos);
    });

    const toReminder = ({ id, start, title, roomId }: Session): Reminder => {
      const room = agenda.room(roomId);
      const body = `Starts at ${wallTime(start, zone()).time}${room ? ` in ${room.name}` : ''}`;
      return { key: id, start, title, body, path: appLinks.session(id) };
    };
    inject(Reminders).register(
      'sessions',
      computed(() =>
        agenda.ready() && bookmarks.source.state() !== 'loading'
          ? bookmarks
              .sessions()
              .filter(({ cancelled }) => !cancelled)
              .map(toReminder)
          : undefined,
      ),
    );
    return inject(Notifications).onTap((path) => void navigation.open(path));
  }

  afterSignOut(): Promise<void> {
    return inject(Reminders).stop();
  }
}
