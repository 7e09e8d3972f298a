<div #scroller class="pane-scroll" tabindex="0" (scroll)="scrolled.set(scroller.scrollTop > 24)">
  @if (!live().closed()) {
    <app-composer
      [label]="'questions.askLabel' | t"
      [action]="'questions.ask' | t"
      [max]="max"
      [draft]="'question-draft:' + live().sessionId"
      [draftLabel]="draftLabel()"
      [question]="true"
      [send]="ask"
      [disabled]="!live().accepting()"
    />
  }
  @if (list.rows().length > 0) {
    <h2 class="strip">{{ 'questions.order' | t }}</h2>
    <ul class="rows">
      @for (question of list.rows().slice(0, limit()); track question.id) {
        @let onStage = question.id === live().stageQuestionId();
        <li class="row" [class.tracked]="onStage" [appRow]="question">
          <app-question-text [question]="question" [onStage]="onStage" [mine]="ownIds().has(question.id)" />
          @if (!ownIds().has(question.id)) {
            <app-report-question [question]="question" />
          }
          @if (question.state === 'pending') {
            <ion-button
              fill="clear"
              class="icon"
              [label]="'questions.deleteNamed' | t: { text: question.text }"
              [disabled]="live().interrupted()"
              (click)="withdraw(question)"
            >
              <app-icon [icon]="icons.trashOutline" />
            </ion-button>
          } @else if (question.state !== 'hidden') {
            <button
              type="button"
              class="plain-button upvote mono"
              [attr.aria-pressed]="upvoting.upvoted(live(), question.id)"
              [attr.aria-label]="'questions.upvote' | t: { count: question.upvoteCount, text: question.text }"
              [disabled]="!live().accepting() || question.state === 'answered'"
              (click)="upvoting.toggleUpvote(live(), question)"
            >
              <app-icon [icon]="icons.caretUp" />{{ wording().number(question.upvoteCount) }}
            </button>
          }
        </li>
      }
    </ul>
    @if (list.rows().length > limit()) {
      <div class="pad">
        <ion-button fill="outline" expand="block" (click)="limit.set(limit() + page)">
          {{ 'questions.showMore' | t }}
        </ion-button>
      </div>
    }
  } @else {
    <app-empty
      [heading]="'questions.none' | t"
      [text]="live().closed() ? undefined : ('questions.noneText' | t)"
      [icon]="icons.helpCircleOutline"
    />
  }
</div>
@if (scrolled() && list.outdated()) {
  <ion-button fill="outline" size="small" class="floating" (click)="showLatest()">
    <app-icon slot="start" [icon]="icons.swapVertical" />{{ 'questions.latestOrder' | t }}
  </ion-button>
}
