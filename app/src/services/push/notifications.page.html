<app-page heading="Notification settings">
  <section class="status stack pad" aria-live="polite">
    @if (allowed() && (push.native || push.on())) {
      <h2 class="title state on"><app-icon [icon]="icons.notificationsOutline" />Reminders are on</h2>
      <p class="muted">You are reminded 10 minutes before each starred session and accepted meeting.</p>
    } @else if (allowed()) {
      @if (canSchedule) {
        <h2 class="title state">
          <app-icon [icon]="icons.notificationsOutline" />Reminders come only while the app is open
        </h2>
      } @else {
        <h2 class="title state"><app-icon [icon]="icons.notificationsOffOutline" />Reminders are off</h2>
      }
      <p class="muted">
        {{
          canSchedule
            ? 'With the app closed, they come as pushes.'
            : 'A phone’s browser gets them only as pushes.'
        }}
        @if (!pushEnabled()) {
          Turn on Push notifications below to get them.
        } @else if (!online()) {
          Those are turned on once you are back online.
        } @else if (push.connecting()) {
          Turning those on…
        } @else {
          This browser could not turn on pushes. Try outside a private window, or in Chrome, Safari, Firefox
          or Edge.
        }
      </p>
    } @else if (reminders.permission(); as permission) {
      <h2 class="title state"><app-icon [icon]="icons.notificationsOffOutline" />Reminders are off</h2>
      @if (installation.byHand) {
        <p class="muted">An iPhone or iPad shows them once this app is on your Home Screen.</p>
        <app-install-steps />
      } @else if (permission === 'prompt') {
        <p class="muted">
          Allow notifications to be reminded 10 minutes before each starred session, and to hear when one
          moves.
        </p>
        <ion-button expand="block" (click)="reminders.ask()">Allow notifications</ion-button>
      } @else if (push.native) {
        <p class="muted">
          Your phone does not let this app show notifications. Badges in the app keep working.
        </p>
        <ion-button expand="block" (click)="openSettings()">Open system settings</ion-button>
      } @else if (permission === 'denied') {
        <p class="muted">
          Your browser blocks notifications from this app. Allow them in its site settings, behind the icon
          next to the address. For an installed app, look under Notifications in the system settings. Badges
          in the app keep working.
        </p>
        <ion-button fill="outline" expand="block" (click)="reminders.refresh()">Check again</ion-button>
      } @else {
        <p class="muted">
          This browser cannot show notifications. Open the app in Chrome, Safari, Firefox or Edge to get them.
          Badges in the app keep working.
        </p>
      }
    } @else {
      <p class="muted">Checking this device…</p>
    }
  </section>

  @if (allowed() && !reminders.exact()) {
    <div class="row">
      <app-icon class="row-icon" [icon]="icons.alarmOutline" />
      <span class="row-main">
        <span class="row-title">Reminders may come late</span>
        <span class="row-meta">Android holds them back by up to an hour until you allow exact alarms.</span>
      </span>
      <ion-button size="small" (click)="reminders.askExact()"> Allow exact alarms </ion-button>
    </div>
  }
  @if (installation.offered()) {
    <div class="row">
      <app-icon class="row-icon" [icon]="icons.downloadOutline" />
      <span class="row-main">
        <span class="row-title">Keep the forum one tap away</span>
        <span class="row-meta">The app opens from your home screen, and works offline.</span>
      </span>
      <ion-button fill="outline" size="small" (click)="installation.install()">Install the app</ion-button>
    </div>
  }

  <h2 class="strip">On all your devices</h2>
  <ion-toggle
    class="row"
    [checked]="pushEnabled()"
    [disabled]="!online()"
    (ionChange)="switches.set('pushEnabled', $event.detail.checked, 'Push notifications')"
  >
    <span class="row-main">
      <span class="row-title">Push notifications</span>
      <span class="row-meta">
        Changes to your starred sessions, announcements, and meeting and connection requests.
      </span>
    </span>
  </ion-toggle>
  <p class="meta pad">
    @if (switches.delayed()) {
      Your last change is not saved yet. The app keeps trying to send it.
    } @else if (!online()) {
      You can change this when you are back online.
    } @else if (push.on()) {
      Pushes reach this device. News that comes in a burst is merged into one.
    } @else if (!push.connecting()) {
      No pushes reach this device. If none of your devices has them, meeting requests that you have not seen
      come by e-mail.
    }
  </p>
</app-page>
