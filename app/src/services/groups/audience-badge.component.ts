import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import { t } from '../../lib/i18n/wording';
import { Groups } from './groups.service';

/** Marks something that is not for everyone. Only organisers are told for which groups. */
@Component({
  selector: 'app-audience-badge',
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `<span class="badge cue">{{ text() }}</span>`,
  styles: `
    :host {
      display: contents;
    }
    .badge {
      max-inline-size: 100%;
      white-space: normal;
      overflow-wrap: anywhere;
    }
  `,
})
export class AudienceBadgeComponent {
  readonly groupIds = input.required<readonly string[] | undefined>();

  private readonly groups = inject(Groups);
  protected readonly text = computed(() => {
    const names = this.groups.namesOf(this.groupIds());
    return names.length > 0 ? t('groups.onlyFor', { names: { all: names } }) : t('groups.restricted');
  });
}
