import { ChangeDetectionStrategy, Component, inject, input, output } from '@angular/core';
import type { ImportSource } from '@core/types/api/agenda-import';
import { countOf } from '@core/utils/text/count-of';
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

/** Before a file is chosen: where to get one, and what was imported so far. */
@Component({
  selector: 'app-import-start',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [Button, FilePickerComponent, ForumTimePipe, IconComponent, LoadStateComponent],
  template: `
    <div class="stack pad">
      <p>Bring the programme that you already have. You see every change before it is made.</p>
      <app-file-picker
        label="Choose a programme file"
        [hint]="online() ? 'Or drop it here: XML, JSON, .ics, CSV or .xlsx' : 'Importing needs a connection.'"
        [disabled]="!online()"
        (picked)="picked.emit($event)"
      />
    </div>

    @if (sources().value(); as list) {
      @if (list.length) {
        <h2 class="strip">Imported so far</h2>
        <ul class="rows">
          @for (source of list; track source.id) {
            <li class="row">
              <span class="row-main">
                <span class="row-title">{{ source.name }}</span>
                <span class="row-meta">
                  {{ countOf(source.sessions, 'session') }} · last imported
                  {{ source.importedAt | forumTime: 'moment' }}
                </span>
              </span>
            </li>
          }
        </ul>
        <p class="meta pad">Import a later export to update it. Bookmarks and your own edits stay.</p>
      }
    } @else if (sources().error() && online()) {
      <app-load-state [source]="sources()" />
    }

    <h2 class="strip">Files that work</h2>
    <ul class="rows">
      <li class="row wraps">
        <span class="row-main">
          <span class="row-title">Your own spreadsheet</span>
          <span class="row-meta">One session a row, with a title, a date, a start and an end</span>
        </span>
        <ion-button fill="outline" size="small" [disabled]="!online()" (click)="downloadTemplate()">
          <app-icon slot="start" [icon]="downloadIcon" />Template
        </ion-button>
      </li>
      @for (kind of kinds; track kind.name) {
        <li class="row">
          <span class="row-main">
            <span class="row-title">{{ kind.name }}</span>
            <span class="row-meta">{{ kind.file }}</span>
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
  protected readonly countOf = countOf;
  protected readonly downloadIcon = downloadOutline;
  protected readonly kinds = [
    { name: 'pretalx, frab and Pentabarf', file: 'The schedule export, as XML or JSON' },
    { name: 'Sessionize', file: 'The JSON of its All view, which has the bios; or Sessions or GridSmart' },
    { name: 'Sched', file: 'The session export, as CSV or .xlsx' },
    { name: 'Any calendar', file: 'An iCalendar (.ics) file' },
  ];

  protected downloadTemplate(): void {
    this.api
      .download('GET /import/agenda/template')
      .then(saveFile)
      .catch((error: unknown) => this.dialogs.failure(error));
  }
}
