import { ChangeDetectionStrategy, Component, computed, inject, input, viewChild } from '@angular/core';
import { TPipe } from '../../lib/i18n/t.pipe';
import { t } from '../../lib/i18n/wording';
import { Api } from '../../lib/net/api';
import { Navigation } from '../../lib/navigation/navigation';
import { loader } from '../../lib/data/resource';
import { Button } from '../../lib/ui/button.directive';
import { Dialogs } from '../../lib/ui/dialogs';
import { LoadStateComponent } from '../../lib/ui/load-state.component';
import { PageComponent } from '../../lib/ui/page.component';
import type { HoldsUnsavedChanges } from '../../types/unsaved';
import { Agenda } from '../programme/agenda.service';
import { SessionFormComponent } from './session-form.component';
import { LinkDirective } from '../../lib/ui/link.directive';

@Component({
  selector: 'app-session-edit',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [Button, LinkDirective, LoadStateComponent, PageComponent, SessionFormComponent, TPipe],
  template: `
    <app-page
      back="/manage/sessions"
      [heading]="id() ? ('agenda.editSession' | t) : ('common.newSession' | t)"
    >
      @if (session.state() === 'ready' && agenda.ready()) {
        @if (cancelled()) {
          <p class="notice danger">{{ 'agenda.isCancelled' | t }}</p>
        }
        <app-session-form class="stack pad" [session]="session.value() ?? undefined" />
        @if (!editor()?.save?.gone() && id(); as id) {
          <div class="pad">
            <ion-button fill="outline" expand="block" [appLink]="'session-materials/' + id">{{
              'materials.edit' | t
            }}</ion-button>
          </div>
          <div class="pad pair">
            <ion-button fill="outline" (click)="setCancelled(id, !cancelled())">
              {{ cancelled() ? ('agenda.restoreSession' | t) : ('agenda.cancelSession' | t) }}
            </ion-button>
            <ion-button fill="outline" class="danger" (click)="remove(id)">{{
              'agenda.deleteSession' | t
            }}</ion-button>
          </div>
        }
      } @else {
        <app-load-state prose [source]="agenda.ready() ? session : agenda.source" />
      }
    </app-page>
  `,
})
export class SessionEditPage implements HoldsUnsavedChanges {
  readonly id = input<string>();

  protected readonly agenda = inject(Agenda);
  private readonly api = inject(Api);
  private readonly dialogs = inject(Dialogs);
  private readonly navigation = inject(Navigation);
  protected readonly editor = viewChild(SessionFormComponent);

  protected readonly cancelled = computed(() => this.agenda.session(this.id() ?? '')?.cancelled ?? false);
  protected readonly session = loader(async () => {
    const id = this.id();
    return id ? this.api.call('GET /sessions/:id', { params: { id } }) : null;
  });

  hasUnsavedChanges(): boolean {
    return this.editor()?.save.unsaved() ?? false;
  }

  discardChanges(): void {
    this.editor()?.save.discard();
  }

  protected async setCancelled(id: string, cancelled: boolean): Promise<void> {
    const question = cancelled
      ? {
          heading: t('agenda.cancelQuestion'),
          text: t('agenda.cancelText'),
          confirm: t('agenda.cancelSession'),
          cancel: t('agenda.keep'),
        }
      : {
          heading: t('agenda.restoreQuestion'),
          text: t('agenda.restoreText'),
          confirm: t('agenda.restore'),
          danger: false,
        };
    const changed = await this.dialogs.attemptIfSure(
      question,
      () => this.api.call('PATCH /sessions/:id', { params: { id }, body: { cancelled } }),
      cancelled ? t('agenda.sessionCancelled') : t('agenda.sessionRestored'),
    );
    if (changed) await this.agenda.reload();
  }

  protected async remove(id: string): Promise<void> {
    const text = t('agenda.deleteSessionText');
    const deleted = await this.dialogs.attemptIfSure(
      { heading: t('agenda.deleteSessionQuestion'), text, confirm: t('common.delete') },
      () => this.api.call('DELETE /sessions/:id', { params: { id } }),
      t('agenda.sessionDeleted'),
    );
    if (!deleted) return;
    await this.editor()?.save.close(() =>
      Promise.all([this.agenda.reload(), this.navigation.backPast(id, '/manage/sessions')]),
    );
  }
}
