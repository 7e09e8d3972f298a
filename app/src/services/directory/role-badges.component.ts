import { ChangeDetectionStrategy, Component, input } from '@angular/core';
import type { PersonCard } from '@core/types/api/people';

/** Speaker, partner and organiser. Its badges take their place in the parent's layout. */
@Component({
  selector: 'app-role-badges',
  changeDetection: ChangeDetectionStrategy.OnPush,
  template: `
    @if (person().speaker) {
      <span class="badge accent">Speaker</span>
    }
    @if (person().role === 'partner') {
      <span class="badge ink">Partner</span>
    } @else if (person().role === 'organiser') {
      <span class="badge ink">Organiser</span>
    }
  `,
  styles: `
    :host {
      display: contents;
    }
    .ink {
      color: inherit;
    }
  `,
})
export class RoleBadgesComponent {
  readonly person = input.required<Pick<PersonCard, 'role' | 'speaker'>>();
}
