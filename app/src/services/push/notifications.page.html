<app-page [heading]="'notifications.heading' | t">
  <section class="status stack pad" aria-live="polite">
    @if (allowed() && (push.native || push.on())) {
      <h2 class="title state on">
        <app-icon [icon]="icons.notificationsOutline" />{{ 'notifications.on' | t }}
      </h2>
      <p class="muted">{{ 'notifications.onHint' | t }}</p>
    } @else if (allowed()) {
      @if (canSchedule) {
        <h2 class="title state">
          <app-icon [icon]="icons.notificationsOutline" />{{ 'notifications.onlyWhileOpen' | t }}
        </h2>
      } @else {
        <h2 class="title state">
          <app-icon [icon]="icons.notificationsOffOutline" />{{ 'notifications.off' | t }}
        </h2>
      }
      <p class="muted">
        {{ (canSchedule ? 'notifications.closedAsPushes' : 'notifications.phoneAsPushes') | t }}
        @if (!pushEnabled()) {
          {{ 'notifications.turnOnBelow' | t }}
        } @else if (!online()) {
          {{ 'notifications.onceOnline' | t }}
        } @else if (push.connecting()) {
          {{ 'notifications.turningOn' | t }}
        } @else {
          {{ 'notifications.pushFailed' | t }}
        }
      </p>
    } @else if (reminders.permission(); as permission) {
      <h2 class="title state">
        <app-icon [icon]="icons.notificationsOffOutline" />{{ 'notifications.off' | t }}
      </h2>
      @if (installation.byHand) {
        <p class="muted">{{ 'notifications.needsHomeScreen' | t }}</p>
        <app-install-steps />
      } @else if (permission === 'prompt') {
        <p class="muted">
          {{ 'notifications.allowHint' | t }}
        </p>
        <ion-button expand="block" (click)="reminders.ask()">{{ 'notifications.allow' | t }}</ion-button>
      } @else if (push.native) {
        <p class="muted">
          {{ 'notifications.phoneBlocks' | t }}
        </p>
        <ion-button expand="block" (click)="openSettings()">{{
          'notifications.openSettings' | t
        }}</ion-button>
      } @else if (permission === 'denied') {
        <p class="muted">
          {{ 'notifications.browserBlocks' | t }}
        </p>
        <ion-button fill="outline" expand="block" (click)="reminders.refresh()">{{
          'notifications.checkAgain' | t
        }}</ion-button>
      } @else {
        <p class="muted">
          {{ 'notifications.unsupported' | t }}
        </p>
      }
    } @else {
      <p class="muted">{{ 'notifications.checking' | t }}</p>
    }
  </section>

  @if (allowed() && !reminders.exact()) {
    <div class="row">
      <app-icon class="row-icon" [icon]="icons.alarmOutline" />
      <span class="row-main">
        <span class="row-title">{{ 'notifications.late' | t }}</span>
        <span class="row-meta">{{ 'notifications.lateHint' | t }}</span>
      </span>
      <ion-button size="small" (click)="reminders.askExact()">
        {{ 'notifications.allowExact' | t }}
      </ion-button>
    </div>
  }
  @if (installation.offered()) {
    <div class="row">
      <app-icon class="row-icon" [icon]="icons.downloadOutline" />
      <span class="row-main">
        <span class="row-title">{{ 'notifications.installTitle' | t }}</span>
        <span class="row-meta">{{ 'notifications.installHint' | t }}</span>
      </span>
      <ion-button fill="outline" size="small" (click)="installation.install()">{{
        'notifications.installApp' | t
      }}</ion-button>
    </div>
  }

  <h2 class="strip">{{ 'notifications.allDevices' | t }}</h2>
  <ion-toggle
    class="row"
    [checked]="pushEnabled()"
    [disabled]="!online()"
    (ionChange)="setPush($event.detail.checked)"
  >
    <span class="row-main">
      <span class="row-title">{{ 'notifications.push' | t }}</span>
      <span class="row-meta">
        {{ 'notifications.pushHint' | t }}
      </span>
    </span>
  </ion-toggle>
  <p class="meta pad">
    @if (switches.delayed()) {
      {{ 'notifications.unsaved' | t }}
    } @else if (!online()) {
      {{ 'notifications.changeWhenOnline' | t }}
    } @else if (push.on()) {
      {{ 'notifications.reached' | t }}
    } @else if (!push.connecting()) {
      {{ 'notifications.notReached' | t }}
    }
  </p>
</app-page>
