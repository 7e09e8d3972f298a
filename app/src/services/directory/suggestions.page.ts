import { ChangeDetectionStrategy, Component, computed, inject } from '@angular/core';
import type { InCommon } from '@core/types/api/suggestions';
import { sparklesOutline } from 'ionicons/icons';
import { loader } from '../../lib/data/resource';
import { countryName } from '../../lib/i18n/country-name';
import { languageName } from '../../lib/i18n/language-name';
import { TPipe } from '../../lib/i18n/t.pipe';
import { t } from '../../lib/i18n/wording';
import { Api } from '../../lib/net/api';
import { Button } from '../../lib/ui/button.directive';
import { EmptyComponent } from '../../lib/ui/empty.component';
import { LinkDirective } from '../../lib/ui/link.directive';
import { LoadStateComponent } from '../../lib/ui/load-state.component';
import { PageComponent } from '../../lib/ui/page.component';
import { Account } from '../account/account.service';
import { Blocks } from '../safety/blocks.service';
import { Connections } from './connections.service';
import { PersonRowComponent } from './person-row.component';

@Component({
  selector: 'app-suggestions',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [
    Button,
    EmptyComponent,
    LinkDirective,
    LoadStateComponent,
    PageComponent,
    PersonRowComponent,
    TPipe,
  ],
  template: `
    <app-page [heading]="'suggestions.title' | t" [refreshes]="[suggestions]">
      @if (shown(); as people) {
        @for (item of people; track item.person.id) {
          <section>
            <app-person-row [person]="item.person" />
            <ul>
              @for (reason of reasons(item.inCommon); track reason) {
                <li>{{ reason }}</li>
              }
            </ul>
          </section>
        } @empty {
          <app-empty
            [heading]="'suggestions.none' | t"
            [text]="(me().directoryVisible ? 'suggestions.noneText' : 'suggestions.hiddenText') | t"
            [icon]="icon"
          >
            <ion-button fill="outline" appLink="profile">{{ 'people.editProfile' | t }}</ion-button>
          </app-empty>
        }
        <p class="pad meta">{{ 'suggestions.how' | t }}</p>
      } @else {
        <app-load-state [source]="suggestions" />
      }
    </app-page>
  `,
  styles: `
    section {
      border-bottom: 1px solid var(--rule);
    }
    app-person-row {
      --rule: transparent;
    }
    ul {
      margin-block: 0 var(--s3);
      margin-inline: var(--s4);
      padding-inline-start: var(--s3);
      border-inline-start: 3px solid var(--accent);
      font-size: 0.875rem;
      list-style: none;
    }
  `,
})
export class SuggestionsPage {
  private readonly api = inject(Api);
  private readonly blocked = inject(Blocks).ids;
  private readonly connections = inject(Connections).byPerson;

  protected readonly me = inject(Account).me;
  protected readonly icon = sparklesOutline;
  protected readonly suggestions = loader(() => this.api.call('GET /suggestions'));
  protected readonly shown = computed(() =>
    this.suggestions
      .value()
      ?.filter(({ person: { id } }) => !this.blocked().has(id) && !this.connections().has(id)),
  );

  ionViewWillEnter(): void {
    if (this.suggestions.state() !== 'loading') void this.suggestions.reload();
  }

  protected reasons({ interests, languages, country }: InCommon): string[] {
    const reasons: string[] = [];
    if (interests.length > 0) reasons.push(t('suggestions.interests', { interests: { all: interests } }));
    if (languages.length > 0)
      reasons.push(
        t('suggestions.languages', { languages: { all: languages.map((code) => languageName(code)) } }),
      );
    if (country) reasons.push(t('suggestions.country', { country: countryName(country) }));
    return reasons;
  }
}
