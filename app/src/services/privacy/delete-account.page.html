<app-page [heading]="'privacy.deleteAccount' | t" back="privacy">
  <p class="row">
    <span class="row-main">
      <span class="row-meta">{{ 'privacy.signedInAs' | t }}</span>
      <span class="row-title"
        ><bdi>{{ email }}</bdi></span
      >
    </span>
  </p>
  <h2 class="strip">{{ 'privacy.deletedAtOnce' | t }}</h2>
  <ul class="stack tight pad">
    <li>{{ 'privacy.deletedProfile' | t }}</li>
    <li>{{ 'privacy.deletedMessages' | t }}</li>
    <li>{{ 'privacy.deletedConnections' | t }}</li>
  </ul>
  <h2 class="strip">{{ 'privacy.kept' | t }}</h2>
  <ul class="stack tight pad">
    <li>{{ 'privacy.keptRegistration' | t }}</li>
    <li>{{ 'privacy.keptName' | t }}</li>
    <li>{{ 'privacy.keptReported' | t }}</li>
  </ul>
  <div class="stack tight pad">
    @if (failure()) {
      <p class="notice danger" role="alert">{{ failure() }}</p>
    } @else if (!online()) {
      <p class="notice">{{ 'privacy.deleteOffline' | t }}</p>
    }
    <ion-button
      fill="outline"
      expand="block"
      [disabled]="!online()"
      [busy]="myData.downloading()"
      (click)="myData.download()"
    >
      {{ 'privacy.downloadFirst' | t }}
    </ion-button>
    <ion-button
      fill="outline"
      expand="block"
      class="danger"
      [disabled]="!online()"
      [busy]="deleting()"
      (click)="delete()"
    >
      {{ 'privacy.deleteAccount' | t }}
    </ion-button>
    <ion-button fill="clear" expand="block" (click)="navigation.back('/more/privacy')">
      {{ 'privacy.keepAccount' | t }}
    </ion-button>
  </div>
</app-page>
