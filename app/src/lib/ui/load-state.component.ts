import {
  booleanAttribute,
  ChangeDetectionStrategy,
  Component,
  computed,
  CUSTOM_ELEMENTS_SCHEMA,
  input,
} from '@angular/core';
import { alertCircleOutline, cloudOfflineOutline } from 'ionicons/icons';
import type { Loadable } from '../../types/loadable';
import { ApiError } from '../net/api-error';
import { EmptyComponent } from './empty.component';
import { TPipe } from '../i18n/t.pipe';

/**
 * What a screen shows until its data is ready: rows in outline, the failure, or the offline message.
 * Its content is the next action after a refusal.
 */
@Component({
  selector: 'app-load-state',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [TPipe, EmptyComponent],
  schemas: [CUSTOM_ELEMENTS_SCHEMA],
  template: `
    @switch (source().state()) {
      @case ('loading') {
        <div role="status" [attr.aria-label]="'common.loading' | t">
          @if (prose()) {
            <div class="stack pad skeleton">
              @for (width of widths; track $index) {
                <ion-skeleton-text animated [style.width.%]="width + 30" />
              }
            </div>
          } @else {
            @for (width of widths; track $index) {
              <div class="row skeleton">
                <ion-skeleton-text animated class="picture" /><ion-skeleton-text
                  animated
                  [style.width.%]="width"
                />
              </div>
            }
          }
        </div>
      }
      @case ('offline') {
        <app-empty
          [heading]="'common.offline' | t"
          [icon]="offlineIcon"
          [text]="offlineText() ?? ('common.loadsLater' | t)"
        />
      }
      @case ('error') {
        @if (refusal(); as message) {
          <app-empty role="alert" [heading]="'common.notAvailable' | t" [icon]="errorIcon" [text]="message"
            ><ng-content
          /></app-empty>
        } @else {
          <app-empty
            role="alert"
            [text]="'common.serverFault' | t"
            [heading]="'common.loadFailed' | t"
            [icon]="errorIcon"
          >
            <button type="button" class="plain-button" (click)="source().reload()">
              {{ 'common.retry' | t }}
            </button>
          </app-empty>
        }
      }
    }
  `,
})
export class LoadStateComponent {
  readonly source = input.required<Loadable>();
  readonly offlineText = input<string>();
  /** Outlines a text in place of rows. */
  readonly prose = input(false, { transform: booleanAttribute });

  protected readonly refusal = computed(() => {
    const error = this.source().error();
    return error instanceof ApiError && !error.temporary ? error.message : undefined;
  });
  protected readonly widths = [62, 44, 70, 52, 36];

  protected readonly errorIcon = alertCircleOutline;
  protected readonly offlineIcon = cloudOfflineOutline;
}
