<form [formGroup]="form" (ngSubmit)="save.run()">
  <section>
    <h2 class="strip">The forum</h2>
    <div class="stack pad">
      <app-forum-basics [controls]="form.controls" />
      <app-field
        label="Meeting points"
        hint="One on each line. People choose from these when they request a meeting."
      >
        <textarea rows="4" formControlName="meetingPoints"></textarea>
      </app-field>
    </div>
  </section>

  <section>
    <h2 class="strip">Logo and colour</h2>
    <div class="stack pad">
      <div class="console page-bar preview" role="img" aria-label="Preview of the header" [style]="preview()">
        @if (logo.url(); as logoUrl) {
          <img class="page-logo" alt="" [appSrc]="logoUrl" />
        }
        <div class="page-titles">
          <p class="label truncate">{{ draft()?.name }}</p>
          <p class="title">Agenda</p>
        </div>
      </div>
      <div class="stack tight">
        <div class="cluster">
          <ion-button fill="outline" size="small" [busy]="logo.busy()" (click)="logo.use(pickImage())">
            {{ logo.url() ? 'Replace the logo' : 'Choose a logo' }}
          </ion-button>
          @if (logo.url()) {
            <ion-button fill="clear" size="small" class="danger" (click)="logo.remove()">
              Remove the logo
            </ion-button>
          }
        </div>
        <p class="meta">A square mark that shows on a dark ground works best.</p>
        @if (logo.error(); as message) {
          <p class="notice danger" role="alert">{{ message }}</p>
        }
      </div>
      <app-field label="Accent colour" hint="Lightened or darkened where text in it would be hard to read.">
        <div class="cluster">
          @for (swatch of swatches; track swatch.name) {
            <ion-button
              fill="clear"
              class="icon swatch"
              [style.--background]="swatch.colour"
              [label]="swatch.name"
              [pressed]="draft()?.accentColor === swatch.colour"
              (click)="setAccent(swatch.colour)"
            ></ion-button>
          }
          <input type="color" formControlName="accentColor" />
        </div>
      </app-field>
    </div>
  </section>

  <section>
    <h2 class="strip">Help and conduct</h2>
    <div class="stack pad">
      <app-field label="Contact address" hint="Shown on the sign-in screen and under More.">
        <input type="email" autocapitalize="off" formControlName="contactEmail" />
      </app-field>
      <app-field
        label="Code of conduct"
        hint="People accept it when they set up their profile."
        [max]="conductLimit"
      >
        <textarea rows="8" formControlName="codeOfConduct"></textarea>
      </app-field>
    </div>
  </section>

  <app-submit class="pad docked" [of]="save">Save settings</app-submit>
</form>
