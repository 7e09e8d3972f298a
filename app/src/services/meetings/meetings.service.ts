import { computed, inject, Injectable } from '@angular/core';
import type { Meeting as MeetingAnswer } from '@core/types/api/meetings';
import { wording } from '../../lib/i18n/wording';
import { Api } from '../../lib/net/api';
import { Clock } from '../../lib/net/clock';
import { Credentials } from '../../lib/net/credentials';
import { savedResource } from '../../lib/data/personal-lists';
import { Socket } from '../../lib/net/socket';
import { groupMeetings, readMeetings } from '../../utils/meetings/meeting-groups';

/** The user's meetings and requests, saved on the device. */
@Injectable({ providedIn: 'root' })
export class Meetings {
  private readonly api = inject(Api);
  private readonly user = inject(Credentials).user;
  private readonly time = inject(Clock).time;

  /** For `<app-load-state [source]>`. */
  readonly source = savedResource('meetings', {
    reloadOn: [inject(Socket).on('meetings:changed')],
  });

  readonly all = computed(() => readMeetings(this.source.value() ?? [], this.user()?.id, wording()));
  readonly accepted = computed(() => this.all().filter(({ state }) => state === 'accepted'));
  readonly groups = computed(() => groupMeetings(this.all(), this.time()));

  /** Requests to answer, and answers and cancellations that the user has not seen and that still matter. */
  readonly waiting = computed(
    () =>
      this.groups().incoming.length +
      this.all().filter(({ unseen, state, end }) => unseen && state !== 'pending' && end > this.time())
        .length,
  );

  /** Shows the server's response at once, then reloads the list, since the write may have changed other meetings. */
  apply(changed: MeetingAnswer): void {
    this.source.update((all) => [...all.filter(({ id }) => id !== changed.id), changed]);
    void this.source.reload();
  }

  /** A failure is harmless: the next visit marks them again. */
  async markSeen(upTo: string): Promise<void> {
    await this.api.call('POST /meetings/seen', { body: { upTo } }).then(
      () => this.source.reload(),
      () => undefined,
    );
  }
}
