<app-page [heading]="'privacy.title' | t" [refreshes]="[blocked]">
  @if (!online()) {
    <p class="notice">{{ 'privacy.changesOffline' | t }}</p>
  }
  <h2 class="strip">{{ 'privacy.reach' | t }}</h2>
  @for (choice of choices; track choice.key) {
    <ion-toggle
      class="row"
      [checked]="switches.isOn(choice.key)"
      [disabled]="!online()"
      (ionChange)="switches.set(choice.key, $event.detail.checked, choice.label)"
    >
      <span class="row-main">
        <span class="row-title">{{ choice.label | t }}</span>
        <span class="row-meta">{{ choice.hint | t }}</span>
      </span>
    </ion-toggle>
  }
  @if (switches.delayed()) {
    <p class="notice cue" role="status">
      {{ 'privacy.notSavedYet' | t }}
    </p>
  }

  <h2 class="strip">{{ 'privacy.blockedPeople' | t }}</h2>
  @if (blocked.value(); as people) {
    @for (person of people | steady; track person.id) {
      @let name = person.displayName || ('privacy.newParticipant' | t);
      <div [appRow]="person" class="row">
        <app-avatar [name]="name" [size]="36" />
        <span class="row-main row-title"
          ><bdi>{{ name }}</bdi></span
        >
        <ion-button
          fill="outline"
          size="small"
          [label]="'privacy.unblockName' | t: { name }"
          [disabled]="!online()"
          (click)="safety.unblock({ id: person.id, displayName: name })"
        >
          {{ 'safety.unblock' | t }}
        </ion-button>
      </div>
    } @empty {
      <p class="row muted">{{ 'privacy.nobodyBlocked' | t }}</p>
    }
  } @else {
    <app-load-state [source]="blocked" />
  }

  <h2 class="strip">{{ 'privacy.yourData' | t }}</h2>
  <button type="button" class="row" [disabled]="!online()" (click)="myData.download()">
    <app-icon class="row-icon" [icon]="icons.downloadOutline" />
    <span class="row-main">
      <span class="row-title">{{
        (myData.downloading() ? 'privacy.preparing' : 'privacy.download') | t
      }}</span>
      <span class="row-meta">{{ 'privacy.downloadHint' | t }}</span>
    </span>
  </button>
  <a class="row" appLink="delete-account">
    <app-icon class="row-icon error" [icon]="icons.trashOutline" />
    <span class="row-main row-title error">{{ 'privacy.deleteAccount' | t }}</span>
    <app-icon [icon]="icons.chevronForward" />
  </a>
</app-page>
