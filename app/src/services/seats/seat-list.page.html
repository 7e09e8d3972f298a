<app-page [heading]="'seats.list' | t" [eyebrow]="session()?.title" [refreshes]="[list]">
  <ion-button actions fill="clear" class="icon" [label]="'seatAdmin.export' | t" (click)="export()">
    <app-icon [icon]="icons.downloadOutline" />
  </ion-button>
  <ion-button actions fill="clear" class="icon" [label]="'seatAdmin.add' | t" (click)="add()">
    <app-icon [icon]="icons.personAddOutline" />
  </ion-button>
  <div toolbar class="pad"><app-search [label]="'seatAdmin.search' | t" [(value)]="query" /></div>

  @if (list.value(); as all) {
    <h2 class="strip">{{ 'seatAdmin.counts' | t: counts() }}</h2>
    @if (counts().taken > counts().capacity) {
      <p class="notice cue">{{ 'seatAdmin.overCapacity' | t }}</p>
    }
    @if (all.length === 0) {
      <app-empty
        [heading]="'seatAdmin.none' | t"
        [text]="'seatAdmin.noneText' | t"
        [icon]="icons.ticketOutline"
      />
    } @else if (found().length === 0) {
      <p class="row muted">{{ 'people.noMatch' | t }}</p>
    }
    <ul class="rows">
      @for (holder of shown() | steady; track holder.id) {
        @let name = holder.displayName || holder.email;
        <li class="row" [appRow]="holder">
          <span class="row-main">
            <span class="row-title"
              ><bdi>{{ name }}</bdi></span
            >
            <span class="row-meta"
              ><bdi>{{ holder.organisation ?? holder.email }}</bdi></span
            >
            @if (holder.position; as position) {
              <span class="cluster">
                <span class="badge cue">{{ 'seatBadge.waiting' | t: { position } }}</span>
                <button
                  type="button"
                  class="plain-button quiet small"
                  [attr.aria-label]="'seatAdmin.seatNamed' | t: { name }"
                  (click)="seat(holder)"
                >
                  {{ 'seatAdmin.seat' | t }}
                </button>
              </span>
            }
          </span>
          <button
            type="button"
            class="plain-button quiet small"
            [attr.aria-label]="'seatAdmin.removeNamed' | t: { name }"
            (click)="remove(holder)"
          >
            {{ 'seatAdmin.remove' | t }}
          </button>
        </li>
      }
    </ul>
    <app-show-more endless [total]="found().length" [(limit)]="limit" />
  } @else {
    <app-load-state [source]="list" />
  }
</app-page>
