import { ChangeDetectionStrategy, Component, computed, inject } from '@angular/core';
import { Credentials } from '../../lib/net/credentials';
import { Sync } from '../../lib/data/sync';
import { LinkDirective } from '../../lib/ui/link.directive';
import { MenuComponent } from '../../lib/ui/menu.component';
import { PageComponent } from '../../lib/ui/page.component';
import { ManageMenu } from './manage-menu.service';
import { TPipe } from '../../lib/i18n/t.pipe';

const FIRST_STEPS = [
  { label: 'firstSteps.agenda', hint: 'firstSteps.agendaHint', path: 'import-agenda' },
  { label: 'firstSteps.people', hint: 'firstSteps.peopleHint', path: 'import-participants' },
  { label: 'firstSteps.invite', hint: 'firstSteps.inviteHint', path: 'invitations' },
] as const;

@Component({
  selector: 'app-manage',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [TPipe, LinkDirective, MenuComponent, PageComponent],
  template: `
    <app-page wide [heading]="'tabs.manage' | t">
      @if (isNew()) {
        <section>
          <h2 class="strip">{{ 'firstSteps.title' | t }}</h2>
          @for (step of firstSteps; track step.path) {
            <a class="row" [appLink]="step.path">
              <span class="count">{{ $index + 1 }}</span>
              <span class="row-main">
                <span class="row-title">{{ step.label | t }}</span>
                <span class="row-meta">{{ step.hint | t }}</span>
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
