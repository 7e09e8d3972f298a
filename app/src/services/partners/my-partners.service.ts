import { computed, inject, Injectable } from '@angular/core';
import { SECOND } from '@core/types/limits/common';
import { auditTime } from 'rxjs';
import { savedResource } from '../../lib/data/personal-lists';
import { Socket } from '../../lib/net/socket';

/** A busy booth changes its list several times a second. */
const GATHER_CHANGES = SECOND / 4;

/** Who has the user's details, and for staff their leads. The saved copy is replaced whole, so a withdrawal leaves it too. */
@Injectable({ providedIn: 'root' })
export class MyPartners {
  readonly changes = inject(Socket).on('my-partners:changed').pipe(auditTime(GATHER_CHANGES));
  readonly source = savedResource('my-partners', { reloadOn: [this.changes] });

  readonly consents = computed(() => this.source.value()?.consents ?? []);
  readonly asking = computed(() => this.consents().filter(({ state }) => state === 'scanned'));
  readonly staffOf = computed(() => this.source.value()?.staffOf ?? []);
  readonly leads = computed(() => this.source.value()?.leads ?? []);
}
