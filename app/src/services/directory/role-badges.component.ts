import { ChangeDetectionStrategy, Component, input } from '@angular/core';
import type { PersonCard } from '@core/types/api/people';
import { TPipe } from '../../lib/i18n/t.pipe';
import type { GroupBadge } from '@core/types/api/groups';

/** Speaker, partner, organiser, and on a profile the groups that are a badge. Its badges take their place in the parent's layout. */
@Component({
  selector: 'app-role-badges',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [TPipe],
  template: `
    @if (person().speaker) {
      <span class="badge accent">{{ 'people.speaker' | t }}</span>
    }
    @if (person().role === 'partner') {
      <span class="badge ink">{{ 'people.partner' | t }}</span>
    } @else if (person().role === 'organiser') {
      <span class="badge ink">{{ 'people.organiser' | t }}</span>
    }
    @for (group of person().groups; track group.id) {
      <span class="badge ink"
        ><span class="swatch" [style.background]="group.colour"></span><bdi>{{ group.name }}</bdi></span
      >
    }
  `,
  styles: `
    :host {
      display: contents;
    }
    .swatch {
      display: inline-block;
      inline-size: 8px;
      block-size: 8px;
      margin-inline-end: var(--s1);
      border-radius: 50%;
      box-shadow: 0 0 0 1px currentcolor;
    }
    .ink {
      color: inherit;
    }
  `,
})
export class RoleBadgesComponent {
  readonly person = input.required<Pick<PersonCard, 'role' | 'speaker'> & { groups?: GroupBadge[] }>();
}
