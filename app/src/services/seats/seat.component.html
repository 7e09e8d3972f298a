@let own = seat();
@let seats = count();
@let busy = reservations.isBusy(session().id);
<section [attr.aria-label]="'seats.title' | t">
  <h3 class="strip">{{ 'seats.title' | t }}</h3>
  <div class="stack tight pad">
    @if (seats && open()) {
      <p class="mono">
        @if (seats.free > 0) {
          {{ 'seats.left' | t: { left: seats.free, capacity: seats.capacity } }}
        } @else {
          {{ 'seats.full' | t: { waiting: seats.waiting } }}
        }
      </p>
      <div class="meter" [style.--value]="100 - (100 * seats.free) / seats.capacity"></div>
    } @else if (session().capacity; as capacity) {
      <p class="mono">{{ 'seats.capacity' | t: { capacity } }}</p>
    }

    @if (own && session().cancelled) {
      <p class="notice">{{ 'seats.keptWhileCancelled' | t }}</p>
    } @else if (own?.state === 'seated') {
      <p class="notice go">{{ 'seats.seated' | t }}</p>
    } @else if (open() && own?.position; as position) {
      <p class="notice cue">{{ 'seats.waiting' | t: { position } }}</p>
    } @else if (open() && opensAt(); as at) {
      <p class="notice cue">{{ 'seats.opens' | t: { when: { moment: at } } }}</p>
    }
    @if (clashes().length > 0) {
      <p class="meta">
        {{
          (own?.state === 'seated' ? 'seats.overlaps' : 'seats.passedOver')
            | t: { titles: { all: clashes() } }
        }}
      </p>
    }

    <div appRow class="cluster">
      @if (open() && !own) {
        <ion-button
          [busy]="busy"
          [disabled]="!online() || !!opensAt()"
          (click)="reservations.reserve(session())"
        >
          {{ (seats?.free === 0 ? 'seats.join' : 'seats.reserve') | t }}
        </ion-button>
      } @else if (open() && own?.state === 'waiting' && clashes().length > 0 && seats?.free) {
        <ion-button [busy]="busy" [disabled]="!online()" (click)="reservations.reserve(session())">
          {{ 'seats.swap' | t }}
        </ion-button>
      }
      @if (own && !ended()) {
        <ion-button fill="outline" [disabled]="busy || !online()" (click)="reservations.giveUp(session())">
          {{ (own.state === 'seated' ? 'seats.giveUp' : 'seats.leave') | t }}
        </ion-button>
      }
      @if (isOrganiser()) {
        <ion-button fill="clear" [appLink]="'seats/' + session().id">{{ 'seats.list' | t }}</ion-button>
      }
    </div>
    @if (open() && !online()) {
      <p class="meta">{{ 'seats.offline' | t }}</p>
    } @else if (open() && !own) {
      <p class="meta">{{ 'seats.starIsNoSeat' | t }}</p>
    }
  </div>
</section>
