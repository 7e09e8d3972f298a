import { ChangeDetectionStrategy, Component, computed, inject } from '@angular/core';
import { Credentials } from '../../lib/credentials';
import { Sync } from '../../lib/sync';
import { LinkDirective } from '../../lib/ui/link.directive';
import { MenuComponent } from '../../lib/ui/menu.component';
import { PageComponent } from '../../lib/ui/page.component';
import { ManageMenu } from './manage-menu.service';

const FIRST_STEPS = [
  { label: 'Bring in what is on', path: 'import-agenda' },
  { label: 'Say who may sign in', path: 'import-participants' },
  { label: 'Tell them by mail', path: 'invitations' },
];

@Component({
  selector: 'app-manage',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [LinkDirective, MenuComponent, PageComponent],
  template: `
    <app-page heading="Manage">
      @if (isNew()) {
        <section>
          <h2 class="strip">Three steps to open the doors</h2>
          @for (step of firstSteps; track step.path) {
            <a class="row" [appLink]="step.path">
              <span class="count">{{ $index + 1 }}</span>
              <span class="row-title">{{ step.label }}</span>
            </a>
          }
        </section>
      }
      <app-menu tab="manage" [groups]="groups()" />
    </app-page>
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
