<app-page
  [heading]="chosen() && !floor() ? ('programme.room' | t) : ('venue.map' | t)"
  [wide]="!!floor()"
  [scroll]="false"
>
  <app-zoom-buttons actions [view]="plan()?.view()" />
  @if (floor(); as floor) {
    <app-segments
      console
      [label]="'venue.floor' | t"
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
          [rooms]="pins()"
          [chosenId]="chosenId()"
          [liveRoomIds]="liveRoomIds()"
          (chosen)="chosenId.set($event)"
        />
      }
      <div #panel class="panel">
        @if (chosen(); as room) {
          <div class="row">
            <div class="row-main" aria-live="polite">
              <h2 class="title" dir="auto">{{ room.name }}</h2>
              <span class="row-meta"
                ><bdi>{{
                  shown && room.floorId === shown.id && room.x !== null ? shown.name : ('venue.notMarked' | t)
                }}</bdi>
                · {{ zoneLabel() }}</span
              >
            </div>
            @if (floors().length > 0) {
              <ion-button
                fill="clear"
                class="icon"
                [label]="'venue.showAllRooms' | t"
                (click)="chosenId.set(undefined)"
              >
                <app-icon [icon]="icons.close" />
              </ion-button>
            }
          </div>
          <app-room-sessions [sessions]="sessionsByRoom().get(room.id) ?? []" />
        } @else if (chosenBooth(); as booth) {
          <div class="cluster" aria-live="polite">
            <app-partner-row class="grow" [partner]="booth" />
            <ion-button
              fill="clear"
              class="icon"
              [label]="'venue.showAllRooms' | t"
              (click)="chosenId.set(undefined)"
            >
              <app-icon [icon]="icons.close" />
            </ion-button>
          </div>
        } @else {
          <h2 class="strip">
            <span>{{ 'programme.rooms' | t }}</span><span class="aside">{{ zoneLabel() }}</span>
          </h2>
          @for (room of rooms(); track room.id) {
            <button type="button" class="row" (click)="chosenId.set(room.id)">
              <span class="row-main">
                <span class="row-title" dir="auto">{{ room.name }}</span>
                <span class="row-meta truncate">
                  @if (room.session; as session) {
                    {{ room.live ? ('programme.now' | t) : (session.start | forumTime: 'moment') }} ·
                    <bdi>{{ session.title }}</bdi>
                  } @else {
                    {{ 'venue.noMoreSessions' | t }}
                  }
                </span>
              </span>
              @if (room.live) {
                <span class="badge live">{{ 'programme.live' | t }}</span>
              }
            </button>
          } @empty {
            <p class="pad muted">{{ 'venue.noRoomsMarked' | t }}</p>
          }
          @if (booths().length > 0) {
            <h2 class="strip">{{ 'partners.booths' | t }}</h2>
            @for (booth of booths(); track booth.id) {
              <button type="button" class="row" (click)="chosenId.set(booth.id)">
                <span class="row-main row-title"
                  ><bdi>{{ booth.name }}</bdi></span
                >
                <bdi class="meta">{{ booth.booth }}</bdi>
              </button>
            }
          }
        }
      </div>
    </div>
  } @else {
    <app-empty [heading]="'venue.noMaps' | t" [text]="'venue.noMapsText' | t" [icon]="icons.mapOutline" />
  }
</app-page>
