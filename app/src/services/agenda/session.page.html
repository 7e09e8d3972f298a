<app-page [heading]="'programme.session' | t" [refreshes]="[]">
  @if (isOrganiser() && session()) {
    <ion-button
      actions
      fill="clear"
      class="icon"
      [label]="'agenda.editSession' | t"
      [appLink]="'edit-session/' + id()"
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
            <span class="badge live">{{ 'programme.live' | t }}</span>
          }
          @case ('cancelled') {
            <span class="badge danger">{{ 'programme.cancelled' | t }}</span>
          }
          @case ('ended') {
            <span class="badge">{{ 'programme.ended' | t }}</span>
          }
        }
        @if (session.groupIds?.length) {
          <app-audience-badge [groupIds]="session.groupIds" />
        }
        <span class="label"
          ><bdi>{{ session.typeName ?? (typeLabels[session.type] | t) }}</bdi>
          @if (session.track) {
            · <bdi>{{ session.track }}</bdi>
          }
        </span>
      </p>
      <h2
        class="display"
        dir="auto"
        [attr.lang]="session | textLang: 'title'"
        [class.long]="session.title.length > 70"
      >
        {{ session.title }}
      </h2>
    </header>

    @if (changes(session); as changes) {
      @if (changes.length > 0) {
        <section class="notice cue" role="status">
          <h3 class="label">{{ 'agenda.whatChanged' | t }}</h3>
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
          <span class="row-title" dir="auto">{{ room.name }}</span>
          <span class="row-meta">{{
            room.floorId ? ('agenda.showOnMap' | t) : ('agenda.allInRoom' | t)
          }}</span>
        </span>
        <app-icon [icon]="icons.chevronForward" />
      </a>
    }

    @if (session.capacity || seats.bySession().has(session.id)) {
      @defer (on immediate) {
        <app-seat [session]="session" />
      }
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
      @if (watchLink(materials.of(session.id).links, state); as link) {
        <ion-button
          [fill]="state === 'ended' ? 'solid' : 'outline'"
          target="_blank"
          rel="noopener noreferrer"
          [attr.href]="link.url"
          ><app-icon slot="start" [icon]="icons.playOutline" />{{
            (link.kind === 'stream' ? 'materials.watch' : 'materials.watchRecording') | t
          }}</ion-button
        >
      }
      @if (joinable(session)) {
        <ion-button class="live" [appLink]="'room/' + session.id"
          ><app-icon slot="start" [icon]="icons.radioOutline" />{{ 'agenda.joinLive' | t }}</ion-button
        >
      }
      <ion-button
        [fill]="!starred && state === 'scheduled' && !session.capacity ? 'solid' : 'outline'"
        class="star"
        [pressed]="starred"
        (click)="starring.toggle(session)"
      >
        <app-icon slot="start" [icon]="starred ? icons.star : icons.starOutline" />{{
          starred ? ('agenda.bookmarked' | t) : ('agenda.bookmark' | t)
        }}
      </ion-button>
    </div>
    @if (state !== 'ended' && bookmarks.clashesWith(session); as clashes) {
      @if (clashes.length > 0) {
        <div class="notice clashes">
          <h3 class="label">{{ starred ? ('agenda.clashesWith' | t) : ('agenda.atSameTime' | t) }}</h3>
          @for (other of clashes; track other.id) {
            <a class="clash" [appLink]="'session/' + other.id"
              ><span class="mono">{{ other.start | forumTime }}</span
              ><span class="two-lines" dir="auto">{{ other.title }}</span></a
            >
          }
        </div>
      }
    }

    @for (part of people(); track part.heading) {
      @if (part.people.length > 0) {
        <section>
          <h3 class="strip">
            {{ part.heading | t }}
          </h3>
          @for (speaker of part.people; track speaker.id) {
            <a class="row" [appLink]="'speaker/' + speaker.id">
              <app-avatar [name]="speaker.name" [photoUrl]="speaker.photoUrl" />
              <span class="row-main">
                <span class="row-title" dir="auto">{{ speaker.name }}</span>
                <span class="row-meta" dir="auto">{{ affiliation(speaker) }}</span>
              </span>
              <app-icon [icon]="icons.chevronForward" />
            </a>
          }
        </section>
      }
    }

    @defer (on immediate) {
      <app-presenters [sessionId]="session.id" />
    }

    @if (descriptions.state() !== 'ready') {
      <app-load-state prose [offlineText]="'agenda.descriptionNotSaved' | t" [source]="descriptions" />
    } @else if (descriptions.byId().get(session.id)?.description; as description) {
      <section>
        <h3 class="strip">{{ 'agenda.about' | t }}</h3>
        <app-rich-text
          class="pad"
          [text]="description"
          [attr.lang]="descriptions.byId().get(session.id) | textLang: 'description'"
        />
      </section>
    }
    <app-session-materials [sessionId]="session.id" [status]="state" />
  } @else if (agenda.ready()) {
    <app-empty
      [heading]="'agenda.sessionGone' | t"
      [text]="'agenda.sessionGoneText' | t"
      [icon]="icons.calendarClearOutline"
    >
      <ion-button fill="outline" appLink="/agenda">{{ 'agenda.open' | t }}</ion-button>
    </app-empty>
  } @else {
    <app-load-state [source]="agenda.source" />
  }
</app-page>
