import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import { loader } from '../../lib/data/resource';
import { TPipe } from '../../lib/i18n/t.pipe';
import { Api } from '../../lib/net/api';
import { Dialogs } from '../../lib/ui/dialogs';
import { LoadStateComponent } from '../../lib/ui/load-state.component';
import { RowDirective } from '../../lib/ui/row.directive';
import { GroupPickerComponent } from './group-picker.component';
import { Groups } from './groups.service';

/** One person's groups at the help desk. A tap is saved at once, and shows only when the server has it. */
@Component({
  selector: 'app-person-groups',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [GroupPickerComponent, LoadStateComponent, RowDirective, TPipe],
  template: `
    @if (groups.all().length > 0) {
      @if (own.value()) {
        <div appRow class="pad">
          <app-group-picker
            [label]="'menu.groups' | t"
            [hint]="'groupsManage.deskHint' | t"
            [ids]="ids()"
            (idsChange)="change($event)"
          />
        </div>
      } @else {
        <app-load-state [source]="own" />
      }
    }
  `,
})
export class PersonGroupsComponent {
  readonly email = input.required<string>();

  private readonly api = inject(Api);
  private readonly dialogs = inject(Dialogs);
  private readonly saving = new Set<string>();

  protected readonly groups = inject(Groups);
  protected readonly own = loader(async () => {
    const groups = await this.api.call('GET /groups', { query: { member: this.email() } });
    return groups.map(({ id }) => id);
  });
  protected readonly ids = computed(() => this.own.value() ?? []);

  constructor() {
    this.groups.refresh();
  }

  protected async change(wanted: string[]): Promise<void> {
    const before = this.ids();
    const id = [...wanted, ...before].find((other) => wanted.includes(other) !== before.includes(other));
    if (!id || this.saving.has(id)) return;
    const joins = wanted.includes(id);
    const params = { id, email: this.email() };
    this.saving.add(id);
    const saved = await this.dialogs.attempt(
      this.api.call(joins ? 'PUT /groups/:id/members/:email' : 'DELETE /groups/:id/members/:email', {
        params,
      }),
    );
    this.saving.delete(id);
    if (saved) this.own.update((ids) => [...ids.filter((other) => other !== id), ...(joins ? [id] : [])]);
    else await this.own.reload();
  }
}
