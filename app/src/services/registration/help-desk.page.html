<app-page [heading]="'helpDesk.title' | t" wide [refreshes]="[people.source]">
  <ion-button actions fill="solid" size="small" [label]="'helpDesk.addWalkIn' | t" (click)="addWalkIn()">
    <app-icon slot="start" [icon]="icons.add" /><span class="if-roomy">{{ 'helpDesk.walkIn' | t }}</span>
  </ion-button>
  <div toolbar>
    <app-search class="above-list" [label]="'helpDesk.search' | t" [(value)]="text" />
    @if (isOrganiser()) {
      <div class="chips wraps" role="group" [attr.aria-label]="'helpDesk.show' | t">
        @for (choice of filters; track choice.label) {
          <button
            type="button"
            class="chip"
            [attr.aria-pressed]="filter() === choice.value"
            (click)="filter.set(choice.value)"
          >
            {{ choice.label | t }}
          </button>
        }
      </div>
    }
  </div>

  @if (awaitsName()) {
    <app-empty [heading]="'helpDesk.whoNext' | t" [text]="'helpDesk.whoNextText' | t" [icon]="icons.search" />
  } @else if (people.items(); as items) {
    <p class="sr-only" role="status">
      {{ (people.hasMore() ? 'helpDesk.foundMore' : 'helpDesk.found') | t: { count: items.length } }}
    </p>
    @if (items.length) {
      <app-desk-list [people]="items" (opened)="open($event)" (signIn)="signIn($event)" />
      @if (people.hasMore()) {
        <app-endless [length]="items.length" (nearEnd)="people.loadMore()" />
        <div class="pad">
          <ion-button fill="outline" expand="block" [busy]="people.loadingMore()" (click)="people.loadMore()">
            {{ 'helpDesk.showMore' | t }}
          </ion-button>
        </div>
      } @else if (!isOrganiser() && items.length === volunteerResults) {
        <p class="meta pad">{{ 'helpDesk.firstResults' | t: { count: volunteerResults } }}</p>
      }
    } @else if (people.source.busy()) {
      <p class="meta pad">{{ 'helpDesk.searching' | t }}</p>
    } @else if (filter()) {
      <app-empty [heading]="'helpDesk.nobody' | t" [text]="'helpDesk.nobodyText' | t" [icon]="icons.search">
        <ion-button fill="outline" (click)="filter.set(undefined)">{{
          'helpDesk.amongEveryone' | t
        }}</ion-button>
      </app-empty>
    } @else {
      <app-empty
        [heading]="'helpDesk.notListed' | t"
        [text]="'helpDesk.notListedText' | t"
        [icon]="icons.search"
      >
        <ion-button (click)="addWalkIn()">{{ 'helpDesk.addAsWalkIn' | t }}</ion-button>
      </app-empty>
    }
  } @else {
    <app-load-state [offlineText]="'helpDesk.offline' | t" [source]="people.source" />
  }
</app-page>
