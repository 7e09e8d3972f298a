<app-page heading="Delete my account" back="privacy">
  <p class="row">
    <span class="row-main">
      <span class="row-meta">Signed in as</span>
      <span class="row-title">{{ email }}</span>
    </span>
  </p>
  <h2 class="strip">Deleted at once</h2>
  <ul class="stack tight pad">
    <li>Your profile, photo and badge</li>
    <li>Your messages, questions and bookmarks</li>
    <li>Your connections and meetings. The people you were to meet are told.</li>
  </ul>
  <h2 class="strip">Kept</h2>
  <ul class="stack tight pad">
    <li>Your registration, so you can sign in again and start afresh. The organisers can remove it.</li>
    <li>Your name on sessions that you present</li>
    <li>Anything that was reported, until it has been reviewed</li>
  </ul>
  <div class="stack tight pad">
    @if (failure()) {
      <p class="notice danger" role="alert">{{ failure() }}</p>
    } @else if (!online()) {
      <p class="notice">Deleting your account needs a connection.</p>
    }
    <ion-button
      fill="outline"
      expand="block"
      [disabled]="!online()"
      [busy]="myData.downloading()"
      (click)="myData.download()"
    >
      Download my data first
    </ion-button>
    <ion-button
      fill="outline"
      expand="block"
      class="danger"
      [disabled]="!online()"
      [busy]="deleting()"
      (click)="delete()"
    >
      Delete my account
    </ion-button>
    <ion-button fill="clear" expand="block" (click)="navigation.back('/more/privacy')">
      Keep my account
    </ion-button>
  </div>
</app-page>
