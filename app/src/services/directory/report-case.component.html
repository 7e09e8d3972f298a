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
    <button type="button" class="btn small" (click)="close('dismissed')">Dismiss</button>
    <button type="button" class="btn small" (click)="close('warned')">Spoken to</button>
    <button type="button" class="btn small danger" (click)="suspend()">Suspend</button>
    <button type="button" class="btn small danger" (click)="remove()">Remove</button>
  </fieldset>
</div>
