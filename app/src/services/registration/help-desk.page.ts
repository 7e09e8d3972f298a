import {
  ChangeDetectionStrategy,
  Component,
  computed,
  effect,
  inject,
  input,
  signal,
  untracked,
  viewChild,
} from '@angular/core';
import type { DeskFilter, DeskPerson } from '@core/types/api/help-desk';
import { DESK_LIMITS } from '@core/types/limits/participant';
import { personAddOutline, searchOutline } from 'ionicons/icons';
import type { PlainKey } from '@core/types/messages/phrase';
import { Api } from '../../lib/net/api';
import { Credentials } from '../../lib/net/credentials';
import { pagedList, settled } from '../../lib/data/paged-list';
import { Button } from '../../lib/ui/button.directive';
import { Dialogs } from '../../lib/ui/dialogs';
import { EmptyComponent } from '../../lib/ui/empty.component';
import { IconComponent } from '../../lib/ui/icon.component';
import { EndlessComponent } from '../../lib/ui/endless.component';
import { LoadStateComponent } from '../../lib/ui/load-state.component';
import { PageComponent } from '../../lib/ui/page.component';
import { SearchComponent } from '../../lib/ui/search.component';
import { Sheets } from '../../lib/ui/sheets';
import { nameOf, signInObstacle } from '../../utils/registration/desk-person';
import { TPipe } from '../../lib/i18n/t.pipe';
import { t } from '../../lib/i18n/wording';
import { DeskListComponent } from './desk-list.component';
import { DeskPersonSheet } from './desk-person.sheet';
import { DeskSignInSheet } from './desk-sign-in.sheet';
import { WalkInSheet } from './walk-in.sheet';

const FILTERS: { value: DeskFilter | undefined; label: PlainKey }[] = [
  { value: undefined, label: 'helpDesk.everyone' },
  { value: 'not-signed-in', label: 'helpDesk.notSignedIn' },
  { value: 'signed-in', label: 'helpDesk.signedIn' },
  { value: 'speaker', label: 'helpDesk.speakers' },
  { value: 'partner', label: 'helpDesk.partners' },
  { value: 'organiser', label: 'helpDesk.organisers' },
  { value: 'volunteer', label: 'helpDesk.volunteers' },
  { value: 'suspended', label: 'helpDesk.suspended' },
];

@Component({
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [
    TPipe,
    Button,
    DeskListComponent,
    EmptyComponent,
    EndlessComponent,
    IconComponent,
    LoadStateComponent,
    PageComponent,
    SearchComponent,
  ],
  templateUrl: './help-desk.page.html',
  styles: `
    .chips {
      margin-top: calc(-1 * var(--s3));
    }
    [toolbar] {
      border-bottom: 1px solid var(--rule);
    }
  `,
})
export class HelpDeskPage {
  /** A user id or desk id in the address opens that person. */
  readonly person = input<string>();

  private readonly api = inject(Api);
  private readonly dialogs = inject(Dialogs);
  private readonly sheets = inject(Sheets);
  private readonly search = viewChild.required(SearchComponent);
  private seen = false;

  protected readonly isOrganiser = inject(Credentials).isOrganiser;
  protected readonly text = signal('');
  protected readonly query = settled(this.text);
  protected readonly filter = signal<DeskFilter | undefined>(undefined);
  protected readonly people = pagedList((offset?: number) =>
    this.api.call('GET /desk/people', { query: { q: this.query(), filter: this.filter(), offset } }),
  );
  protected readonly awaitsName = computed(
    () => !this.isOrganiser() && this.query().trim().length < DESK_LIMITS.volunteerSearchLetters,
  );
  protected readonly filters = FILTERS;
  protected readonly volunteerResults = DESK_LIMITS.volunteerResults;
  protected readonly icons = { add: personAddOutline, search: searchOutline };

  constructor() {
    effect(() => {
      const id = this.person();
      if (id) untracked(() => void this.openById(id));
    });
  }

  ionViewDidEnter(): void {
    if (this.seen) void this.people.source.reload();
    else if (!this.person()) this.search().focus();
    this.seen = true;
  }

  protected async open(person: DeskPerson): Promise<void> {
    const changed = (now: DeskPerson | null): void => this.replace(person.id, now);
    const toSignIn = await this.sheets.open<DeskPerson>(nameOf(person), DeskPersonSheet, { person, changed });
    if (toSignIn) await this.signIn(toSignIn);
  }

  protected async addWalkIn(): Promise<void> {
    const typed = this.people.items()?.length ? '' : this.text().trim();
    const added = await this.sheets.open<DeskPerson>(t('helpDesk.addWalkIn'), WalkInSheet, { typed });
    if (!added) return;
    if (signInObstacle(added, this.isOrganiser()))
      this.dialogs.toast(t('helpDesk.added', { name: nameOf(added) }));
    else await this.signIn(added);
    await this.people.source.reload();
  }

  protected async signIn(person: DeskPerson): Promise<void> {
    const changed = (now: DeskPerson): void => this.replace(person.id, now);
    const next = await this.sheets.open<boolean>(
      t('helpDesk.signInPerson', { name: nameOf(person) }),
      DeskSignInSheet,
      {
        person,
        changed,
      },
    );
    if (!next) return;
    this.text.set('');
    this.search().focus();
  }

  private async openById(id: string): Promise<void> {
    try {
      await this.open(await this.api.call('GET /desk/people/:id', { params: { id } }));
    } catch (error) {
      this.dialogs.failure(error);
    }
  }

  private replace(id: string, person: DeskPerson | null): void {
    this.people.source.update(({ items, next }) => ({
      items: items.flatMap((item) => (item.id === id ? (person ?? []) : item)),
      // Pages are counted by position, and everyone behind a removed person moves up.
      next: next && !person ? next - 1 : next,
    }));
  }
}
