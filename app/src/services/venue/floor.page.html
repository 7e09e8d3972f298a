<app-page wide back="floors" [heading]="floor()?.name ?? ('venue.floor' | t)" [scroll]="false">
  <app-zoom-buttons actions [view]="shownPlan()?.view()" />
  @if (floor(); as floor) {
    <div class="chips">
      <ion-button
        [fill]="!floor.imageUrl ? 'solid' : 'outline'"
        size="small"
        [busy]="plan.busy()"
        (click)="plan.use(pickImage())"
      >
        {{ floor.imageUrl ? ('venue.replacePlan' | t) : ('venue.uploadPlan' | t) }}
      </ion-button>
      <ion-button fill="outline" size="small" (click)="rename(floor)">{{ 'venue.rename' | t }}</ion-button>
      <ion-button fill="outline" size="small" class="danger" (click)="remove(floor)">{{
        'venue.deleteFloor' | t
      }}</ion-button>
    </div>
    @if (plan.error(); as message) {
      <p class="notice danger" role="alert">{{ message }}</p>
    }
    @if (floor.imageUrl) {
      <div class="split" appKeepFocus>
        <app-floor-plan
          [floor]="floor"
          [rooms]="rooms()"
          [chosenId]="chosenId()"
          [placing]="!!chosen()"
          (chosen)="chosenId.set($event)"
          (placed)="place(chosen()!, $event)"
          (nudged)="nudge(chosen()!, $event)"
        />
        <div class="panel">
          <h2 class="strip" aria-live="polite">
            {{ chosen() ? ('venue.tapPlace' | t) : ('venue.chooseRoom' | t) }}
          </h2>
          <p class="row meta laptop-only">{{ 'venue.keysHint' | t }}</p>
          <ion-radio-group
            [attr.aria-label]="'venue.roomToPin' | t"
            [value]="chosenId()"
            (ionChange)="chosenId.set($event.detail.value)"
          >
            @for (room of rooms(); track room.id) {
              <div class="row" [class.wraps]="room.id === chosenId() && room.floorId !== floor.id">
                <ion-radio
                  label-placement="end"
                  justify="start"
                  class="grow"
                  [value]="room.id"
                  [attr.data-landing]="room.id === chosenId() ? '' : null"
                >
                  <span class="row-main">
                    <span class="row-title" dir="auto">{{ room.name }}</span>
                    <span class="row-meta">{{ whereIs(room) }}</span>
                  </span>
                </ion-radio>
                @if (room.floorId === floor.id) {
                  <span appRow
                    ><ion-button
                      fill="clear"
                      class="icon"
                      [label]="'venue.removePin' | t: { name: room.name }"
                      (click)="chosenId.set(room.id); place(room, null)"
                    >
                      <app-icon [icon]="icons.close" /> </ion-button
                  ></span>
                } @else if (room.id === chosenId()) {
                  <span appRow
                    ><ion-button fill="outline" size="small" (click)="place(room, { x: 0.5, y: 0.5 })">
                      {{ 'venue.pinInMiddle' | t }}
                    </ion-button></span
                  >
                }
              </div>
            } @empty {
              <p class="pad muted">
                {{ 'venue.noRooms' | t }}
              </p>
            }
          </ion-radio-group>
        </div>
      </div>
    } @else {
      <app-empty [heading]="'venue.noPlan' | t" [text]="'venue.noPlanText' | t" [icon]="icons.mapOutline" />
    }
  } @else if (venue.source.state() === 'ready') {
    <app-empty [heading]="'venue.gone' | t" [text]="'venue.goneText' | t" [icon]="icons.mapOutline" />
  } @else {
    <app-load-state [source]="venue.source" />
  }
</app-page>
