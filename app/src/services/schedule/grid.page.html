<app-page wide heading="Grid" [eyebrow]="forum.zoneLabel()" [scroll]="false">
  <a actions appNew="session" appLink="new-session"></a>
  <app-segments
    console
    label="Day"
    [options]="days.options()"
    [value]="day()"
    (valueChange)="chosenDay.set($event)"
  />
  <div toolbar class="cluster bar">
    @if (clashes().length > 0) {
      <button
        type="button"
        class="btn small danger"
        [attr.aria-expanded]="listing()"
        (click)="listing.set(!listing())"
      >
        {{ clashCount() }}
      </button>
    } @else if (agenda.sessions().length > 0) {
      <span class="meta">No clashes</span>
    }
    <app-publishing />
  </div>

  @if (listing() && clashes().length > 0) {
    <ul class="rows clashes" aria-label="Clashes">
      @for (clash of clashes(); track $index) {
        <li class="row">
          <span class="row-main">
            <span class="row-meta"
              >{{ clash.second.start | forumTime: 'moment' }} · {{ clashLabels.nameOf(clash) }} is needed
              twice</span
            >
            <span>
              <a [appLink]="'edit-session/' + clash.first.id">{{ clash.first.title }}</a> and
              <a [appLink]="'edit-session/' + clash.second.id">{{ clash.second.title }}</a>
            </span>
          </span>
        </li>
      }
    </ul>
  }

  @if (grid(); as grid) {
    <div #viewport class="viewport">
      <div class="grid" [style.--minute.rem]="grid.minuteHeight" [style.--hours]="grid.hours.length">
        <div class="hours mono" aria-hidden="true">
          <div class="head"></div>
          @for (hour of grid.hours; track $index) {
            <div class="hour">{{ hour }}</div>
          }
        </div>
        @for (room of grid.rooms; track room.id) {
          <section>
            <h2 class="head label">
              <span class="truncate" [title]="room.name">{{ room.name }}</span>
            </h2>
            <div class="lanes">
              @if (nowMinute(); as minute) {
                <i class="now" [style.--top]="minute"></i>
              }
              @for (block of room.blocks; track block.session.id) {
                @let session = block.session;
                @let kinds = clashKinds().get(session.id);
                <a
                  class="slot"
                  [class.clashing]="kinds"
                  [class.cancelled]="session.cancelled"
                  [appLink]="'edit-session/' + session.id"
                  [title]="session.title"
                  [style]="{
                    '--top': block.top,
                    '--length': block.length,
                    '--lane': block.lane,
                    '--lanes': block.lanes,
                    '--track': agenda.colourOf(session),
                  }"
                >
                  <span class="mono">{{ session.start | forumTime }}–{{ session.end | forumTime }}</span>
                  @for (kind of kinds; track kind) {
                    <span class="mono error">{{ kind === 'room' ? 'Room' : 'Speaker' }} clash</span>
                  }
                  @if (session.cancelled) {
                    <span class="mono">Cancelled</span>
                  }
                  <strong>{{ session.title }}</strong>
                  <span class="muted">{{ agenda.speakerNames(session) }}</span>
                </a>
              }
            </div>
          </section>
        }
      </div>
    </div>
  } @else if (agenda.ready()) {
    <app-empty
      heading="No sessions on this day"
      text="Add one, or bring the programme that you already have."
      [icon]="icons.gridOutline"
    >
      <a class="btn primary" appLink="import-agenda">Import agenda</a>
    </app-empty>
  } @else {
    <app-load-state [source]="agenda.source" />
  }
</app-page>
