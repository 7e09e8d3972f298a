@if (shown() && awaited(); as source) {
  <app-load-state [offlineText]="'myDay.notSaved' | t" [source]="source" />
} @else if (shown()) {
  <app-virtual-list [items]="items()" [jump]="jump()">
    <ng-template let-item>
      @if (item.entry; as entry) {
        @let clashing = entry.clashing && entry.end > time();
        @if (item.free) {
          <p class="free meta">{{ 'myDay.freeFor' | t: { length: { duration: item.free } } }}</p>
        }
        @if (entry.meeting; as meeting) {
          <app-meeting-row
            class="tracked"
            link="meetings"
            [attr.data-status]="entry.end > time() ? null : 'ended'"
            [meeting]="meeting"
            [heading]="'myDay.meetingWith' | t: { name: meeting.name }"
          >
            @if (clashing) {
              <span class="badge">{{ 'myDay.clash' | t }}</span>
            }
          </app-meeting-row>
        } @else {
          <app-session-row [session]="entry.session" [clash]="clashing">
            @if (entry.speaking) {
              <span class="badge accent">{{ 'myDay.youSpeak' | t }}</span>
            }
          </app-session-row>
        }
      } @else if (item.header) {
        <div class="strip">
          <h2 class="label">{{ date() }}</h2>
          <button type="button" class="plain-button quiet small" (click)="openCalendar()">
            <app-icon [icon]="icon" />{{ 'myDay.addToCalendar' | t }}
          </button>
        </div>
      } @else if (item.key === 'next') {
        <app-up-next />
      } @else {
        <p class="row muted">{{ 'myDay.nothing' | t }}</p>
      }
    </ng-template>
  </app-virtual-list>
}
