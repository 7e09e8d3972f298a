import { ChangeDetectionStrategy, Component, computed, input } from '@angular/core';
import type { ProfileDetails } from '@core/types/profile-details';
import { earthOutline, languageOutline, linkOutline, openOutline } from 'ionicons/icons';
import { countryName } from '../../lib/i18n/country-name';
import { languageName } from '../../lib/i18n/language-name';
import { TPipe } from '../../lib/i18n/t.pipe';
import { IconComponent } from '../../lib/ui/icon.component';
import { linkLabel } from '../../utils/text/link-label';

/** A profile's interests, country, languages and link. It shows only those that are filled in. */
@Component({
  selector: 'app-person-details',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [IconComponent, TPipe],
  template: `
    @let shown = details();
    @if (shown.country) {
      <p class="row"><app-icon class="row-icon" [icon]="icons.earthOutline" />{{ country() }}</p>
    }
    @if (shown.languages.length > 0) {
      <p class="row">
        <app-icon class="row-icon" [icon]="icons.languageOutline" />{{
          'profile.speaks' | t: { languages: { all: languages() } }
        }}
      </p>
    }
    @if (shown.link; as link) {
      <a class="row" target="_blank" rel="noopener noreferrer" [href]="link">
        <app-icon class="row-icon" [icon]="icons.linkOutline" />
        <span class="row-main"
          ><span class="row-title truncate"
            ><bdi>{{ label() }}</bdi></span
          ></span
        >
        <app-icon [icon]="icons.openOutline" />
      </a>
    }
    @if (shown.interests.length > 0) {
      <h2 class="strip">{{ 'profile.interests' | t }}</h2>
      <ul class="cluster pad">
        @for (name of shown.interests; track name) {
          <li dir="auto">{{ name }}</li>
        }
      </ul>
    }
  `,
  styles: `
    .strip {
      position: static;
    }
    li {
      padding-block: var(--s1);
      padding-inline: var(--s2);
      border-radius: 2px;
      background: var(--sunken);
      list-style: none;
    }
  `,
})
export class PersonDetailsComponent {
  readonly details = input.required<ProfileDetails>();

  protected readonly icons = { earthOutline, languageOutline, linkOutline, openOutline };
  protected readonly country = computed(() => countryName(this.details().country ?? ''));
  protected readonly languages = computed(() => this.details().languages.map((code) => languageName(code)));
  protected readonly label = computed(() => linkLabel(this.details().link ?? ''));
}
