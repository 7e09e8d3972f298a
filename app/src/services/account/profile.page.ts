import { ChangeDetectionStrategy, Component, inject, viewChild } from '@angular/core';
import { Navigation } from '../../lib/navigation/navigation';
import { Dialogs } from '../../lib/ui/dialogs';
import { PageComponent } from '../../lib/ui/page.component';
import type { HoldsUnsavedChanges } from '../../types/unsaved';
import { ProfileFormComponent } from './profile-form.component';

@Component({
  selector: 'app-profile',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [PageComponent, ProfileFormComponent],
  template: `
    <app-page heading="Profile">
      <div class="pad"><app-profile-form (saved)="leave()" /></div>
    </app-page>
  `,
})
export class ProfilePage implements HoldsUnsavedChanges {
  private readonly dialogs = inject(Dialogs);
  private readonly navigation = inject(Navigation);
  private readonly profile = viewChild.required(ProfileFormComponent);

  hasUnsavedChanges(): boolean {
    return this.profile().save.unsaved();
  }

  discardChanges(): void {
    this.profile().save.discard();
  }

  protected async leave(): Promise<void> {
    this.dialogs.toast('Profile saved.');
    await this.navigation.back();
  }
}
