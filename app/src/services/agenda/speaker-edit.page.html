<app-page back="/manage/speakers" [heading]="id() ? 'Edit speaker' : 'New speaker'">
  @if (record.state() === 'ready') {
    <form class="stack pad" novalidate [formGroup]="form" (ngSubmit)="save.run()">
      @if (save.record(); as speaker) {
        <div class="cluster">
          <app-avatar [name]="speaker.name" [photoUrl]="photo.url()" [size]="72" />
          <ion-button fill="outline" [busy]="photo.busy()" (click)="photo.use(pickImage())">
            Choose a photo
          </ion-button>
          @if (photo.url()) {
            <ion-button fill="clear" class="danger" (click)="photo.remove()">Remove photo</ion-button>
          }
        </div>
        @if (photo.error(); as message) {
          <p class="notice danger" role="alert">{{ message }}</p>
        }
      }
      <app-field label="Name" [hint]="id() ? undefined : 'You can add a photo once the speaker is saved.'"
        ><input autocomplete="off" formControlName="name"
      /></app-field>
      <app-field label="Job title"><input autocomplete="off" formControlName="title" /></app-field>
      <app-field label="Organisation"><input autocomplete="off" formControlName="organisation" /></app-field>
      <app-field
        label="Participant’s e-mail"
        hint="Links the speaker to someone on the participant list, who can then be asked for meetings. Their own photo and bio are shown where they have one."
      >
        <input type="email" autocomplete="off" autocapitalize="off" formControlName="email" />
      </app-field>
      <app-field label="Bio"><textarea rows="6" formControlName="bio"></textarea></app-field>
      <app-submit class="docked" [of]="save">{{ id() ? 'Save speaker' : 'Add speaker' }}</app-submit>
    </form>
    @if (id()) {
      <div class="pad pair">
        <ion-button fill="outline" class="danger" (click)="remove()">Delete speaker</ion-button>
      </div>
    }
  } @else {
    <app-load-state prose [source]="record" />
  }
</app-page>
