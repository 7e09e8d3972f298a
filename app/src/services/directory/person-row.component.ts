import { ChangeDetectionStrategy, Component, input } from '@angular/core';
import type { PersonCard } from '@core/types/api/people';
import { AvatarComponent } from '../../lib/ui/avatar.component';
import { LinkDirective } from '../../lib/ui/link.directive';
import { RoleBadgesComponent } from './role-badges.component';
import { PersonNamePipe } from '../../lib/i18n/person-name';

/** Every row is this high, whatever it holds, so that a long list can be virtual. */
export const PERSON_ROW_REM = 4.75;

/** A link to a person's profile. Its content is one more badge. */
@Component({
  selector: 'app-person-row',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [PersonNamePipe, AvatarComponent, LinkDirective, RoleBadgesComponent],
  host: { '[style.height.rem]': 'height' },
  template: `
    @let card = person();
    <a class="row" [appLink]="'person/' + card.id">
      <app-avatar [name]="card.displayName" [photoUrl]="card.photoUrl" [size]="48" />
      <span class="row-main">
        <span class="row-title truncate" dir="auto">{{ card.displayName | personName }}</span>
        <span class="row-meta truncate job" dir="auto">{{ card.title }}</span>
        <span class="row-meta truncate" dir="auto">{{ card.organisation }}</span>
      </span>
      <span class="badges"><app-role-badges [person]="card" /><ng-content /></span>
    </a>
  `,
  styleUrl: './person-row.component.css',
})
export class PersonRowComponent {
  readonly person = input.required<PersonCard>();
  protected readonly height = PERSON_ROW_REM;
}
