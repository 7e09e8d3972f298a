@let now = state();
@let picture = scene();
@if (now?.session && picture && !now?.session?.cancelled) {
  <header>
    @if (now?.forum?.logoUrl; as logo) {
      <img alt="" [appSrc]="logo" />
    }
    <div class="grow">
      <p class="tag accent truncate">{{ now?.forum?.name }}</p>
      <h1 class="two-lines" dir="auto">{{ now?.session?.title }}</h1>
    </div>
  </header>
  <main [appFit]="picture">
    @if (picture.poll; as poll) {
      <section class="poll">
        <p class="tag">
          @if (poll.state === 'open') {
            <span class="badge live">Vote now</span>
          } @else {
            <span class="badge">Result</span>
          }
          {{ votesIn(poll) }}
        </p>
        <h2 class="said" dir="auto">{{ poll.question }}</h2>
        <app-poll-results [poll]="poll" />
      </section>
    }
    @if (picture.question; as question) {
      <section class="question" [class.under]="picture.poll" [class.alone]="picture.runnersUp.length === 0">
        <p class="tag">
          @if (picture.chosen) {
            <span class="badge live">On stage</span>
          } @else {
            <span class="badge accent">Top question</span>
          }
          <span class="truncate">{{ question.authorName ?? 'Anonymous' }}</span>
          <span class="upvotes"
            ><app-icon [icon]="icons.caretUp" />{{ question.upvoteCount
            }}<span class="sr-only"> upvotes</span></span
          >
        </p>
        <h2 class="said" dir="auto">{{ question.text }}</h2>
      </section>
    }
    @for (question of picture.runnersUp; track question.id) {
      <p class="runner-up">
        <span class="grow said" dir="auto">{{ question.text }}</span>
        <span class="upvotes mono"
          ><app-icon [icon]="icons.caretUp" />{{ question.upvoteCount
          }}<span class="sr-only"> upvotes</span></span
        >
      </p>
    }
    @if (!picture.poll && !picture.question) {
      <section class="question alone">
        <h2>{{ invitation().idle }}</h2>
      </section>
    }
  </main>
  @if (invitation().scan; as scan) {
    <aside>
      <app-qr label="QR code that opens this session" [value]="now?.session?.joinUrl ?? ''" />
      <p class="join">{{ scan }}</p>
      <p class="hint">or open Live in the app</p>
    </aside>
  }
} @else {
  <main class="card" role="status">
    <i></i>
    @if (link() === 'revoked') {
      <h1>This stage link no longer works</h1>
      <p class="hint">It was revoked, or is not complete. An organiser can make a new one.</p>
    } @else if (now) {
      <h1>{{ now.session ? 'This session was cancelled' : now.forum.name }}</h1>
      <p class="hint">{{ now.session?.title ?? 'The session appears here once it is on the agenda.' }}</p>
    } @else {
      <h1>Connecting…</h1>
    }
  </main>
}
<footer class="tag">
  <span role="status">
    @if (now && link() === 'connecting') {
      <span class="badge cue">Reconnecting</span>
    }
  </span>
  @if (canFillScreen) {
    <ion-button fill="outline" size="small" (click)="toggleFullScreen()">
      <app-icon slot="start" [icon]="icons.expand" />Full screen
    </ion-button>
  }
</footer>
