@if (!online()) {
  <p class="notice">You're offline. Saving and following your day need a connection.</p>
}
<h3 class="strip">Follow it</h3>
<div class="stack pad">
  <p class="muted">
    Your calendar fetches your starred sessions, talks and meetings from a private address. Some calendars
    take hours to show a change.
  </p>
  @if (url()) {
    <p class="notice mono address">{{ url() }}</p>
    <div class="cluster">
      @if (!android) {
        <ion-button [attr.href]="webcal()">Open in calendar</ion-button>
      }
      <ion-button [fill]="android ? 'solid' : 'outline'" (click)="copier.copy(url())">
        Copy address
      </ion-button>
    </div>
    @if (android) {
      <p class="muted">
        Paste it into your calendar. For Google Calendar, use its website on a computer: Other calendars, then
        From URL.
      </p>
    }
    <p class="meta">
      Anyone with this address can read your day, so keep it to yourself. It is shown only now.
    </p>
  } @else if (feed.value()?.createdAt; as createdAt) {
    <p class="notice go">Your address has been working since {{ createdAt | forumTime: 'moment' }}.</p>
    <ion-button fill="outline" expand="block" [disabled]="disabled()" (click)="renew()">
      Make a new address
    </ion-button>
  } @else if (feed.state() === 'error') {
    <ion-button fill="outline" expand="block" (click)="feed.reload()">Couldn't load — retry</ion-button>
  } @else {
    <ion-button expand="block" [disabled]="disabled() || !feed.value()" (click)="renew()">
      Make a private address
    </ion-button>
  }
  @if (feed.value()?.createdAt) {
    <ion-button fill="clear" class="danger" [disabled]="disabled()" (click)="end()">
      End this address
    </ion-button>
  }
</div>
<h3 class="strip">Or save a copy</h3>
<div class="stack pad">
  <p class="muted">A file with all your days as they are now. Later changes do not reach it.</p>
  <ion-button fill="outline" expand="block" [disabled]="disabled()" (click)="save()"
    >Save .ics file</ion-button
  >
</div>
