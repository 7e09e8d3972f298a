import { ChangeDetectionStrategy, Component, computed, inject, input, signal } from '@angular/core';
import type { SessionFile, SessionLink } from '@core/types/api/materials';
import { MATERIAL_LIMITS } from '@core/types/limits/materials';
import { attachOutline, trashOutline } from 'ionicons/icons';
import { TPipe } from '../../lib/i18n/t.pipe';
import { t } from '../../lib/i18n/wording';
import { Api } from '../../lib/net/api';
import { messageOf } from '../../lib/net/api-error';
import { Button } from '../../lib/ui/button.directive';
import { Dialogs } from '../../lib/ui/dialogs';
import { EmptyComponent } from '../../lib/ui/empty.component';
import { FilePickerComponent } from '../../lib/ui/file-picker.component';
import { IconComponent } from '../../lib/ui/icon.component';
import { LoadStateComponent } from '../../lib/ui/load-state.component';
import { PageComponent } from '../../lib/ui/page.component';
import { RowDirective } from '../../lib/ui/row.directive';
import { Sheets } from '../../lib/ui/sheets';
import { SteadyPipe } from '../../lib/ui/steady-list';
import { inMegabytes, LINK_LABELS } from '../../utils/programme/link-labels';
import { Agenda } from '../programme/agenda.service';
import { LinkFormComponent } from './link-form.component';
import { SessionMaterials } from './session-materials.service';

/** Where organisers and a session's own speakers add and remove its links and files. Each is saved at once. */
@Component({
  selector: 'app-session-materials-page',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [
    Button,
    EmptyComponent,
    FilePickerComponent,
    IconComponent,
    LoadStateComponent,
    PageComponent,
    RowDirective,
    SteadyPipe,
    TPipe,
  ],
  templateUrl: './session-materials.page.html',
  styles: `
    .row-title {
      overflow-wrap: anywhere;
    }
  `,
})
export class SessionMaterialsPage {
  readonly id = input.required<string>();

  protected readonly agenda = inject(Agenda);
  protected readonly materials = inject(SessionMaterials);
  private readonly api = inject(Api);
  private readonly dialogs = inject(Dialogs);
  private readonly sheets = inject(Sheets);

  protected readonly icons = { attachOutline, trashOutline };
  protected readonly labels = LINK_LABELS;
  protected readonly inMegabytes = inMegabytes;
  protected readonly megabytes = MATERIAL_LIMITS.fileMegabytes;
  protected readonly uploading = signal(false);
  protected readonly failure = signal('');
  protected readonly links = computed(() =>
    this.materials.of(this.id()).links.map((link) => ({ ...link, id: link.url })),
  );

  protected addLink(): void {
    void this.sheets.open(t('materials.newLink'), LinkFormComponent, { sessionId: this.id() });
  }

  protected async removeLink({ kind, title, url }: SessionLink): Promise<void> {
    const params = { id: this.id() };
    await this.dialogs.attemptWithUndo(
      this.saved(this.api.call('DELETE /sessions/:id/links', { params, query: { url } })),
      t('materials.linkRemoved'),
      () => this.saved(this.api.call('PUT /sessions/:id/links', { params, body: { kind, title, url } })),
    );
  }

  protected async deleteFile({ id: fileId, name }: SessionFile): Promise<void> {
    await this.dialogs.attemptIfSure(
      { heading: t('materials.deleteQuestion', { name }), confirm: t('common.delete') },
      () =>
        this.saved(
          this.api.call('DELETE /sessions/:id/files/:fileId', { params: { id: this.id(), fileId } }),
        ),
      t('materials.fileDeleted'),
    );
  }

  protected async upload(file: File): Promise<void> {
    const { megabytes } = this;
    this.failure.set(file.size > megabytes * 2 ** 20 ? t('materials.tooLarge', { megabytes }) : '');
    if (this.failure()) return;
    this.uploading.set(true);
    try {
      await this.saved(this.api.call('POST /sessions/:id/files', { params: { id: this.id() }, file }));
      this.dialogs.toast(t('materials.fileAdded'));
    } catch (error) {
      this.failure.set(messageOf(error));
    }
    this.uploading.set(false);
  }

  private async saved(write: Promise<unknown>): Promise<void> {
    await write;
    await this.materials.source.reload();
  }
}
