<app-page heading="Help desk" wide [refreshes]="[people.source]">
  <ion-button actions fill="solid" size="small" label="Add a walk-in" (click)="addWalkIn()">
    <app-icon slot="start" [icon]="icons.add" /><span class="if-roomy">Walk-in</span>
  </ion-button>
  <div toolbar>
    <app-search class="above-list" label="Name, organisation or e-mail" [(value)]="text" />
    @if (isOrganiser()) {
      <div class="chips wraps" role="group" aria-label="Show">
        @for (choice of filters; track choice.label) {
          <button
            type="button"
            class="chip"
            [attr.aria-pressed]="filter() === choice.value"
            (click)="filter.set(choice.value)"
          >
            {{ choice.label }}
          </button>
        }
      </div>
    }
  </div>

  @if (awaitsName()) {
    <app-empty
      heading="Who is next?"
      text="Type part of a name or organisation, or a whole e-mail address."
      [icon]="icons.search"
    />
  } @else if (people.items(); as items) {
    <p class="sr-only" role="status">{{ items.length }}{{ people.hasMore() ? ' or more' : '' }} found</p>
    @if (items.length) {
      <app-desk-list [people]="items" (opened)="open($event)" (signIn)="signIn($event)" />
      @if (people.hasMore()) {
        <app-endless [length]="items.length" (nearEnd)="people.loadMore()" />
        <div class="pad">
          <ion-button fill="outline" expand="block" [busy]="people.loadingMore()" (click)="people.loadMore()">
            Show more
          </ion-button>
        </div>
      } @else if (!isOrganiser() && items.length === volunteerResults) {
        <p class="meta pad">These are the first {{ volunteerResults }}. Type more to narrow them down.</p>
      }
    } @else if (people.source.busy()) {
      <p class="meta pad">Searching…</p>
    } @else if (filter()) {
      <app-empty heading="Nobody here" text="Nobody under this filter matches." [icon]="icons.search">
        <ion-button fill="outline" (click)="filter.set(undefined)">Look among everyone</ion-button>
      </app-empty>
    } @else {
      <app-empty
        heading="Not on the list"
        text="Try the family name alone, or the organisation. Accents do not matter."
        [icon]="icons.search"
      >
        <ion-button (click)="addWalkIn()">Add as a walk-in</ion-button>
      </app-empty>
    }
  } @else {
    <app-load-state
      offlineText="The help desk needs a connection. It carries on by itself once there is one."
      [source]="people.source"
    />
  }
</app-page>
