import { ChangeDetectionStrategy, Component, computed, ElementRef, inject, input } from '@angular/core';
import { SendNoticeComponent } from '../sends/send-notice.component';
import { Button } from '../ui/button.directive';
import { RowDirective } from '../ui/row.directive';
import { EditNoticesComponent } from './edit-notices.component';
import type { Submission } from './submission';
import { TPipe } from '../i18n/t.pipe';

/** The end of a form: why it failed, and its main button. */
@Component({
  selector: 'app-submit',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [TPipe, Button, EditNoticesComponent, RowDirective, SendNoticeComponent],
  host: { class: 'stack', '[class.undocked]': 'of().state?.conflicts()?.length' },
  template: `
    @if (of().state; as state) {
      <app-edit-notices [of]="state" (settled)="focusButton()" />
    }
    @if (of().error(); as message) {
      <p class="notice danger" role="alert">{{ message }}</p>
    } @else {
      <app-send-notice [of]="of().notice?.()" />
    }
    @if (gone() && of().state?.recreates) {
      <!-- It takes the place of the button that was just tapped. -->
      <div appRow>
        <ion-button type="submit" expand="block" [busy]="of().busy()">{{ 'ui.addAgain' | t }}</ion-button>
      </div>
    } @else {
      <ion-button type="submit" expand="block" [disabled]="disabled() || gone()" [busy]="of().busy()">
        <ng-content />
      </ion-button>
    }
  `,
})
export class SubmitComponent {
  readonly of = input.required<Submission>();
  readonly disabled = input(false);

  private readonly host = inject<ElementRef<HTMLElement>>(ElementRef).nativeElement;
  protected readonly gone = computed(() => this.of().state?.gone() ?? false);

  protected focusButton(): void {
    this.host.querySelector<HTMLElement>('[type=submit]')?.focus();
  }
}
