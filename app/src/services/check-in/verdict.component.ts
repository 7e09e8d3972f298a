import { ChangeDetectionStrategy, Component, computed, inject } from '@angular/core';
import { mayOverrule } from '@core/guards/admission';
import { SECOND } from '@core/types/limits/common';
import type { PlainKey } from '@core/types/messages/phrase';
import { arrowUndo, checkmark, checkmarkDone, close, ellipsisHorizontal, scanOutline } from 'ionicons/icons';
import { TPipe } from '../../lib/i18n/t.pipe';
import { t, wording } from '../../lib/i18n/wording';
import { Clock } from '../../lib/net/clock';
import { Button } from '../../lib/ui/button.directive';
import { IconComponent } from '../../lib/ui/icon.component';
import { RowDirective } from '../../lib/ui/row.directive';
import type { Verdict } from '../../types/check-in';
import { REFUSAL_TEXTS } from '../../utils/check-in/refusal-texts';
import { Admission } from './admission.service';
import { DoorList } from './door-list.service';
import { Doors } from './doors.service';

/** After this the answer loses its colour, so that it is not taken for the next person's. */
const FRESH = 6 * SECOND;

const LOOKS = {
  idle: { word: 'door.ready', icon: scanOutline },
  yes: { word: 'door.yes', icon: checkmark },
  again: { word: 'door.again', icon: checkmarkDone },
  no: { word: 'door.no', icon: close },
  checking: { word: 'door.checking', icon: ellipsisHorizontal },
  undone: { word: 'door.undone', icon: arrowUndo },
} satisfies Record<string, { word: PlainKey; icon: string }>;

/** The large yes or no. It keeps one height, so that the camera under it does not move. */
@Component({
  selector: 'app-verdict',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [Button, IconComponent, RowDirective, TPipe],
  template: `
    @let shown = verdict();
    <section [attr.data-look]="look()" [class.fresh]="fresh()">
      <div class="words" role="status" aria-atomic="true">
        <p class="word"><app-icon [icon]="looks[look()].icon" />{{ looks[look()].word | t }}</p>
        <p class="reason">{{ reason() }}</p>
        @if (shown?.person; as person) {
          <p class="title two-lines">
            <bdi>{{ person.name ?? ('door.noName' | t) }}</bdi>
          </p>
          <p class="cluster">
            <bdi class="truncate">{{ person.organisation }}</bdi>
            @for (group of list.groupsOf(person); track group.id) {
              <bdi class="group label" [style.border-color]="group.colour">{{ group.name }}</bdi>
            }
          </p>
        }
        @if (shown && shown.kind === 'no' && shown.unconfirmed) {
          <p class="note">{{ 'door.unconfirmed' | t }}</p>
        }
      </div>
      <div appRow>
        @if (shown && shown.kind === 'yes') {
          <ion-button fill="outline" size="small" (click)="admission.undo(shown.scanId)">{{
            'door.undo' | t
          }}</ion-button>
        } @else if (shown && shown.kind === 'no' && shown.person && mayOverrule(shown.refusal)) {
          <ion-button fill="outline" size="small" (click)="admission.overrule(shown.person)">{{
            'door.admitAnyway' | t
          }}</ion-button>
        }
      </div>
    </section>
  `,
  styles: `
    section {
      display: flex;
      flex-direction: column;
      gap: var(--s2);
      justify-content: space-between;
      min-height: 14rem;
      padding: var(--s3) var(--s4);
      background: var(--sunken);
      color: var(--ink);
    }
    [data-look='yes'] {
      --tone: var(--go);
      --fill: #12693f;
    }
    [data-look='no'] {
      --tone: var(--danger);
      --fill: #b81a28;
    }
    [data-look='again'] {
      --tone: var(--cue);
      --fill: #ffbe45;
      --on-fill: #14181f;
    }
    .fresh {
      --ground: var(--fill);
      --ink: var(--on-fill, #fff);
      --tone: var(--ink);
      --edge: var(--ink);
      --muted: var(--ink);
      --accent: var(--ink);
      background: var(--fill);
    }
    .word {
      display: flex;
      align-items: center;
      gap: var(--s2);
      color: var(--tone, var(--muted));
      font-size: calc(1rem + 26px);
      font-weight: 800;
      line-height: 1.15;
      overflow-wrap: anywhere;
    }
    .reason {
      margin-bottom: var(--s2);
      font-size: calc(1rem + 2px);
      font-weight: 600;
    }
    .group {
      padding: 2px var(--s2);
      border-inline-start: 8px solid;
      border-radius: 2px;
      background: #fff;
      color: #14181f;
    }
    .note {
      font-size: var(--text-meta);
    }
  `,
})
export class VerdictComponent {
  private readonly doors = inject(Doors);
  private readonly second = inject(Clock).second;

  protected readonly admission = inject(Admission);
  protected readonly list = inject(DoorList);
  protected readonly verdict = this.admission.verdict;
  protected readonly looks = LOOKS;
  protected readonly mayOverrule = mayOverrule;

  protected readonly look = computed((): keyof typeof LOOKS => {
    const verdict = this.verdict();
    return verdict?.kind === 'yes' && verdict.earlierAt ? 'again' : (verdict?.kind ?? 'idle');
  });
  protected readonly fresh = computed(() => {
    const verdict = this.verdict();
    return (verdict?.kind === 'yes' || verdict?.kind === 'no') && this.second() - verdict.shownAt < FRESH;
  });
  protected readonly reason = computed(() => this.reasonFor(this.verdict()));

  private reasonFor(verdict: Verdict | undefined): string {
    switch (verdict?.kind) {
      case 'yes':
        if (verdict.earlierAt) return t('door.lastScanned', { time: wording().time(verdict.earlierAt) });
        return t(this.doors.sessionId() ? 'door.admitted' : 'door.arrived');
      case 'no':
        return t(REFUSAL_TEXTS[verdict.refusal]);
      case 'checking':
        return t('door.asking');
      case 'undone':
        return t('door.undoneText');
      default:
        return t('door.readyText');
    }
  }
}
