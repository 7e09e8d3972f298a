import { ChangeDetectionStrategy, Component, computed, inject, input, signal } from '@angular/core';
import type { Group, GroupMember } from '@core/types/api/groups';
import { GROUP_LIMITS } from '@core/types/limits/groups';
import { phrase, type Phrase } from '@core/types/messages/phrase';
import { close } from 'ionicons/icons';
import { pagedList, settled } from '../../lib/data/paged-list';
import { FieldComponent } from '../../lib/forms/field.component';
import { SayPipe, TPipe } from '../../lib/i18n/t.pipe';
import { t } from '../../lib/i18n/wording';
import { Api } from '../../lib/net/api';
import { Button } from '../../lib/ui/button.directive';
import { Dialogs } from '../../lib/ui/dialogs';
import { EndlessComponent } from '../../lib/ui/endless.component';
import { IconComponent } from '../../lib/ui/icon.component';
import { LoadStateComponent } from '../../lib/ui/load-state.component';
import { RowDirective } from '../../lib/ui/row.directive';
import { SearchComponent } from '../../lib/ui/search.component';
import { SteadyPipe } from '../../lib/ui/steady-list';
import { pastedAddresses } from '../../utils/groups/pasted-addresses';
import { Groups } from './groups.service';

type Action = 'add' | 'remove';

/** A group's members, with a box that adds or takes out many at once. */
@Component({
  selector: 'app-group-members',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [
    Button,
    EndlessComponent,
    FieldComponent,
    IconComponent,
    LoadStateComponent,
    RowDirective,
    SayPipe,
    SearchComponent,
    SteadyPipe,
    TPipe,
  ],
  templateUrl: './group-members.component.html',
  styles: `
    bdi {
      align-self: flex-start;
      overflow-wrap: anywhere;
    }
  `,
})
export class GroupMembersComponent {
  readonly group = input.required<Group>();

  private readonly api = inject(Api);
  private readonly dialogs = inject(Dialogs);
  private readonly groups = inject(Groups);
  private readonly id = computed(() => this.group().id);

  protected readonly close = close;
  protected readonly text = signal('');
  private readonly query = settled(this.text);
  protected readonly pasted = signal('');
  protected readonly busy = signal<Action | null>(null);
  protected readonly outcome = signal<Phrase[] | null>(null);
  protected readonly members = pagedList(async (after?: string) => {
    const request = { params: { id: this.id() }, query: { q: this.query(), after } };
    const { items, next } = await this.api.call('GET /groups/:id/members', request);
    return { items: items.map((member) => ({ ...member, id: member.email })), next };
  });

  /** What could not be used stays in the box, to be corrected. */
  protected async change(action: Action): Promise<void> {
    if (this.busy()) return;
    const { valid, invalid } = pastedAddresses(this.pasted());
    if (valid.length === 0) return this.outcome.set([phrase('groupsManage.noAddress')]);
    this.outcome.set(null);
    this.busy.set(action);
    await this.dialogs.attempt(
      this.send(action, valid).then(({ count, unknown }) => {
        const left = [...invalid, ...unknown];
        this.pasted.set(left.join('\n'));
        this.outcome.set([
          phrase(action === 'add' ? 'groupsManage.added' : 'groupsManage.removed', { count }),
          ...(left.length > 0 ? [phrase('groupsManage.unknown', { count: left.length })] : []),
        ]);
      }),
    );
    await this.reload();
    this.busy.set(null);
  }

  protected async takeOut({ email, name }: GroupMember): Promise<void> {
    const params = { id: this.id(), email };
    await this.dialogs.attemptIfSure(
      {
        heading: t('groupsManage.takeOutQuestion', { name: name ?? email }),
        text: t('groupsManage.takeOutText'),
        confirm: t('groupsManage.removeMembers'),
      },
      () => this.api.call('DELETE /groups/:id/members/:email', { params }).then(() => this.reload()),
    );
  }

  private async send(action: Action, emails: string[]): Promise<{ count: number; unknown: string[] }> {
    const total = { count: 0, unknown: [] as string[] };
    for (let first = 0; first < emails.length; first += GROUP_LIMITS.addresses) {
      const body = { [action]: emails.slice(first, first + GROUP_LIMITS.addresses) };
      const answer = await this.api.call('POST /groups/:id/members', { params: { id: this.id() }, body });
      total.count += answer.added + answer.removed;
      total.unknown.push(...answer.unknown);
    }
    return total;
  }

  private reload(): Promise<unknown> {
    return Promise.all([this.members.source.reload(), this.groups.source.reload()]);
  }
}
