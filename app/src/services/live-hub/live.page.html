<app-page [heading]="'live.title' | t" [scroll]="!agenda.ready()" [refreshes]="[]">
  @if (!agenda.ready()) {
    <app-load-state [offlineText]="'live.needsConnection' | t" [source]="agenda.source" />
  } @else {
    <app-virtual-list [items]="items()" [guess]="120">
      <ng-template let-item>
        @if (item.session) {
          <app-session-row [session]="item.session" [link]="item.link" [dated]="item.dated">
            @if (item.badge; as badge) {
              <span class="badge" [class]="badge.tone">{{ badge.text | t }}</span>
            }
          </app-session-row>
        } @else if (item.header) {
          <h2 class="strip">{{ item.key | t }}</h2>
        } @else if (item.key === 'queue') {
          <a class="row" appLink="/manage/moderation">
            <app-icon class="row-icon" [icon]="icons.optionsOutline" />
            <span class="row-main">
              <span class="row-title">{{ 'live.queue' | t }}</span>
              <span class="row-meta">{{ 'live.queueHint' | t }}</span>
            </span>
            <app-icon [icon]="icons.chevronForward" />
          </a>
        } @else if (item.key === 'none') {
          <app-empty [heading]="'live.none' | t" [text]="'live.noneText' | t" [icon]="icons.radioOutline">
            @if (next().length === 0) {
              <ion-button fill="outline" appLink="/agenda">{{ 'live.openAgenda' | t }}</ion-button>
            }
          </app-empty>
        } @else if (item.key === 'offline') {
          <app-empty
            [heading]="'live.offline' | t"
            [text]="'live.comesBack' | t"
            [icon]="icons.cloudOfflineOutline"
          />
        } @else {
          <p class="pad meta">{{ 'live.zone' | t: { zone: zoneLabel() } }}</p>
        }
      </ng-template>
    </app-virtual-list>
  }
</app-page>
