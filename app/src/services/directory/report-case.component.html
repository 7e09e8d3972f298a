@let person = of().reported;
<div class="who">
  <app-avatar [name]="person.displayName" />
  <div class="row-main">
    <h2>
      @if (person.userId) {
        <a [appLink]="'person/' + person.userId">{{ person.displayName }}</a>
      } @else {
        {{ person.displayName }}
      }
    </h2>
    <span class="row-meta">{{ person.email }}</span>
    @if (person.suspended) {
      <span class="badge danger">Suspended</span>
    } @else if (!person.userId) {
      <span class="badge">Account deleted</span>
    }
    @if (person.profileText) {
      <p class="meta prose"><b>Profile when reported:</b> {{ person.profileText }}</p>
    }
  </div>
</div>
<div class="what stack tight">
  @for (report of of().reports; track report.id) {
    <div class="notice cue">
      <p class="row-title">{{ reasons[report.reason] }}</p>
      @if (report.quote) {
        <p class="prose" dir="auto"><b>Quoted in the report:</b> {{ report.quote }}</p>
      }
      @if (report.note) {
        <p class="prose" dir="auto">{{ report.note }}</p>
      }
      <p class="meta">
        {{ report.reporter?.displayName || 'Someone who has left' }} ·
        {{ report.createdAt | forumTime: 'zoned' }}
      </p>
    </div>
  }
  <fieldset class="choices" [disabled]="busy() || !online()">
    <ion-button [disabled]="busy() || !online()" fill="outline" size="small" (click)="close('dismissed')"
      >Dismiss</ion-button
    >
    <ion-button [disabled]="busy() || !online()" fill="outline" size="small" (click)="close('warned')"
      >Spoken to</ion-button
    >
    <ion-button
      [disabled]="busy() || !online()"
      fill="outline"
      size="small"
      class="danger"
      (click)="suspend()"
      >Suspend</ion-button
    >
    <ion-button [disabled]="busy() || !online()" fill="outline" size="small" class="danger" (click)="remove()"
      >Remove</ion-button
    >
  </fieldset>
</div>
