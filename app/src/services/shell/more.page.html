<app-page [heading]="'tabs.more' | t">
  <a class="row" [appLink]="'person/' + me().id">
    <app-avatar [name]="me().displayName" [photoUrl]="me().photoUrl" [size]="56" />
    <div class="row-main">
      <span class="row-title truncate" dir="auto">{{ me().displayName }}</span>
      @if (position()) {
        <span class="row-meta truncate" dir="auto">{{ position() }}</span>
      }
      <span class="cluster"
        ><span class="row-meta truncate" dir="auto">{{ me().email }}</span>
        @if (me().role !== 'participant') {
          <span class="badge">{{ 'more.role' | t: { role: me().role } }}</span>
        }
      </span>
    </div>
    <app-icon class="meta" [icon]="icons.chevronForward" />
  </a>

  @if (version.newVersionReady()) {
    <button type="button" class="row" (click)="version.restart()">
      <app-icon class="row-icon" [icon]="icons.refreshOutline" />
      <span class="row-main">
        <span class="row-title">{{ 'more.restart' | t }}</span>
        <span class="row-meta">{{ 'more.newVersion' | t }}</span>
      </span>
    </button>
  }

  <app-menu tab="more" [groups]="groups" />
  <app-language-switch class="row" />

  @let forum = current.forum();
  @if (forum && (forum.codeOfConduct || forum.contactEmail)) {
    <section>
      <h2 class="strip">{{ 'more.help' | t }}</h2>
      @if (forum.contactEmail) {
        <a class="row" [href]="'mailto:' + forum.contactEmail">
          <app-icon class="row-icon" [icon]="icons.mailOutline" />
          <span class="row-main">
            <span class="row-title">{{ 'more.contact' | t }}</span>
            <span class="row-meta">{{ forum.contactEmail }}</span>
          </span>
        </a>
      }
      @if (forum.codeOfConduct) {
        <a class="row" appLink="conduct">
          <app-icon class="row-icon" [icon]="icons.shieldCheckmarkOutline" />
          <span class="row-main row-title">{{ 'conduct.title' | t }}</span>
          @if (!me().conductAccepted) {
            <span class="badge cue">{{ 'more.toAccept' | t }}</span>
          }
          <app-icon class="meta" [icon]="icons.chevronForward" />
        </a>
      }
    </section>
  }

  <section>
    <h2 class="strip">{{ 'more.account' | t }}</h2>
    <button type="button" class="row" (click)="signOut.here()">
      <app-icon class="row-icon" [icon]="icons.logOutOutline" />
      <span class="row-title">{{ 'account.signOut' | t }}</span>
    </button>
    <button type="button" class="row" (click)="signOut.everywhere()">
      <app-icon class="row-icon" [icon]="icons.phonePortraitOutline" />
      <span class="row-main">
        <span class="row-title">{{ 'account.everywhere' | t }}</span>
        <span class="row-meta">{{ 'account.everywhereHint' | t }}</span>
      </span>
    </button>
  </section>

  @if (forum) {
    <p class="meta pad">
      <bdi>{{ forum.name }}</bdi> · {{ wording().dateRange(forum.startDate, forum.endDate) }}<br />
      {{ 'more.about' | t: { zone: current.zoneLabel(), version: current.config.value()?.version ?? '' } }}
    </p>
  }
</app-page>
