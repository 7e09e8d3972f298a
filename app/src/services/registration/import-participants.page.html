<app-page appKeepFocus heading="Import participants">
  @let report = flow.report();
  @let progress = flow.progress();
  @if (flow.file(); as file) {
    <div class="row wraps">
      <app-icon [icon]="fileIcon" />
      <span class="row-main">
        <span class="row-title">{{ file.name }}</span>
        @if (report?.source; as source) {
          <span class="row-meta">{{ source }} export</span>
        }
      </span>
      <ion-button fill="clear" size="small" [disabled]="flow.stage() === 'saving'" (click)="flow.clear()">
        Another file
      </ion-button>
    </div>
    @if (report) {
      <app-list-report [report]="report" />
    } @else if (flow.failure(); as failure) {
      <app-refused-file [failure]="failure" (retry)="flow.preview()" (another)="flow.clear()" />
    }
    @if (flow.stage() !== 'done') {
      <app-first-rows [file]="file" />
    }
  } @else {
    <div class="stack pad">
      <p>Only people on the participant list can sign in. You see a preview before anything changes.</p>
      @if (!online()) {
        <p class="notice cue">Importing needs a connection.</p>
      }
      <app-file-picker
        label="Choose a file"
        hint="CSV or Excel, or an export of Eventbrite, pretix, Tito, Luma or Google Forms as downloaded"
        accept=".csv,.tsv,.txt,.xlsx,text/*"
        [disabled]="!online()"
        (picked)="flow.choose($event)"
      />
      <app-field
        label="Or paste addresses"
        hint="From a mail’s recipients or a spreadsheet, with or without names."
      >
        <textarea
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
        Preview addresses
      </ion-button>
    </div>
    <h2 class="strip">Your own spreadsheet</h2>
    <div class="pad">
      <ul class="stack tight muted">
        <li>It needs a column <span class="mono">email</span>.</li>
        <li>A column <span class="mono">role</span> may say participant, speaker, partner or organiser.</li>
        <li>Names, organisations and job titles fill in people’s profiles.</li>
        <li>
          Import again whenever the list grows. Nobody is removed, blank cells change nothing, and corrections
          at the help desk stay.
        </li>
      </ul>
    </div>
  }

  @if (progress || report) {
    <div footer class="stack tight">
      @if (progress) {
        <app-progress [step]="progress.label" [percent]="progress.percent" />
      } @else if (flow.stage() === 'done') {
        <div class="pair">
          <ion-button fill="outline" appLink="desk">See the list</ion-button>
          <ion-button appLink="invitations">Invite them</ion-button>
        </div>
      } @else {
        @if (flow.failure(); as failure) {
          <p class="notice danger" role="alert">{{ failure.message }} Importing again is safe.</p>
        }
        <ion-button expand="block" [disabled]="!action() || !online()" (click)="apply()">
          {{ action() || 'Nothing new to import' }}
        </ion-button>
      }
    </div>
  }
</app-page>
