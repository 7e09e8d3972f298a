<form class="stack" [formGroup]="form" (ngSubmit)="save.run()">
  <app-photo [name]="name()" [image]="photo" />
  <app-field [label]="'account.displayName' | t"
    ><input autocomplete="name" formControlName="displayName"
  /></app-field>
  <app-field [label]="'account.jobTitle' | t"
    ><input autocomplete="organization-title" formControlName="title"
  /></app-field>
  <app-field [label]="'account.organisation' | t"
    ><input autocomplete="organization" formControlName="organisation"
  /></app-field>
  <app-field [label]="'account.bio' | t" [hint]="'account.bioHint' | t" [max]="bioLimit">
    <textarea rows="4" formControlName="bio"></textarea>
  </app-field>
  <app-details-fields
    [controls]="form.controls"
    [languages]="draft()?.languages ?? form.controls.languages.value"
    [interests]="draft()?.interests ?? form.controls.interests.value"
    (languagesChange)="form.controls.languages.setValue($event)"
    (interestsChange)="form.controls.interests.setValue($event)"
  />

  <fieldset>
    <legend class="label">{{ 'account.reach' | t }}</legend>
    @for (choice of choices; track choice.key) {
      <ion-toggle class="row" [formControlName]="choice.key">
        <span class="row-main">
          <span class="row-title">{{ choice.label | t }}</span>
          <span class="row-meta">{{ choice.hint | t }}</span>
        </span>
      </ion-toggle>
    }
  </fieldset>

  @if (conductToAccept(); as conduct) {
    <h2 id="conduct-heading" class="label">{{ 'conduct.title' | t }}</h2>
    <p class="notice prose conduct" dir="auto" role="region" aria-labelledby="conduct-heading" tabindex="0">
      {{ conduct }}
    </p>
    <app-field
      ><ion-checkbox labelPlacement="end" formControlName="conductAccepted">{{
        'conduct.accept' | t
      }}</ion-checkbox></app-field
    >
  }

  <app-submit [class.docked]="!first()" [of]="save">{{
    first() ? ('account.saveContinue' | t) : ('common.save' | t)
  }}</app-submit>
</form>
