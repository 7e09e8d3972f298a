<form [formGroup]="form" (ngSubmit)="save.run()">
  <div class="stack pad">
    <app-field label="Title" [max]="limits.pageTitle"><input formControlName="title" /></app-field>
    <app-field label="Text" [max]="limits.pageBody">
      <textarea rows="6" formControlName="body"></textarea>
    </app-field>
    <div class="cluster">
      <ion-button fill="outline" size="small" (click)="picture.use(pickImage())">
        {{ picture.url() ? 'Replace the image' : 'Add an image' }}
      </ion-button>
      @if (picture.url()) {
        <ion-button fill="clear" size="small" class="danger" (click)="picture.remove()">
          Remove the image
        </ion-button>
      }
    </div>
    @if (picture.error(); as message) {
      <p class="notice danger" role="alert">{{ message }}</p>
    }
  </div>

  <h2 class="strip">Delivery</h2>
  <ion-toggle class="row" formControlName="pinned">
    <span class="row-main">
      <span class="row-title">Pin to the top</span>
      <span class="row-meta">It stays above newer updates.</span>
    </span>
  </ion-toggle>
  <ion-toggle class="row" formControlName="pushed">
    <span class="row-main">
      <span class="row-title">Send a push</span>
      <span class="row-meta">{{
        form.controls.pushed.disabled
          ? 'Sent. An edit sends no second one.'
          : 'Reaches people whose app is closed.'
      }}</span>
    </span>
  </ion-toggle>
  @if (!isOut()) {
    <ion-toggle class="row" formControlName="later">
      <span class="row-main">
        <span class="row-title">Publish later</span>
        <span class="row-meta">Until then only organisers see it.</span>
      </span>
    </ion-toggle>
  }

  <div class="stack pad">
    @if (wentOut() && !save.busy()) {
      <p class="notice cue" role="status">
        It went out while you were editing. Saving changes the published announcement.
      </p>
    }
    @if (draft().later && !isOut()) {
      <app-field label="Publish at" [hint]="forum.zoneLabel()"
        ><input type="datetime-local" formControlName="publishedAt"
      /></app-field>
    }
    <app-submit [of]="save">{{
      isOut()
        ? 'Save announcement'
        : draft().later
          ? 'Schedule'
          : draft().pushed
            ? 'Publish and push'
            : 'Publish'
    }}</app-submit>
    @if (!save.gone() && post(); as post) {
      <ion-button fill="outline" class="danger" (click)="remove(post)">Delete announcement</ion-button>
    }
  </div>
</form>

<section aria-label="Preview">
  <h2 class="strip">Preview</h2>
  <app-post [post]="preview()" />
</section>
