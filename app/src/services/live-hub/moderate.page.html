<app-page
  wide
  [eyebrow]="'moderation.title' | t"
  [heading]="moderation().live.session()?.title ?? ('moderation.session' | t)"
  [scroll]="false"
>
  @if (isOrganiser()) {
    <ion-button actions fill="outline" size="small" [label]="'stage.screen' | t" (click)="showStageLinks()">
      <app-icon slot="start" [icon]="stageIcon" /><span class="if-roomy">{{
        'stage.short' | t
      }}</span></ion-button
    >
  }
  <app-live-status console [live]="moderation().live" />
  @if (awaited(); as source) {
    <app-load-state [offlineText]="'live.needsConnection' | t" [source]="source" />
  } @else {
    <app-interruption [shown]="moderation().interrupted()" />
    <div class="pane moderation">
      <app-segments [label]="'moderation.title' | t" [options]="parts()" [(value)]="part" />
      <div class="columns">
        <section
          class="pane"
          [attr.aria-label]="'moderation.polls' | t"
          data-pane="1"
          [class.shown]="part() === 'poll'"
        >
          <h2 class="strip">{{ 'moderation.polls' | t }}</h2>
          <app-poll-moderation [moderation]="moderation()" />
        </section>
        <section
          class="pane"
          [attr.aria-label]="'live.questions' | t"
          data-pane="2"
          data-first
          [class.shown]="part() === 'questions'"
        >
          <h2 class="strip">{{ 'live.questions' | t }}</h2>
          <app-question-moderation [moderation]="moderation()" />
        </section>
        <section
          class="pane"
          [attr.aria-label]="'live.discussion' | t"
          data-pane="3"
          [class.shown]="part() === 'discussion'"
        >
          <h2 class="strip">{{ 'live.discussion' | t }}</h2>
          <app-discussion-moderation [moderation]="moderation()" />
        </section>
      </div>
    </div>
    <app-shortcuts [legend]="legend" />
  }
</app-page>
