<app-page appKeepFocus [heading]="'reviewersPage.title' | t" [refreshes]="[passes]">
  @if (passes.value(); as list) {
    <div class="stack pad">
      <p>
        {{ 'reviewersPage.intro' | t }}
      </p>
      <div role="status">
        @if (issued(); as pass) {
          <div class="notice go stack" data-landing>
            <dl class="stack tight">
              <div>
                <dt class="label">{{ 'reviewersPage.userName' | t }}</dt>
                <dd class="mono">{{ pass.email }}</dd>
              </div>
              <div>
                <dt class="label">{{ 'reviewersPage.code' | t }}</dt>
                <dd class="mono">{{ pass.code }}</dd>
              </div>
            </dl>
            <p>{{ 'reviewersPage.onlyNow' | t }}</p>
            <div class="pair">
              <ion-button (click)="copy(pass)">{{ 'reviewersPage.copy' | t }}</ion-button>
              <ion-button fill="outline" (click)="issued.set(undefined)">{{ 'common.done' | t }}</ion-button>
            </div>
          </div>
        }
      </div>
      @if (!issued()) {
        <form class="stack" novalidate [formGroup]="form" (ngSubmit)="issue.run()">
          <div class="pair" data-landing>
            <app-field [label]="'helpDesk.name' | t" [hint]="'reviewersPage.nameHint' | t"
              ><input dir="auto" autocomplete="off" formControlName="label"
            /></app-field>
            <app-field
              [label]="'reviewersPage.days' | t"
              [hint]="'reviewersPage.atMost' | t: { count: longest }"
              ><input type="number" inputmode="numeric" formControlName="days"
            /></app-field>
          </div>
          <app-submit [of]="issue">{{ 'reviewersPage.issue' | t }}</app-submit>
        </form>
      }
    </div>
    <h2 class="strip">{{ 'reviewersPage.issued' | t }}</h2>
    @for (pass of list | steady; track pass.id) {
      <div [appRow]="pass" class="row wraps">
        <span class="row-main">
          <span class="row-title"
            ><bdi>{{ pass.label }}</bdi></span
          >
          <span class="row-meta"
            ><bdi>{{ pass.email }}</bdi></span
          >
          @if (hasExpired(pass)) {
            <span class="badge">{{ 'reviewersPage.expired' | t }}</span>
          } @else {
            <span class="row-meta">{{
              'reviewersPage.until' | t: { at: (pass.expiresAt | forumTime: 'zoned') }
            }}</span>
          }
        </span>
        <ion-button
          fill="outline"
          size="small"
          class="danger"
          [label]="'reviewersPage.revokeOne' | t: { label: pass.label }"
          (click)="revoke(pass)"
        >
          {{ 'reviewersPage.revoke' | t }}
        </ion-button>
      </div>
    } @empty {
      <p class="muted pad">{{ 'reviewersPage.none' | t }}</p>
    }
  } @else {
    <app-load-state prose [source]="passes" />
  }
</app-page>
