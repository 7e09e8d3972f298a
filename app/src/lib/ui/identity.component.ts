import { ChangeDetectionStrategy, Component, computed, input } from '@angular/core';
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
  host: { class: 'console', '[class.long]': 'long()' },
  template: `
    @let card = person();
    <app-avatar [name]="card.displayName" [photoUrl]="card.photoUrl" [size]="88" />
    <div>
      <h2 class="display" dir="auto">{{ card.displayName }}</h2>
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
    /* On a laptop it continues the header across the window. */
    :host(.banner) {
      box-shadow: 0 0 0 100vw var(--console);
      clip-path: inset(0 -100vw);
    }
    :host(.long) div {
      flex-basis: 20rem;
    }
    :host(.long) h2 {
      font-size: var(--text-title);
    }
    h2 {
      margin-bottom: var(--s1);
    }
    [dir] {
      text-align: start;
    }
    .cluster:has(.badge) {
      margin-top: var(--s2);
    }
  `,
})
export class IdentityComponent {
  readonly person = input.required<Identity>();

  /** Such a name needs a phone's whole width, or it breaks within a word. */
  protected readonly long = computed(() => /.{33}|[^\s-]{14}/.test(this.person().displayName));
}
