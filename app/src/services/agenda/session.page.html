<app-page heading="Session" [refreshes]="[]">
  @if (isOrganiser() && session()) {
    <ion-button actions fill="clear" class="icon" label="Edit session" [appLink]="'edit-session/' + id()"
      ><app-icon [icon]="icons.createOutline"
    /></ion-button>
  }
  @if (session(); as session) {
    @let starred = bookmarks.has(session.id);
    @let state = status(session);
    <header class="stack tight pad" [style.--track]="agenda.colourOf(session)">
      <p class="cluster">
        @switch (state) {
          @case ('live') {
            <span class="badge live">Live</span>
          }
          @case ('cancelled') {
            <span class="badge danger">Cancelled</span>
          }
          @case ('ended') {
            <span class="badge">Ended</span>
          }
        }
        <span class="label"
          >{{ typeLabels[session.type] }}{{ session.track ? ' · ' + session.track : '' }}</span
        >
      </p>
      <h2 class="display" dir="auto" [class.long]="session.title.length > 70">{{ session.title }}</h2>
    </header>

    @if (changes(session); as changes) {
      @if (changes.length > 0) {
        <section class="notice cue" role="status">
          <h3 class="label">What changed</h3>
          @for (change of changes; track change) {
            <p>{{ change }}</p>
          }
        </section>
      }
    }

    <div class="row">
      <app-icon class="row-icon" [icon]="icons.timeOutline" />
      <span class="row-main">
        <span class="row-title">{{ when(session).span }}</span>
        <span class="row-meta">{{ when(session).length }} · {{ forum.zoneLabel() }}</span>
      </span>
    </div>
    @if (agenda.room(session.roomId); as room) {
      <a class="row" [appLink]="'map?room=' + room.id">
        <app-icon class="row-icon" [icon]="icons.locationOutline" />
        <span class="row-main">
          <span class="row-title">{{ room.name }}</span>
          <span class="row-meta">{{ room.floorId ? 'Show on the map' : 'All sessions in this room' }}</span>
        </span>
        <app-icon [icon]="icons.chevronForward" />
      </a>
    }

    @if (ratable(session)) {
      @defer (on immediate) {
        <app-session-rating [sessionId]="session.id" />
      }
    }

    @defer (on immediate) {
      <app-live-links [session]="session" />
    }

    <div class="cluster buttons" [class.docked]="state !== 'ended'">
      @if (joinable(session)) {
        <ion-button class="live" [appLink]="'room/' + session.id"
          ><app-icon slot="start" [icon]="icons.radioOutline" />Join live</ion-button
        >
      }
      <ion-button
        [fill]="!starred && state === 'scheduled' ? 'solid' : 'outline'"
        class="star"
        [pressed]="starred"
        (click)="starring.toggle(session)"
      >
        <app-icon slot="start" [icon]="starred ? icons.star : icons.starOutline" />{{
          starred ? 'Bookmarked' : 'Bookmark'
        }}
      </ion-button>
    </div>
    @if (state !== 'ended' && bookmarks.clashesWith(session); as clashes) {
      @if (clashes.length > 0) {
        <div class="notice clashes">
          <h3 class="label">{{ starred ? 'Clashes with' : 'At the same time in your agenda' }}</h3>
          @for (other of clashes; track other.id) {
            <a class="clash" [appLink]="'session/' + other.id"
              ><span class="mono">{{ other.start | forumTime }}</span
              ><span class="two-lines">{{ other.title }}</span></a
            >
          }
        </div>
      }
    }

    @if (agenda.speakersOf(session); as speakers) {
      @if (speakers.length > 0) {
        <section>
          <h3 class="strip">{{ speakers.length === 1 ? 'Speaker' : 'Speakers' }}</h3>
          @for (speaker of speakers; track speaker.id) {
            <a class="row" [appLink]="'speaker/' + speaker.id">
              <app-avatar [name]="speaker.name" [photoUrl]="speaker.photoUrl" />
              <span class="row-main">
                <span class="row-title">{{ speaker.name }}</span>
                <span class="row-meta">{{ affiliation(speaker) }}</span>
              </span>
              <app-icon [icon]="icons.chevronForward" />
            </a>
          }
        </section>
      }
    }

    @if (descriptions.state() !== 'ready') {
      <app-load-state
        prose
        offlineText="The description has not been saved on this device yet."
        [source]="descriptions"
      />
    } @else if (descriptions.byId().get(session.id); as text) {
      <section>
        <h3 class="strip">About</h3>
        <app-rich-text class="pad" [text]="text.description" />
      </section>
    }
  } @else if (agenda.ready()) {
    <app-empty
      heading="This session is not on the agenda"
      text="It was removed, or has not been published yet."
      [icon]="icons.calendarClearOutline"
    >
      <ion-button fill="outline" appLink="/agenda">Open the agenda</ion-button>
    </app-empty>
  } @else {
    <app-load-state [source]="agenda.source" />
  }
</app-page>
