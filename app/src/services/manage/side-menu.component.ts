import {
  afterRenderEffect,
  ChangeDetectionStrategy,
  Component,
  computed,
  ElementRef,
  inject,
} from '@angular/core';
import { Badges } from '../../lib/navigation/badges';
import { Navigation } from '../../lib/navigation/navigation';
import { IconComponent } from '../../lib/ui/icon.component';
import { ManageMenu } from './manage-menu.service';
import { TPipe } from '../../lib/i18n/t.pipe';

@Component({
  selector: 'app-side-menu',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [TPipe, IconComponent],
  template: `
    <nav [attr.aria-label]="'tabs.manage' | t">
      @for (group of groups(); track group.name) {
        <p class="label">{{ group.name | t }}</p>
        @for (entry of group.entries; track entry.path) {
          <a
            class="row"
            [href]="'/manage/' + entry.path"
            [attr.aria-current]="entry.path === current() ? 'page' : null"
            (click)="open($event, entry.path)"
          >
            <app-icon [icon]="entry.icon" />
            <span class="grow">{{ entry.label | t }}</span>
            @if (badges.count('manage/' + entry.path); as count) {
              <span class="count">{{ count }}</span>
            }
          </a>
        }
      }
    </nav>
  `,
  styles: `
    nav {
      padding: calc(var(--s1) + var(--ion-safe-area-top, 0px)) 0 var(--s4);
      container-type: inline-size;
    }
    /* Large text needs the icons' room. */
    @container (width < 10rem) {
      app-icon {
        display: none;
      }
    }
    .label {
      padding: var(--s4) var(--s4) var(--s1);
    }
    .row {
      min-height: var(--target);
      padding-block: var(--s1);
      border: 0;
      font-size: 0.875rem;
      scroll-margin-block: var(--target);
    }
    [aria-current] {
      background: var(--sunken);
      font-weight: 600;
    }
    [aria-current] app-icon {
      color: var(--accent);
    }
  `,
})
export class SideMenuComponent {
  private readonly navigation = inject(Navigation);
  protected readonly groups = inject(ManageMenu).groups;
  protected readonly badges = inject(Badges);

  protected readonly current = computed(() => {
    const [, , screen = ''] = this.navigation.url().split(/[/?#]/);
    return this.groups()
      .flatMap((group) => group.entries)
      .find(({ path, covers }) => path === screen || covers?.includes(screen))?.path;
  });

  constructor() {
    const host = inject<ElementRef<HTMLElement>>(ElementRef).nativeElement;
    afterRenderEffect(() => {
      if (this.current()) host.querySelector('[aria-current]')?.scrollIntoView({ block: 'nearest' });
    });
  }

  protected open(event: MouseEvent, path: string): void {
    if (event.ctrlKey || event.metaKey || event.shiftKey) return;
    event.preventDefault();
    void this.navigation.restart(path);
  }
}
