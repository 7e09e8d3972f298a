@let other = person();
<app-page [heading]="other.displayName" [eyebrow]="'messages.title' | t" [scroll]="false">
  <ion-button actions fill="clear" class="icon" [label]="'people.profile' | t" [appLink]="'person/' + id()">
    <app-icon [icon]="icons.personOutline" />
  </ion-button>
  <ion-button
    actions
    fill="clear"
    class="icon"
    [label]="'safety.reportOrBlock' | t"
    (click)="safety.reportOrBlock(other)"
  >
    <app-icon [icon]="icons.flagOutline" />
  </ion-button>

  <div
    #scroller
    class="pane-scroll"
    role="log"
    aria-live="off"
    tabindex="0"
    [attr.aria-label]="'messages.title' | t"
  >
    <div class="thread">
      @if (firstSeq() > 1) {
        <div class="pad">
          <ion-button fill="outline" expand="block" [busy]="loadingEarlier()" (click)="loadEarlier()">{{
            'chat.earlier' | t
          }}</ion-button>
        </div>
      }
      @for (message of messages(); track message.id) {
        @let theirs = message.fromUserId === id();
        <article class="row" [class.own]="!theirs" [appRow]="message">
          <div class="row-main">
            <p class="meta">
              <bdi class="author">{{ theirs ? other.displayName : ('messages.you' | t) }}</bdi>
              <span class="mono">{{ message.createdAt | forumTime: 'moment' }}</span>
            </p>
            <p class="said" dir="auto">{{ message.text }}</p>
          </div>
          @if (theirs) {
            <app-report-or-block [userId]="id()" [name]="other.displayName" [text]="message.text" />
          }
        </article>
      }
      @for (message of unsent(); track message.clientId) {
        <article class="row own">
          <div class="row-main">
            <p class="meta">
              <span class="author">{{ 'messages.you' | t }}</span>
              <span class="badge cue">{{
                (queue.delayed(id()) ? 'messages.waitingToSend' : 'messages.sending') | t
              }}</span>
            </p>
            <p class="said" dir="auto">{{ message.text }}</p>
          </div>
        </article>
      }
      @if (messages().length + unsent().length === 0) {
        @if (latest.value()) {
          <app-empty
            [heading]="'messages.none' | t"
            [text]="'messages.private' | t"
            [icon]="icons.chatbubblesOutline"
          />
        } @else {
          <app-load-state [source]="latest" />
        }
      }
    </div>
  </div>

  @if (blocked()) {
    <div class="stack tight pad">
      <p class="notice">{{ 'messages.blocked' | t }}</p>
      <ion-button fill="outline" expand="block" (click)="safety.unblock(other)">{{
        'safety.unblock' | t
      }}</ion-button>
    </div>
  } @else if (latest.value()?.mayWrite === false) {
    <p class="notice">{{ 'messages.noneText' | t }}</p>
  } @else {
    <app-message-box [person]="other" (sent)="showLatest()" />
  }
</app-page>
