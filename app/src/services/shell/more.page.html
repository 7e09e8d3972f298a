<app-page heading="More">
  <a class="row" [appLink]="'person/' + me().id">
    <app-avatar [name]="me().displayName" [photoUrl]="me().photoUrl" [size]="56" />
    <div class="row-main">
      <span class="row-title truncate">{{ me().displayName }}</span>
      @if (position()) {
        <span class="row-meta truncate">{{ position() }}</span>
      }
      <span class="cluster"
        ><span class="row-meta truncate">{{ me().email }}</span>
        @if (me().role !== 'participant') {
          <span class="badge">{{ me().role }}</span>
        }
      </span>
    </div>
    <app-icon class="meta" [icon]="icons.chevronForward" />
  </a>

  @if (version.newVersionReady()) {
    <button type="button" class="row" (click)="version.restart()">
      <app-icon class="row-icon" [icon]="icons.refreshOutline" />
      <span class="row-main">
        <span class="row-title">Restart to update</span>
        <span class="row-meta">A new version of the app is ready</span>
      </span>
    </button>
  }

  <app-menu tab="more" [groups]="groups" />

  @let forum = current.forum();
  @if (forum && (forum.codeOfConduct || forum.contactEmail)) {
    <section>
      <h2 class="strip">Help</h2>
      @if (forum.contactEmail) {
        <a class="row" [href]="'mailto:' + forum.contactEmail">
          <app-icon class="row-icon" [icon]="icons.mailOutline" />
          <span class="row-main">
            <span class="row-title">Contact the organisers</span>
            <span class="row-meta">{{ forum.contactEmail }}</span>
          </span>
        </a>
      }
      @if (forum.codeOfConduct) {
        <a class="row" appLink="conduct">
          <app-icon class="row-icon" [icon]="icons.shieldCheckmarkOutline" />
          <span class="row-main row-title">Code of conduct</span>
          @if (!me().conductAccepted) {
            <span class="badge cue">To accept</span>
          }
          <app-icon class="meta" [icon]="icons.chevronForward" />
        </a>
      }
    </section>
  }

  <section>
    <h2 class="strip">Account</h2>
    <button type="button" class="row" (click)="signOut.here()">
      <app-icon class="row-icon" [icon]="icons.logOutOutline" />
      <span class="row-title">Sign out</span>
    </button>
    <button type="button" class="row" (click)="signOut.everywhere()">
      <app-icon class="row-icon" [icon]="icons.phonePortraitOutline" />
      <span class="row-main">
        <span class="row-title">Sign out everywhere</span>
        <span class="row-meta">If you lost a phone, or used a shared computer</span>
      </span>
    </button>
  </section>

  @if (forum) {
    <p class="meta pad">
      {{ forum.name }} · {{ dateRange(forum.startDate, forum.endDate) }}<br />
      All times are {{ current.zoneLabel() }}. Version {{ current.config.value()?.version }}.
    </p>
  }
</app-page>
