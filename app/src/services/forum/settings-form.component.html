<form [formGroup]="form" (ngSubmit)="save.run()">
  <section>
    <h2 class="strip">{{ 'forumSettings.forum' | t }}</h2>
    <div class="stack pad">
      <app-forum-basics [controls]="form.controls" />
      <app-field [label]="'forumSettings.points' | t" [hint]="'forumSettings.pointsHint' | t">
        <textarea rows="4" formControlName="meetingPoints"></textarea>
      </app-field>
      <app-field [label]="'forumSettings.interests' | t" [hint]="'forumSettings.interestsHint' | t">
        <textarea rows="4" formControlName="interests"></textarea>
      </app-field>
    </div>
  </section>

  <section>
    <h2 class="strip">{{ 'forumSettings.look' | t }}</h2>
    <div class="stack pad">
      <div
        class="console page-bar preview"
        role="img"
        [attr.aria-label]="'forumSettings.preview' | t"
        [style]="preview()"
      >
        @if (logo.url(); as logoUrl) {
          <img class="page-logo" alt="" [appSrc]="logoUrl" />
        }
        <div class="page-titles">
          <p class="label truncate">{{ draft()?.name }}</p>
          <p class="title">{{ 'tabs.agenda' | t }}</p>
        </div>
      </div>
      <div class="stack tight">
        <div class="cluster">
          <ion-button fill="outline" size="small" [busy]="logo.busy()" (click)="logo.use(pickImage())">
            {{ logo.url() ? ('forumSettings.replaceLogo' | t) : ('forumSettings.chooseLogo' | t) }}
          </ion-button>
          @if (logo.url()) {
            <ion-button fill="clear" size="small" class="danger" (click)="logo.remove()">
              {{ 'forumSettings.removeLogo' | t }}
            </ion-button>
          }
        </div>
        <p class="meta">{{ 'forumSettings.logoHint' | t }}</p>
        @if (logo.error(); as message) {
          <p class="notice danger" role="alert">{{ message }}</p>
        }
      </div>
      <app-field [label]="'forumSettings.accent' | t" [hint]="'forumSettings.accentHint' | t">
        <div class="cluster">
          @for (swatch of swatches; track swatch.name) {
            <ion-button
              fill="clear"
              class="icon swatch"
              [style.--background]="swatch.colour"
              [label]="swatch.name | t"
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
    <h2 class="strip">{{ 'translations.languages' | t }}</h2>
    <app-forum-languages
      class="pad"
      [locales]="draft()?.locales ?? form.controls.locales.value"
      (localesChange)="form.controls.locales.setValue($event)"
    />
  </section>

  <section>
    <h2 class="strip">{{ 'forumSettings.help' | t }}</h2>
    <div class="stack pad">
      <app-field [label]="'forumSettings.contact' | t" [hint]="'forumSettings.contactHint' | t">
        <input type="email" autocapitalize="off" formControlName="contactEmail" />
      </app-field>
      <app-language-tabs [of]="save" />
      <app-field [label]="'conduct.title' | t" [hint]="'forumSettings.conductHint' | t" [max]="conductLimit">
        <textarea rows="8" formControlName="codeOfConduct"></textarea>
      </app-field>
    </div>
  </section>

  <app-submit class="pad docked" [of]="save">{{ 'forumSettings.save' | t }}</app-submit>
</form>
