<fieldset class="stack tight pad" [disabled]="delay.stage() === 'saving'">
  <div class="cluster minutes">
    @for (usual of usualMinutes; track usual) {
      <button
        type="button"
        class="chip mono"
        [attr.aria-label]="'planner.minutes' | t: { count: usual }"
        [attr.aria-pressed]="minutes() === usual"
        (click)="minutes.set(usual)"
      >
        +{{ usual }}
      </button>
    }
    <app-field [label]="'planner.minutesLate' | t" [error]="minutesError()">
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
  <ion-radio-group
    [attr.aria-label]="'planner.mode' | t"
    [value]="mode()"
    (ionChange)="mode.set($event.detail.value)"
  >
    @for (choice of modes; track choice.mode) {
      <ion-radio
        label-placement="end"
        justify="start"
        [value]="choice.mode"
        [disabled]="delay.stage() === 'saving'"
        >{{ choice.label | t }}</ion-radio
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
      <strong>{{ 'planner.already' | t }}</strong>
      @for (earlier of outcome.recent; track earlier.id) {
        <p>{{ 'planner.earlier' | t: { time: (earlier.at | forumTime), summary: earlier.summary } }}</p>
      }
    </div>
  }
  <h3 class="strip">
    {{ 'importing.preview' | t }} <span>{{ 'planner.sessions' | t: { count: outcome.moves.length } }}</span>
  </h3>
  @for (move of outcome.moves; track move.sessionId) {
    <div class="row move wraps">
      <span class="mono">
        <span>{{ move.to.start | forumTime }}–{{ move.to.end | forumTime }}</span>
        <s class="muted"
          ><span class="sr-only">{{ 'planner.was' | t }}&ngsp;</span>{{ move.from.start | forumTime }}–{{
            move.from.end | forumTime
          }}</s
        >
      </span>
      <span class="row-main">
        <span dir="auto">{{ move.title }}</span>
        @let firstDay = move.to.start | forumTime: 'date';
        @let lastDay = move.to.end | forumTime: 'date';
        <span class="row-meta">{{
          firstDay === lastDay ? firstDay : ('planner.days' | t: { first: firstDay, last: lastDay })
        }}</span>
      </span>
    </div>
  }
  @if (newClashes().length > 0) {
    <div class="notice cue">
      <strong>{{ 'planner.newClashes' | t }}</strong>
      @for (clash of newClashes(); track clash) {
        <p>{{ clash }}</p>
      }
    </div>
  }
  <footer class="stack tight pad">
    <p class="meta" role="status">
      @if (outcome.heldBack) {
        {{ 'planner.heldBackText' | t }}
      } @else if (outcome.bookmarkers > 0) {
        {{ 'planner.bookmarkers' | t: { count: outcome.bookmarkers } }}
      } @else {
        {{ 'planner.noBookmarks' | t }}
      }
      @if (outcome.speakersWithMeetings > 0) {
        {{ 'planner.speakersTold' | t: { count: outcome.speakersWithMeetings } }}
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
        {{ 'planner.addToDelay' | t }}
      </ion-checkbox>
    }
    <ion-button
      expand="block"
      [disabled]="delay.stage() !== 'preview' || (repeats && !addsToRecent())"
      [busy]="delay.stage() === 'saving'"
      (click)="apply()"
    >
      {{ (repeats ? 'planner.delayByAnother' : 'planner.delayBy') | t: { count: minutes() } }}
    </ion-button>
  </footer>
} @else if (delay.error(); as error) {
  <app-send-notice [of]="delay.sender.notice()" />
  <p class="notice danger" role="alert">
    {{ online() ? messageOf(error) : ('planner.offline' | t) }}
    <ion-button fill="outline" size="small" (click)="delay.preview()">{{ 'common.retry' | t }}</ion-button>
  </p>
} @else if (delay.stage() === 'loading') {
  <p class="meta pad" role="status">{{ 'planner.working' | t }}</p>
}
