<app-page [heading]="chosen() && !floor() ? 'Room' : 'Map'" [wide]="!!floor()" [scroll]="false">
  <app-zoom-buttons actions [view]="plan()?.view()" />
  @if (floor(); as floor) {
    <app-segments
      console
      label="Floor"
      [options]="options()"
      [value]="floor.id"
      (valueChange)="showFloor($event)"
    />
  }
  @if (venue.source.state() !== 'ready') {
    <app-load-state [source]="venue.source" />
  } @else if (floor() || chosen()) {
    @let shown = floor();
    <div [class]="shown ? 'split' : 'pane'">
      @if (shown) {
        <app-floor-plan
          [floor]="shown"
          [rooms]="rooms()"
          [chosenId]="chosenId()"
          [liveRoomIds]="liveRoomIds()"
          (chosen)="chosenId.set($event)"
        />
      }
      <div #panel class="panel">
        @if (chosen(); as room) {
          <div class="row">
            <div class="row-main" aria-live="polite">
              <h2 class="title">{{ room.name }}</h2>
              <span class="row-meta"
                >{{
                  shown && room.floorId === shown.id && room.x !== null ? shown.name : 'Not marked on the map'
                }}
                · {{ zoneLabel() }}</span
              >
            </div>
            @if (floors().length > 0) {
              <ion-button fill="clear" class="icon" label="Show all rooms" (click)="chosenId.set(undefined)">
                <app-icon [icon]="icons.close" />
              </ion-button>
            }
          </div>
          <app-room-sessions [sessions]="sessionsByRoom().get(room.id) ?? []" />
        } @else {
          <h2 class="strip">
            <span>Rooms</span><span class="aside">{{ zoneLabel() }}</span>
          </h2>
          @for (room of rooms(); track room.id) {
            <button type="button" class="row" (click)="chosenId.set(room.id)">
              <span class="row-main">
                <span class="row-title">{{ room.name }}</span>
                <span class="row-meta truncate">
                  @if (room.session; as session) {
                    {{ room.live ? 'Now' : (session.start | forumTime: 'moment') }} · {{ session.title }}
                  } @else {
                    No more sessions
                  }
                </span>
              </span>
              @if (room.live) {
                <span class="badge live">Live</span>
              }
            </button>
          } @empty {
            <p class="pad muted">No rooms are marked on this floor.</p>
          }
        }
      </div>
    </div>
  } @else {
    <app-empty
      heading="No maps yet"
      text="Floor plans appear here once the organisers add them."
      [icon]="icons.mapOutline"
    />
  }
</app-page>
