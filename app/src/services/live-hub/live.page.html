<app-page heading="Live" [scroll]="!agenda.ready()" [refreshes]="[]">
  @if (!agenda.ready()) {
    <app-load-state offlineText="Live features need a connection." [source]="agenda.source" />
  } @else {
    <app-virtual-list [items]="items()" [guess]="120">
      <ng-template let-item>
        @if (item.session) {
          <app-session-row [session]="item.session" [link]="item.link" [dated]="item.dated">
            @if (item.badge; as badge) {
              <span class="badge" [class]="badge.tone">{{ badge.text }}</span>
            }
          </app-session-row>
        } @else if (item.header) {
          <h2 class="strip">{{ item.key }}</h2>
        } @else if (item.key === 'queue') {
          <a class="row" appLink="/manage/moderation">
            <app-icon class="row-icon" [icon]="icons.optionsOutline" />
            <span class="row-main">
              <span class="row-title">Moderation queue</span>
              <span class="row-meta">What awaits review in every session</span>
            </span>
            <app-icon [icon]="icons.chevronForward" />
          </a>
        } @else if (item.key === 'none') {
          <app-empty
            heading="No session is live right now"
            text="Polls, questions and discussion open here when a session starts."
            [icon]="icons.radioOutline"
          >
            @if (next().length === 0) {
              <ion-button fill="outline" appLink="/agenda">Open the agenda</ion-button>
            }
          </app-empty>
        } @else if (item.key === 'offline') {
          <app-empty
            heading="You're offline"
            text="Live features need a connection. Polls, questions and discussion come back by themselves."
            [icon]="icons.cloudOfflineOutline"
          />
        } @else {
          <p class="pad meta">Times are in {{ zoneLabel() }}.</p>
        }
      </ng-template>
    </app-virtual-list>
  }
</app-page>
