import { computed, inject, Injectable } from '@angular/core';
import { SESSION_TYPES } from '@core/types/limits/agenda';
import { loader } from '../../lib/data/resource';
import { t } from '../../lib/i18n/wording';
import { Api } from '../../lib/net/api';
import { TYPE_LABELS } from '../../utils/programme/session-labels';
import { typeChoice } from '../../utils/programme/type-choice';

/** The organisers' own session types. Each screen provides it, so that the list is fresh when the screen opens. */
@Injectable()
export class OwnTypes {
  private readonly api = inject(Api);

  readonly source = loader(() => this.api.call('GET /session-types'));

  /** The five plain types, and then the own ones. */
  readonly options = computed(() => [
    ...SESSION_TYPES.map((type) => ({ value: type as string, label: t(TYPE_LABELS[type]) })),
    ...(this.source.value() ?? []).map(({ id, name, basedOn }) => ({
      value: typeChoice({ type: basedOn, ownTypeId: id }),
      label: name,
    })),
  ]);

  labelOf(choice: string): string {
    return this.options().find(({ value }) => value === choice)?.label ?? '';
  }
}
