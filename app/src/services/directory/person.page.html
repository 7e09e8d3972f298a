<app-page [heading]="'people.profile' | t">
  @if (unavailable()) {
    <app-empty
      [heading]="'people.unavailable' | t"
      [text]="'people.unavailableText' | t"
      [icon]="icons.eyeOffOutline"
    >
      <ion-button fill="outline" appLink="badge?show=scan">{{ 'people.scanBadge' | t }}</ion-button>
    </app-empty>
    <h2 class="strip">{{ 'people.options' | t }}</h2>
    @if (blocked()) {
      <button type="button" class="row" [disabled]="!online()" (click)="safety.unblock(unseen())">
        <app-icon class="row-icon muted" [icon]="icons.banOutline" />{{ 'safety.unblock' | t }}
      </button>
    } @else {
      <button type="button" class="row" [disabled]="!online()" (click)="safety.block(unseen())">
        <app-icon class="row-icon muted" [icon]="icons.banOutline" />{{ 'safety.block' | t }}
      </button>
    }
    <button type="button" class="row" [disabled]="!online()" (click)="safety.report(unseen())">
      <app-icon class="row-icon muted" [icon]="icons.flagOutline" />{{ 'people.report' | t }}
    </button>
  } @else if (person(); as person) {
    <app-identity class="banner" [person]="person"><app-role-badges [person]="person" /></app-identity>

    <div class="actions stack tight pad">
      @if (isMe()) {
        <p class="meta">{{ 'people.ownProfile' | t }}</p>
        <ion-button fill="outline" expand="block" appLink="profile">{{
          'people.editProfile' | t
        }}</ion-button>
      } @else if (blocked()) {
        <p class="notice">
          {{ 'people.blockedNotice' | t }}
        </p>
        <ion-button fill="outline" expand="block" [disabled]="!online()" (click)="safety.unblock(person)">
          {{ 'safety.unblock' | t }}
        </ion-button>
      } @else {
        <app-connect [person]="person" />
        <app-write-button [personId]="person.id" [connected]="connected()" />
        <app-request-meeting [person]="person" [available]="person.acceptsMeetings" />
        @if (!online()) {
          <p class="meta">{{ 'people.profileOffline' | t }}</p>
        }
      }
    </div>

    @if (person.bio) {
      <h2 class="strip">{{ 'people.about' | t }}</h2>
      <p class="prose pad" dir="auto">{{ person.bio }}</p>
    }
    <app-person-details [details]="person" />
    @if (person.speakerId) {
      <a class="row" [appLink]="'speaker/' + person.speakerId">
        <app-icon class="row-icon" [icon]="icons.micOutline" />
        <span class="row-main row-title">{{ 'people.speakerSessions' | t }}</span>
        <app-icon [icon]="icons.chevronForward" />
      </a>
    }

    @if (person.email; as email) {
      <h2 class="strip">{{ 'people.contact' | t }}</h2>
      <a class="row" [href]="mailto(email)">
        <app-icon class="row-icon" [icon]="icons.mailOutline" />
        <span class="row-main row-title"
          ><bdi>{{ email }}</bdi></span
        >
      </a>
      <button type="button" class="row" [disabled]="!online()" (click)="saveContact()">
        <app-icon class="row-icon" [icon]="icons.downloadOutline" />
        <span class="row-main">
          <span class="row-title">{{ 'people.saveContact' | t }}</span>
          <span class="row-meta">{{ 'people.saveContactHint' | t }}</span>
        </span>
      </button>
    } @else if (connected() && online()) {
      <h2 class="strip">{{ 'people.contact' | t }}</h2>
      <p class="row muted">{{ 'people.notShared' | t }}</p>
    }

    @if (!isMe()) {
      <h2 class="strip">{{ 'people.options' | t }}</h2>
      @let link = connection();
      @if (link && connected()) {
        <button type="button" class="row" [disabled]="!online()" (click)="connections.remove(link)">
          <app-icon class="row-icon muted" [icon]="icons.personRemoveOutline" />{{
            'people.removeConnection' | t
          }}
        </button>
      }
      @if (!blocked()) {
        <button type="button" class="row" [disabled]="!online()" (click)="safety.block(person)">
          <app-icon class="row-icon muted" [icon]="icons.banOutline" />{{ 'safety.block' | t }}
        </button>
      }
      <button type="button" class="row" [disabled]="!online()" (click)="safety.report(person)">
        <app-icon class="row-icon muted" [icon]="icons.flagOutline" />{{ 'people.report' | t }}
      </button>
    }
  } @else {
    <app-load-state [source]="profile" />
  }
</app-page>
