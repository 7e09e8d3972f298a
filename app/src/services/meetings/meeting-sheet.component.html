@if (day(); as day) {
  @if (replacing(); as old) {
    <p class="meta instead">
      {{ 'myMeetings.instead' | t: { name: old.name, moment: { moment: old.start } } }}
      @if (old.state === 'accepted') {
        {{ 'myMeetings.standsUntil' | t }}
      }
    </p>
  }
  @if (areaNames().length > 0) {
    <div class="pad place" [formGroup]="form">
      <app-field [label]="'myMeetings.point' | t" [hint]="area() && ('tables.requestHint' | t)">
        <select formControlName="meetingPoint">
          @if (points().length === 0) {
            <option value="">{{ 'tables.choosePlace' | t }}</option>
          }
          @for (place of places(); track place) {
            <option [value]="place">{{ place }}</option>
          }
        </select>
      </app-field>
    </div>
  }
  <app-segments
    [label]="'myMeetings.date' | t"
    [options]="dates()"
    [value]="day.date"
    (valueChange)="chosenDate.set($event)"
  />
  <div class="cluster lengths" role="group" [attr.aria-label]="'myMeetings.length' | t">
    @for (minutes of lengths; track minutes) {
      <button
        type="button"
        class="chip"
        [attr.aria-pressed]="minutes === length()"
        (click)="form.controls.durationMin.setValue(minutes)"
      >
        {{ 'myMeetings.minutes' | t: { minutes } }}
      </button>
    }
    <span class="meta grow"
      >{{
        (area() ? 'tables.freeWithTable' : forUserId() ? 'assistants.freeForBoth' : 'myMeetings.freeForBoth')
          | t
      }}<br />{{ forum.zoneLabel() }}</span
    >
  </div>
  @if (slots().length > 0) {
    <app-slot-grid [slots]="slots()" [value]="start()" (valueChange)="form.controls.start.setValue($event)" />
  } @else {
    <p class="notice">
      {{ area() ? ('tables.noSlots' | t) : ('myMeetings.noSlots' | t: { minutes: length() }) }}
    </p>
  }

  <form class="stack pad" [formGroup]="form" (ngSubmit)="slot() && send.run()">
    <div class="choice" role="status">
      @if (slot(); as slot) {
        <p class="mono">{{ slot.start | forumTime: 'moment' }}–{{ slot.end | forumTime }}</p>
        @if (slot.hint) {
          <p class="meta overlap two-lines">{{ slot.hint }}</p>
        }
      } @else {
        <p class="row-title">{{ 'myMeetings.chooseTime' | t }}</p>
        @if (hinted()) {
          <p class="meta">{{ 'myMeetings.starHint' | t }}</p>
        }
      }
    </div>
    @if (areaNames().length === 0 && points().length > 0) {
      <app-field [label]="'myMeetings.point' | t">
        <select formControlName="meetingPoint">
          @for (point of points(); track point) {
            <option [value]="point">{{ point }}</option>
          }
        </select>
      </app-field>
    } @else if (areaNames().length === 0) {
      <app-field [label]="'myMeetings.point' | t" [hint]="'myMeetings.pointHint' | t">
        <input dir="auto" formControlName="meetingPoint" />
      </app-field>
    }
    <app-field
      [label]="'myMeetings.note' | t"
      [hint]="(forUserId() ? 'assistants.noteHint' : 'myMeetings.noteHint') | t"
      [max]="noteLimit"
    >
      <textarea dir="auto" formControlName="note" rows="2"></textarea>
    </app-field>
    @if (!online()) {
      <p class="notice">{{ 'myMeetings.sendOffline' | t }}</p>
    }
    <app-submit class="docked" [of]="send" [disabled]="!online() || !slot()">
      {{ (replacing() ? 'myMeetings.sendProposal' : 'myMeetings.sendRequest') | t }}
    </app-submit>
  </form>
} @else if (days.value()?.length === 0) {
  <app-empty [heading]="'myMeetings.noTimes' | t" [text]="'myMeetings.noTimesText' | t" [icon]="icon" />
} @else {
  <app-load-state [offlineText]="'myMeetings.slotsOffline' | t" [source]="days" />
}
