import { ChangeDetectionStrategy, Component, input } from '@angular/core';
import { AvatarComponent } from './avatar.component';

interface Identity {
  displayName: string;
  photoUrl?: string | null;
  title?: string | null;
  organisation?: string | null;
}

/** Who someone is, at full size: the head of a profile and of a badge. Its content is their badges. */
@Component({
  selector: 'app-identity',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [AvatarComponent],
  host: { class: 'console' },
  template: `
    @let card = person();
    <app-avatar [name]="card.displayName" [photoUrl]="card.photoUrl" [size]="88" />
    <div>
      <h2 class="display" [class.long]="card.displayName.length > 32" dir="auto">{{ card.displayName }}</h2>
      <p dir="auto">{{ card.title }}</p>
      <p class="muted" dir="auto">{{ card.organisation }}</p>
      <p class="cluster"><ng-content /></p>
    </div>
  `,
  styles: `
    :host {
      display: flex;
      flex-wrap: wrap;
      align-items: center;
      gap: var(--s4);
      padding: var(--s4) var(--s4) var(--s5);
    }
    app-avatar {
      align-self: flex-start;
    }
    div {
      flex: 1 1 11rem;
      min-width: 0;
    }
    .long {
      font-size: var(--text-title);
    }
    h2 {
      margin-bottom: var(--s1);
    }
    [dir] {
      text-align: left;
    }
    .cluster:has(.badge) {
      margin-top: var(--s2);
    }
  `,
})
export class IdentityComponent {
  readonly person = input.required<Identity>();
}
