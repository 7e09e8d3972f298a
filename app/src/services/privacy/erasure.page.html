<app-page heading="Erase personal data">
  @let now = status.value();
  @let event = forum();
  @if (now && event) {
    <h2 class="strip">Erased for good</h2>
    <ul class="stack tight pad">
      <li>
        The list of {{ countOf(now.registered, 'person', 'people') }}, and
        {{ countOf(now.accounts, 'account') }} with their profiles and photos
      </li>
      <li>Bookmarks, votes, questions, messages, ratings, connections and meetings</li>
      <li>Speaker profiles, unless you keep them</li>
      <li>The log, suspensions, and mail or pushes that are still waiting</li>
    </ul>
    <h2 class="strip">Kept</h2>
    <ul class="stack tight pad">
      <li>Sessions, rooms, maps, essentials and announcements</li>
      <li>Your address, as the only organiser</li>
      <li>
        Backups and exports that you made. Download what you need first, and delete them when you are done.
      </li>
      <li>If a backup is running now, the database’s files hold the erased data until it ends.</li>
    </ul>
    <h2 class="strip">Erase</h2>
    <div class="stack pad">
      @if (!now.forumOver) {
        <p class="notice cue">You can erase after the forum’s last day, {{ dateLabel(event.endDate) }}.</p>
      } @else if (fresh()) {
        <form class="stack" [formGroup]="form" (ngSubmit)="erase.run()">
          <app-field
            ><ion-checkbox labelPlacement="end" formControlName="keepSpeakers"
              >Keep speakers’ names, photos and bios</ion-checkbox
            ></app-field
          >
          <app-field label="The forum’s name" [hint]="'Type “' + event.name + '” to confirm.'"
            ><input autocomplete="off" formControlName="forumName"
          /></app-field>
          <app-submit danger [of]="erase">Erase all personal data</app-submit>
        </form>
      } @else if (signIn.attempt(); as attempt) {
        <app-sign-in-code [attempt]="attempt" [next]="here" />
      } @else {
        <p>This cannot be undone, so sign in again first, to show that it is you.</p>
        <ion-button expand="block" (click)="sendCode()">Mail me a code</ion-button>
      }
    </div>
  } @else {
    <app-load-state prose [source]="status" />
  }
</app-page>
