@let now = state();
@let picture = scene();
@if (now?.session && picture && !now?.session?.cancelled) {
  <header>
    @if (now?.forum?.logoUrl; as logo) {
      <img alt="" [appSrc]="logo" />
    }
    <div class="grow">
      <p class="tag accent truncate">
        <bdi>{{ now?.forum?.name }}</bdi>
      </p>
      <h1 class="two-lines" dir="auto">{{ now?.session?.title }}</h1>
    </div>
  </header>
  <main [appFit]="picture">
    @if (picture.poll; as poll) {
      <section class="poll">
        <p class="tag">
          @if (poll.state === 'open') {
            <span class="badge live">{{ 'stage.voteNow' | t }}</span>
          } @else {
            <span class="badge">{{ 'stage.result' | t }}</span>
          }
          {{ votesIn(poll) | say }}
        </p>
        <h2 class="said" dir="auto">{{ poll.question }}</h2>
        <app-poll-results [poll]="poll" />
      </section>
    }
    @if (picture.question; as question) {
      <section class="question" [class.under]="picture.poll" [class.alone]="picture.runnersUp.length === 0">
        <p class="tag">
          @if (picture.chosen) {
            <span class="badge live">{{ 'questions.onStage' | t }}</span>
          } @else {
            <span class="badge accent">{{ 'stage.topQuestion' | t }}</span>
          }
          <span class="truncate" dir="auto">{{
            question.authorName ? (question.authorName | personName) : ('questions.anonymous' | t)
          }}</span>
          <span class="upvotes"
            ><app-icon [icon]="icons.caretUp" /><span aria-hidden="true">{{
              wording().number(question.upvoteCount)
            }}</span
            ><span class="sr-only">{{ 'questions.upvotes' | t: { count: question.upvoteCount } }}</span></span
          >
        </p>
        <h2 class="said" dir="auto">{{ question.text }}</h2>
      </section>
    }
    @for (question of picture.runnersUp; track question.id) {
      <p class="runner-up">
        <span class="grow said" dir="auto">{{ question.text }}</span>
        <span class="upvotes mono"
          ><app-icon [icon]="icons.caretUp" /><span aria-hidden="true">{{
            wording().number(question.upvoteCount)
          }}</span
          ><span class="sr-only">{{ 'questions.upvotes' | t: { count: question.upvoteCount } }}</span></span
        >
      </p>
    }
    @if (!picture.poll && !picture.question) {
      <section class="question alone">
        <h2>{{ invitation().idle | t }}</h2>
      </section>
    }
  </main>
  @if (invitation().scan; as scan) {
    <aside>
      <app-qr [label]="'stage.qr' | t" [value]="now?.session?.joinUrl ?? ''" />
      <p class="join">{{ scan | t }}</p>
      <p class="hint">{{ 'stage.orOpenLive' | t }}</p>
    </aside>
  }
} @else {
  <main class="card" role="status">
    <i></i>
    @if (link() === 'revoked') {
      <h1>{{ 'stage.deadLink' | t }}</h1>
      <p class="hint">{{ 'stage.deadLinkText' | t }}</p>
    } @else if (now) {
      <h1>{{ now.session ? ('stage.cancelled' | t) : now.forum.name }}</h1>
      <p class="hint">{{ now.session?.title ?? ('stage.unpublished' | t) }}</p>
    } @else {
      <h1>{{ 'stage.connecting' | t }}</h1>
    }
  </main>
}
<footer class="tag">
  <span role="status">
    @if (now && link() === 'connecting') {
      <span class="badge cue">{{ 'stage.reconnecting' | t }}</span>
    }
  </span>
  @if (canFillScreen) {
    <ion-button fill="outline" size="small" (click)="toggleFullScreen()">
      <app-icon slot="start" [icon]="icons.expand" />{{ 'stage.fullScreen' | t }}
    </ion-button>
  }
</footer>
