<app-page back="/manage/speakers" [heading]="id() ? ('agenda.editSpeaker' | t) : ('common.newSpeaker' | t)">
  @if (record.state() === 'ready') {
    <form class="stack pad" novalidate [formGroup]="form" (ngSubmit)="save.run()">
      <app-language-tabs [of]="save" />
      @if (save.record(); as speaker) {
        <div class="cluster">
          <app-avatar [name]="speaker.name" [photoUrl]="photo.url()" [size]="72" />
          <ion-button fill="outline" [busy]="photo.busy()" (click)="photo.use(pickImage())">
            {{ 'agenda.choosePhoto' | t }}
          </ion-button>
          @if (photo.url()) {
            <ion-button fill="clear" class="danger" (click)="photo.remove()">{{
              'agenda.removePhoto' | t
            }}</ion-button>
          }
        </div>
        @if (photo.error(); as message) {
          <p class="notice danger" role="alert">{{ message }}</p>
        }
      }
      <app-field [label]="'agenda.speakerName' | t" [hint]="id() ? undefined : ('agenda.photoLater' | t)"
        ><input dir="auto" autocomplete="off" formControlName="name"
      /></app-field>
      <app-field [label]="'agenda.jobTitle' | t"
        ><input dir="auto" autocomplete="off" formControlName="title"
      /></app-field>
      <app-field [label]="'agenda.organisation' | t"
        ><input dir="auto" autocomplete="off" formControlName="organisation"
      /></app-field>
      <app-field [label]="'agenda.speakerEmail' | t" [hint]="'agenda.speakerEmailHint' | t">
        <input type="email" autocomplete="off" autocapitalize="off" formControlName="email" />
      </app-field>
      <app-field [label]="'agenda.bio' | t">
        <textarea dir="auto" rows="6" formControlName="bio"></textarea>
      </app-field>
      <app-submit class="docked" [of]="save">{{
        id() ? ('agenda.saveSpeaker' | t) : ('agenda.addSpeaker' | t)
      }}</app-submit>
    </form>
    @if (id()) {
      <div class="pad pair">
        <ion-button fill="outline" class="danger" (click)="remove()">{{
          'agenda.deleteSpeaker' | t
        }}</ion-button>
      </div>
    }
  } @else {
    <app-load-state prose [source]="record" />
  }
</app-page>
