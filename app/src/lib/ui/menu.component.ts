import { ChangeDetectionStrategy, Component, inject, input } from '@angular/core';
import { chevronForward } from 'ionicons/icons';
import type { Tab } from '../../types/feature';
import type { MenuGroup } from '../../utils/navigation/menu-groups';
import { Badges } from '../navigation/badges';
import { IconComponent } from './icon.component';
import { LinkDirective } from './link.directive';
import { TPipe } from '../i18n/t.pipe';

/** The entries that features add to More or Manage. */
@Component({
  selector: 'app-menu',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [TPipe, IconComponent, LinkDirective],
  template: `
    @for (group of groups(); track group.name) {
      <section>
        <h2 class="strip">{{ group.name | t }}</h2>
        @for (entry of shown(group); track entry.path) {
          <a class="row" [appLink]="entry.path">
            <app-icon class="row-icon" [icon]="entry.icon" />
            <span class="row-main">
              <span class="row-title">{{ entry.label | t }}</span>
              @if (entry.hint) {
                <span class="row-meta">{{ entry.hint | t }}</span>
              }
            </span>
            @if (badges.count(tab() + '/' + entry.path); as count) {
              <span class="count">{{ count }}</span>
            }
            <app-icon [icon]="chevron" />
          </a>
        }
      </section>
    }
  `,
  styles: `
    section {
      break-inside: avoid;
    }
  `,
})
export class MenuComponent {
  readonly tab = input.required<Tab>();
  readonly groups = input.required<MenuGroup[]>();
  protected readonly badges = inject(Badges);
  protected readonly chevron = chevronForward;

  protected shown({ entries }: MenuGroup): MenuGroup['entries'] {
    return entries.filter(
      ({ optional, path }) => !optional || this.badges.isOffered(`${this.tab()}/${path}`),
    );
  }
}
