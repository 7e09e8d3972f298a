import { computed, effect, inject, Injectable } from '@angular/core';
import { appLinks } from '@core/utils/access/app-links';
import { t } from '../../lib/i18n/wording';
import { ImageCache } from '../../lib/storage/image-cache';
import { Navigation } from '../../lib/navigation/navigation';
import { Notifications } from '../../lib/device/notifications';
import type { Session } from '../../types/agenda';
import type { Lifecycle } from '../../types/feature';
import type { Reminder } from '../../types/reminder';
import { Agenda } from './agenda.service';
import { Bookmarks } from './bookmarks.service';
import { MySeats } from './my-seats.service';
import { DescriptionSearch } from './description-search.service';
import { Reminders } from '../reminders/reminders.service';

/** With more portraits than this, a device saves only those of its bookmarked sessions. */
const PHOTOS_KEPT = 200;

/** Saves the whole programme for offline use, and keeps a reminder for each bookmark and seat. */
@Injectable({ providedIn: 'root' })
export class AgendaLifecycle implements Lifecycle {
  start(): Promise<void> {
    const agenda = inject(Agenda);
    const bookmarks = inject(Bookmarks);
    const seats = inject(MySeats);
    const navigation = inject(Navigation);
    agenda.descriptions();
    inject(DescriptionSearch).prepare();
    agenda.bios();
    const images = inject(ImageCache);
    effect(() => {
      const pictured = agenda.speakerSource.rows().filter(({ photoUrl }) => photoUrl);
      const kept =
        pictured.length <= PHOTOS_KEPT
          ? pictured
          : bookmarks.sessions().flatMap((session) => agenda.speakersOf(session));
      const photos = kept.map(({ photoUrl }) => photoUrl);
      if (agenda.speakerSource.state() === 'ready') void images.keep('speakers', photos);
    });

    const toReminder = ({ id, start, title, roomId }: Session): Reminder => {
      const room = agenda.room(roomId);
      const time = { time: start };
      const body = room
        ? t('programme.reminderInRoom', { time, room: room.name })
        : t('programme.reminder', { time });
      return { key: id, start, title, body, path: appLinks.session(id) };
    };
    inject(Reminders).register(
      'sessions',
      computed(() =>
        agenda.ready() && bookmarks.source.state() !== 'loading' && seats.source.state() !== 'loading'
          ? [...new Set([...bookmarks.sessions(), ...seats.sessions()])]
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
