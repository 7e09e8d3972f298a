<app-page [heading]="'agenda.title' | t" [refreshes]="[]" [scroll]="false">
  <div actions class="actions">
    @if (days.byDate().has(days.current())) {
      <button
        type="button"
        class="plain-button quiet now label"
        [attr.aria-label]="'agenda.jumpToNow' | t"
        (click)="jumpToNow()"
      >
        {{ 'programme.now' | t }}
      </button>
    }
    <button
      type="button"
      class="plain-button icon"
      [attr.aria-label]="searching() ? ('agenda.closeSearch' | t) : ('agenda.search' | t)"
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
          [label]="'agenda.searchLabel' | t"
          [(value)]="query"
          (keydown.escape)="closeSearch()"
        />
      }
    }
    @if (!searching()) {
      <app-segments
        [label]="'agenda.day' | t"
        [options]="days.options()"
        [value]="day()"
        (valueChange)="chosenDay.set($event)"
      />
    }
  </div>

  <div toolbar>
    <div class="chips">
      <button type="button" class="chip" [attr.aria-pressed]="onlyMine()" (click)="toggleMine()">
        <app-icon [icon]="onlyMine() ? icons.star : icons.starOutline" />{{ 'agenda.mine' | t }}
      </button>
      @if (agenda.tracks().length > 0 || track()) {
        <select
          #trackBox
          class="chip"
          [attr.aria-label]="'programme.track' | t"
          [class.on]="track()"
          [value]="track()"
          (change)="track.set(trackBox.value)"
        >
          <option value="">{{ 'agenda.allTracks' | t }}</option>
          @for (name of tracks(); track name) {
            <option [value]="name">{{ name }}</option>
          }
        </select>
      }
      <select
        #typeBox
        class="chip"
        [attr.aria-label]="'programme.type' | t"
        [class.on]="type()"
        [value]="type()"
        (change)="type.set(typeBox.value)"
      >
        <option value="">{{ 'agenda.allTypes' | t }}</option>
        @for (option of types(); track option.value) {
          <option [value]="option.value">{{ option.label }}</option>
        }
      </select>
    </div>
    <p class="summary meta">
      <span role="status">
        @if (agenda.ready() && (!onlyMine() || narrowed())) {
          {{ (allDays() ? 'agenda.countOnAllDays' : 'agenda.count') | t: { count: count() } }}
        }
      </span>
      <span>{{ forum.zoneLabel() }}</span>
    </p>
    @if (isOrganiser() && forum.forum()?.agendaPublished === false) {
      <p class="notice cue">
        {{ 'agenda.heldBack' | t }} <a appLink="/manage/grid">{{ 'agenda.review' | t }}</a>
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
        @if (item.label) {
          <h2 class="strip">{{ label(item.label) }}</h2>
        } @else if (item.header) {
          <app-time-strip [start]="item.start" [sessions]="item.sessions" [dated]="allDays()" />
        } @else {
          <app-session-row [session]="item.session" [dated]="item.dated" />
        }
      </ng-template>
    </app-virtual-list>
  } @else {
    <div class="rest" tabindex="0">
      @if (!agenda.ready()) {
        <app-load-state [offlineText]="'agenda.notSaved' | t" [source]="agenda.source" />
      } @else if (agenda.sessions().length === 0) {
        <app-empty
          [heading]="'agenda.unpublished' | t"
          [icon]="icons.calendarClearOutline"
          [text]="onlyMine() ? ('agenda.unpublishedMine' | t) : ('agenda.unpublishedText' | t)"
        >
          @if (isOrganiser()) {
            <a class="plain-button primary" appLink="/manage/import-agenda">{{
              'agenda.importProgramme' | t
            }}</a>
            <a class="plain-button quiet" appLink="new-session">{{ 'agenda.addASession' | t }}</a>
          }
        </app-empty>
      } @else if (allDays() && !anyFound()) {
        <app-empty
          [heading]="'programme.noMatch' | t"
          [text]="'agenda.fewerWords' | t"
          [icon]="icons.searchOutline"
        />
      } @else if (narrowed()) {
        <app-empty
          [heading]="'programme.noMatch' | t"
          [icon]="icons.searchOutline"
          [text]="allDays() ? ('agenda.filtersHide' | t) : ('agenda.fewerFilters' | t)"
        >
          <button type="button" class="plain-button" (click)="clearFilters()">
            {{ 'agenda.clearFilters' | t }}
          </button>
        </app-empty>
      } @else if (onlyMine()) {
        <app-empty
          [heading]="'agenda.nothingStarred' | t"
          [text]="'agenda.nothingStarredText' | t"
          [icon]="icons.starOutline"
        >
          <button type="button" class="plain-button" (click)="toggleMine()">
            {{ 'agenda.showAll' | t }}
          </button>
        </app-empty>
      } @else {
        <app-empty
          [heading]="'agenda.emptyDay' | t"
          [text]="'agenda.emptyDayText' | t"
          [icon]="icons.calendarClearOutline"
        />
      }
    </div>
  }
  @defer (when settled()) {
    <app-notification-nudge />
  } @error {}
</app-page>
