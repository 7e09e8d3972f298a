@let one = meeting();
<div class="head">
  <app-meeting-row
    [meeting]="one"
    [heading]="one.name"
    dated
    [link]="one.person ? 'person/' + one.person.id : undefined"
  >
    @if (group() !== 'incoming') {
      <span class="badge" [class]="status().tone">{{ status().label | t }}</span>
    } @else if (one.replacesId) {
      <span class="badge cue">{{ 'myMeetings.anotherTime' | t }}</span>
    }
    @if (fresh() && group() !== 'past') {
      <span class="badge cue">{{ 'myMeetings.new' | t }}</span>
    }
  </app-meeting-row>
  @if (!one.forUserId && (one.person?.id ?? one.formerPersonId); as personId) {
    <app-report-or-block [userId]="personId" [name]="one.name" [text]="one.mine ? null : one.note" />
  }
</div>

@if (one.note) {
  <p class="note prose" dir="auto">{{ one.note }}</p>
}
@for (sentence of assisted(); track sentence) {
  <p class="meta">{{ sentence }}</p>
}
@if (group() === 'past' && one.movesFrom; as moved) {
  <p class="meta">{{ 'myMeetings.stands' | t: { moment: { moment: moved } } }}</p>
}
@if (group() !== 'past') {
  @if (one.tableLost) {
    <p class="notice cue">{{ 'tables.lost' | t }}</p>
  } @else if (one.areaId && group() === 'incoming') {
    <p class="meta">{{ 'tables.hostsSee' | t }}</p>
  }
  @if (one.movesFrom; as moved) {
    <p class="meta">
      {{ 'myMeetings.wouldMove' | t: { moment: { moment: moved } } }}
    </p>
  }
  @if (overlap(); as hint) {
    <p class="meta overlap">{{ hint }}</p>
  }
  @let taken = actions.taken();
  @if (taken && taken.id === one.id) {
    <p class="notice danger" role="alert">{{ taken.message }}</p>
  }
  <div class="cluster buttons">
    @if (group() === 'incoming') {
      <ion-button class="answer" [disabled]="disabled()" (click)="actions.accept(one)">
        {{ 'people.accept' | t }}
      </ion-button>
      <ion-button fill="outline" class="answer" [disabled]="disabled()" (click)="actions.decline(one)">
        {{ 'people.decline' | t }}
      </ion-button>
    }
    @if (group() === 'upcoming' && !one.forUserId && one.person; as person) {
      <ion-button fill="outline" size="small" [appLink]="'messages/' + person.id">{{
        'messages.write' | t
      }}</ion-button>
    }
    <ion-button fill="clear" size="small" [disabled]="disabled()" (click)="actions.propose(one)">
      {{ 'myMeetings.propose' | t }}
    </ion-button>
    @if (group() === 'upcoming') {
      <ion-button
        fill="clear"
        size="small"
        class="danger"
        [disabled]="disabled()"
        (click)="actions.cancel(one)"
      >
        {{ 'myMeetings.callOff' | t }}
      </ion-button>
    } @else if (group() === 'sent') {
      <ion-button
        fill="clear"
        size="small"
        class="danger"
        [disabled]="disabled()"
        (click)="actions.withdraw(one)"
      >
        {{ 'people.withdraw' | t }}
      </ion-button>
    }
  </div>
}
