@let live = moderation().live;
@let off = moderation().interrupted();
<div class="chips filters" role="group" [attr.aria-label]="'chat.filter' | t">
  @for (option of views(); track option.value) {
    <button
      type="button"
      class="chip"
      [attr.aria-pressed]="option.value === view()"
      (click)="view.set(option.value)"
    >
      {{ option.label }}
      @if (option.count) {
        <span class="mono">{{ wording().number(option.count) }}</span>
      }
    </button>
  }
</div>
@if (view() === 'all') {
  <app-stream [emptyText]="'chat.appearHere' | t" [live]="live" [messages]="live.messages()">
    <ng-template let-message>
      @let muted = mutedIds().has(message.userId);
      <app-message data-row tabindex="-1" [message]="message">
        <ion-button
          fill="clear"
          class="icon"
          [title]="'moderation.hide' | t"
          shortcut="H"
          [label]="'chat.hideFrom' | t: { name: message.authorName }"
          [disabled]="off"
          (click)="moderation().decideMessage(message, 'hide')"
        >
          <app-icon [icon]="icons.eyeOffOutline" />
        </ion-button>
        <ion-button
          fill="clear"
          class="icon"
          [title]="muted ? ('chat.unmute' | t) : ('chat.mute' | t)"
          shortcut="M"
          [label]="(muted ? 'chat.unmuteNamed' : 'chat.muteNamed') | t: { name: message.authorName }"
          [disabled]="off"
          (click)="moderation().decideMessage(message, muted ? 'unmute' : 'mute')"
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
          <span class="row-main row-title"
            ><bdi>{{ mute.displayName | personName }}</bdi></span
          >
          <ion-button
            fill="outline"
            size="small"
            shortcut="M"
            [label]="'chat.unmuteNamed' | t: { name: mute.displayName }"
            [disabled]="off"
            (click)="unmute(mute)"
          >
            {{ 'chat.unmute' | t }}
          </ion-button>
        </div>
      } @empty {
        <p class="pad muted">{{ 'chat.noneMuted' | t }}</p>
      }
    } @else {
      @for (
        message of (view() === 'review' ? moderation().toReview() : hidden()) | steady;
        track message.id
      ) {
        <app-message-case
          [appRow]="message"
          [message]="message"
          [muted]="mutedIds().has(message.userId ?? '')"
          [disabled]="off"
          (decided)="moderation().decideMessage(message, $event)"
        />
      } @empty {
        <p class="pad muted">
          {{ view() === 'review' ? ('chat.noneToReview' | t) : ('chat.noneHidden' | t) }}
        </p>
      }
    }
  </div>
}
<div appRow class="cluster pause">
  <span class="grow" role="status">
    @if (live.chatPaused()) {
      <span class="badge cue">{{ 'chat.pausedBadge' | t }}</span>
    }
  </span>
  <ion-button
    fill="outline"
    size="small"
    shortcut="P"
    [disabled]="off"
    (click)="setPaused(!live.chatPaused())"
  >
    <app-icon slot="start" [icon]="live.chatPaused() ? icons.play : icons.pause" />{{
      live.chatPaused() ? ('chat.resume' | t) : ('chat.pause' | t)
    }}
  </ion-button>
</div>
