<app-page [heading]="'door.title' | t" [eyebrow]="zoneLabel()" [refreshes]="[doors, list]">
  <ion-button
    actions
    fill="clear"
    class="icon"
    [label]="'people.camera' | t"
    [pressed]="camera()"
    (click)="camera.set(!camera())"
  >
    <app-icon [icon]="camera() ? icons.videocam : icons.videocamOffOutline" />
  </ion-button>
  <div toolbar class="stack tight controls">
    <select #choice [attr.aria-label]="'door.which' | t" (change)="choose(choice.value)">
      <option value="" [selected]="!doors.sessionId()">{{ 'door.entrance' | t }}</option>
      @for (door of choices(); track door.id) {
        <option [value]="door.id" [selected]="door.id === doors.sessionId()">{{ door.label }}</option>
      }
    </select>
    <app-search [label]="'door.search' | t" [(value)]="text" (keydown.enter)="enter($event)" />
  </div>

  @if (found(); as people) {
    <p class="sr-only" role="status">{{ 'helpDesk.found' | t: { count: people.length } }}</p>
    <ul class="rows">
      @for (person of people | steady; track person.id) {
        @let name = person.name ?? ('door.noName' | t);
        <li class="row wraps" [appRow]="person">
          <span class="row-main">
            <span class="row-title" dir="auto">{{ name }}</span>
            <span class="row-meta" dir="auto">{{ person.organisation }}</span>
          </span>
          <ion-button
            fill="outline"
            size="small"
            [label]="'door.checkInPerson' | t: { name }"
            (click)="pick(person)"
          >
            {{ 'door.checkIn' | t }}
          </ion-button>
        </li>
      }
    </ul>
    @if (people.length === mostResults) {
      <p class="meta pad">{{ 'helpDesk.firstResults' | t: { count: mostResults } }}</p>
    } @else if (!people.length) {
      <app-empty
        [heading]="(list.head() ? 'door.nobody' : 'door.noList') | t"
        [text]="(list.head() ? 'door.nobodyText' : 'door.noListText') | t"
        [icon]="icons.searchOutline"
      >
        <ion-button fill="outline" (click)="checkTyped()">{{ 'door.checkCode' | t }}</ion-button>
      </app-empty>
    }
  }
  <div [hidden]="found()">
    <app-verdict />
    <p class="strip tally">
      @if (doors.capacity(); as capacity) {
        <span>{{ 'door.inOf' | t: { count: count(), capacity } }}</span>
      } @else {
        <span>{{ 'door.in' | t: { count: count() } }}</span>
      }
      @if (unsent(); as count) {
        <span>{{ 'door.unsent' | t: { count } }}</span>
      }
      @if (list.head(); as head) {
        <span>{{
          'door.listOf' | t: { time: head.loadedAt | forumTime: (listIsOld() ? 'moment' : 'time') }
        }}</span>
      } @else {
        <span>{{ 'door.noList' | t }}</span>
      }
    </p>
    @if (!online() && !doors.rule()) {
      <p class="notice cue">{{ 'door.noRule' | t }}</p>
    }
    @if (inView() && camera()) {
      <app-scanner tickets [read]="read" [troubleText]="'door.noCamera' | t" />
    }
    <app-recent-scans />
  </div>
</app-page>
