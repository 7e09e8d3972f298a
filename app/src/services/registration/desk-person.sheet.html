@let who = current();
<div class="stack pad">
  <div class="stack tight">
    @if (who.organisation) {
      <p class="muted">
        <bdi>{{ who.organisation }}</bdi>
      </p>
    }
    <p class="muted said">
      <bdi>{{ who.email }}</bdi>
    </p>
    <app-standing [person]="who" />
  </div>
  @if (obstacle(); as reason) {
    <p class="notice">{{ reason | t }}</p>
  } @else {
    <ion-button expand="block" (click)="signIn()">
      <app-icon slot="start" [icon]="qr" />{{ 'helpDesk.showQr' | t }}
    </ion-button>
  }
  <app-print-badge-button [personId]="who.id" />
</div>

@if (isOrganiser()) {
  @if (!who.storeReviewer) {
    <h3 class="strip">{{ 'helpDesk.registration' | t }}</h3>
    <form class="stack pad" novalidate [formGroup]="form" (ngSubmit)="save.run()">
      <app-field [label]="'helpDesk.address' | t" [hint]="'helpDesk.addressHint' | t">
        <input type="email" dir="ltr" autocomplete="off" autocapitalize="off" formControlName="email" />
      </app-field>
      <app-field [label]="'helpDesk.role' | t">
        <select formControlName="role">
          @for (role of roles; track role.value) {
            <option [value]="role.value">{{ role.label | t }}</option>
          }
        </select>
      </app-field>
      <app-field [hint]="'helpDesk.volunteerHint' | t"
        ><ion-checkbox labelPlacement="end" formControlName="doorVolunteer">{{
          'helpDesk.volunteer' | t
        }}</ion-checkbox></app-field
      >
      @if (save.unsaved() || save.busy() || save.gone()) {
        <app-submit [of]="save">{{ 'helpDesk.saveChanges' | t }}</app-submit>
      }
    </form>
  }

  <app-person-groups [email]="who.email" />
  @if (!who.storeReviewer) {
    <div class="pad">
      <ion-button fill="outline" expand="block" (click)="prepare()">
        {{ (who.signedIn ? 'assistants.title' : 'guest.open') | t }}
      </ion-button>
    </div>
  }

  <h3 class="strip">{{ 'helpDesk.access' | t }}</h3>
  <div appKeepFocus>
    @if (suspending()) {
      <form class="stack pad" data-landing [formGroup]="reasonForm" (ngSubmit)="suspend.run()">
        <p>{{ 'helpDesk.suspendText' | t }}</p>
        <app-field [label]="'helpDesk.reason' | t" [hint]="'helpDesk.reasonHint' | t" [max]="reasonLength">
          <input dir="auto" autocomplete="off" formControlName="reason" />
        </app-field>
        <app-submit danger [of]="suspend">{{ 'helpDesk.suspendNow' | t }}</app-submit>
        <ion-button fill="clear" (click)="suspend.discard(); suspending.set(false)">
          {{ 'helpDesk.doNotSuspend' | t }}
        </ion-button>
      </form>
    } @else {
      <div class="pair pad">
        @if (who.suspended) {
          <ion-button fill="outline" data-landing (click)="lift()">{{ 'helpDesk.lift' | t }}</ion-button>
        } @else {
          <ion-button fill="outline" class="danger" data-landing (click)="suspending.set(true)">
            {{ 'helpDesk.suspend' | t }}
          </ion-button>
        }
        <ion-button fill="outline" class="danger" (click)="remove()">{{ 'common.remove' | t }}</ion-button>
      </div>
    }
  </div>
}
