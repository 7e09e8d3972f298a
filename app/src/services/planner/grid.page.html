<app-page wide heading="Grid" [eyebrow]="forum.zoneLabel()" [scroll]="false">
  <app-new-button actions [label]="'common.newSession' | t" link="new-session" />
  <app-segments
    console
    label="Day"
    [options]="days.options()"
    [value]="day()"
    (valueChange)="chosenDay.set($event)"
  />
  <div toolbar class="cluster bar">
    @if (clashes().length > 0) {
      <ion-button
        fill="outline"
        size="small"
        class="danger"
        [expanded]="listing()"
        (click)="listing.set(!listing())"
      >
        {{ clashCount() }}
      </ion-button>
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
    <app-day-grid [day]="day()" [grid]="grid" [clashKinds]="clashKinds()" />
  } @else if (agenda.ready()) {
    <app-empty
      heading="No sessions on this day"
      text="Add one, or bring the programme that you already have."
      [icon]="icons.gridOutline"
    >
      <ion-button appLink="import-agenda">Import agenda</ion-button>
    </app-empty>
  } @else {
    <app-load-state [source]="agenda.source" />
  }
</app-page>
