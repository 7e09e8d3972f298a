import { NgComponentOutlet } from '@angular/common';
import {
  ChangeDetectionStrategy,
  Component,
  CUSTOM_ELEMENTS_SCHEMA,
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
import { Button } from './button.directive';
import { Dialogs } from './dialogs';
import { IconComponent } from './icon.component';
import { IonicFrame } from './ionic-frame';
import { TPipe } from '../i18n/t.pipe';

/** The frame that `Sheets` puts around a sheet's content. */
@Component({
  selector: 'app-sheet',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [TPipe, IconComponent, Button, NgComponentOutlet],
  schemas: [CUSTOM_ELEMENTS_SCHEMA],
  template: `
    <ion-header class="sheet-header ion-no-border" role="none">
      <ion-toolbar class="sheet-bar">
        <ion-title
          ><h2 class="two-lines" dir="auto">{{ heading() }}</h2></ion-title
        >
        <ion-buttons slot="end">
          <ion-button fill="clear" class="icon" [label]="'common.close' | t" (click)="overlay.dismiss()">
            <app-icon [icon]="closeIcon" />
          </ion-button>
        </ion-buttons>
      </ion-toolbar>
    </ion-header>
    <ion-content scroll-y="false">
      <div class="sheet-body ion-content-scroll-host" tabindex="0">
        <ng-container *ngComponentOutlet="content(); inputs: inputs()" />
      </div>
    </ion-content>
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
    inject(IonicFrame).load();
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
