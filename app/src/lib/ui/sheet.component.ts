import { NgComponentOutlet } from '@angular/common';
import {
  ChangeDetectionStrategy,
  Component,
  effect,
  inject,
  input,
  type OnInit,
  type Type,
  viewChild,
} from '@angular/core';
import { Router } from '@angular/router';
import { IonModalToken } from '@ionic/angular/ion-modal-token';
import { close } from 'ionicons/icons';
import type { HoldsUnsavedChanges } from '../../types/unsaved';
import { Navigation } from '../navigation/navigation';
import { Dialogs } from './dialogs';
import { IconComponent } from './icon.component';

/** The frame that `Sheets` puts around a sheet's content. */
@Component({
  selector: 'app-sheet',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [IconComponent, NgComponentOutlet],
  template: `
    <div class="sheet-bar">
      <h2 class="two-lines">{{ heading() }}</h2>
      <button type="button" class="icon-btn" aria-label="Close" (click)="overlay.dismiss()">
        <app-icon [icon]="closeIcon" />
      </button>
    </div>
    <div class="sheet-body" tabindex="0">
      <ng-container *ngComponentOutlet="content(); inputs: inputs()" />
    </div>
  `,
})
export class SheetComponent implements OnInit {
  readonly heading = input.required<string>();
  readonly content = input.required<Type<unknown>>();
  readonly inputs = input.required<Record<string, unknown>>();
  /** The address of the screen that asked for it. */
  readonly openedOn = input.required<string>();

  private readonly dialogs = inject(Dialogs);
  private readonly outlet = viewChild.required(NgComponentOutlet);
  protected readonly overlay = inject(IonModalToken);
  protected readonly closeIcon = close;

  constructor() {
    // A sheet belongs to its screen, so the browser's Back or a link inside it closes it.
    const { url } = inject(Navigation);
    const router = inject(Router);
    const screenOf = (address: string): string | undefined => address.split(/[?#]/)[0];
    effect(() => {
      // The signal only wakes this: it trails the router while a new screen opens its own sheet.
      url();
      if (screenOf(router.url) !== screenOf(this.openedOn())) void this.overlay.dismiss();
    });
  }

  ngOnInit(): void {
    this.overlay.canDismiss = async (_result: unknown, role?: string): Promise<boolean> => {
      const content = this.outlet().componentInstance as Partial<HoldsUnsavedChanges> | null;
      return role === 'done' || this.dialogs.mayLeave(content);
    };
  }
}
