import { ChangeDetectionStrategy, Component, input } from '@angular/core';
import type { PersonCard } from '@core/types/api/people';
import { AvatarComponent } from '../../lib/ui/avatar.component';
import { RoleBadgesComponent } from './role-badges.component';

/** Who someone is, at full size: the head of a profile and of a badge. */
@Component({
  selector: 'app-identity',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [AvatarComponent, RoleBadgesComponent],
  host: { class: 'console' },
  template: `
    @let card = person();
    <app-avatar [name]="card.displayName" [photoUrl]="card.photoUrl" [size]="88" />
    <div>
      <h2 class="display" dir="auto">{{ card.displayName }}</h2>
      <p dir="auto">{{ card.title }}</p>
      <p class="muted" dir="auto">{{ card.organisation }}</p>
      <p class="cluster"><app-role-badges [person]="card" /></p>
    </div>
  `,
  styles: `
    :host {
      display: flex;
      flex-wrap: wrap;
      align-items: center;
      gap: var(--s4);
      padding: var(--s4) var(--s4) var(--s5);
    }
    div {
      flex: 1 1 11rem;
      min-width: 0;
    }
    h2 {
      margin-bottom: var(--s1);
    }
    [dir] {
      text-align: left;
    }
    .cluster:has(.badge) {
      margin-top: var(--s2);
    }
  `,
})
export class IdentityComponent {
  readonly person = input.required<PersonCard>();
}
