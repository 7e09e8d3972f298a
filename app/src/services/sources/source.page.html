@let current = source();
<app-page
  appKeepFocus
  back="/manage/sources"
  [heading]="(current ? kinds[current.kind].name : 'sources.title') | t"
  [eyebrow]="zoneLabel()"
  [refreshes]="[sources]"
>
  @if (current) {
    <div class="stack pad" data-landing>
      <div class="stack tight" role="status">
        <p>
          <span class="badge" [class]="states[current.state].tone">{{
            states[current.state].label | t
          }}</span>
        </p>
        <p class="mono address" dir="ltr">{{ current.url }}</p>
        @if (current.lastSuccessAt; as at) {
          <p class="meta">{{ 'sources.lastSuccess' | t: { at: (at | forumTime: 'moment') } }}</p>
        }
        @if (current.error) {
          <p class="notice danger">{{ current.error }}</p>
        }
      </div>
      @if (current.review) {
        <div class="notice cue stack tight">
          <p>{{ current.review }}</p>
          <p>{{ 'sources.untilReviewed' | t }}</p>
          <ion-button [appLink]="'/manage/import-agenda?linked=' + current.id">{{
            'sources.review' | t
          }}</ion-button>
        </div>
      }
      <div class="cluster" appRow>
        <ion-button fill="outline" [busy]="checking()" (click)="check()">{{
          'sources.checkNow' | t
        }}</ion-button>
        <ion-button fill="outline" (click)="pause(current.state !== 'paused')">
          {{ (current.state === 'paused' ? 'sources.resume' : 'sources.pause') | t }}
        </ion-button>
        <ion-button fill="outline" (click)="change(current)">{{ 'sources.settings' | t }}</ion-button>
      </div>
    </div>

    @if (current.cancelled) {
      <app-cancelled-tickets [source]="current" (changed)="sources.reload()" />
    }

    <h2 class="strip">{{ 'sources.history' | t }}</h2>
    @for (run of current.runs; track run.id) {
      <p class="row wraps">
        <span class="row-main">
          <span class="row-meta">{{ run.at | forumTime: 'moment' }}</span>
          <span>{{ run.text }}</span>
        </span>
        <span class="badge" [class]="outcomes[run.outcome].tone">{{ outcomes[run.outcome].label | t }}</span>
      </p>
    } @empty {
      <p class="muted pad">{{ 'sources.noHistory' | t }}</p>
    }
    <div class="pad">
      <ion-button fill="outline" expand="block" class="danger" (click)="unlink(current)">{{
        'sources.unlink' | t
      }}</ion-button>
    </div>
  } @else if (sources.value()) {
    <app-empty data-landing [heading]="'sources.gone' | t" [icon]="icon">
      <ion-button appLink="/manage/sources">{{ 'sources.title' | t }}</ion-button>
    </app-empty>
  } @else {
    <app-load-state [source]="sources" />
  }
</app-page>
