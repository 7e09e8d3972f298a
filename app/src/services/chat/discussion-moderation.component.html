@let room = desk().room;
@let off = desk().interrupted();
<div class="chips filters" role="group" aria-label="Messages to show">
  @for (option of views(); track option.value) {
    <button
      type="button"
      class="chip"
      [attr.aria-pressed]="option.value === view()"
      (click)="view.set(option.value)"
    >
      {{ option.label }}
      @if (option.count) {
        <span class="mono">{{ option.count }}</span>
      }
    </button>
  }
</div>
@if (view() === 'all') {
  <app-stream emptyText="Messages appear here as they are sent." [room]="room" [messages]="room.messages()">
    <ng-template let-message>
      @let muted = mutedIds().has(message.userId);
      <app-message data-row tabindex="-1" [message]="message">
        <ion-button
          fill="clear"
          class="icon"
          title="Hide"
          shortcut="H"
          [label]="'Hide message from ' + message.authorName"
          [disabled]="off"
          (click)="desk().decideMessage(message, 'hide')"
        >
          <app-icon [icon]="icons.eyeOffOutline" />
        </ion-button>
        <ion-button
          fill="clear"
          class="icon"
          [title]="muted ? 'Unmute' : 'Mute'"
          shortcut="M"
          [label]="(muted ? 'Unmute ' : 'Mute ') + message.authorName"
          [disabled]="off"
          (click)="desk().decideMessage(message, muted ? 'unmute' : 'mute')"
        >
          <app-icon [icon]="muted ? icons.volumeMute : icons.volumeMuteOutline" />
        </ion-button>
      </app-message>
    </ng-template>
  </app-stream>
} @else {
  <div class="pane-scroll" tabindex="0">
    @if (view() === 'muted') {
      @for (mute of mutes() | steady; track mute.id) {
        <div class="row" data-row tabindex="-1" [appRow]="mute">
          <app-avatar [name]="mute.displayName" [size]="32" />
          <span class="row-main row-title">{{ mute.displayName }}</span>
          <ion-button
            fill="outline"
            size="small"
            shortcut="M"
            [label]="'Unmute ' + mute.displayName"
            [disabled]="off"
            (click)="unmute(mute)"
          >
            Unmute
          </ion-button>
        </div>
      } @empty {
        <p class="pad muted">Nobody is muted in this session.</p>
      }
    } @else {
      @for (message of (view() === 'review' ? desk().toReview() : hidden()) | steady; track message.id) {
        <app-message-case
          [appRow]="message"
          [message]="message"
          [muted]="mutedIds().has(message.userId ?? '')"
          [disabled]="off"
          (decided)="desk().decideMessage(message, $event)"
        />
      } @empty {
        <p class="pad muted">
          {{
            view() === 'review'
              ? 'Nothing to review. Reported messages, and those that the word list holds, appear here.'
              : 'No message is hidden.'
          }}
        </p>
      }
    }
  </div>
}
<div appRow class="cluster pause">
  <span class="grow" role="status">
    @if (room.chatPaused()) {
      <span class="badge cue">Paused</span>
    }
  </span>
  <ion-button
    fill="outline"
    size="small"
    shortcut="P"
    [disabled]="off"
    (click)="setPaused(!room.chatPaused())"
  >
    <app-icon slot="start" [icon]="room.chatPaused() ? icons.play : icons.pause" />{{
      room.chatPaused() ? 'Resume' : 'Pause'
    }}
    discussion
  </ion-button>
</div>
