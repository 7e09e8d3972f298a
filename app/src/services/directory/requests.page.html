<app-page heading="Requests" [refreshes]="[]">
  @if (connections.list.value()) {
    @if (!online()) {
      <p class="notice">Answering and withdrawing need a connection.</p>
    }
    @let waiting = incoming() | steady: connections.outgoing();
    @let sent = connections.outgoing() | steady;
    @if (waiting.length > 0) {
      <section>
        <h2 class="strip">
          Waiting for you <span>{{ connections.incoming().length }}</span>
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
      <h2 class="strip">Waiting for you</h2>
      <p class="row muted">Nobody is waiting for your answer.</p>
    } @else {
      <app-empty heading="No requests" text="When someone asks to connect, you answer here." [icon]="icon">
        <ion-button fill="outline" appLink="badge">Show my badge</ion-button>
      </app-empty>
    }

    @if (sent.length > 0) {
      <section>
        <h2 class="strip">
          Sent <span>{{ connections.outgoing().length }}</span>
        </h2>
        <ul class="rows">
          @for (request of sent; track request.id) {
            <li class="sent" [appRow]="request">
              <app-person-row [person]="request.person" />
              <ion-button
                fill="clear"
                size="small"
                [label]="'Withdraw the request to ' + request.person.displayName"
                [disabled]="!online() || connections.isBusy(request.person.id)"
                (click)="connections.remove(request)"
              >
                Withdraw
              </ion-button>
            </li>
          }
        </ul>
      </section>
    }

    @if (recent().length > 0) {
      <section>
        <h2 class="strip">Recently connected</h2>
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
