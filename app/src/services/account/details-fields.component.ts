import { ChangeDetectionStrategy, Component, computed, inject, input, model } from '@angular/core';
import { ReactiveFormsModule, type FormControl } from '@angular/forms';
import { PROFILE_LIMITS } from '@core/types/limits/profiles';
import { COUNTRIES, SPOKEN_LANGUAGES } from '@core/types/profile-codes';
import { distinctInterests, interestKey } from '@core/utils/text/interests';
import { close } from 'ionicons/icons';
import { CurrentForum } from '../../lib/data/current-forum';
import { FieldComponent } from '../../lib/forms/field.component';
import { countryName } from '../../lib/i18n/country-name';
import { languageName } from '../../lib/i18n/language-name';
import { TPipe } from '../../lib/i18n/t.pipe';
import { IconComponent } from '../../lib/ui/icon.component';
import { RowDirective } from '../../lib/ui/row.directive';
import { namedOptions } from '../../lib/i18n/named-options';

/** The profile form's country, languages, link and interests. */
@Component({
  selector: 'app-details-fields',
  host: { class: 'stack' },
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [FieldComponent, IconComponent, ReactiveFormsModule, RowDirective, TPipe],
  template: `
    <app-field path="country" [label]="'profile.country' | t">
      <select autocomplete="country" [formControl]="controls().country">
        <option value="">{{ 'profile.noCountry' | t }}</option>
        @for (country of countries(); track country.value) {
          <option [value]="country.value">{{ country.name }}</option>
        }
      </select>
    </app-field>

    <div class="stack tight">
      <app-field [label]="'profile.spoken' | t">
        <select #adding [disabled]="languages().length >= limits.languages" (change)="addLanguage(adding)">
          <option value="">{{ 'profile.addLanguage' | t }}</option>
          @for (language of otherLanguages(); track language.value) {
            <option [value]="language.value">{{ language.name }}</option>
          }
        </select>
      </app-field>
      @if (languages().length > 0) {
        <div class="cluster">
          @for (code of languages(); track code) {
            <span appRow>
              <button
                type="button"
                class="chip on"
                [attr.aria-label]="'profile.removeLanguage' | t: { name: nameOf(code) }"
                (click)="removeLanguage(code)"
              >
                {{ nameOf(code) }}<app-icon [icon]="icon" />
              </button>
            </span>
          }
        </div>
      }
    </div>

    <app-field path="link" [label]="'profile.link' | t" [hint]="'profile.linkHint' | t">
      <input
        dir="ltr"
        inputmode="url"
        autocomplete="url"
        autocapitalize="off"
        spellcheck="false"
        [formControl]="controls().link"
      />
    </app-field>

    @if (offered().length > 0) {
      <fieldset class="field">
        <legend>{{ 'profile.interests' | t }}</legend>
        <div class="cluster">
          @for (name of offered(); track name) {
            <button
              type="button"
              class="chip"
              [attr.aria-pressed]="has(name)"
              [disabled]="!has(name) && interests().length >= limits.interests"
              (click)="toggle(name)"
            >
              <bdi class="truncate">{{ name }}</bdi>
            </button>
          }
        </div>
        <p class="meta">{{ 'profile.interestsHint' | t: { max: limits.interests } }}</p>
      </fieldset>
    }
  `,
  styles: `
    fieldset {
      min-inline-size: 0;
    }
    .chip {
      max-inline-size: 100%;
    }
  `,
})
export class DetailsFieldsComponent {
  readonly controls = input.required<Record<'country' | 'link', FormControl<string>>>();
  readonly languages = model.required<string[]>();
  readonly interests = model.required<string[]>();

  private readonly forum = inject(CurrentForum).forum;

  protected readonly icon = close;
  protected readonly limits = PROFILE_LIMITS;
  protected readonly nameOf = (code: string): string => languageName(code);
  protected readonly countries = computed(() => namedOptions(COUNTRIES, (code) => countryName(code)));
  private readonly allLanguages = computed(() => namedOptions(SPOKEN_LANGUAGES, this.nameOf));
  protected readonly otherLanguages = computed(() =>
    this.allLanguages().filter(({ value }) => !this.languages().includes(value)),
  );
  /** With those that the person has and organisers took off the list, so that they can be unticked. */
  protected readonly offered = computed(() =>
    distinctInterests([...(this.forum()?.interests ?? []), ...this.interests()]),
  );

  protected has(name: string): boolean {
    return this.interests().some((other) => interestKey(other) === interestKey(name));
  }

  protected toggle(name: string): void {
    this.interests.set(this.offered().filter((other) => this.has(other) !== (other === name)));
  }

  protected addLanguage(select: HTMLSelectElement): void {
    const code = select.value;
    select.value = '';
    if (code) this.languages.update((codes) => [...codes, code]);
  }

  protected removeLanguage(code: string): void {
    this.languages.update((codes) => codes.filter((other) => other !== code));
  }
}
