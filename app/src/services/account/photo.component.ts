import { ChangeDetectionStrategy, Component, input } from '@angular/core';
import { cameraOutline, imageOutline, trashOutline } from 'ionicons/icons';
import type { StagedImage } from '../../lib/forms/staged-image';
import { pickImage, takePhoto } from '../../lib/device/gallery';
import { AvatarComponent } from '../../lib/ui/avatar.component';
import { Button } from '../../lib/ui/button.directive';
import { IconComponent } from '../../lib/ui/icon.component';
import { TPipe } from '../../lib/i18n/t.pipe';

@Component({
  selector: 'app-photo',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [TPipe, AvatarComponent, Button, IconComponent],
  host: { class: 'stack tight' },
  template: `
    @let photo = image();
    <div class="photo">
      <app-avatar [name]="name()" [photoUrl]="photo.url()" [size]="96" />
      <div class="stack tight grow">
        <ion-button fill="outline" size="small" [busy]="photo.busy()" (click)="photo.use(pickImage())">
          <app-icon slot="start" [icon]="icons.imageOutline" />{{ 'account.choosePhoto' | t }}
        </ion-button>
        <div class="cluster">
          <ion-button fill="outline" size="small" class="grow" (click)="photo.use(takePhoto())">
            <app-icon slot="start" [icon]="icons.cameraOutline" />{{ 'account.takePhoto' | t }}
          </ion-button>
          @if (photo.url()) {
            <ion-button
              fill="clear"
              class="icon"
              [label]="'account.removePhoto' | t"
              (click)="photo.remove()"
            >
              <app-icon [icon]="icons.trashOutline" />
            </ion-button>
          }
        </div>
      </div>
    </div>
    @if (photo.error(); as message) {
      <p class="notice danger" role="alert">{{ message }}</p>
    }
  `,
  styles: `
    .photo {
      display: flex;
      flex-wrap: wrap;
      gap: var(--s4);
      max-width: 24rem;
    }
    .photo > .grow {
      flex-basis: 10rem;
    }
  `,
})
export class PhotoComponent {
  readonly name = input.required<string>();
  readonly image = input.required<StagedImage>();

  protected readonly icons = { cameraOutline, imageOutline, trashOutline };
  protected readonly pickImage = pickImage;
  protected readonly takePhoto = takePhoto;
}
