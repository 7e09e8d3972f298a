import { ChangeDetectionStrategy, Component, input } from '@angular/core';
import { cameraOutline, imageOutline, trashOutline } from 'ionicons/icons';
import type { StagedImage } from '../../lib/forms/staged-image';
import { pickImage, takePhoto } from '../../lib/device/gallery';
import { AvatarComponent } from '../../lib/ui/avatar.component';
import { IconComponent } from '../../lib/ui/icon.component';

@Component({
  selector: 'app-photo',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [AvatarComponent, IconComponent],
  host: { class: 'stack tight' },
  template: `
    @let photo = image();
    <div class="photo">
      <app-avatar [name]="name()" [photoUrl]="photo.url()" [size]="96" />
      <div class="stack tight grow">
        <button
          type="button"
          class="btn small"
          [attr.aria-busy]="photo.busy()"
          (click)="photo.use(pickImage())"
        >
          <app-icon [icon]="icons.imageOutline" />Choose a photo
        </button>
        <div class="cluster">
          <button type="button" class="btn small grow" (click)="photo.use(takePhoto())">
            <app-icon [icon]="icons.cameraOutline" />Take a photo
          </button>
          @if (photo.url()) {
            <button type="button" class="icon-btn" aria-label="Remove photo" (click)="photo.remove()">
              <app-icon [icon]="icons.trashOutline" />
            </button>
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
