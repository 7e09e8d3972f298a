<app-page wide [heading]="'planner.grid' | t" [eyebrow]="forum.zoneLabel()" [scroll]="false">
  <app-new-button actions [label]="'common.newSession' | t" link="new-session" />
  <app-segments
    console
    [label]="'planner.day' | t"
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
      <span class="meta">{{ 'planner.noClashes' | t }}</span>
    }
    @if (grid()) {
      <app-selection-bar [offered]="sessions()" />
      <span class="meta laptop-only">{{ 'bulk.gridHint' | t }}</span>
    }
    <app-publishing />
  </div>

  @if (listing() && clashes().length > 0) {
    <ul class="rows clashes" [attr.aria-label]="'planner.clashes' | t">
      @for (clash of clashes(); track $index) {
        <li class="row">
          <span class="row-main">
            <span class="row-meta"
              >{{ clash.second.start | forumTime: 'moment' }} ·
              {{ 'planner.neededTwice' | t: { name: clashLabels.nameOf(clash) } }}</span
            >
            <span>
              <a [appLink]="'edit-session/' + clash.first.id">{{ clash.first.title }}</a>
              {{ 'planner.and' | t }}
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
    <app-empty [heading]="'planner.empty' | t" [text]="'planner.emptyText' | t" [icon]="icons.gridOutline">
      <ion-button appLink="import-agenda">{{ 'importing.agenda' | t }}</ion-button>
    </app-empty>
  } @else {
    <app-load-state [source]="agenda.source" />
  }
</app-page>
