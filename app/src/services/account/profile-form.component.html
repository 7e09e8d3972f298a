<form class="stack" [formGroup]="form" (ngSubmit)="save.run()">
  <app-photo [name]="name()" [image]="photo" />
  <app-field label="Display name"><input autocomplete="name" formControlName="displayName" /></app-field>
  <app-field label="Job title"><input autocomplete="organization-title" formControlName="title" /></app-field>
  <app-field label="Organisation"
    ><input autocomplete="organization" formControlName="organisation"
  /></app-field>
  <app-field label="Bio" hint="What you work on, and whom you hope to meet." [max]="bioLimit">
    <textarea rows="4" formControlName="bio"></textarea>
  </app-field>

  <fieldset>
    <legend class="label">Who can reach you</legend>
    @for (choice of choices; track choice.key) {
      <ion-toggle class="row" [formControlName]="choice.key">
        <span class="row-main">
          <span class="row-title">{{ choice.label }}</span>
          <span class="row-meta">{{ choice.hint }}</span>
        </span>
      </ion-toggle>
    }
  </fieldset>

  @if (conductToAccept(); as conduct) {
    <h2 id="conduct-heading" class="label">Code of conduct</h2>
    <p class="notice prose conduct" role="region" aria-labelledby="conduct-heading" tabindex="0">
      {{ conduct }}
    </p>
    <app-field
      ><ion-checkbox labelPlacement="end" formControlName="conductAccepted"
        >I accept the code of conduct</ion-checkbox
      ></app-field
    >
  }

  <app-submit [class.docked]="!first()" [of]="save">{{ first() ? 'Save and continue' : 'Save' }}</app-submit>
</form>
