<app-page wide eyebrow="Moderation" [heading]="desk().room.session()?.title ?? 'Session'" [scroll]="false">
  @if (isOrganiser()) {
    <ion-button actions fill="outline" size="small" label="Stage screen" (click)="showStageLinks()">
      <app-icon slot="start" [icon]="stageIcon" /><span class="if-roomy"
        >Stage<span class="laptop-only"> screen</span></span
      >
    </ion-button>
  }
  <app-room-status console [room]="desk().room" />
  @if (awaited(); as source) {
    <app-load-state offlineText="Live features need a connection." [source]="source" />
  } @else {
    <app-interruption [shown]="desk().interrupted()" />
    <div class="pane desk">
      <app-segments label="Moderation" [options]="parts()" [(value)]="part" />
      <div class="columns">
        <section class="pane" aria-label="Polls" data-pane="1" [class.shown]="part() === 'poll'">
          <h2 class="strip">Polls</h2>
          <app-poll-desk [desk]="desk()" />
        </section>
        <section
          class="pane"
          aria-label="Questions"
          data-pane="2"
          data-first
          [class.shown]="part() === 'questions'"
        >
          <h2 class="strip">Questions</h2>
          <app-question-desk [desk]="desk()" />
        </section>
        <section class="pane" aria-label="Discussion" data-pane="3" [class.shown]="part() === 'discussion'">
          <h2 class="strip">Discussion</h2>
          <app-discussion-desk [desk]="desk()" />
        </section>
      </div>
    </div>
    <app-shortcuts [legend]="legend" />
  }
</app-page>
