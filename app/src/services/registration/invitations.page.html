<app-page [heading]="'invitationsPage.title' | t" [refreshes]="[status]">
  @if (status.value(); as now) {
    <div class="stack pad">
      <app-figures [figures]="figures()" />
      @if (now.sending) {
        <p class="notice cue" role="status">
          {{ 'invitationsPage.sending' | t: { count: now.sending } }}
        </p>
      } @else if (now.lastInvitedAt) {
        <p class="meta">
          {{ 'invitationsPage.lastSent' | t: { at: (now.lastInvitedAt | forumTime: 'zoned') } }}
        </p>
      }
      @if (now.delayReason) {
        <p class="notice danger reason">
          {{ 'invitationsPage.delayed' | t: { reason: now.delayReason } }}
        </p>
      }
      @if (now.registered === now.signedIn) {
        <p class="notice go">
          {{ 'invitationsPage.allIn' | t }}
          <a appLink="import-participants">{{ 'invitationsPage.importMore' | t }}</a>
        </p>
      }
    </div>
    @if (now.failed) {
      <app-undelivered [count]="now.failed" [people]="now.undelivered" />
    }
    <h2 class="strip">{{ 'invitationsPage.write' | t }}</h2>
    <form class="stack pad" [formGroup]="form" (ngSubmit)="send.run()">
      <app-field [label]="'invitationsPage.note' | t" [max]="noteLength">
        <textarea dir="auto" rows="3" formControlName="note"></textarea>
      </app-field>
      @if (now.remindable) {
        <app-field
          ><ion-checkbox labelPlacement="end" formControlName="remind">{{
            'invitationsPage.remind' | t: { count: now.remindable }
          }}</ion-checkbox></app-field
        >
      }
      @if (mail(); as mail) {
        <section class="notice stack tight" [attr.aria-label]="'invitationsPage.mail' | t">
          <p class="label">{{ 'invitationsPage.mail' | t }}</p>
          <h3>{{ mail.subject }}</h3>
          <p class="prose" dir="auto">{{ mail.text }}</p>
        </section>
      }
      <p class="meta">
        {{ 'invitationsPage.noLink' | t }}
      </p>
      <app-submit class="docked" [of]="send" [disabled]="!recipients()">{{
        recipients()
          ? ('invitationsPage.invite' | t: { count: recipients() })
          : ('invitationsPage.nobody' | t)
      }}</app-submit>
    </form>
  } @else {
    <app-load-state prose [source]="status" />
  }
</app-page>
