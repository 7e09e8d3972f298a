@if (!online()) {
  <p class="notice">{{ 'calendarFeed.needsConnection' | t }}</p>
}
<h3 class="strip">{{ 'calendarFeed.follow' | t }}</h3>
<div class="stack pad">
  <p class="muted">
    {{ 'calendarFeed.followText' | t }}
  </p>
  @if (url()) {
    <p class="notice mono address" dir="ltr">{{ url() }}</p>
    <div class="cluster">
      @if (!android) {
        <ion-button [attr.href]="webcal()">{{ 'calendarFeed.open' | t }}</ion-button>
      }
      <ion-button [fill]="android ? 'solid' : 'outline'" (click)="copier.copy(url())">
        {{ 'calendarFeed.copy' | t }}
      </ion-button>
    </div>
    @if (android) {
      <p class="muted">
        {{ 'calendarFeed.paste' | t }}
      </p>
    }
    <p class="meta">
      {{ 'calendarFeed.keepPrivate' | t }}
    </p>
  } @else if (feed.value()?.createdAt; as createdAt) {
    <p class="notice go">{{ 'calendarFeed.since' | t: { moment: createdAt | forumTime: 'moment' } }}</p>
    <ion-button fill="outline" expand="block" [disabled]="disabled()" (click)="renew()">
      {{ 'calendarFeed.renew' | t }}
    </ion-button>
  } @else if (feed.state() === 'error') {
    <ion-button fill="outline" expand="block" (click)="feed.reload()">{{
      'common.loadFailed' | t
    }}</ion-button>
  } @else {
    <ion-button expand="block" [disabled]="disabled() || !feed.value()" (click)="renew()">
      {{ 'calendarFeed.make' | t }}
    </ion-button>
  }
  @if (feed.value()?.createdAt) {
    <ion-button fill="clear" class="danger" [disabled]="disabled()" (click)="end()">
      {{ 'calendarFeed.end' | t }}
    </ion-button>
  }
</div>
<h3 class="strip">{{ 'calendarFeed.orSave' | t }}</h3>
<div class="stack pad">
  <p class="muted">{{ 'calendarFeed.saveText' | t }}</p>
  <ion-button fill="outline" expand="block" [disabled]="disabled()" (click)="save()">{{
    'calendarFeed.save' | t
  }}</ion-button>
</div>
