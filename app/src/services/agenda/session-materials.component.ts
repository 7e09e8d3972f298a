import { ChangeDetectionStrategy, Component, computed, inject, input, signal } from '@angular/core';
import type { SessionStatus } from '@core/types/api/agenda';
import type { LinkKind, SessionFile } from '@core/types/api/materials';
import {
  attachOutline,
  documentTextOutline,
  downloadOutline,
  easelOutline,
  globeOutline,
  openOutline,
  playCircleOutline,
  videocamOutline,
} from 'ionicons/icons';
import { saveFile } from '../../lib/device/save-file';
import { TPipe } from '../../lib/i18n/t.pipe';
import { Api } from '../../lib/net/api';
import { Dialogs } from '../../lib/ui/dialogs';
import { IconComponent } from '../../lib/ui/icon.component';
import { LinkDirective } from '../../lib/ui/link.directive';
import { RowDirective } from '../../lib/ui/row.directive';
import { SteadyPipe } from '../../lib/ui/steady-list';
import { hostOf, inMegabytes, LINK_LABELS } from '../../utils/programme/link-labels';
import { listedLinks } from '../../utils/programme/watch-link';
import { SessionMaterials } from './session-materials.service';

const KIND_ICONS: Record<LinkKind, string> = {
  stream: videocamOutline,
  recording: playCircleOutline,
  slides: easelOutline,
  paper: documentTextOutline,
  web: globeOutline,
};

/** A session's files and links, on its screen. */
@Component({
  selector: 'app-session-materials',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [IconComponent, LinkDirective, RowDirective, SteadyPipe, TPipe],
  template: `
    @let mayEdit = materials.mayEdit(sessionId());
    @if (files().length + links().length > 0 || mayEdit) {
      <h3 class="strip">{{ 'materials.heading' | t }}</h3>
    }
    @for (file of files() | steady; track file.id) {
      <button type="button" class="row" [appRow]="file" (click)="download(file)">
        <app-icon class="row-icon" [icon]="kindIcons.paper" />
        <span class="row-main">
          <span class="row-title"
            ><bdi>{{ file.name }}</bdi></span
          >
          <span class="row-meta">{{
            downloading().includes(file.id)
              ? ('materials.downloading' | t)
              : ('materials.pdfSize' | t: { megabytes: inMegabytes(file.size) })
          }}</span>
        </span>
        <app-icon [icon]="icons.downloadOutline" />
      </button>
    }
    @for (link of links(); track link.url) {
      <a class="row" target="_blank" rel="noopener noreferrer" [href]="link.url">
        <app-icon class="row-icon" [icon]="kindIcons[link.kind]" />
        <span class="row-main">
          <span class="row-title"
            ><bdi>{{ link.title || (labels[link.kind] | t) }}</bdi></span
          >
          <span class="row-meta"
            ><bdi>{{ hostOf(link.url) }}</bdi></span
          >
        </span>
        <app-icon [icon]="icons.openOutline" />
      </a>
    }
    @if (mayEdit) {
      <a class="row" [appLink]="'session-materials/' + sessionId()">
        <app-icon class="row-icon" [icon]="icons.attachOutline" />
        <span class="row-main">{{ 'materials.edit' | t }}</span>
      </a>
    }
  `,
  styles: `
    .row-main {
      overflow-wrap: anywhere;
    }
  `,
})
export class SessionMaterialsComponent {
  readonly sessionId = input.required<string>();
  readonly status = input.required<SessionStatus>();

  protected readonly materials = inject(SessionMaterials);
  private readonly api = inject(Api);
  private readonly dialogs = inject(Dialogs);

  protected readonly icons = { attachOutline, downloadOutline, openOutline };
  protected readonly kindIcons = KIND_ICONS;
  protected readonly labels = LINK_LABELS;
  protected readonly hostOf = hostOf;
  protected readonly inMegabytes = inMegabytes;
  protected readonly downloading = signal<string[]>([]);
  protected readonly files = computed(() => this.materials.of(this.sessionId()).files);
  protected readonly links = computed(() =>
    listedLinks(this.materials.of(this.sessionId()).links, this.status()),
  );

  protected async download({ id: fileId, name }: SessionFile): Promise<void> {
    if (this.downloading().includes(fileId)) return;
    this.downloading.update((ids) => [...ids, fileId]);
    const fetched = this.api.download('GET /sessions/:id/files/:fileId', {
      params: { id: this.sessionId(), fileId },
    });
    // The answer's header holds only ASCII, so the file gets its own name back here.
    await this.dialogs.attempt(fetched.then((file) => saveFile(new File([file], name, { type: file.type }))));
    this.downloading.update((ids) => ids.filter((id) => id !== fileId));
  }
}
