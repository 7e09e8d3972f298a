import { ChangeDetectionStrategy, Component, inject, viewChild } from '@angular/core';
import { CurrentForum } from '../../lib/data/current-forum';
import { Sync } from '../../lib/data/sync';
import { LoadStateComponent } from '../../lib/ui/load-state.component';
import { PageComponent } from '../../lib/ui/page.component';
import type { HoldsUnsavedChanges } from '../../types/unsaved';
import { SettingsFormComponent } from './settings-form.component';
import { TPipe } from '../../lib/i18n/t.pipe';

@Component({
  selector: 'app-forum-settings',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [TPipe, LoadStateComponent, PageComponent, SettingsFormComponent],
  template: `
    <app-page [heading]="'menu.settings' | t">
      @if (forum(); as forum) {
        <app-settings-form [forum]="forum" />
      } @else {
        <app-load-state prose [source]="source" />
      }
    </app-page>
  `,
})
export class SettingsPage implements HoldsUnsavedChanges {
  private readonly settings = viewChild(SettingsFormComponent);
  protected readonly forum = inject(CurrentForum).forum;
  protected readonly source = inject(Sync).collection('forum');

  hasUnsavedChanges(): boolean {
    return this.settings()?.save.unsaved() ?? false;
  }

  discardChanges(): void {
    this.settings()?.save.discard();
  }
}
