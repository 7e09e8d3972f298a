import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import { NonNullableFormBuilder, ReactiveFormsModule } from '@angular/forms';
import { type Group, groupInput } from '@core/types/api/groups';
import { GROUP_COLOURS, GROUP_LIMITS } from '@core/types/limits/groups';
import { phrase } from '@core/types/messages/phrase';
import { peopleCircleOutline } from 'ionicons/icons';
import { Editing } from '../../lib/forms/editing';
import { FieldComponent } from '../../lib/forms/field.component';
import { SubmitComponent } from '../../lib/forms/submit.component';
import { TPipe } from '../../lib/i18n/t.pipe';
import { t } from '../../lib/i18n/wording';
import { Navigation } from '../../lib/navigation/navigation';
import { Api } from '../../lib/net/api';
import { restartAs } from '../../lib/net/viewed-group';
import { Button } from '../../lib/ui/button.directive';
import { OnOffDirective } from '../../lib/ui/choice.directives';
import { Dialogs } from '../../lib/ui/dialogs';
import { EmptyComponent } from '../../lib/ui/empty.component';
import { LoadStateComponent } from '../../lib/ui/load-state.component';
import { PageComponent } from '../../lib/ui/page.component';
import type { HoldsUnsavedChanges } from '../../types/unsaved';
import { GroupMembersComponent } from './group-members.component';
import { Groups } from './groups.service';

@Component({
  selector: 'app-group',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [
    Button,
    EmptyComponent,
    FieldComponent,
    GroupMembersComponent,
    LoadStateComponent,
    OnOffDirective,
    PageComponent,
    ReactiveFormsModule,
    SubmitComponent,
    TPipe,
  ],
  templateUrl: './group.page.html',
  styles: `
    input[type='color'] {
      inline-size: 6rem;
      padding: var(--s1);
    }
  `,
})
export class GroupPage implements HoldsUnsavedChanges {
  /** A group's id, or `new`. */
  readonly id = input.required<string>();

  private readonly api = inject(Api);
  private readonly dialogs = inject(Dialogs);
  private readonly navigation = inject(Navigation);

  protected readonly groups = inject(Groups);
  protected readonly icon = peopleCircleOutline;
  protected readonly colours = GROUP_COLOURS;
  protected readonly nameLength = GROUP_LIMITS.name;
  protected readonly group = computed(() => this.groups.byId().get(this.id()));
  protected readonly form = inject(NonNullableFormBuilder).group({
    name: '',
    colour: GROUP_COLOURS[this.groups.all().length % GROUP_COLOURS.length] as string,
    badge: false,
  });
  protected readonly save = new Editing({
    name: 'group',
    id: () => (this.id() === 'new' ? undefined : this.id()),
    label: () => {
      const name = this.form.controls.name.value.trim();
      return name ? phrase('groups.draft', { name }) : phrase('groups.unfinished');
    },
    form: this.form,
    schema: groupInput.partial(),
    body: (values) => values,
    existing: {
      record: this.group,
      fetch: () => this.api.call('GET /groups/:id', { params: { id: this.id() } }),
      fields: ({ name, colour, badge }) => ({ name, colour, badge }),
      labels: { name: phrase('groupsManage.name'), colour: phrase('groupsManage.colour') },
      update: (body, id) => this.api.call('PATCH /groups/:id', { params: { id }, body }),
    },
    create: (body, clientId) => this.api.call('POST /groups', { body: { ...body, clientId } }),
    done: async ({ id }) => {
      await this.groups.source.reload();
      this.dialogs.toast(t('groupsManage.saved'));
      // A new group needs its members next.
      await (this.id() === 'new' ? this.navigation.replace(`groups/${id}`) : this.navigation.back('groups'));
    },
  });

  constructor() {
    this.groups.refresh();
  }

  hasUnsavedChanges(): boolean {
    return this.save.unsaved();
  }

  discardChanges(): void {
    this.save.discard();
  }

  protected viewAs(group: Group): void {
    restartAs(group, '/agenda');
  }

  protected async remove({ id }: Group): Promise<void> {
    const deleted = await this.dialogs.attemptIfSure(
      {
        heading: t('groupsManage.deleteQuestion'),
        text: t('groupsManage.deleteText'),
        confirm: t('common.delete'),
      },
      () => this.api.call('DELETE /groups/:id', { params: { id } }),
      t('groupsManage.deleted'),
    );
    if (!deleted) return;
    await this.save.close(() =>
      Promise.all([this.groups.source.reload(), this.navigation.backPast(id, 'groups')]),
    );
  }
}
