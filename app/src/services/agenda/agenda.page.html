<app-page heading="Agenda" [refreshes]="[]" [scroll]="false">
  <div actions class="actions">
    @if (days.byDate().has(days.current())) {
      <button
        type="button"
        class="plain-button quiet now label"
        aria-label="Jump to now"
        (click)="jumpToNow()"
      >
        Now
      </button>
    }
    <button
      type="button"
      class="plain-button icon"
      [attr.aria-label]="searching() ? 'Close search' : 'Search the agenda'"
      (click)="searching() ? closeSearch() : openSearch()"
    >
      <app-icon [icon]="searching() ? icons.close : icons.searchOutline" />
    </button>
  </div>
  <div console>
    @defer (when searching() || ionicReady()) {
      @if (searching()) {
        <app-search
          focused
          label="Title, speaker, room or track"
          [(value)]="query"
          (keydown.escape)="closeSearch()"
        />
      }
    }
    @if (!searching()) {
      <app-segments
        label="Day"
        [options]="days.options()"
        [value]="day()"
        (valueChange)="chosenDay.set($event)"
      />
    }
  </div>

  <div toolbar>
    <div class="chips">
      <button type="button" class="chip" [attr.aria-pressed]="onlyMine()" (click)="toggleMine()">
        <app-icon [icon]="onlyMine() ? icons.star : icons.starOutline" />My agenda
      </button>
      @if (agenda.tracks().length > 0 || track()) {
        <select
          #trackBox
          class="chip"
          aria-label="Track"
          [class.on]="track()"
          [value]="track()"
          (change)="track.set(trackBox.value)"
        >
          <option value="">All tracks</option>
          @for (name of agenda.tracks(); track name) {
            <option [value]="name">{{ name }}</option>
          }
        </select>
      }
      <select
        #typeBox
        class="chip"
        aria-label="Type"
        [class.on]="type()"
        [value]="type()"
        (change)="type.set(typeBox.value)"
      >
        <option value="">All types</option>
        @for (name of types(); track name) {
          <option [value]="name">{{ typeLabels[name] }}</option>
        }
      </select>
    </div>
    <p class="summary meta">
      <span role="status">
        @if (agenda.ready() && (!onlyMine() || narrowed())) {
          {{ count() }}{{ allDays() ? ' on all days' : '' }}
        }
      </span>
      <span>{{ forum.zoneLabel() }}</span>
    </p>
    @if (isOrganiser() && forum.forum()?.agendaPublished === false) {
      <p class="notice cue">
        Held back: only organisers see this. <a appLink="/manage/grid">Review and publish</a>
      </p>
    }
    @defer (when settled()) {
      <app-lost-bookmarks />
      <app-moved-bookmarks />
    } @error {}
  </div>

  @defer (when settled() || onlyMine()) {
    <app-my-day #myDay [day]="day()" [shown]="myDayShown()" />
  } @error {}
  @if (myDayShown()) {
    <!-- My day takes the list's place. Until its code arrives, the list shows the bookmarks. -->
  } @else if (items().length > 0) {
    <app-virtual-list [items]="items()" [jump]="jump()">
      <ng-template let-item>
        @if (item.header) {
          <app-time-strip [start]="item.start" [sessions]="item.sessions" [dated]="allDays()" />
        } @else {
          <app-session-row [session]="item.session" />
        }
      </ng-template>
    </app-virtual-list>
  } @else {
    <div class="rest" tabindex="0">
      @if (!agenda.ready()) {
        <app-load-state
          offlineText="The agenda has not been saved on this device yet."
          [source]="agenda.source"
        />
      } @else if (agenda.sessions().length === 0) {
        <app-empty
          heading="The agenda has not been published yet."
          [icon]="icons.calendarClearOutline"
          [text]="
            onlyMine() ? 'My agenda is empty until there are sessions to star.' : 'It appears here by itself.'
          "
        >
          @if (isOrganiser()) {
            <a class="plain-button primary" appLink="/manage/import-agenda">Import a programme</a>
            <a class="plain-button quiet" appLink="new-session">Add a session</a>
          }
        </app-empty>
      } @else if (allDays() && filteredOut() === 0) {
        <app-empty
          heading="No session matches"
          text="Try fewer words, or a speaker’s name."
          [icon]="icons.searchOutline"
        />
      } @else if (narrowed()) {
        <app-empty
          heading="No session matches"
          [icon]="icons.searchOutline"
          [text]="
            allDays() ? 'Your filters hide what the search found.' : 'Try another day, or fewer filters.'
          "
        >
          <button type="button" class="plain-button" (click)="clearFilters()">Clear filters</button>
        </app-empty>
      } @else if (onlyMine()) {
        <app-empty
          heading="Nothing starred on this day"
          text="Tap a star to put a session here and be reminded ten minutes before it starts."
          [icon]="icons.starOutline"
        >
          <button type="button" class="plain-button" (click)="toggleMine()">Show all sessions</button>
        </app-empty>
      } @else {
        <app-empty
          heading="No sessions on this day"
          text="Choose another day above."
          [icon]="icons.calendarClearOutline"
        />
      }
    </div>
  }
  @defer (when settled()) {
    <app-notification-nudge />
  } @error {}
</app-page>
