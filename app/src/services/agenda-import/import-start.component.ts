import { ChangeDetectionStrategy, Component, inject, input, output } from '@angular/core';
import type { ImportSource } from '@core/types/api/agenda-import';
import { downloadOutline } from 'ionicons/icons';
import { Api } from '../../lib/net/api';
import { Connectivity } from '../../lib/net/connectivity';
import type { Resource } from '../../lib/data/resource';
import { saveFile } from '../../lib/device/save-file';
import { Button } from '../../lib/ui/button.directive';
import { Dialogs } from '../../lib/ui/dialogs';
import { FilePickerComponent } from '../../lib/ui/file-picker.component';
import { ForumTimePipe } from '../../lib/ui/forum-time.pipe';
import { IconComponent } from '../../lib/ui/icon.component';
import { LoadStateComponent } from '../../lib/ui/load-state.component';
import { TPipe } from '../../lib/i18n/t.pipe';

/** Before a file is chosen: where to get one, and what was imported so far. */
@Component({
  selector: 'app-import-start',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [TPipe, Button, FilePickerComponent, ForumTimePipe, IconComponent, LoadStateComponent],
  template: `
    <div class="stack pad">
      <p>{{ 'agendaImport.intro' | t }}</p>
      <app-file-picker
        [label]="'agendaImport.choose' | t"
        [hint]="online() ? ('agendaImport.drop' | t) : ('importing.offline' | t)"
        [disabled]="!online()"
        (picked)="picked.emit($event)"
      />
    </div>

    @if (sources().value(); as list) {
      @if (list.length) {
        <h2 class="strip">{{ 'agendaImport.soFar' | t }}</h2>
        <ul class="rows">
          @for (source of list; track source.id) {
            <li class="row">
              <span class="row-main">
                <span class="row-title"
                  ><bdi>{{ source.name }}</bdi></span
                >
                <span class="row-meta">
                  {{
                    'agendaImport.source'
                      | t: { count: source.sessions, at: (source.importedAt | forumTime: 'moment') }
                  }}
                </span>
              </span>
            </li>
          }
        </ul>
        <p class="meta pad">{{ 'agendaImport.later' | t }}</p>
      }
    } @else if (sources().error() && online()) {
      <app-load-state [source]="sources()" />
    }

    <h2 class="strip">{{ 'agendaImport.files' | t }}</h2>
    <ul class="rows">
      <li class="row wraps">
        <span class="row-main">
          <span class="row-title">{{ 'importing.spreadsheet' | t }}</span>
          <span class="row-meta">{{ 'agendaImport.sheetHint' | t }}</span>
        </span>
        <ion-button fill="outline" size="small" [disabled]="!online()" (click)="downloadTemplate()">
          <app-icon slot="start" [icon]="downloadIcon" />{{ 'agendaImport.template' | t }}
        </ion-button>
      </li>
      @for (kind of kinds; track kind.name) {
        <li class="row">
          <span class="row-main">
            <span class="row-title">{{ kind.name | t }}</span>
            <span class="row-meta">{{ kind.file | t }}</span>
          </span>
        </li>
      }
    </ul>
  `,
})
export class ImportStartComponent {
  readonly sources = input.required<Resource<ImportSource[]>>();
  readonly picked = output<File>();

  private readonly api = inject(Api);
  private readonly dialogs = inject(Dialogs);

  protected readonly online = inject(Connectivity).online;
  protected readonly downloadIcon = downloadOutline;
  protected readonly kinds = [
    { name: 'agendaImport.frab', file: 'agendaImport.frabHint' },
    { name: 'agendaImport.sessionize', file: 'agendaImport.sessionizeHint' },
    { name: 'agendaImport.sched', file: 'agendaImport.schedHint' },
    { name: 'agendaImport.calendar', file: 'agendaImport.calendarHint' },
  ] as const;

  protected downloadTemplate(): void {
    this.api
      .download('GET /import/agenda/template')
      .then(saveFile)
      .catch((error: unknown) => this.dialogs.failure(error));
  }
}
