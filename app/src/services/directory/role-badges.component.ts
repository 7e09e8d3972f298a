import { ChangeDetectionStrategy, Component, input } from '@angular/core';
import type { PersonCard } from '@core/types/api/people';
import { TPipe } from '../../lib/i18n/t.pipe';

/** Speaker, partner and organiser. Its badges take their place in the parent's layout. */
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
