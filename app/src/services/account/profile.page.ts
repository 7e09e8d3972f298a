import { ChangeDetectionStrategy, Component, inject, viewChild } from '@angular/core';
import { Navigation } from '../../lib/navigation/navigation';
import { Dialogs } from '../../lib/ui/dialogs';
import { PageComponent } from '../../lib/ui/page.component';
import type { HoldsUnsavedChanges } from '../../types/unsaved';
import { ProfileFormComponent } from './profile-form.component';
import { TPipe } from '../../lib/i18n/t.pipe';
import { t } from '../../lib/i18n/wording';

@Component({
  selector: 'app-profile',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [TPipe, PageComponent, ProfileFormComponent],
  template: `
    <app-page [heading]="'menu.profile' | t">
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
    this.dialogs.toast(t('account.profileSaved'));
    await this.navigation.back();
  }
}
