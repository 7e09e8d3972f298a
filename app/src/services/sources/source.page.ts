import {
  ChangeDetectionStrategy,
  Component,
  computed,
  effect,
  inject,
  input,
  signal,
  untracked,
} from '@angular/core';
import { syncOutline } from 'ionicons/icons';
import type { LinkedSource } from '@core/types/api/sources';
import { MINUTE } from '@core/types/limits/common';
import { CurrentForum } from '../../lib/data/current-forum';
import { TPipe } from '../../lib/i18n/t.pipe';
import { t } from '../../lib/i18n/wording';
import { Navigation } from '../../lib/navigation/navigation';
import { Api } from '../../lib/net/api';
import { Button } from '../../lib/ui/button.directive';
import { Dialogs } from '../../lib/ui/dialogs';
import { EmptyComponent } from '../../lib/ui/empty.component';
import { ForumTimePipe } from '../../lib/ui/forum-time.pipe';
import { KeepFocusDirective } from '../../lib/ui/keep-focus.directive';
import { LinkDirective } from '../../lib/ui/link.directive';
import { LoadStateComponent } from '../../lib/ui/load-state.component';
import { PageComponent } from '../../lib/ui/page.component';
import { RowDirective } from '../../lib/ui/row.directive';
import { Sheets } from '../../lib/ui/sheets';
import { KIND_LABELS, RUN_BADGES, STATE_BADGES } from '../../utils/sources/source-labels';
import { CancelledTicketsComponent } from './cancelled-tickets.component';
import { linkedSources } from './linked-sources';
import { SourceSheet } from './source.sheet';

/** The first check of a large shop reads hundreds of pages. */
const CHECK_TIMEOUT = 10 * MINUTE;

@Component({
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [
    Button,
    CancelledTicketsComponent,
    EmptyComponent,
    ForumTimePipe,
    KeepFocusDirective,
    LinkDirective,
    LoadStateComponent,
    PageComponent,
    RowDirective,
    TPipe,
  ],
  templateUrl: './source.page.html',
  styles: `
    .address,
    .notice,
    .row-main {
      overflow-wrap: anywhere;
    }
  `,
})
export class SourcePage {
  readonly id = input.required<string>();

  private readonly api = inject(Api);
  private readonly dialogs = inject(Dialogs);
  private readonly navigation = inject(Navigation);
  private readonly sheets = inject(Sheets);

  protected readonly icon = syncOutline;
  protected readonly kinds = KIND_LABELS;
  protected readonly states = STATE_BADGES;
  protected readonly outcomes = RUN_BADGES;
  protected readonly zoneLabel = inject(CurrentForum).zoneLabel;
  protected readonly checking = signal(false);
  protected readonly sources = linkedSources(() => `/manage/sources/${this.id()}`);
  protected readonly source = computed(() => this.sources.value()?.find(({ id }) => id === this.id()));

  constructor() {
    const isNew = computed(() => this.source()?.state === 'new');
    effect(() => {
      if (isNew()) untracked(() => void this.check());
    });
  }

  protected async check(): Promise<void> {
    if (this.checking()) return;
    this.checking.set(true);
    const params = { id: this.id() };
    await this.dialogs.attempt(this.api.call('POST /sources/:id/sync', { params, timeoutMs: CHECK_TIMEOUT }));
    await this.sources.reload();
    this.checking.set(false);
  }

  protected async pause(paused: boolean): Promise<void> {
    const endpoint = paused ? 'PUT /sources/:id/pause' : 'DELETE /sources/:id/pause';
    await this.dialogs.attempt(this.api.call(endpoint, { params: { id: this.id() } }));
    await this.sources.reload();
  }

  protected async change(source: LinkedSource): Promise<void> {
    if (!(await this.sheets.open<LinkedSource>(t('sources.settings'), SourceSheet, { source }))) return;
    await (source.state === 'paused' ? this.sources.reload() : this.check());
  }

  protected async unlink({ id, host }: LinkedSource): Promise<void> {
    const unlinked = await this.dialogs.attemptIfSure(
      {
        heading: t('sources.unlinkQuestion', { host }),
        text: t('sources.unlinkText'),
        confirm: t('sources.unlink'),
      },
      () => this.api.call('DELETE /sources/:id', { params: { id } }),
      t('sources.unlinked'),
    );
    if (unlinked) await this.navigation.backPast(id, '/manage/sources');
  }
}
