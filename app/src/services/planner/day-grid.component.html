<div class="grid" [style.--minute.rem]="minuteHeight()" [style.--hours]="grid().hours.length">
  <div class="hours mono" aria-hidden="true">
    <div class="head"></div>
    @for (hour of grid().hours; track $index) {
      <div class="hour">{{ hour }}</div>
    }
    @if (nowMinute(); as minute) {
      <i class="now" [style.--top]="minute"></i>
    }
  </div>
  @for (column of grid().columns; track column.roomId; let place = $index) {
    @let name = agenda.room(column.roomId)?.name ?? 'No room';
    <section [style.width.rem]="widthOf(column)">
      <h2 class="head label">
        <span class="truncate" [title]="name">{{ name }}</span>
      </h2>
      @if (isDrawn(place)) {
        <div class="lanes">
          @if (nowMinute(); as minute) {
            <i class="now" [style.--top]="minute"></i>
          }
          @for (block of column.blocks; track block.session.id) {
            @let session = block.session;
            @let kinds = clashKinds().get(session.id);
            @let lines = linesIn(block);
            @let brief = lines < 3;
            <a
              class="slot"
              tabindex="0"
              [class.brief]="brief"
              [class.clashing]="kinds"
              [class.cancelled]="session.cancelled"
              [appLink]="'edit-session/' + session.id"
              [attr.data-session]="session.id"
              [title]="session.title"
              [style]="{
                '--top': block.top,
                '--length': block.length,
                '--lane': block.lane,
                '--lanes': block.lanes,
                '--lines': lines,
                '--track': agenda.colourOf(session),
              }"
              (focus)="focused.set(place)"
              (keydown)="step($event, place, block)"
            >
              <span class="words">
                <span class="mono"
                  >{{ session.start | forumTime
                  }}<span [class.sr-only]="brief || block.lanes > 1">–{{ session.end | forumTime }}</span
                  >&ngsp;</span
                >
                @for (kind of kinds; track kind) {
                  <span class="mono error" [class.sr-only]="brief"
                    >{{ kind === 'room' ? 'Room' : 'Speaker' }} clash&ngsp;</span
                  >
                }
                @if (session.cancelled) {
                  <span class="mono" [class.sr-only]="brief">Cancelled&ngsp;</span>
                }
                <strong dir="auto">{{ session.title }}</strong>
                <span class="muted" [class.sr-only]="brief">&ngsp;{{ agenda.speakerNames(session) }}</span>
              </span>
            </a>
          }
        </div>
      }
    </section>
  }
</div>
