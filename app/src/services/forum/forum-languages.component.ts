import { ChangeDetectionStrategy, Component, computed, model } from '@angular/core';
import { LANGUAGES } from '@core/types/messages/languages';
import { matchLocale } from '@core/utils/i18n/own-texts';
import { OnOffDirective } from '../../lib/ui/choice.directives';
import { FieldComponent } from '../../lib/forms/field.component';
import { languageName } from '../../lib/i18n/language-name';
import { TPipe } from '../../lib/i18n/t.pipe';
import { wording } from '../../lib/i18n/wording';

const OFFERED = Object.keys(LANGUAGES);
/** A forum can be written in a language that the app does not speak. The API takes any other. */
const ALSO_FIRST = 'cs da el fi he hi hu id it ja ko nb nl pl pt ro ru sv sw th tr uk vi'.split(' ');

/** Picks the language in which the forum's texts are written, and those into which they are translated. */
@Component({
  selector: 'app-forum-languages',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [FieldComponent, OnOffDirective, TPipe],
  host: { class: 'stack' },
  template: `
    <app-field [label]="'translations.first' | t" [hint]="'translations.firstHint' | t">
      <select #select (change)="setFirst(select.value)">
        @for (locale of firsts(); track locale) {
          <option [value]="locale" [selected]="locale === locales()[0]">{{ nameOf(locale) }}</option>
        }
      </select>
    </app-field>
    <div role="group" aria-labelledby="other-languages">
      <p id="other-languages" class="label">{{ 'translations.others' | t }}</p>
      <div class="others">
        @for (locale of others(); track locale) {
          <ion-checkbox
            labelPlacement="end"
            justify="start"
            [checked]="locales().includes(locale)"
            (ionChange)="setOther(locale, $event.detail.checked)"
            >{{ nameOf(locale) }}</ion-checkbox
          >
        }
      </div>
      <p class="meta">{{ 'translations.othersHint' | t }}</p>
    </div>
  `,
  styles: `
    .others {
      display: grid;
      grid-template-columns: repeat(auto-fill, minmax(min(9rem, 100%), 1fr));
    }
    ion-checkbox {
      min-height: 44px;
    }
  `,
})
export class ForumLanguagesComponent {
  readonly locales = model.required<string[]>();

  protected readonly nameOf = languageName;
  protected readonly firsts = computed(() => this.withChosen([...OFFERED, ...ALSO_FIRST]));
  protected readonly others = computed(() =>
    this.withChosen(OFFERED).filter((locale) => locale !== this.locales()[0]),
  );

  protected setFirst(first: string): void {
    this.locales.update(([, ...others]) => [first, ...others.filter((locale) => locale !== first)]);
  }

  protected setOther(other: string, chosen: boolean): void {
    this.locales.update((locales) => [
      ...locales.filter((locale) => locale !== other),
      ...(chosen ? [other] : []),
    ]);
  }

  private withChosen(locales: string[]): string[] {
    return [...this.locales(), ...locales.filter((locale) => !matchLocale(this.locales(), locale))].sort(
      (a, b) => wording().compare(languageName(a), languageName(b)),
    );
  }
}
