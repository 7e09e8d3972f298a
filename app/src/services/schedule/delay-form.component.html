<div class="stack tight pad">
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
  <fieldset>
    <legend class="sr-only">What happens</legend>
    @for (choice of modes; track choice.mode) {
      <label class="check"
        ><input
          type="radio"
          name="mode"
          [checked]="mode() === choice.mode"
          (change)="mode.set(choice.mode)"
        />{{ choice.label }}</label
      >
    }
  </fieldset>
</div>

@if (preview.error() || preview.state() !== 'ready') {
  @if (preview.state() === 'ready') {
    <p class="notice danger" role="alert">
      The preview could not be loaded.
      <button type="button" class="btn small" (click)="preview.reload()">Retry</button>
    </p>
  } @else {
    <app-load-state offlineText="Running late needs a connection." [source]="preview" />
  }
} @else if (preview.value(); as outcome) {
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
      <span class="row-main">{{ move.title }}</span>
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
      @if (outcome.bookmarkers > 0) {
        {{ countOf(outcome.bookmarkers, 'person', 'people') }} with a bookmark will be told.
      } @else {
        Nobody has bookmarked what moves.
      }
      @if (outcome.speakersWithMeetings > 0) {
        {{ countOf(outcome.speakersWithMeetings, 'speaker') }} whose meeting now clashes will be told.
      }
    </p>
    @if (error(); as message) {
      <p class="notice danger" role="alert">{{ message }}</p>
    }
    <button
      type="button"
      class="btn primary block"
      [disabled]="busy() || preview.busy()"
      [attr.aria-busy]="busy()"
      (click)="apply(outcome)"
    >
      Delay by {{ minutes() }} min
    </button>
  </footer>
}
