import { ChangeDetectionStrategy, Component, inject, input, viewChild } from '@angular/core';
import { TPipe } from '../../lib/i18n/t.pipe';
import { Api } from '../../lib/net/api';
import { loader } from '../../lib/data/resource';
import { LoadStateComponent } from '../../lib/ui/load-state.component';
import { PageComponent } from '../../lib/ui/page.component';
import type { HoldsUnsavedChanges } from '../../types/unsaved';
import { ComposerComponent } from './composer.component';

@Component({
  selector: 'app-composer-page',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [ComposerComponent, LoadStateComponent, PageComponent, TPipe],
  template: `
    <app-page
      wide
      back="announcements"
      [heading]="id() === 'new' ? ('common.newAnnouncement' | t) : ('updates.edit' | t)"
    >
      @if (post.value() !== undefined) {
        <app-composer [post]="post.value() ?? null" />
      } @else {
        <app-load-state prose [source]="post" />
      }
    </app-page>
  `,
})
export class ComposerPage implements HoldsUnsavedChanges {
  /** An announcement's id, or `new`. */
  readonly id = input.required<string>();

  private readonly api = inject(Api);
  private readonly composer = viewChild(ComposerComponent);

  protected readonly post = loader(async () =>
    this.id() === 'new' ? null : this.api.call('GET /announcements/:id', { params: { id: this.id() } }),
  );

  hasUnsavedChanges(): boolean {
    return this.composer()?.save.unsaved() ?? false;
  }

  discardChanges(): void {
    this.composer()?.save.discard();
  }
}
