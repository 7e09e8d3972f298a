<app-page wide heading="Moderation queue" [eyebrow]="zoneLabel()" [scroll]="false">
  @if (queue.feed.value(); as waiting) {
    @let off = queue.feed.interrupted();
    <app-interruption [shown]="off" />
    <div class="pane-scroll" tabindex="0">
      @if (waiting.sessions.length === 0) {
        <app-empty
          heading="Nothing to moderate"
          text="No session is live, and nothing awaits review."
          [icon]="icons.checkmarkDoneOutline"
        >
          <ion-button fill="outline" appLink="polls">Prepare polls</ion-button>
        </app-empty>
      } @else {
        <div class="columns">
          <section aria-label="Questions" data-pane="1">
            <h2 class="strip">
              Questions <span>{{ totals().questions }}</span>
            </h2>
            @for (question of waiting.questions | steady; track question.id) {
              <app-question-case
                [appRow]="question"
                [question]="question"
                [disabled]="off"
                (decided)="queue.decideQuestion(question, $event)"
              >
                <p class="label truncate">{{ titles().get(question.sessionId) }}</p>
              </app-question-case>
            } @empty {
              <p class="pad muted">No question awaits review.</p>
            }
          </section>
          <section aria-label="Messages" data-pane="2">
            <h2 class="strip">
              Reported and held messages <span>{{ totals().messages }}</span>
            </h2>
            @for (message of waiting.messages | steady; track message.id) {
              <app-message-case
                [appRow]="message"
                [message]="message"
                [muted]="message.authorMuted"
                [disabled]="off"
                (decided)="queue.decideMessage(message, $event)"
              >
                <p class="label truncate">{{ titles().get(message.sessionId) }}</p>
              </app-message-case>
            } @empty {
              <p class="pad muted">No message awaits review.</p>
            }
          </section>
          <section aria-label="Sessions">
            <h2 class="strip">Sessions</h2>
            @for (session of sessions(); track session.id) {
              <a class="row" [appLink]="'moderate/' + session.id">
                <span class="row-main">
                  <span class="row-title" dir="auto">{{ session.title }}</span>
                  <span class="cluster">
                    @if (!session.live) {
                      <span class="badge">Not live</span>
                    }
                    @if (session.watched) {
                      <span class="badge go">Watched</span>
                    } @else {
                      <span class="badge cue">Nobody watching</span>
                    }
                  </span>
                </span>
                @if (session.pendingQuestions + session.messagesToReview; as count) {
                  <span class="count">{{ count }}<span class="sr-only"> to review</span></span>
                }
                <app-icon [icon]="icons.chevronForward" />
              </a>
            }
          </section>
        </div>
      }
    </div>
    <app-shortcuts [legend]="legend" />
  } @else {
    <app-load-state offlineText="Live features need a connection." [source]="queue.feed" />
  }
</app-page>
