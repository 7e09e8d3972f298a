<form class="stack" novalidate [formGroup]="form" (ngSubmit)="save.run()">
  <app-field label="Title"><input formControlName="title" /></app-field>
  <div class="pair times">
    <app-field label="Starts" [hint]="forum.zoneLabel()"
      ><input type="datetime-local" formControlName="start" (input)="moveEnd()"
    /></app-field>
    <app-field label="Ends"
      ><input type="datetime-local" formControlName="end" (input)="endTyped = true"
    /></app-field>
  </div>
  <div class="pair">
    <app-field label="Room">
      <select formControlName="roomId">
        <option value="">No room</option>
        @for (room of agenda.rooms(); track room.id) {
          <option [value]="room.id">{{ room.name }}</option>
        }
      </select>
    </app-field>
    <app-field label="Type">
      <select formControlName="type" (change)="followType()">
        @for (type of types; track type) {
          <option [value]="type">{{ typeLabels[type] }}</option>
        }
      </select>
    </app-field>
  </div>
  <app-field label="Track"
    ><input list="known-tracks" autocomplete="off" formControlName="track"
  /></app-field>
  <datalist id="known-tracks">
    @for (track of agenda.tracks(); track track) {
      <option [value]="track"></option>
    }
  </datalist>
  <app-speaker-picker [ids]="fields().speakerIds" (idsChange)="setSpeakers($event)" />
  @if (clashes().length > 0) {
    <div class="notice cue" role="status">
      <strong>At this time</strong>
      @for (clash of clashes(); track $index) {
        <p>{{ clash }}</p>
      }
    </div>
  }
  <app-field
    label="Description"
    hint="A blank line starts a paragraph, “- ” a list item. Web addresses become links."
  >
    <textarea rows="8" formControlName="description"></textarea>
  </app-field>
  <ion-toggle class="row" formControlName="liveEnabled">
    <span class="row-main">
      <span class="row-title">Polls, questions and discussion</span>
      <span class="row-meta">Open while the session is live, and for 15 minutes after.</span>
    </span>
  </ion-toggle>
  <app-submit class="docked" [of]="save">{{ session() ? 'Save session' : 'Add session' }}</app-submit>
</form>
