<app-page heading="Invitations" [refreshes]="[status]">
  @if (status.value(); as now) {
    <div class="stack pad">
      <app-figures [figures]="figures()" />
      @if (now.sending) {
        <p class="notice cue" role="status">
          Still sending to {{ people(now.sending) }}. Sign-in mail goes first, and you can leave this screen.
        </p>
      } @else if (now.lastInvitedAt) {
        <p class="meta">Last sent {{ now.lastInvitedAt | forumTime: 'zoned' }}.</p>
      }
      @if (now.delayReason) {
        <p class="notice danger reason">
          The mail server is not taking some invitations, which are tried again for three days. It says:
          {{ now.delayReason }}
        </p>
      }
      @if (now.registered === now.signedIn) {
        <p class="notice go">
          Everyone on the list has signed in. <a appLink="import-participants">Import more participants</a>
        </p>
      }
    </div>
    @if (now.failed) {
      <app-undelivered [count]="now.failed" [people]="now.undelivered" />
    }
    <h2 class="strip">Write to those who have not signed in</h2>
    <form class="stack pad" [formGroup]="form" (ngSubmit)="send.run()">
      <app-field label="Your own words (optional)" [max]="noteLength">
        <textarea rows="3" formControlName="note"></textarea>
      </app-field>
      @if (now.remindable) {
        <app-field
          ><ion-checkbox labelPlacement="end" formControlName="remind">{{
            'Also remind ' + people(now.remindable) + ' invited before'
          }}</ion-checkbox></app-field
        >
      }
      @if (mail(); as mail) {
        <section class="notice stack tight" aria-label="The mail">
          <p class="label">The mail</p>
          <h3>{{ mail.subject }}</h3>
          <p class="prose">{{ mail.text }}</p>
        </section>
      }
      <p class="meta">
        The mail holds no sign-in link, so it never expires and is safe to forward. People can be reminded the
        next day.
      </p>
      <app-submit class="docked" [of]="send" [disabled]="!recipients()">{{
        recipients() ? 'Invite ' + people(recipients()) : 'Nobody to invite now'
      }}</app-submit>
    </form>
  } @else {
    <app-load-state prose [source]="status" />
  }
</app-page>
