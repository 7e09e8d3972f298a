<app-page wide [heading]="'live.queue' | t" [eyebrow]="zoneLabel()" [scroll]="false">
  @if (queue.feed.value(); as waiting) {
    @let off = queue.feed.interrupted();
    <app-interruption [shown]="off" />
    <div class="pane-scroll" tabindex="0">
      @if (waiting.sessions.length === 0) {
        <app-empty
          [heading]="'moderation.nothing' | t"
          [text]="'moderation.nothingText' | t"
          [icon]="icons.checkmarkDoneOutline"
        >
          <ion-button fill="outline" appLink="polls">{{ 'moderation.preparePolls' | t }}</ion-button>
        </app-empty>
      } @else {
        <div class="columns">
          <section [attr.aria-label]="'live.questions' | t" data-pane="1">
            <h2 class="strip">
              {{ 'live.questions' | t }} <span>{{ wording().number(totals().questions) }}</span>
            </h2>
            @for (question of waiting.questions | steady; track question.id) {
              <app-question-case
                [appRow]="question"
                [question]="question"
                [disabled]="off"
                (decided)="queue.decideQuestion(question, $event)"
              >
                <p class="label truncate" dir="auto">{{ titles().get(question.sessionId) }}</p>
              </app-question-case>
            } @empty {
              <p class="pad muted">{{ 'moderation.noQuestion' | t }}</p>
            }
          </section>
          <section [attr.aria-label]="'chat.messages' | t" data-pane="2">
            <h2 class="strip">
              {{ 'moderation.reportedAndHeld' | t }} <span>{{ wording().number(totals().messages) }}</span>
            </h2>
            @for (message of waiting.messages | steady; track message.id) {
              <app-message-case
                [appRow]="message"
                [message]="message"
                [muted]="message.authorMuted"
                [disabled]="off"
                (decided)="queue.decideMessage(message, $event)"
              >
                <p class="label truncate" dir="auto">{{ titles().get(message.sessionId) }}</p>
              </app-message-case>
            } @empty {
              <p class="pad muted">{{ 'moderation.noMessage' | t }}</p>
            }
          </section>
          <section [attr.aria-label]="'moderation.sessions' | t">
            <h2 class="strip">{{ 'moderation.sessions' | t }}</h2>
            @for (session of sessions(); track session.id) {
              <a class="row" [appLink]="'moderate/' + session.id">
                <span class="row-main">
                  <span class="row-title" dir="auto">{{ session.title }}</span>
                  <span class="cluster">
                    @if (!session.live) {
                      <span class="badge">{{ 'moderation.notLive' | t }}</span>
                    }
                    @if (session.watched) {
                      <span class="badge go">{{ 'moderation.watched' | t }}</span>
                    } @else {
                      <span class="badge cue">{{ 'moderation.unwatched' | t }}</span>
                    }
                  </span>
                </span>
                @if (session.pendingQuestions + session.messagesToReview; as count) {
                  <span class="count"
                    ><span aria-hidden="true">{{ wording().number(count) }}</span
                    ><span class="sr-only">{{ 'moderation.countToReview' | t: { count } }}</span></span
                  >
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
    <app-load-state [offlineText]="'live.needsConnection' | t" [source]="queue.feed" />
  }
</app-page>
