import { computed, inject, Injectable } from '@angular/core';
import type { Partner, BoothPin } from '@core/types/api/partners';
import { phrase } from '@core/types/messages/phrase';
import { Api } from '../../lib/net/api';
import { WriteQueue } from '../../lib/writes/write-queue';
import { Partners } from '../partners/partners.service';

/** The partners' booths as pins, with an organiser's unsent moves applied. */
@Injectable({ providedIn: 'root' })
export class Booths {
  private readonly api = inject(Api);
  private readonly partners = inject(Partners);
  private readonly moves = inject(WriteQueue).register<{ pin: BoothPin | null }>('booth-pin', {
    send: async (id, body) => {
      await this.api.call('PATCH /partners/:id', { params: { id }, body });
      await this.partners.source.reload();
    },
    refresh: () => this.partners.source.reload(),
  });

  readonly all = computed(() =>
    this.partners.all().flatMap((partner) => {
      const { pin } = this.moves.unsent().get(partner.id) ?? partner;
      return pin ? { ...partner, ...pin } : [];
    }),
  );

  move({ id, name }: Partner, pin: BoothPin | null): void {
    void this.moves.add(id, { pin }, phrase('venue.pinOf', { name }));
  }
}
