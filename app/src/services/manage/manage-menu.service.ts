import { computed, inject, Injectable } from '@angular/core';
import { Credentials } from '../../lib/net/credentials';
import { FEATURES } from '../../lib/startup/features';
import { MANAGE_GROUPS } from '../../types/feature';
import { menuGroups } from '../../utils/navigation/menu-groups';

@Injectable({ providedIn: 'root' })
export class ManageMenu {
  private readonly isOrganiser = inject(Credentials).isOrganiser;
  private readonly entries = inject(FEATURES).flatMap((feature) => feature.manage ?? []);

  readonly groups = computed(() =>
    menuGroups(
      MANAGE_GROUPS,
      this.entries.filter((entry) => entry.desk || this.isOrganiser()),
    ),
  );
}
