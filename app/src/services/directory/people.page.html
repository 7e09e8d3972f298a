<app-page [heading]="'people.title' | t" [scroll]="false" [refreshes]="[directory.list.source]">
  <ion-button actions fill="clear" class="icon" appLink="requests" [label]="'people.requests' | t">
    <app-icon [icon]="icons.personAddOutline" />
  </ion-button>
  <ion-button actions fill="outline" size="small" appLink="badge" [label]="'people.badge' | t"
    ><app-icon slot="start" [icon]="icons.qrCodeOutline" /><span class="if-roomy">{{
      'people.badge' | t
    }}</span></ion-button
  >

  <!-- Offline with large text, the disabled search is hidden to leave room for the saved list. -->
  <div toolbar [class.if-roomy]="!online()">
    <div class="search">
      <app-search [label]="'people.search' | t" [disabled]="!online()" [(value)]="directory.text" />
      @if (hasFacets() || filtering()) {
        <ion-button
          class="icon"
          [fill]="filtering() ? 'solid' : 'outline'"
          [label]="'profile.filters' | t"
          [expanded]="filtering()"
          [disabled]="!online()"
          (click)="toggleFilters()"
          ><app-icon [icon]="icons.optionsOutline"
        /></ion-button>
      }
    </div>
    @if (filtering() && online()) {
      <app-directory-filters />
    }
    <div class="chips" role="group" [attr.aria-label]="'people.show' | t">
      @for (filter of filters; track filter) {
        <button
          type="button"
          class="chip"
          [disabled]="!online()"
          [attr.aria-pressed]="filter === (online() ? directory.filter() : 'connections')"
          (click)="directory.filter.set(filter)"
        >
          {{ labels[filter].label | t }}
        </button>
      }
    </div>
  </div>

  <app-inbox-link />
  @if (waiting(); as text) {
    <a class="row tracked waiting" appLink="requests">
      <span class="row-main row-title">{{ text }}</span>
      <app-icon [icon]="icons.chevronForward" />
    </a>
  }
  @if (showsDetails() && online() && !filtering() && !directory.text()) {
    <a class="row suggested" appLink="suggestions">
      <app-icon class="row-icon if-roomy" [icon]="icons.sparklesOutline" />
      <span class="row-main row-title">{{ 'suggestions.title' | t }}</span>
      <app-icon [icon]="icons.chevronForward" />
    </a>
  }
  <p class="sr-only" role="status">{{ summary() }}</p>

  @let results = directory.results();
  @if (!online()) {
    @if (savedPeople().length > 0) {
      <p class="notice">
        <span class="if-roomy">{{ 'people.searchNeedsConnection' | t }} </span>{{
          'people.savedConnections' | t
        }}
      </p>
      <app-directory-list [people]="savedPeople()" />
    } @else {
      <div class="message">
        <app-empty
          [heading]="'common.offline' | t"
          [text]="'people.searchOffline' | t"
          [icon]="icons.cloudOfflineOutline"
        />
      </div>
    }
  } @else if (!results) {
    <div class="message"><app-load-state [source]="directory.list.source" /></div>
  } @else if (results.people.length > 0) {
    <app-directory-list
      [people]="results.people"
      [search]="results.filter + results.q + results.narrowed"
      (nearEnd)="directory.list.loadMore()"
    />
  } @else {
    <div class="message">
      @if (results.narrowed) {
        <app-empty
          [heading]="'people.noMatch' | t"
          [text]="'profile.noMatchText' | t"
          [icon]="icons.searchOutline"
        >
          <ion-button fill="outline" (click)="toggleFilters()">{{ 'profile.clearFilters' | t }}</ion-button>
        </app-empty>
      } @else if (results.q; as text) {
        <app-empty
          [heading]="'people.noMatch' | t"
          [text]="'people.noMatchText' | t: { text }"
          [icon]="icons.searchOutline"
        >
          @if (results.filter !== 'all') {
            <ion-button fill="outline" (click)="directory.filter.set('all')">{{
              'people.searchEveryone' | t
            }}</ion-button>
          }
        </app-empty>
      } @else {
        <app-empty
          [heading]="labels[results.filter].none | t"
          [text]="labels[results.filter].why | t"
          [icon]="icons.peopleOutline"
        />
      }
    </div>
  }
</app-page>
