<fieldset class="stack tight pad" [disabled]="delay.stage() === 'saving'">
  <div class="cluster minutes">
    @for (usual of usualMinutes; track usual) {
      <button
        type="button"
        class="chip mono"
        [attr.aria-label]="usual + ' minutes'"
        [attr.aria-pressed]="minutes() === usual"
        (click)="minutes.set(usual)"
      >
        +{{ usual }}
      </button>
    }
    <app-field label="Minutes late" [error]="minutesError()">
      <input
        #box
        type="number"
        inputmode="numeric"
        min="1"
        [value]="minutes() || ''"
        (input)="minutes.set(box.valueAsNumber)"
      />
    </app-field>
  </div>
  <ion-radio-group aria-label="What happens" [value]="mode()" (ionChange)="mode.set($event.detail.value)">
    @for (choice of modes; track choice.mode) {
      <ion-radio
        label-placement="end"
        justify="start"
        [value]="choice.mode"
        [disabled]="delay.stage() === 'saving'"
        >{{ choice.label }}</ion-radio
      >
    }
  </ion-radio-group>
</fieldset>

@if (delay.report(); as outcome) {
  @if (delay.changes(); as changes) {
    <app-preview-changes [changes]="changes" />
  }
  @if (outcome.recent.length > 0) {
    <div class="notice danger" role="alert">
      <strong>Already delayed</strong>
      @for (earlier of outcome.recent; track earlier.id) {
        <p>At {{ earlier.at | forumTime }}: {{ earlier.summary }}</p>
      }
    </div>
  }
  <h3 class="strip">
    Preview <span>{{ countOf(outcome.moves.length, 'session') }}</span>
  </h3>
  @for (move of outcome.moves; track move.sessionId) {
    <div class="row move wraps">
      <span class="mono">
        <span>{{ move.to.start | forumTime }}–{{ move.to.end | forumTime }}</span>
        <s class="muted"
          ><span class="sr-only">was </span>{{ move.from.start | forumTime }}–{{
            move.from.end | forumTime
          }}</s
        >
      </span>
      <span class="row-main">
        <span>{{ move.title }}</span>
        @let firstDay = move.to.start | forumTime: 'date';
        @let lastDay = move.to.end | forumTime: 'date';
        <span class="row-meta">{{ firstDay === lastDay ? firstDay : firstDay + ' to ' + lastDay }}</span>
      </span>
    </div>
  }
  @if (newClashes().length > 0) {
    <div class="notice cue">
      <strong>New clashes</strong>
      @for (clash of newClashes(); track clash) {
        <p>{{ clash }}</p>
      }
    </div>
  }
  <footer class="stack tight pad">
    <p class="meta" role="status">
      @if (outcome.heldBack) {
        The agenda is held back, so nobody is told.
      } @else if (outcome.bookmarkers > 0) {
        {{ countOf(outcome.bookmarkers, 'person', 'people') }} with a bookmark will be told.
      } @else {
        Nobody has bookmarked what moves.
      }
      @if (outcome.speakersWithMeetings > 0) {
        {{ countOf(outcome.speakersWithMeetings, 'speaker') }} whose meeting now clashes will be told.
      }
    </p>
    @if (delay.error(); as error) {
      <p class="notice danger" role="alert">{{ messageOf(error) }}</p>
    }
    <app-send-notice [of]="delay.sender.notice()" />
    @let repeats = outcome.recent.length > 0;
    @if (repeats) {
      <ion-checkbox
        [checked]="addsToRecent()"
        (ionChange)="addsToRecent.set($event.detail.checked)"
        labelPlacement="end"
      >
        Add to the delay already made
      </ion-checkbox>
    }
    <ion-button
      expand="block"
      [disabled]="delay.stage() !== 'preview' || (repeats && !addsToRecent())"
      [busy]="delay.stage() === 'saving'"
      (click)="apply()"
    >
      Delay by {{ repeats ? 'another ' : '' }}{{ minutes() }} min
    </ion-button>
  </footer>
} @else if (delay.error(); as error) {
  <app-send-notice [of]="delay.sender.notice()" />
  <p class="notice danger" role="alert">
    {{ online() ? messageOf(error) : 'Running late needs a connection.' }}
    <ion-button fill="outline" size="small" (click)="delay.preview()">Retry</ion-button>
  </p>
} @else if (delay.stage() === 'loading') {
  <p class="meta pad" role="status">Working out the new times…</p>
}
