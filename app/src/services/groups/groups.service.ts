import { computed, inject, Injectable } from '@angular/core';
import type { Group } from '@core/types/api/groups';
import { loader } from '../../lib/data/resource';
import { t, wording } from '../../lib/i18n/wording';
import { Api } from '../../lib/net/api';
import { Credentials } from '../../lib/net/credentials';

/** Every group, for organisers' screens. For anyone else there are none. */
@Injectable({ providedIn: 'root' })
export class Groups {
  private readonly api = inject(Api);
  private readonly credentials = inject(Credentials);

  readonly source = loader<Group[]>(
    async () => (this.credentials.isOrganiser() ? this.api.call('GET /groups', { query: {} }) : []),
    { keepPrevious: true },
  );
  readonly all = computed(() =>
    [...(this.source.value() ?? [])].sort((a, b) => wording().compare(a.name, b.name)),
  );
  readonly byId = computed(() => new Map(this.all().map((group) => [group.id, group])));

  /** For a screen that opens: another organiser or an import may have changed the groups. */
  refresh(): void {
    if (!this.source.busy()) void this.source.reload();
  }

  /** An audience in words, for a form that shows two versions of it. */
  describe(ids: readonly string[]): string {
    return ids.length > 0 ? this.namesOf(ids).join(', ') : t('groupsManage.noGroup');
  }

  namesOf(ids: readonly string[] = []): string[] {
    return this.all().flatMap(({ id, name }) => (ids.includes(id) ? name : []));
  }
}
