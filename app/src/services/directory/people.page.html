<app-page heading="People" [scroll]="false" [refreshes]="[directory.list.source]">
  <ion-button actions fill="clear" class="icon" appLink="requests" label="Requests">
    <app-icon [icon]="icons.personAddOutline" />
  </ion-button>
  <ion-button actions fill="outline" size="small" appLink="badge" label="Badge"
    ><app-icon slot="start" [icon]="icons.qrCodeOutline" /><span class="if-roomy">Badge</span></ion-button
  >

  <!-- Offline it is disabled, and with large text it would leave the saved list no room. -->
  <div toolbar [class.if-roomy]="!online()">
    <app-search label="Name, title or organisation" [disabled]="!online()" [(value)]="directory.text" />
    <div class="chips" role="group" aria-label="Show">
      @for (filter of filters; track filter) {
        <button
          type="button"
          class="chip"
          [disabled]="!online()"
          [attr.aria-pressed]="filter === (online() ? directory.filter() : 'connections')"
          (click)="directory.filter.set(filter)"
        >
          {{ labels[filter].label }}
        </button>
      }
    </div>
  </div>

  @if (waiting(); as text) {
    <a class="row tracked waiting" appLink="requests">
      <span class="row-main row-title">{{ text }}</span>
      <app-icon [icon]="icons.chevronForward" />
    </a>
  }
  <p class="sr-only" role="status">{{ summary() }}</p>

  @let results = directory.results();
  @if (!online()) {
    @if (savedPeople().length > 0) {
      <p class="notice">
        <span class="if-roomy">Search needs a connection. </span>These are your saved connections.
      </p>
      <app-directory-list [people]="savedPeople()" />
    } @else {
      <div class="message">
        <app-empty
          heading="You're offline"
          text="Search needs a connection. It comes back by itself."
          [icon]="icons.cloudOfflineOutline"
        />
      </div>
    }
  } @else if (!results) {
    <div class="message"><app-load-state [source]="directory.list.source" /></div>
  } @else if (results.people.length > 0) {
    <app-directory-list
      [people]="results.people"
      [search]="results.filter + results.q"
      (nearEnd)="directory.list.loadMore()"
    />
  } @else {
    <div class="message">
      @if (results.q; as text) {
        <app-empty
          heading="Nobody matches"
          [text]="'Nothing was found for “' + text + '”. Try part of a name, or an organisation.'"
          [icon]="icons.searchOutline"
        >
          @if (results.filter !== 'all') {
            <ion-button fill="outline" (click)="directory.filter.set('all')">Search everyone</ion-button>
          }
        </app-empty>
      } @else {
        <app-empty
          [heading]="labels[results.filter].none"
          [text]="labels[results.filter].why"
          [icon]="icons.peopleOutline"
        />
      }
    </div>
  }
</app-page>
