<app-page [heading]="'myMeetings.title' | t" [eyebrow]="zoneLabel()" [refreshes]="[]">
  <ion-button actions fill="outline" size="small" [label]="'myMeetings.myDay' | t" [appLink]="myDay"
    ><app-icon slot="start" [icon]="dayIcon" /><span class="if-roomy">{{
      'myMeetings.myDay' | t
    }}</span></ion-button
  >
  <app-meeting-links [heading]="'assistants.forOthers' | t" [links]="links.duties()" />
  @if (meetings.all().length > 0) {
    @if (!online()) {
      <p class="notice">{{ 'myMeetings.actionsOffline' | t }}</p>
    }
    @for (section of sections(); track section.heading) {
      @let shown = section.shown | steady: meetings.all();
      @if (shown.length > 0 || section.none) {
        <section [attr.aria-label]="section.heading | t">
          <h2 class="strip">
            {{ section.heading | t }} <span>{{ section.all.length }}</span>
          </h2>
          @for (meeting of shown; track meeting.id) {
            <app-meeting-card [appRow]="meeting" [meeting]="meeting" [fresh]="fresh().has(meeting.id)" />
          } @empty {
            <p class="row muted">{{ section.none && (section.none | t) }}</p>
          }
          @if (section.all.length > section.shown.length) {
            <ion-button fill="clear" expand="block" (click)="showMore(section.heading)">
              {{ 'myMeetings.showMore' | t }}
            </ion-button>
          }
        </section>
      }
    }
  } @else if (meetings.source.value()) {
    <app-empty [heading]="'myMeetings.none' | t" [text]="'myMeetings.noneText' | t" [icon]="icon">
      <ion-button appLink="/people">{{ 'myMeetings.findPeople' | t }}</ion-button>
    </app-empty>
  } @else {
    <app-load-state [offlineText]="'myMeetings.notSaved' | t" [source]="meetings.source" />
  }
  <app-meeting-links [heading]="'menu.groupSettings' | t" [links]="links.settings()" />
</app-page>
