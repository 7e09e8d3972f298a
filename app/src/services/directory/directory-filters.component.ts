import { ChangeDetectionStrategy, Component, computed, inject } from '@angular/core';
import { countryName } from '../../lib/i18n/country-name';
import { languageName } from '../../lib/i18n/language-name';
import { t } from '../../lib/i18n/wording';
import { Directory } from './directory.service';
import { namedOptions } from '../../lib/i18n/named-options';

/** Narrows the directory by interest, language and country. It offers only what somebody there shows. */
@Component({
  selector: 'app-directory-filters',
  host: { class: 'chips' },
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [],
  template: `
    @for (facet of facets(); track facet.key) {
      @let chosen = directory.narrowed()[facet.key];
      <select
        #select
        class="chip"
        [class.on]="chosen"
        [attr.aria-label]="facet.label"
        (change)="choose(facet.key, select.value)"
      >
        <option value="">{{ facet.label }}</option>
        @for (option of facet.options; track option.value) {
          <option [value]="option.value" [selected]="option.value === chosen">{{ option.name }}</option>
        }
      </select>
    }
  `,
  styles: `
    :host {
      flex-wrap: wrap;
      padding-bottom: 0;
    }
    select {
      flex: 1 1 6.5rem;
      inline-size: 6.5rem;
      text-overflow: ellipsis;
    }
  `,
})
export class DirectoryFiltersComponent {
  protected readonly directory = inject(Directory);

  protected readonly facets = computed(() => {
    const { interests = [], languages = [], countries = [] } = this.directory.facets.value() ?? {};
    return [
      {
        key: 'interest' as const,
        label: t('profile.interest'),
        options: interests.map((name) => ({ value: name, name })),
      },
      {
        key: 'language' as const,
        label: t('profile.language'),
        options: namedOptions(languages, (code) => languageName(code)),
      },
      {
        key: 'country' as const,
        label: t('profile.country'),
        options: namedOptions(countries, (code) => countryName(code)),
      },
    ].filter(({ options }) => options.length > 0);
  });

  protected choose(key: string, value: string): void {
    this.directory.narrowed.update((before) => ({ ...before, [key]: value || undefined }));
  }
}
