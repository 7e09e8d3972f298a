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
    <button type="button" class="btn primary block" (click)="signIn()">
      <app-icon [icon]="qr" />Show sign-in QR
    </button>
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
      <app-field class="tick" label="Door volunteer" hint="Can find people, add walk-ins and sign them in.">
        <input type="checkbox" formControlName="doorVolunteer" />
      </app-field>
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
        <button type="button" class="btn quiet" (click)="suspend.discard(); suspending.set(false)">
          Do not suspend
        </button>
      </form>
    } @else {
      <div class="pair pad">
        @if (who.suspended) {
          <button type="button" class="btn" data-landing (click)="lift()">Lift suspension</button>
        } @else {
          <button type="button" class="btn danger" data-landing (click)="suspending.set(true)">
            Suspend
          </button>
        }
        <button type="button" class="btn danger" (click)="remove()">Remove</button>
      </div>
    }
  </div>
}
