<app-page wide back="floors" [heading]="floor()?.name ?? 'Floor'" [scroll]="false">
  <app-zoom-buttons actions [view]="shownPlan()?.view()" />
  @if (floor(); as floor) {
    <div class="chips">
      <ion-button
        [fill]="!floor.imageUrl ? 'solid' : 'outline'"
        size="small"
        [busy]="plan.busy()"
        (click)="plan.use(pickImage())"
      >
        {{ floor.imageUrl ? 'Replace plan' : 'Upload plan' }}
      </ion-button>
      <ion-button fill="outline" size="small" (click)="rename(floor)">Rename</ion-button>
      <ion-button fill="outline" size="small" class="danger" (click)="remove(floor)">Delete floor</ion-button>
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
            {{ chosen() ? 'Now tap its place on the plan' : 'Choose a room to pin' }}
          </h2>
          <p class="row meta laptop-only">Arrow keys move the focused pin; Shift moves it further.</p>
          <ion-radio-group
            aria-label="Room to pin"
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
                    <span class="row-title">{{ room.name }}</span>
                    <span class="row-meta">{{ whereIs(room) }}</span>
                  </span>
                </ion-radio>
                @if (room.floorId === floor.id) {
                  <span appRow
                    ><ion-button
                      fill="clear"
                      class="icon"
                      [label]="'Remove the pin of ' + room.name"
                      (click)="chosenId.set(room.id); place(room, null)"
                    >
                      <app-icon [icon]="icons.close" /> </ion-button
                  ></span>
                } @else if (room.id === chosenId()) {
                  <span appRow
                    ><ion-button fill="outline" size="small" (click)="place(room, { x: 0.5, y: 0.5 })">
                      Pin in the middle
                    </ion-button></span
                  >
                }
              </div>
            } @empty {
              <p class="pad muted">
                There are no rooms yet. Import the programme, or add rooms under Programme.
              </p>
            }
          </ion-radio-group>
        </div>
      </div>
    } @else {
      <app-empty
        heading="No plan yet"
        text="Upload a JPEG, PNG, WebP or SVG of this floor. Then pin the rooms on it."
        [icon]="icons.mapOutline"
      />
    }
  } @else if (venue.source.state() === 'ready') {
    <app-empty heading="This floor was removed" text="Go back for the others." [icon]="icons.mapOutline" />
  } @else {
    <app-load-state [source]="venue.source" />
  }
</app-page>
