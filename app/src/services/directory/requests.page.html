<app-page [heading]="'people.requests' | t" [refreshes]="[]">
  @if (connections.list.value()) {
    @if (!online()) {
      <p class="notice">{{ 'people.requestsOffline' | t }}</p>
    }
    @let waiting = incoming() | steady: connections.outgoing();
    @let sent = connections.outgoing() | steady;
    @if (waiting.length > 0) {
      <section>
        <h2 class="strip">
          {{ 'people.waitingForYou' | t }} <span>{{ connections.incoming().length }}</span>
        </h2>
        <ul class="rows">
          @for (request of waiting; track request.id) {
            <li [appRow]="request">
              <div class="sender">
                <app-person-row [person]="request.person" />
                <app-report-or-block [userId]="request.person.id" [name]="request.person.displayName" />
              </div>
              <app-answer-buttons [request]="request" />
            </li>
          }
        </ul>
      </section>
    } @else if (connections.outgoing().length + recent().length > 0) {
      <h2 class="strip">{{ 'people.waitingForYou' | t }}</h2>
      <p class="row muted">{{ 'people.nobodyWaiting' | t }}</p>
    } @else {
      <app-empty [heading]="'people.noRequests' | t" [text]="'people.noRequestsText' | t" [icon]="icon">
        <ion-button fill="outline" appLink="badge">{{ 'people.showBadge' | t }}</ion-button>
      </app-empty>
    }

    @if (sent.length > 0) {
      <section>
        <h2 class="strip">
          {{ 'people.sent' | t }} <span>{{ connections.outgoing().length }}</span>
        </h2>
        <ul class="rows">
          @for (request of sent; track request.id) {
            <li class="sent" [appRow]="request">
              <app-person-row [person]="request.person" />
              <ion-button
                fill="clear"
                size="small"
                [label]="'people.withdrawTo' | t: { name: request.person.displayName }"
                [disabled]="!online() || connections.isBusy(request.person.id)"
                (click)="connections.remove(request)"
              >
                {{ 'people.withdraw' | t }}
              </ion-button>
            </li>
          }
        </ul>
      </section>
    }

    @if (recent().length > 0) {
      <section>
        <h2 class="strip">{{ 'people.recent' | t }}</h2>
        <ul class="rows">
          @for (connection of recent(); track connection.id) {
            <li>
              <app-person-row [person]="connection.person" />
            </li>
          }
        </ul>
      </section>
    }
  } @else {
    <app-load-state [source]="connections.list" />
  }
</app-page>
