import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import type { Partner } from '@core/types/api/partners';
import { chevronForward, createOutline, locationOutline } from 'ionicons/icons';
import { loader } from '../../lib/data/resource';
import { TPipe } from '../../lib/i18n/t.pipe';
import { t } from '../../lib/i18n/wording';
import { Navigation } from '../../lib/navigation/navigation';
import { Api } from '../../lib/net/api';
import { Button } from '../../lib/ui/button.directive';
import { Dialogs } from '../../lib/ui/dialogs';
import { IconComponent } from '../../lib/ui/icon.component';
import { LinkDirective } from '../../lib/ui/link.directive';
import { PageComponent } from '../../lib/ui/page.component';
import { PartnerCountsComponent } from './partner-counts.component';
import { PartnerGoneComponent } from './partner-gone.component';
import { PartnerRowComponent } from './partner-row.component';
import { Partners } from './partners.service';
import { PresentedSessionsComponent } from './presented-sessions.component';
import { StaffListComponent } from './staff-list.component';

/** What organisers set for one partner beside its form, and its counts. */
@Component({
  selector: 'app-manage-partner',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [
    Button,
    IconComponent,
    LinkDirective,
    PageComponent,
    PartnerCountsComponent,
    PartnerGoneComponent,
    PartnerRowComponent,
    PresentedSessionsComponent,
    StaffListComponent,
    TPipe,
  ],
  template: `
    <app-page back="partners" [heading]="partner()?.name ?? ('people.partner' | t)" [refreshes]="[all]">
      @if (partner(); as partner) {
        <app-partner-row [partner]="partner" />
        <a class="row" [appLink]="'edit-partner/' + partner.id">
          <app-icon class="row-icon" [icon]="icons.createOutline" />
          <span class="row-main">
            <span class="row-title">{{ 'partners.edit' | t }}</span>
            <span class="row-meta">{{ 'partnersManage.editHint' | t }}</span>
          </span>
          <app-icon [icon]="icons.chevronForward" />
        </a>
        <a class="row" [appLink]="'booth/' + partner.id">
          <app-icon class="row-icon" [icon]="icons.locationOutline" />
          <span class="row-main row-title">{{
            (partner.pin ? 'partnersManage.moveBooth' : 'partnersManage.placeBooth') | t
          }}</span>
          <app-icon [icon]="icons.chevronForward" />
        </a>
        @if (counts(); as counts) {
          <app-partner-counts [counts]="counts" />
        }
        <app-staff-list [partner]="partner" />
        <app-presented-sessions [partner]="partner" />
        <div class="pad pair">
          <ion-button fill="outline" class="danger" (click)="remove(partner)">{{
            'partnersManage.delete' | t
          }}</ion-button>
        </div>
      } @else {
        <app-partner-gone />
      }
    </app-page>
  `,
})
export class ManagePartnerPage {
  readonly id = input.required<string>();

  private readonly api = inject(Api);
  private readonly dialogs = inject(Dialogs);
  private readonly navigation = inject(Navigation);
  private readonly partners = inject(Partners);

  protected readonly icons = { chevronForward, createOutline, locationOutline };
  protected readonly partner = computed(() => this.partners.find(this.id()));
  protected readonly all = loader(() => this.api.call('GET /partner-counts'));
  protected readonly counts = computed(() =>
    this.all.value()?.find(({ partnerId }) => partnerId === this.id()),
  );

  protected async remove({ id, name }: Partner): Promise<void> {
    const deleted = await this.dialogs.attemptIfSure(
      {
        heading: t('partnersManage.deleteQuestion', { name }),
        text: t('partnersManage.deleteText'),
        confirm: t('common.delete'),
      },
      () => this.api.call('DELETE /partners/:id', { params: { id } }),
      t('partnersManage.deleted'),
    );
    if (deleted) await Promise.all([this.partners.source.reload(), this.navigation.backPast(id, 'partners')]);
  }
}
