<form [formGroup]="form" (ngSubmit)="save.run()">
  <div class="stack pad">
    <app-language-tabs [of]="save" />
    <app-field [label]="'programme.titleField' | t" [max]="limits.pageTitle"
      ><input dir="auto" formControlName="title"
    /></app-field>
    <app-field [label]="'programme.textField' | t" [max]="limits.pageBody">
      <textarea dir="auto" rows="6" formControlName="body"></textarea>
    </app-field>
    <div class="cluster">
      <ion-button fill="outline" size="small" (click)="picture.use(pickImage())">
        {{ picture.url() ? ('updates.replaceImage' | t) : ('updates.addImage' | t) }}
      </ion-button>
      @if (picture.url()) {
        <ion-button fill="clear" size="small" class="danger" (click)="picture.remove()">
          {{ 'updates.removeImage' | t }}
        </ion-button>
      }
    </div>
    @if (picture.error(); as message) {
      <p class="notice danger" role="alert">{{ message }}</p>
    }
    <app-group-picker
      [label]="'groupsManage.audience' | t"
      [hint]="draft().groupIds?.length ? ('groupsManage.audienceSome' | t) : ('groupsManage.audienceAll' | t)"
      [ids]="draft().groupIds ?? []"
      (idsChange)="form.controls.groupIds.setValue($event)"
    />
  </div>

  <h2 class="strip">{{ 'updates.delivery' | t }}</h2>
  <ion-toggle class="row" formControlName="pinned">
    <span class="row-main">
      <span class="row-title">{{ 'updates.pin' | t }}</span>
      <span class="row-meta">{{ 'updates.pinHint' | t }}</span>
    </span>
  </ion-toggle>
  <ion-toggle class="row" formControlName="pushed">
    <span class="row-main">
      <span class="row-title">{{ 'updates.push' | t }}</span>
      <span class="row-meta">{{
        form.controls.pushed.disabled ? ('updates.pushSent' | t) : ('updates.pushHint' | t)
      }}</span>
    </span>
  </ion-toggle>
  <ion-toggle class="row" formControlName="mailed">
    <span class="row-main">
      <span class="row-title">{{ 'groupsManage.mail' | t }}</span>
      <span class="row-meta">{{
        form.controls.mailed.disabled ? ('updates.pushSent' | t) : ('groupsManage.mailHint' | t)
      }}</span>
    </span>
  </ion-toggle>
  @if (!isOut()) {
    <ion-toggle class="row" formControlName="later">
      <span class="row-main">
        <span class="row-title">{{ 'updates.later' | t }}</span>
        <span class="row-meta">{{ 'updates.laterHint' | t }}</span>
      </span>
    </ion-toggle>
  }

  <div class="stack pad">
    @if (wentOut() && !save.busy()) {
      <p class="notice cue" role="status">
        {{ 'updates.wentOut' | t }}
      </p>
    }
    @if (draft().later && !isOut()) {
      <app-field [label]="'updates.publishAt' | t" [hint]="forum.zoneLabel()"
        ><input type="datetime-local" formControlName="publishedAt"
      /></app-field>
    }
    <app-submit [of]="save">{{
      isOut()
        ? ('updates.save' | t)
        : draft().later
          ? ('updates.schedule' | t)
          : draft().pushed
            ? ('updates.publishAndPush' | t)
            : ('updates.publish' | t)
    }}</app-submit>
    @if (!save.gone() && post(); as post) {
      <ion-button fill="outline" class="danger" (click)="remove(post)">{{ 'updates.delete' | t }}</ion-button>
    }
  </div>
</form>

<section [attr.aria-label]="'updates.preview' | t">
  <h2 class="strip">{{ 'updates.preview' | t }}</h2>
  <app-post [post]="preview()" />
</section>
