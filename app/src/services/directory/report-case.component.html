@let person = of().reported;
<div class="who">
  <app-avatar [name]="person.displayName" />
  <div class="row-main">
    <h2>
      @if (person.userId) {
        <a [appLink]="'person/' + person.userId"
          ><bdi>{{ person.displayName | personName }}</bdi></a
        >
      } @else {
        <bdi>{{ person.displayName | personName }}</bdi>
      }
    </h2>
    <span class="row-meta"
      ><bdi>{{ person.email }}</bdi></span
    >
    @if (person.suspended) {
      <span class="badge danger">{{ 'personReports.suspended' | t }}</span>
    } @else if (!person.userId) {
      <span class="badge">{{ 'personReports.accountDeleted' | t }}</span>
    }
    @if (person.profileText) {
      <p class="meta prose">
        <b>{{ 'personReports.profileThen' | t }}</b>&ngsp;<bdi>{{ person.profileText }}</bdi>
      </p>
    }
  </div>
</div>
<div class="what stack tight">
  @for (report of of().reports; track report.id) {
    <div class="notice cue">
      <p class="row-title">{{ reasons[report.reason] | t }}</p>
      @if (report.quote) {
        <p class="prose">
          <b>{{
            (report.quoteChecked ? 'personReports.quoteChecked' : 'personReports.quoted') | t
          }}</b>&ngsp;<bdi>{{ report.quote }}</bdi>
        </p>
      }
      @if (report.note) {
        <p class="prose" dir="auto">{{ report.note }}</p>
      }
      <p class="meta">
        <bdi>{{ report.reporter?.displayName || ('personReports.formerReporter' | t) }}</bdi> ·
        {{ report.createdAt | forumTime: 'zoned' }}
      </p>
    </div>
  }
  <fieldset class="choices" [disabled]="busy() || !online()">
    <ion-button [disabled]="busy() || !online()" fill="outline" size="small" (click)="close('dismissed')">{{
      'personReports.dismiss' | t
    }}</ion-button>
    <ion-button [disabled]="busy() || !online()" fill="outline" size="small" (click)="close('warned')">{{
      'personReports.warned' | t
    }}</ion-button>
    <ion-button
      [disabled]="busy() || !online()"
      fill="outline"
      size="small"
      class="danger"
      (click)="suspend()"
      >{{ 'personReports.suspend' | t }}</ion-button
    >
    <ion-button
      [disabled]="busy() || !online()"
      fill="outline"
      size="small"
      class="danger"
      (click)="remove()"
      >{{ 'personReports.remove' | t }}</ion-button
    >
  </fieldset>
</div>
