<app-page heading="Live">
  @if (!agenda.ready()) {
    <app-load-state offlineText="Live features need a connection." [source]="agenda.source" />
  } @else {
    @if (!online()) {
      <app-empty
        heading="You're offline"
        text="Live features need a connection. Polls, questions and discussion come back by themselves."
        [icon]="icons.cloudOfflineOutline"
      />
    } @else {
      @if (isOrganiser()) {
        <a class="row" appLink="/manage/moderation">
          <app-icon class="row-icon" [icon]="icons.optionsOutline" />
          <span class="row-main">
            <span class="row-title">Moderation queue</span>
            <span class="row-meta">What awaits review in every session</span>
          </span>
          <app-icon [icon]="icons.chevronForward" />
        </a>
      }
      @if (running().length > 0) {
        <section>
          <h2 class="strip">On now</h2>
          @for (session of running(); track session.id) {
            <app-session-row
              [session]="session"
              [link]="(session.liveEnabled ? 'room/' : 'session/') + session.id"
            >
              @if (session.liveEnabled) {
                <span class="badge accent">Join</span>
              }
            </app-session-row>
          }
        </section>
      } @else {
        <app-empty
          heading="No session is live right now"
          text="Polls, questions and discussion open here when a session starts."
          [icon]="icons.radioOutline"
        />
      }
      @if (justEnded().length > 0) {
        <section>
          <h2 class="strip">Just ended</h2>
          @for (session of justEnded(); track session.id) {
            <app-session-row [session]="session" [link]="'room/' + session.id">
              <span class="badge accent">Still open</span>
            </app-session-row>
          }
        </section>
      }
    }
    @if (online() && moderated().length > 0) {
      <section>
        <h2 class="strip">You moderate</h2>
        @for (session of moderated(); track session.id) {
          <app-session-row dated [session]="session" [link]="'moderate/' + session.id">
            <span class="badge go">Moderate</span>
          </app-session-row>
        }
      </section>
    }
    @if (next().length > 0) {
      <section>
        <h2 class="strip">Starting next</h2>
        @for (session of next(); track session.id) {
          <app-session-row dated [session]="session"><span class="badge cue">Next</span></app-session-row>
        }
      </section>
    }
    @if (running().length + justEnded().length + next().length > 0) {
      <p class="pad meta">Times are in {{ zoneLabel() }}.</p>
    }
  }
</app-page>
