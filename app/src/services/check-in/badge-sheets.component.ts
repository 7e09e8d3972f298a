import {
  afterRenderEffect,
  ChangeDetectionStrategy,
  Component,
  computed,
  ElementRef,
  inject,
  input,
} from '@angular/core';
import { CurrentForum } from '../../lib/data/current-forum';
import { serverUrl } from '../../lib/net/server-address';
import type { QrDrawing } from '../../lib/ui/qr-drawing';
import { shrinkToFit } from '../../lib/ui/shrink-to-fit';
import type { BadgeFormat, PrintedBadge } from '../../types/check-in';
import { inBatches } from '../../utils/check-in/badge-formats';
import { contrast } from '../../utils/theme/accent';

export type DrawnBadge = Omit<PrintedBadge, 'link'> & { code: QrDrawing };

/** More would not be read across a corridor. */
const MOST_GROUPS = 3;

/** Badges on their pages, at the size of the paper. */
@Component({
  selector: 'app-badge-sheets',
  changeDetection: ChangeDetectionStrategy.OnPush,
  host: {
    '[style.--page-width.mm]': 'format().page.width',
    '[style.--page-height.mm]': 'format().page.height',
    '[style.--width.mm]': 'format().badge.width',
    '[style.--height.mm]': 'format().badge.height',
    '[style.--columns]': 'format().columns',
    '[style.--rows]': 'format().rows',
  },
  template: `
    @for (sheet of sheets(); track $index) {
      <div class="sheet" [class.cut]="format().cutLines">
        @for (badge of sheet; track badge.id) {
          <div class="face" [class.upright]="format().badge.height > format().badge.width">
            <div class="forum">
              @if (logo(); as logo) {
                <img alt="" [src]="logo" />
              }
              <div class="fits">
                <p>
                  <bdi>{{ brand()?.name }}</bdi>
                </p>
              </div>
            </div>
            <div class="who fits">
              @if (badge.name) {
                <p class="name" dir="auto">{{ badge.name }}</p>
              } @else {
                <p class="blank"></p>
                <p class="hint" dir="ltr">{{ badge.hint }}</p>
              }
              @if (badge.organisation) {
                <p class="organisation" dir="auto">{{ badge.organisation }}</p>
              }
            </div>
            <svg shape-rendering="crispEdges" [attr.viewBox]="badge.code.box">
              <path fill="#000" [attr.d]="badge.code.path" />
            </svg>
            <div class="groups">
              @for (group of badge.groups.slice(0, mostGroups); track group.id) {
                <div class="fits" [style.background]="group.colour" [style.color]="inkOn(group.colour)">
                  <p dir="auto">{{ group.name }}</p>
                </div>
              }
            </div>
          </div>
        }
      </div>
    }
  `,
  styleUrl: './badge-sheets.component.css',
})
export class BadgeSheetsComponent {
  readonly badges = input.required<DrawnBadge[]>();
  readonly format = input.required<BadgeFormat>();

  readonly element = inject<ElementRef<HTMLElement>>(ElementRef).nativeElement;

  protected readonly brand = inject(CurrentForum).brand;
  protected readonly mostGroups = MOST_GROUPS;
  protected readonly logo = computed(() => {
    const path = this.brand()?.logoUrl;
    return path && serverUrl(path);
  });
  protected readonly sheets = computed(() =>
    inBatches(this.badges(), this.format().columns * this.format().rows),
  );

  constructor() {
    afterRenderEffect(() => {
      this.sheets();
      void this.settle();
    });
  }

  /** Resolves when the logo has its width and every text fits. */
  async settle(): Promise<void> {
    await Promise.allSettled([...this.element.querySelectorAll('img')].map((logo) => logo.decode()));
    shrinkToFit([...this.element.querySelectorAll<HTMLElement>('.fits')]);
  }

  protected inkOn(colour: string): string {
    return contrast(colour, '#ffffff') >= contrast(colour, '#000000') ? '#fff' : '#000';
  }
}
