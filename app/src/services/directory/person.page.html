<app-page heading="Profile">
  @if (unavailable()) {
    <app-empty
      heading="This profile is not available"
      text="The person keeps it private, or has left the forum. If you are with them, scan their badge."
      [icon]="icons.eyeOffOutline"
    >
      <ion-button fill="outline" appLink="badge?show=scan">Scan a badge</ion-button>
    </app-empty>
    <h2 class="strip">Options</h2>
    @if (blocked()) {
      <button type="button" class="row" [disabled]="!online()" (click)="safety.unblock(unseen())">
        <app-icon class="row-icon muted" [icon]="icons.banOutline" />Unblock
      </button>
    } @else {
      <button type="button" class="row" [disabled]="!online()" (click)="safety.block(unseen())">
        <app-icon class="row-icon muted" [icon]="icons.banOutline" />Block
      </button>
    }
    <button type="button" class="row" [disabled]="!online()" (click)="safety.report(unseen())">
      <app-icon class="row-icon muted" [icon]="icons.flagOutline" />Report to the organisers
    </button>
  } @else if (person(); as person) {
    <app-identity class="banner" [person]="person"><app-role-badges [person]="person" /></app-identity>

    <div class="actions stack tight pad">
      @if (isMe()) {
        <p class="meta">This is how others see you. Only you see your address here, unless you share it.</p>
        <ion-button fill="outline" expand="block" appLink="profile">Edit profile</ion-button>
      } @else if (blocked()) {
        <p class="notice">
          You blocked this person. Their messages are hidden, and neither of you can send a request.
        </p>
        <ion-button fill="outline" expand="block" [disabled]="!online()" (click)="safety.unblock(person)">
          Unblock
        </ion-button>
      } @else {
        <app-connect [person]="person" />
        <app-request-meeting [person]="person" [available]="person.acceptsMeetings" />
        @if (!online()) {
          <p class="meta">You're offline. Requests and the full profile need a connection.</p>
        }
      }
    </div>

    @if (person.bio) {
      <h2 class="strip">About</h2>
      <p class="prose pad" dir="auto">{{ person.bio }}</p>
    }
    @if (person.speakerId) {
      <a class="row" [appLink]="'speaker/' + person.speakerId">
        <app-icon class="row-icon" [icon]="icons.micOutline" />
        <span class="row-main row-title">Sessions by this speaker</span>
        <app-icon [icon]="icons.chevronForward" />
      </a>
    }

    @if (person.email; as email) {
      <h2 class="strip">Contact</h2>
      <a class="row" [href]="mailto(email)">
        <app-icon class="row-icon" [icon]="icons.mailOutline" />
        <span class="row-main row-title">{{ email }}</span>
      </a>
      <button type="button" class="row" [disabled]="!online()" (click)="saveContact()">
        <app-icon class="row-icon" [icon]="icons.downloadOutline" />
        <span class="row-main">
          <span class="row-title">Save contact</span>
          <span class="row-meta">A card for your address book</span>
        </span>
      </button>
    } @else if (connected() && online()) {
      <h2 class="strip">Contact</h2>
      <p class="row muted">This person has not shared their contact details.</p>
    }

    @if (!isMe()) {
      <h2 class="strip">Options</h2>
      @let link = connection();
      @if (link && connected()) {
        <button type="button" class="row" [disabled]="!online()" (click)="connections.remove(link)">
          <app-icon class="row-icon muted" [icon]="icons.personRemoveOutline" />Remove connection
        </button>
      }
      @if (!blocked()) {
        <button type="button" class="row" [disabled]="!online()" (click)="safety.block(person)">
          <app-icon class="row-icon muted" [icon]="icons.banOutline" />Block
        </button>
      }
      <button type="button" class="row" [disabled]="!online()" (click)="safety.report(person)">
        <app-icon class="row-icon muted" [icon]="icons.flagOutline" />Report to the organisers
      </button>
    }
  } @else {
    <app-load-state [source]="profile" />
  }
</app-page>
