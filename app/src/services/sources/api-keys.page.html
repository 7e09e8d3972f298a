<app-page appKeepFocus [heading]="'apiKeys.title' | t" [eyebrow]="zoneLabel()" [refreshes]="[keys]">
  @if (keys.value(); as list) {
    <div class="stack pad">
      <p>{{ 'apiKeys.intro' | t }}</p>
      <div role="status">
        @if (issued(); as fresh) {
          <div class="notice go stack" data-landing>
            <p class="mono secret" dir="ltr">{{ fresh.key }}</p>
            <p>{{ 'apiKeys.onlyNow' | t }}</p>
            <div class="pair">
              <ion-button (click)="copy(fresh)">{{ 'apiKeys.copy' | t }}</ion-button>
              <ion-button fill="outline" (click)="issued.set(undefined)">{{ 'common.done' | t }}</ion-button>
            </div>
          </div>
        }
      </div>
      @if (!issued()) {
        <form class="stack" novalidate [formGroup]="form" (ngSubmit)="issue.run()">
          <app-field data-landing [label]="'apiKeys.name' | t" [hint]="'apiKeys.nameHint' | t">
            <input dir="auto" autocomplete="off" formControlName="name" />
          </app-field>
          <app-submit [of]="issue">{{ 'apiKeys.issue' | t }}</app-submit>
        </form>
      }
    </div>
    <h2 class="strip">{{ 'apiKeys.issued' | t }}</h2>
    @for (key of list | steady; track key.id) {
      <div [appRow]="key" class="row wraps">
        <span class="row-main">
          <span class="row-title"
            ><bdi>{{ key.name }}</bdi></span
          >
          <span class="row-meta">{{ 'apiKeys.issuedBy' | t: { email: key.issuedBy } }}</span>
          <span class="row-meta">{{
            key.lastUsedAt
              ? ('apiKeys.lastUsed' | t: { at: (key.lastUsedAt | forumTime: 'moment') })
              : ('apiKeys.unused' | t)
          }}</span>
        </span>
        <ion-button
          fill="outline"
          size="small"
          class="danger"
          [label]="'apiKeys.revokeOne' | t: { name: key.name }"
          (click)="revoke(key)"
        >
          {{ 'apiKeys.revoke' | t }}
        </ion-button>
      </div>
    } @empty {
      <p class="muted pad">{{ 'apiKeys.none' | t }}</p>
    }
  } @else {
    <app-load-state prose [source]="keys" />
  }
</app-page>
