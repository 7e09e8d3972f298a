<app-page appKeepFocus [heading]="'importing.participants' | t">
  @let report = flow.report();
  @let progress = flow.progress();
  @if (flow.file(); as file) {
    <div class="row wraps">
      <app-icon [icon]="fileIcon" />
      <span class="row-main">
        <span class="row-title"
          ><bdi>{{ file.name }}</bdi></span
        >
        @if (report?.source; as source) {
          <span class="row-meta">{{ 'participantImport.export' | t: { source } }}</span>
        }
      </span>
      <ion-button fill="clear" size="small" [disabled]="flow.stage() === 'saving'" (click)="flow.clear()">
        {{ 'importing.another' | t }}
      </ion-button>
    </div>
    @if (report) {
      @if (flow.stage() !== 'done') {
        <app-mapping-step
          [understood]="report.understood"
          [disabled]="flow.stage() === 'saving'"
          (chosen)="flow.chooseMapping($event)"
        />
      }
      @if (!report.understood.needs) {
        <app-list-report [report]="report" />
      }
    } @else if (flow.failure(); as failure) {
      <app-refused-file [failure]="failure" (retry)="flow.preview()" (another)="flow.clear()" />
    }
    @if (flow.stage() !== 'done') {
      <app-first-rows [file]="file" [encoding]="encoding()" />
    }
  } @else {
    <div class="stack pad">
      <p>{{ 'participantImport.intro' | t }}</p>
      @if (!online()) {
        <p class="notice cue">{{ 'importing.offline' | t }}</p>
      }
      <app-file-picker
        [label]="'participantImport.choose' | t"
        [hint]="'participantImport.chooseHint' | t"
        accept=".csv,.tsv,.txt,.xlsx,text/*"
        [disabled]="!online()"
        (picked)="flow.choose($event)"
      />
      <app-field [label]="'participantImport.paste' | t" [hint]="'participantImport.pasteHint' | t">
        <textarea
          dir="auto"
          #box
          rows="4"
          autocapitalize="off"
          spellcheck="false"
          [value]="pasted()"
          (input)="pasted.set(box.value)"
        ></textarea>
      </app-field>
      <ion-button
        fill="outline"
        expand="block"
        [disabled]="!pasted().trim() || !online()"
        (click)="previewPasted()"
      >
        {{ 'participantImport.previewPasted' | t }}
      </ion-button>
    </div>
    <h2 class="strip">{{ 'importing.spreadsheet' | t }}</h2>
    <div class="pad">
      <ul class="stack tight muted">
        <li>{{ 'participantImport.emailColumn' | t }}</li>
        <li>{{ 'participantImport.roleColumn' | t }}</li>
        <li>{{ 'participantImport.profiles' | t }}</li>
        <li>{{ 'participantImport.groupsColumn' | t }}</li>
        <li>
          {{ 'participantImport.again' | t }}
        </li>
      </ul>
    </div>
  }

  @if (progress || report) {
    <div footer class="stack tight">
      @if (progress) {
        <app-progress [step]="progress.label | say" [percent]="progress.percent" />
      } @else if (flow.stage() === 'done') {
        <div class="pair">
          <ion-button fill="outline" appLink="desk">{{ 'participantImport.seeList' | t }}</ion-button>
          <ion-button appLink="invitations">{{ 'participantImport.invite' | t }}</ion-button>
        </div>
      } @else {
        @if (flow.failure(); as failure) {
          <p class="notice danger" role="alert">
            {{ 'participantImport.safe' | t: { failure: failure.message } }}
          </p>
        }
        <ion-button expand="block" [disabled]="!action() || !online()" (click)="apply()">
          {{ action() || ('participantImport.nothing' | t) }}
        </ion-button>
      }
    </div>
  }
</app-page>
