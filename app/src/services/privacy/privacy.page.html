<app-page heading="Privacy" [refreshes]="[blocked]">
  @if (!online()) {
    <p class="notice">Changes here need a connection.</p>
  }
  <h2 class="strip">Who can reach you</h2>
  @for (choice of choices; track choice.key) {
    <ion-toggle
      class="row"
      [checked]="switches.isOn(choice.key)"
      [disabled]="!online()"
      (ionChange)="switches.set(choice.key, $event.detail.checked, choice.label)"
    >
      <span class="row-main">
        <span class="row-title">{{ choice.label }}</span>
        <span class="row-meta">{{ choice.hint }}</span>
      </span>
    </ion-toggle>
  }
  @if (switches.delayed()) {
    <p class="notice cue" role="status">
      Your last change is not saved yet. The app keeps trying to send it.
    </p>
  }

  <h2 class="strip">Blocked people</h2>
  @if (blocked.value(); as people) {
    @for (person of people | steady; track person.id) {
      @let name = person.displayName || 'New participant';
      <div [appRow]="person" class="row">
        <app-avatar [name]="name" [size]="36" />
        <span class="row-main row-title">{{ name }}</span>
        <ion-button
          fill="outline"
          size="small"
          [label]="'Unblock ' + name"
          [disabled]="!online()"
          (click)="safety.unblock({ id: person.id, displayName: name })"
        >
          Unblock
        </ion-button>
      </div>
    } @empty {
      <p class="row muted">Nobody. You can block someone from their profile.</p>
    }
  } @else {
    <app-load-state [source]="blocked" />
  }

  <h2 class="strip">Your data</h2>
  <button type="button" class="row" [disabled]="!online()" (click)="myData.download()">
    <app-icon class="row-icon" [icon]="icons.downloadOutline" />
    <span class="row-main">
      <span class="row-title">{{ myData.downloading() ? 'Preparing your file…' : 'Download my data' }}</span>
      <span class="row-meta">Your profile and all that you did here, as one JSON file</span>
    </span>
  </button>
  <a class="row" appLink="delete-account">
    <app-icon class="row-icon error" [icon]="icons.trashOutline" />
    <span class="row-main row-title error">Delete my account</span>
    <app-icon [icon]="icons.chevronForward" />
  </a>
</app-page>
