<app-page heading="My meetings" [eyebrow]="zoneLabel()" [refreshes]="[]">
  <ion-button actions fill="outline" size="small" label="My day" [appLink]="myDay"
    ><app-icon slot="start" [icon]="dayIcon" /><span class="if-roomy">My day</span></ion-button
  >
  @if (meetings.all().length > 0) {
    @if (!online()) {
      <p class="notice">Answering, moving and cancelling meetings need a connection.</p>
    }
    @for (section of sections(); track section.heading) {
      @let shown = section.shown | steady: meetings.all();
      @if (shown.length > 0 || section.none) {
        <section [attr.aria-label]="section.heading">
          <h2 class="strip">
            {{ section.heading }} <span>{{ section.all.length }}</span>
          </h2>
          @for (meeting of shown; track meeting.id) {
            <app-meeting-card [appRow]="meeting" [meeting]="meeting" [fresh]="fresh().has(meeting.id)" />
          } @empty {
            <p class="row muted">{{ section.none }}</p>
          }
          @if (section.all.length > section.shown.length) {
            <ion-button fill="clear" expand="block" (click)="showMore(section.heading)">
              Show more
            </ion-button>
          }
        </section>
      }
    }
  } @else if (meetings.source.value()) {
    <app-empty
      heading="No meetings yet"
      text="Open anyone’s profile and tap Request meeting. You are offered the times at which you are both free."
      [icon]="icon"
    >
      <ion-button appLink="/people">Find people</ion-button>
    </app-empty>
  } @else {
    <app-load-state
      offlineText="Your meetings have not been saved on this device yet."
      [source]="meetings.source"
    />
  }
</app-page>
