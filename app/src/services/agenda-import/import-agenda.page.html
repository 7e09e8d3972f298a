<app-page appKeepFocus [heading]="'importing.agenda' | t">
  @let report = flow.report();
  @let linkedId = linked();
  @let saving = flow.stage() === 'saving';
  @let done = flow.stage() === 'done';
  @let progress = flow.progress();
  @if (flow.file(); as file) {
    <div class="row wraps">
      <app-icon [icon]="fileIcon" />
      <span class="row-main">
        <span class="row-title"
          ><bdi>{{ file.name }}</bdi></span
        >
        @if (report) {
          <span class="row-meta">{{ formatNames[report.format] | t }}</span>
        }
      </span>
      @if (!linkedId) {
        <ion-button fill="clear" size="small" [disabled]="saving" (click)="flow.clear()">
          {{ 'importing.another' | t }}
        </ion-button>
      }
    </div>

    @if (report && !done) {
      <app-mapping-step
        [understood]="report.understood"
        [disabled]="saving"
        (chosen)="flow.chooseMapping($event)"
      />
    }

    @if (report && !report.understood.needs) {
      <app-import-report [report]="report">
        @if (!done && !linkedId && sources.value()?.length) {
          <div class="field">
            <label for="import-source">{{ 'agendaImport.fileIs' | t }}</label>
            <select
              #choice
              id="import-source"
              [disabled]="saving"
              (change)="flow.answer({ source: choice.value })"
            >
              @for (source of sources.value(); track source.id) {
                <option [value]="source.id" [selected]="source.id === report.source?.id">
                  {{
                    'agendaImport.updateOf'
                      | t: { name: source.name, at: (source.importedAt | forumTime: 'moment') }
                  }}
                </option>
              }
              <option value="new" [selected]="!report.source">{{ 'agendaImport.separate' | t }}</option>
            </select>
            <p class="field-notes">
              <span>{{ 'agendaImport.untouched' | t }}</span>
            </p>
          </div>
        }
      </app-import-report>
    } @else if (progress && !report) {
      <app-empty
        [heading]="'agendaImport.working' | t"
        [text]="'agendaImport.untilAgreed' | t"
        [icon]="fileIcon"
      />
    } @else if (flow.failure(); as failure) {
      <app-refused-file
        [failure]="failure"
        (retry)="flow.preview()"
        (another)="linkedId ? review.leave(linkedId) : flow.clear()"
      />
    }
  } @else if (linkedId) {
    <app-empty
      [heading]="'agendaImport.working' | t"
      [text]="'agendaImport.untilAgreed' | t"
      [icon]="fileIcon"
    />
  } @else {
    <app-import-start [sources]="sources" (picked)="flow.choose($event)" />
  }

  @if (progress || report) {
    <div footer class="stack tight">
      @if (progress) {
        <app-progress [step]="progress.label | say" [percent]="progress.percent" />
      } @else if (linkedId && !report?.understood?.needs && (done || !action())) {
        <ion-button expand="block" [busy]="review.busy()" (click)="review.finish(linkedId)">
          {{ (done ? 'common.done' : 'sources.endReview') | t }}
        </ion-button>
      } @else if (done) {
        <div class="pair">
          <ion-button fill="outline" appLink="/manage/link-speakers">{{
            'speakerLinks.title' | t
          }}</ion-button>
          <ion-button appLink="/agenda">{{ 'agendaImport.seeAgenda' | t }}</ion-button>
        </div>
      } @else if (report) {
        @if (flow.failure(); as failure) {
          <p class="notice danger" role="alert">{{ failure.message }}</p>
        }
        <ion-button expand="block" [disabled]="!action() || !online()" (click)="apply(report)">
          {{ action() || ('agendaImport.nothing' | t) }}
        </ion-button>
      }
    </div>
  }
</app-page>
