import { ChangeDetectionStrategy, Component, inject, input } from '@angular/core';
import { cameraOutline, imageOutline, trashOutline } from 'ionicons/icons';
import { Api } from '../../lib/api';
import { pickImage, takePhoto } from '../../lib/gallery';
import { AvatarComponent } from '../../lib/ui/avatar.component';
import { IconComponent } from '../../lib/ui/icon.component';
import { imageChooser } from '../../lib/ui/image-chooser';
import { Account } from './account.service';

@Component({
  selector: 'app-photo',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [AvatarComponent, IconComponent],
  host: { class: 'stack tight' },
  template: `
    <div class="photo">
      <app-avatar [name]="name()" [photoUrl]="account.me().photoUrl" [size]="96" />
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
          @if (account.me().photoUrl) {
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

  private readonly api = inject(Api);
  protected readonly account = inject(Account);
  protected readonly icons = { cameraOutline, imageOutline, trashOutline };
  protected readonly pickImage = pickImage;
  protected readonly takePhoto = takePhoto;
  protected readonly photo = imageChooser({
    upload: async (file) => this.account.accept(await this.api.call('PUT /me/photo', { file })),
    remove: async () => this.account.accept(await this.api.call('DELETE /me/photo')),
    denied:
      "The app may not use your photos or camera, so your avatar stays as it is. You can allow it in the phone's settings.",
  });
}
