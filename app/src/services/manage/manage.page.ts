import { ChangeDetectionStrategy, Component, computed, inject } from '@angular/core';
import { Credentials } from '../../lib/net/credentials';
import { Sync } from '../../lib/data/sync';
import { LinkDirective } from '../../lib/ui/link.directive';
import { MenuComponent } from '../../lib/ui/menu.component';
import { PageComponent } from '../../lib/ui/page.component';
import { ManageMenu } from './manage-menu.service';

const FIRST_STEPS = [
  { label: 'Bring in what is on', hint: 'Import the agenda that you already have', path: 'import-agenda' },
  { label: 'Say who may sign in', hint: 'Import your ticket shop’s list', path: 'import-participants' },
  { label: 'Tell them by mail', hint: 'Send the invitations', path: 'invitations' },
];

@Component({
  selector: 'app-manage',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [LinkDirective, MenuComponent, PageComponent],
  template: `
    <app-page wide heading="Manage">
      @if (isNew()) {
        <section>
          <h2 class="strip">Three steps to open the doors</h2>
          @for (step of firstSteps; track step.path) {
            <a class="row" [appLink]="step.path">
              <span class="count">{{ $index + 1 }}</span>
              <span class="row-main">
                <span class="row-title">{{ step.label }}</span>
                <span class="row-meta">{{ step.hint }}</span>
              </span>
            </a>
          }
        </section>
      }
      <app-menu tab="manage" [groups]="groups()" />
    </app-page>
  `,
  styles: `
    /* A laptop shows every entry at once. */
    @media (min-width: 900px) {
      app-menu {
        display: block;
        columns: 21rem;
        column-gap: 1px;
        column-rule: 1px solid var(--rule);
      }
    }
  `,
})
export class ManagePage {
  private readonly isOrganiser = inject(Credentials).isOrganiser;
  private readonly sessions = inject(Sync).collection('sessions');
  protected readonly groups = inject(ManageMenu).groups;
  protected readonly firstSteps = FIRST_STEPS;
  protected readonly isNew = computed(
    () => this.isOrganiser() && this.sessions.state() === 'ready' && this.sessions.rows().length === 0,
  );
}
