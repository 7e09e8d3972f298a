<app-page wide [heading]="'overview.title' | t" [eyebrow]="zoneLabel()" [refreshes]="[overview, sources]">
  @if (view(); as view) {
    <div class="panels">
      @if (view.attendance; as attendance) {
        <section><app-arrivals [attendance]="attendance" /></section>
      }
      @let linked = sources.value() ?? [];
      @if (linked.length) {
        <section>
          <h2 class="strip">{{ 'sources.title' | t }}</h2>
          <app-source-list [sources]="linked" />
        </section>
      }
      <section>
        <h2 class="strip">{{ 'overview.signIns' | t }}</h2>
        <div class="stack pad">
          <app-figures [figures]="view.peopleFigures" />
          <app-column-chart [label]="'overview.lastHours' | t" [bars]="view.charts.hours" />
          <app-column-chart [label]="'overview.lastDays' | t" [bars]="view.charts.days" />
        </div>
      </section>
      <section>
        <h2 class="strip">{{ 'overview.mostBookmarked' | t }}</h2>
        <app-bar-chart class="pad" [empty]="'overview.noBookmarks' | t" [bars]="view.charts.bookmarked" />
      </section>
      <section>
        <h2 class="strip">
          <span>{{ 'overview.liveActivity' | t }}</span><span>{{
            'overview.pollCount' | t: { count: view.live.polls }
          }}</span>
        </h2>
        <div class="stack pad">
          <app-figures [figures]="view.liveFigures" />
          <h3 class="label">{{ 'overview.mostVotes' | t }}</h3>
          <app-bar-chart [empty]="'overview.noVotes' | t" [bars]="view.charts.votes" />
          <h3 class="label">{{ 'overview.mostQuestions' | t }}</h3>
          <app-bar-chart [empty]="'overview.noQuestions' | t" [bars]="view.charts.questions" />
        </div>
      </section>
      <section>
        <h2 class="strip">
          <span>{{ 'overview.ratings' | t }}</span><span>{{ view.stars.summary }}</span>
        </h2>
        <app-bar-chart class="pad" [empty]="'overview.ratedLater' | t" [bars]="view.stars.bars" />
        <h2 class="strip">
          <span>{{ 'overview.meetings' | t }}</span><span>{{
            'overview.connectionCount' | t: { count: view.meetings.connections }
          }}</span>
        </h2>
        <app-bar-chart class="pad" [bars]="view.charts.meetings" />
      </section>
      <section>
        <h2 class="strip">
          <span>{{ 'overview.mostRated' | t }}</span><span>{{ 'overview.meanCount' | t }}</span>
        </h2>
        <app-bar-chart class="pad" [empty]="'overview.noRatings' | t" [max]="5" [bars]="view.charts.rated" />
      </section>
      <section>
        <h2 class="strip">{{ 'overview.delivery' | t }}</h2>
        @for (channel of channels; track channel[0]) {
          @let counts = view.deliveries[channel[0]];
          <p class="row wraps">
            <span class="row-main">
              <span class="row-title">{{ channel[1] | t }}</span>
              <span class="row-meta">{{ 'overview.deliveryCounts' | t: counts }}</span>
            </span>
            @if (counts.retrying) {
              <span class="badge cue">{{ 'overview.retrying' | t }}</span>
            } @else if (counts.failed) {
              <span class="badge danger">{{ 'overview.failures' | t }}</span>
            } @else {
              <span class="badge go">{{ 'overview.noFailures' | t }}</span>
            }
          </p>
        }
        @for (problem of view.deliveries.problems; track $index) {
          <p class="row">
            <span class="row-main">
              <span class="label">{{
                (problem.channel === 'mail' ? 'overview.mailProblem' : 'overview.pushProblem')
                  | t: { count: problem.count, time: problem.since | forumTime: 'moment' }
              }}</span>
              <span class="meta error" dir="auto">{{ problem.reason }}</span>
            </span>
          </p>
        }
        <h2 class="strip">{{ 'overview.export' | t }}</h2>
        <div class="cluster pad">
          @for (table of exports(); track table[0]) {
            <ion-button
              fill="outline"
              size="small"
              [busy]="exporting() === table[0]"
              (click)="export(table[0])"
            >
              <app-icon slot="start" [icon]="icon" />{{ table[1] | t }}
            </ion-button>
          }
        </div>
      </section>
    </div>
  } @else {
    <app-load-state [source]="overview" />
  }
</app-page>
