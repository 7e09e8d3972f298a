<div #scroller class="pane-scroll" tabindex="0" (scroll)="scrolled.set(scroller.scrollTop > 24)">
  @if (!room().closed()) {
    <app-composer
      label="Ask a question"
      action="Ask"
      [max]="max"
      [draft]="'question-draft:' + room().sessionId"
      [draftLabel]="'A question in ' + (room().session()?.title ?? 'a session')"
      [question]="true"
      [send]="ask"
      [disabled]="!room().accepting()"
    />
  }
  @if (list.rows().length > 0) {
    <h2 class="strip">Most upvoted first</h2>
    <ul class="rows">
      @for (question of list.rows().slice(0, limit()); track question.id) {
        @let onStage = question.id === room().stageQuestionId();
        <li class="row" [class.tracked]="onStage" [appRow]="question">
          <app-question-text [question]="question" [onStage]="onStage" [mine]="ownIds().has(question.id)" />
          @if (!ownIds().has(question.id)) {
            <app-report-question [question]="question" />
          }
          @if (question.state === 'pending') {
            <ion-button
              fill="clear"
              class="icon"
              [label]="'Delete your question: ' + question.text"
              [disabled]="room().interrupted()"
              (click)="withdraw(question)"
            >
              <app-icon [icon]="icons.trashOutline" />
            </ion-button>
          } @else if (question.state !== 'hidden') {
            <button
              type="button"
              class="plain-button upvote mono"
              [attr.aria-pressed]="upvoting.upvoted(room(), question.id)"
              [attr.aria-label]="'Upvote, ' + question.upvoteCount + ' so far: ' + question.text"
              [disabled]="!room().accepting() || question.state === 'answered'"
              (click)="upvoting.toggleUpvote(room(), question)"
            >
              <app-icon [icon]="icons.caretUp" />{{ question.upvoteCount }}
            </button>
          }
        </li>
      }
    </ul>
    @if (list.rows().length > limit()) {
      <div class="pad">
        <ion-button fill="outline" expand="block" (click)="limit.set(limit() + page)">
          Show more questions
        </ion-button>
      </div>
    }
  } @else {
    <app-empty
      heading="No questions yet"
      [text]="
        room().closed()
          ? undefined
          : 'Be the first to ask. Everyone sees a question once a moderator has approved it.'
      "
      [icon]="icons.helpCircleOutline"
    />
  }
</div>
@if (scrolled() && list.outdated()) {
  <ion-button fill="outline" size="small" class="floating" (click)="showLatest()">
    <app-icon slot="start" [icon]="icons.swapVertical" />Show the latest order
  </ion-button>
}
