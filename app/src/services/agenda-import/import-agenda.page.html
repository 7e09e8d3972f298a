<app-page appKeepFocus heading="Import agenda">
  @let report = flow.report();
  @let saving = flow.stage() === 'saving';
  @let done = flow.stage() === 'done';
  @let progress = flow.progress();
  @if (flow.file(); as file) {
    <div class="row wraps">
      <app-icon [icon]="fileIcon" />
      <span class="row-main">
        <span class="row-title">{{ file.name }}</span>
        @if (report) {
          <span class="row-meta">{{ formatNames[report.format] }}</span>
        }
      </span>
      <ion-button fill="clear" size="small" [disabled]="saving" (click)="flow.clear()">
        Another file
      </ion-button>
    </div>

    @if (flow.dateQuestion() && !done) {
      <div class="pad">
        <fieldset class="notice cue" [attr.data-landing]="report ? null : ''" [disabled]="saving">
          <legend>Which comes first in this file’s dates?</legend>
          <p>{{ flow.dateQuestion() }}</p>
          <ion-radio-group
            aria-label="Order of dates"
            (ionChange)="flow.answer({ dateOrder: $event.detail.value })"
          >
            @for (order of dateOrders; track order.value) {
              <ion-radio label-placement="end" justify="start" [value]="order.value" [disabled]="saving">{{
                order.label
              }}</ion-radio>
            }
          </ion-radio-group>
        </fieldset>
      </div>
    }

    @if (report) {
      <app-import-report [report]="report">
        @if (!done && sources.value()?.length) {
          <div class="field">
            <label for="import-source">This file is</label>
            <select
              #choice
              id="import-source"
              [disabled]="saving"
              (change)="flow.answer({ source: choice.value })"
            >
              @for (source of sources.value(); track source.id) {
                <option [value]="source.id" [selected]="source.id === report.source?.id">
                  An update of “{{ source.name }}” ({{ source.importedAt | forumTime: 'moment' }})
                </option>
              }
              <option value="new" [selected]="!report.source">A separate programme</option>
            </select>
            <p class="field-notes">
              <span>Sessions made by hand or from other files are never touched.</span>
            </p>
          </div>
        }
      </app-import-report>
    } @else if (progress) {
      <app-empty
        heading="Working out the changes"
        text="Nothing changes until you agree."
        [icon]="fileIcon"
      />
    } @else if (flow.failure(); as failure) {
      <app-refused-file [failure]="failure" (retry)="flow.preview()" (another)="flow.clear()" />
    }
  } @else {
    <app-import-start [sources]="sources" (picked)="flow.choose($event)" />
  }

  @if (progress || report) {
    <div footer class="stack tight">
      @if (progress) {
        <app-progress [step]="progress.label" [percent]="progress.percent" />
      } @else if (done) {
        <div class="pair">
          <ion-button fill="outline" appLink="/manage/link-speakers">Link speakers</ion-button>
          <ion-button appLink="/agenda">See the agenda</ion-button>
        </div>
      } @else if (report) {
        @if (flow.failure(); as failure) {
          <p class="notice danger" role="alert">{{ failure.message }}</p>
        }
        <ion-button expand="block" [disabled]="!action() || !online()" (click)="apply(report)">
          {{ action() || 'Nothing to import' }}
        </ion-button>
      }
    </div>
  }
</app-page>
