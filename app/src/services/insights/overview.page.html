<app-page wide heading="Overview" [eyebrow]="zoneLabel()" [refreshes]="[overview]">
  @if (view(); as view) {
    <div class="panels">
      <section>
        <h2 class="strip">Sign-ins</h2>
        <div class="stack pad">
          <app-figures [figures]="view.peopleFigures" />
          <app-column-chart label="New, last 24 hours" [bars]="view.charts.hours" />
          <app-column-chart label="New, last 14 days" [bars]="view.charts.days" />
        </div>
      </section>
      <section>
        <h2 class="strip">Most bookmarked</h2>
        <app-bar-chart
          class="pad"
          empty="Nobody has bookmarked a session yet."
          [bars]="view.charts.bookmarked"
        />
      </section>
      <section>
        <h2 class="strip">
          <span>Live activity</span><span>{{ countOf(view.live.polls, 'poll') }}</span>
        </h2>
        <div class="stack pad">
          <app-figures [figures]="view.liveFigures" />
          <h3 class="label">Most votes</h3>
          <app-bar-chart empty="No votes yet." [bars]="view.charts.votes" />
          <h3 class="label">Most questions</h3>
          <app-bar-chart empty="No questions yet." [bars]="view.charts.questions" />
        </div>
      </section>
      <section>
        <h2 class="strip">
          <span>Ratings</span><span>{{ view.stars.summary }}</span>
        </h2>
        <app-bar-chart
          class="pad"
          empty="People can rate a session once it has ended."
          [bars]="view.stars.bars"
        />
        <h2 class="strip">
          <span>Meetings</span><span>{{ countOf(view.meetings.connections, 'connection') }}</span>
        </h2>
        <app-bar-chart class="pad" [bars]="view.charts.meetings" />
      </section>
      <section>
        <h2 class="strip"><span>Most rated</span><span>Mean (count)</span></h2>
        <app-bar-chart class="pad" empty="No ratings yet." [max]="5" [bars]="view.charts.rated" />
      </section>
      <section>
        <h2 class="strip">Mail and push</h2>
        @for (channel of channels; track channel[0]) {
          @let counts = view.deliveries[channel[0]];
          <p class="row wraps">
            <span class="row-main">
              <span class="row-title">{{ channel[1] }}</span>
              <span class="row-meta"
                >{{ counts.waiting }} waiting · {{ counts.retrying }} being retried ·
                {{ counts.failed }} failed</span
              >
            </span>
            @if (counts.retrying) {
              <span class="badge cue">Retrying</span>
            } @else if (counts.failed) {
              <span class="badge danger">Failures</span>
            } @else {
              <span class="badge go">No failures</span>
            }
          </p>
        }
        @for (problem of view.deliveries.problems; track $index) {
          <p class="row">
            <span class="row-main">
              <span class="label"
                >{{ problem.count }} × {{ problem.channel }} · since
                {{ problem.since | forumTime: 'moment' }}</span
              >
              <span class="meta error">{{ problem.reason }}</span>
            </span>
          </p>
        }
        <h2 class="strip">Export as CSV</h2>
        <div class="cluster pad">
          @for (table of exports; track table[0]) {
            <ion-button
              fill="outline"
              size="small"
              [busy]="exporting() === table[0]"
              (click)="export(table[0])"
            >
              <app-icon slot="start" [icon]="icon" />{{ table[1] }}
            </ion-button>
          }
        </div>
      </section>
    </div>
  } @else {
    <app-load-state [source]="overview" />
  }
</app-page>
