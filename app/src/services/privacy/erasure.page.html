<app-page [heading]="'erasure.title' | t">
  @let now = status.value();
  @let event = forum();
  @if (now && event) {
    <h2 class="strip">{{ 'erasure.erased' | t }}</h2>
    <ul class="stack tight pad">
      <li>
        {{ 'erasure.erasedPeople' | t: { people: now.registered, accounts: now.accounts } }}
      </li>
      <li>{{ 'erasure.erasedActivity' | t }}</li>
      <li>{{ 'erasure.erasedSpeakers' | t }}</li>
      <li>{{ 'erasure.erasedLog' | t }}</li>
    </ul>
    <h2 class="strip">{{ 'privacy.kept' | t }}</h2>
    <ul class="stack tight pad">
      <li>{{ 'erasure.keptProgramme' | t }}</li>
      <li>{{ 'erasure.keptAddress' | t }}</li>
      <li>
        {{ 'erasure.keptBackups' | t }}
      </li>
      <li>{{ 'erasure.keptDuringBackup' | t }}</li>
    </ul>
    <h2 class="strip">{{ 'erasure.erase' | t }}</h2>
    <div class="stack pad">
      @if (!now.forumOver) {
        <p class="notice cue">{{ 'erasure.notYet' | t: { date: { date: event.endDate } } }}</p>
      } @else if (fresh()) {
        <form class="stack" [formGroup]="form" (ngSubmit)="erase.run()">
          <app-field
            ><ion-checkbox labelPlacement="end" formControlName="keepSpeakers">{{
              'erasure.keepSpeakers' | t
            }}</ion-checkbox></app-field
          >
          <app-field [label]="'erasure.forumName' | t" [hint]="'erasure.typeName' | t: { name: event.name }"
            ><input dir="auto" autocomplete="off" formControlName="forumName"
          /></app-field>
          <app-submit danger [of]="erase">{{ 'erasure.eraseAll' | t }}</app-submit>
        </form>
      } @else if (signIn.attempt(); as attempt) {
        <app-sign-in-code [attempt]="attempt" [next]="here" />
      } @else {
        <p>{{ 'erasure.signInAgain' | t }}</p>
        <ion-button expand="block" (click)="sendCode()">{{ 'erasure.mailCode' | t }}</ion-button>
      }
    </div>
  } @else {
    <app-load-state prose [source]="status" />
  }
</app-page>
