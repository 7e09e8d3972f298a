@let who = current();
<div class="stack pad">
  <div class="stack tight">
    @if (who.organisation) {
      <p class="muted">{{ who.organisation }}</p>
    }
    <p class="muted said">{{ who.email }}</p>
    <app-standing [person]="who" />
  </div>
  @if (obstacle(); as reason) {
    <p class="notice">{{ reason }}</p>
  } @else {
    <ion-button expand="block" (click)="signIn()">
      <app-icon slot="start" [icon]="qr" />Show sign-in QR
    </ion-button>
  }
</div>

@if (isOrganiser()) {
  @if (!who.storeReviewer) {
    <h3 class="strip">Registration</h3>
    <form class="stack pad" novalidate [formGroup]="form" (ngSubmit)="save.run()">
      <app-field label="E-mail address" hint="A change signs them out, and both addresses are told.">
        <input type="email" autocomplete="off" autocapitalize="off" formControlName="email" />
      </app-field>
      <app-field label="Role">
        <select formControlName="role">
          @for (role of roles; track role.value) {
            <option [value]="role.value">{{ role.label }}</option>
          }
        </select>
      </app-field>
      <app-field hint="Can find people, add walk-ins and sign them in."
        ><ion-checkbox labelPlacement="end" formControlName="doorVolunteer"
          >Door volunteer</ion-checkbox
        ></app-field
      >
      @if (save.unsaved() || save.busy() || save.gone()) {
        <app-submit [of]="save">Save changes</app-submit>
      }
    </form>
  }

  <h3 class="strip">Access</h3>
  <div appKeepFocus>
    @if (suspending()) {
      <form class="stack pad" data-landing [formGroup]="reasonForm" (ngSubmit)="suspend.run()">
        <p>They are signed out at once and stay out, also after a new import. Their account is kept.</p>
        <app-field label="Reason (optional)" hint="Goes to the organisers’ log only." [max]="reasonLength">
          <input autocomplete="off" formControlName="reason" />
        </app-field>
        <app-submit danger [of]="suspend">Suspend now</app-submit>
        <ion-button fill="clear" (click)="suspend.discard(); suspending.set(false)">
          Do not suspend
        </ion-button>
      </form>
    } @else {
      <div class="pair pad">
        @if (who.suspended) {
          <ion-button fill="outline" data-landing (click)="lift()">Lift suspension</ion-button>
        } @else {
          <ion-button fill="outline" class="danger" data-landing (click)="suspending.set(true)">
            Suspend
          </ion-button>
        }
        <ion-button fill="outline" class="danger" (click)="remove()">Remove</ion-button>
      </div>
    }
  </div>
}
