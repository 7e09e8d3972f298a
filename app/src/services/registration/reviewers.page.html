<app-page appKeepFocus heading="Store reviewers" [refreshes]="[passes]">
  @if (passes.value(); as list) {
    <div class="stack pad">
      <p>
        Apple and Google need a way in to review your own build of the app. This gives them an address and a
        code that work many times, as a participant only, until they expire.
      </p>
      <div role="status">
        @if (issued(); as pass) {
          <div class="notice go stack" data-landing>
            <dl class="stack tight">
              <div>
                <dt class="label">User name</dt>
                <dd class="mono">{{ pass.email }}</dd>
              </div>
              <div>
                <dt class="label">Code, as the password</dt>
                <dd class="mono">{{ pass.code }}</dd>
              </div>
            </dl>
            <p>Put both in the store’s review notes. The code is shown only now.</p>
            <div class="pair">
              <ion-button (click)="copy(pass)">Copy notes</ion-button>
              <ion-button fill="outline" (click)="issued.set(undefined)">Done</ion-button>
            </div>
          </div>
        }
      </div>
      @if (!issued()) {
        <form class="stack" novalidate [formGroup]="form" (ngSubmit)="issue.run()">
          <div class="pair" data-landing>
            <app-field label="Name" hint="Also their name in the app"
              ><input autocomplete="off" formControlName="label"
            /></app-field>
            <app-field label="Days it works" [hint]="'At most ' + longest"
              ><input type="number" inputmode="numeric" formControlName="days"
            /></app-field>
          </div>
          <app-submit [of]="issue">Issue a sign-in</app-submit>
        </form>
      }
    </div>
    <h2 class="strip">Issued</h2>
    @for (pass of list | steady; track pass.id) {
      <div [appRow]="pass" class="row wraps">
        <span class="row-main">
          <span class="row-title">{{ pass.label }}</span>
          <span class="row-meta">{{ pass.email }}</span>
          @if (hasExpired(pass)) {
            <span class="badge">Expired</span>
          } @else {
            <span class="row-meta">Until {{ pass.expiresAt | forumTime: 'zoned' }}</span>
          }
        </span>
        <ion-button
          fill="outline"
          size="small"
          class="danger"
          [label]="'Revoke ' + pass.label"
          (click)="revoke(pass)"
        >
          Revoke
        </ion-button>
      </div>
    } @empty {
      <p class="muted pad">None yet. The web app needs none.</p>
    }
  } @else {
    <app-load-state prose [source]="passes" />
  }
</app-page>
