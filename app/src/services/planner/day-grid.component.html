@let target = mover.target();
<p class="sr-only" role="status">{{ target && ('bulk.moving' | t: { place: target.label }) }}</p>
<div class="grid" [style.--minute.rem]="minuteHeight()" [style.--hours]="grid().hours.length">
  <div class="hours mono" aria-hidden="true">
    <div class="head"></div>
    @for (hour of grid().hours; track $index) {
      <div class="hour">{{ wording().clockTime(hour) }}</div>
    }
    @if (nowMinute(); as minute) {
      <i class="now" [style.--top]="minute"></i>
    }
  </div>
  @for (column of grid().columns; track column.roomId; let place = $index) {
    @let name = agenda.room(column.roomId)?.name ?? ('planner.noRoom' | t);
    <section [style.width.rem]="widthOf(column)">
      <h2 class="head label">
        <span class="truncate" dir="auto" [title]="name">{{ name }}</span>
      </h2>
      @if (isDrawn(place)) {
        <div class="slots">
          @if (nowMinute(); as minute) {
            <i class="now" [style.--top]="minute"></i>
          }
          @if (target && target.roomId === column.roomId) {
            <div
              class="target mono"
              aria-hidden="true"
              [style.--top]="target.top"
              [style.--length]="target.length"
            >
              {{ target.label }}
            </div>
          }
          @for (block of column.blocks; track block.session.id) {
            @let session = block.session;
            @let kinds = clashKinds().get(session.id);
            @let lines = linesIn(block);
            @let brief = lines < 3;
            <a
              class="slot"
              tabindex="0"
              draggable="false"
              [attr.role]="selection.active() ? 'checkbox' : null"
              [attr.aria-checked]="selection.active() ? selection.has(session.id) : null"
              [class.lifted]="target?.session?.id === session.id"
              [class.brief]="brief"
              [class.clashing]="kinds"
              [class.cancelled]="session.cancelled"
              [appLink]="selection.active() ? undefined : 'edit-session/' + session.id"
              [attr.data-session]="session.id"
              [title]="session.title"
              [style]="{
                '--top': block.top,
                '--length': block.length,
                '--column': block.subcolumn,
                '--columns': block.subcolumns,
                '--lines': lines,
                '--track': agenda.colourOf(session),
              }"
              (focus)="focused.set(place)"
              (blur)="mover.cancel()"
              (keydown)="press($event, place, block)"
              (pointerdown)="drag($event, place, block)"
              (click)="tick(block)"
            >
              <span class="words">
                <span class="mono"
                  >{{ session.start | forumTime
                  }}<span [class.sr-only]="brief || block.subcolumns > 1">–{{ session.end | forumTime }}</span
                  >&ngsp;</span
                >
                @for (kind of kinds; track kind) {
                  <span class="mono error" [class.sr-only]="brief"
                    >{{ (kind === 'room' ? 'planner.roomClash' : 'planner.speakerClash') | t }}&ngsp;</span
                  >
                }
                @if (session.cancelled) {
                  <span class="mono" [class.sr-only]="brief">{{ 'planner.cancelled' | t }}&ngsp;</span>
                }
                <strong dir="auto">{{ session.title }}</strong>
                <span class="muted" [class.sr-only]="brief">&ngsp;{{ agenda.billing(session) }}</span>
              </span>
            </a>
          }
        </div>
      }
    </section>
  }
</div>
