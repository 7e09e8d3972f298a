@if (day(); as day) {
  @if (replacing(); as old) {
    <p class="meta instead">
      With {{ old.name }}, instead of {{ old.start | forumTime: 'moment' }}.
      @if (old.state === 'accepted') {
        That time stands until they accept this one.
      }
    </p>
  }
  <app-segments label="Date" [options]="dates()" [value]="day.date" (valueChange)="chosenDate.set($event)" />
  <div class="cluster lengths" role="group" aria-label="Length">
    @for (minutes of lengths; track minutes) {
      <button
        type="button"
        class="chip"
        [attr.aria-pressed]="minutes === length()"
        (click)="form.controls.durationMin.setValue(minutes)"
      >
        {{ minutes }} min
      </button>
    }
    <span class="meta grow">Free for you both<br />{{ forum.zoneLabel() }}</span>
  </div>
  @if (slots().length > 0) {
    <app-slot-grid [slots]="slots()" [value]="start()" (valueChange)="form.controls.start.setValue($event)" />
  } @else {
    <p class="notice">No {{ length() }} minutes are free for you both on this day.</p>
  }

  <form class="stack pad" [formGroup]="form" (ngSubmit)="slot() && send.run()">
    <div class="choice" role="status">
      @if (slot(); as slot) {
        <p class="mono">{{ slot.start | forumTime: 'moment' }}–{{ slot.end | forumTime }}</p>
        @if (slot.hint) {
          <p class="meta overlap two-lines">{{ slot.hint }}</p>
        }
      } @else {
        <p class="row-title">Choose a time above</p>
        @if (hinted()) {
          <p class="meta">A star marks a time that overlaps a session you starred.</p>
        }
      }
    </div>
    @if (points().length > 0) {
      <app-field label="Meeting point">
        <select formControlName="meetingPoint">
          @for (point of points(); track point) {
            <option [value]="point">{{ point }}</option>
          }
        </select>
      </app-field>
    } @else {
      <app-field label="Meeting point" hint="The organisers have listed none, so name a place.">
        <input formControlName="meetingPoint" />
      </app-field>
    }
    <app-field label="Note" hint="Optional. What would you like to talk about?" [max]="noteLimit">
      <textarea formControlName="note" rows="2"></textarea>
    </app-field>
    @if (!online()) {
      <p class="notice">You're offline. Sending needs a connection.</p>
    }
    <app-submit class="docked" [of]="send" [disabled]="!online() || !slot()">
      {{ replacing() ? 'Send proposal' : 'Send request' }}
    </app-submit>
  </form>
} @else if (days.value()) {
  <app-empty
    heading="No meeting times are left"
    text="Meetings take place on the days of the forum."
    [icon]="icon"
  />
} @else {
  <app-load-state offlineText="Free times need a connection." [source]="days" />
}
