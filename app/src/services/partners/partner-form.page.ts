import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import { NonNullableFormBuilder, ReactiveFormsModule } from '@angular/forms';
import { partnerInput } from '@core/types/api/partners';
import { PARTNER_LIMITS } from '@core/types/limits/partners';
import { phrase } from '@core/types/messages/phrase';
import { storefrontOutline } from 'ionicons/icons';
import { pickImage } from '../../lib/device/gallery';
import { Editing } from '../../lib/forms/editing';
import { FieldComponent } from '../../lib/forms/field.component';
import { stagedImage } from '../../lib/forms/staged-image';
import { SubmitComponent } from '../../lib/forms/submit.component';
import { TPipe } from '../../lib/i18n/t.pipe';
import { t } from '../../lib/i18n/wording';
import { Navigation } from '../../lib/navigation/navigation';
import { Api } from '../../lib/net/api';
import { Credentials } from '../../lib/net/credentials';
import { Button } from '../../lib/ui/button.directive';
import { Dialogs } from '../../lib/ui/dialogs';
import { EmptyComponent } from '../../lib/ui/empty.component';
import { LoadStateComponent } from '../../lib/ui/load-state.component';
import { PageComponent } from '../../lib/ui/page.component';
import type { HoldsUnsavedChanges } from '../../types/unsaved';
import { linesToLinks, linksToLines } from '../../utils/partners/link-lines';
import { MyPartners } from './my-partners.service';
import { PartnerGoneComponent } from './partner-gone.component';
import { PartnerLogoComponent } from './partner-logo.component';
import { Partners } from './partners.service';
import { TEXT_LIMITS } from '@core/types/limits/common';

/** Organisers edit all of it. A partner's staff edit the logo, description and links. */
@Component({
  selector: 'app-partner-form',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [
    Button,
    EmptyComponent,
    FieldComponent,
    LoadStateComponent,
    PageComponent,
    PartnerGoneComponent,
    PartnerLogoComponent,
    ReactiveFormsModule,
    SubmitComponent,
    TPipe,
  ],
  template: `
    <app-page [heading]="id() === 'new' ? ('partners.new' | t) : ('partners.edit' | t)">
      @if (!mayEdit() && !mine.source.value()) {
        <app-load-state prose [source]="mine.source" />
      } @else if (!mayEdit()) {
        <app-empty [heading]="'leads.staffOnly' | t" [text]="'leads.staffOnlyText' | t" [icon]="icon" />
      } @else if (id() === 'new' || save.record()) {
        <form class="stack pad" [formGroup]="form" (ngSubmit)="save.run()">
          @if (isOrganiser()) {
            <app-field [label]="'partners.name' | t" [max]="nameLimit"
              ><input formControlName="name"
            /></app-field>
            <app-field [label]="'partners.tier' | t" [hint]="'partners.tierHint' | t"
              ><input list="partner-tiers" formControlName="tier"
            /></app-field>
            <datalist id="partner-tiers">
              @for (tier of partners.tiers(); track tier.name) {
                @if (tier.name) {
                  <option [value]="tier.name"></option>
                }
              }
            </datalist>
            <app-field [label]="'partners.booth' | t" [hint]="'partners.boothHint' | t"
              ><input formControlName="booth"
            /></app-field>
          }
          @if (partner(); as partner) {
            <div class="stack tight">
              <div class="cluster">
                <app-partner-logo [name]="partner.name" [url]="logo.url()" [size]="72" />
                <ion-button fill="outline" size="small" [busy]="logo.busy()" (click)="chooseLogo()">{{
                  'partners.chooseLogo' | t
                }}</ion-button>
                @if (logo.url()) {
                  <ion-button fill="clear" size="small" class="danger" (click)="logo.remove()">{{
                    'partners.removeLogo' | t
                  }}</ion-button>
                }
              </div>
              <p class="meta">{{ 'partners.logoHint' | t }}</p>
              @if (logo.error(); as message) {
                <p class="notice danger" role="alert">{{ message }}</p>
              }
            </div>
          }
          <app-field [label]="'partners.description' | t" [max]="limits.description">
            <textarea rows="6" formControlName="description"></textarea>
          </app-field>
          <app-field [label]="'partners.links' | t" [hint]="'partners.linksHint' | t: { max: limits.links }">
            <textarea rows="3" autocapitalize="off" spellcheck="false" formControlName="links"></textarea>
          </app-field>
          <app-submit class="docked" [of]="save">{{
            id() === 'new' ? ('partners.add' | t) : ('partners.save' | t)
          }}</app-submit>
        </form>
      } @else {
        <app-partner-gone />
      }
    </app-page>
  `,
})
export class PartnerFormPage implements HoldsUnsavedChanges {
  /** A partner's id, or `new`. */
  readonly id = input.required<string>();

  private readonly api = inject(Api);
  private readonly dialogs = inject(Dialogs);
  private readonly navigation = inject(Navigation);

  protected readonly partners = inject(Partners);
  protected readonly mine = inject(MyPartners);
  protected readonly isOrganiser = inject(Credentials).isOrganiser;
  protected readonly icon = storefrontOutline;
  protected readonly limits = PARTNER_LIMITS;
  protected readonly nameLimit = TEXT_LIMITS.organisation;
  protected readonly partner = computed(() => this.partners.find(this.id()));
  protected readonly mayEdit = computed(() => this.isOrganiser() || this.mine.staffOf().includes(this.id()));
  private readonly path = computed(() => (this.isOrganiser() ? '/partners/:id' : '/partners/:id/page'));

  protected readonly form = inject(NonNullableFormBuilder).group({
    name: '',
    tier: '',
    booth: '',
    description: '',
    links: '',
  });
  protected readonly logo = stagedImage({
    stored: () => this.partner()?.logoUrl,
    upload: (file) =>
      this.api
        .call(`PUT ${this.path()}/logo`, { params: { id: this.id() }, file })
        .then(() => this.partners.source.reload()),
    remove: () =>
      this.api
        .call(`DELETE ${this.path()}/logo`, { params: { id: this.id() } })
        .then(() => this.partners.source.reload()),
  });
  protected readonly save = new Editing({
    name: 'partner',
    id: () => (this.id() === 'new' ? undefined : this.id()),
    label: () => phrase('partners.draft'),
    form: this.form,
    image: this.logo,
    schema: partnerInput.partial(),
    body: ({ links, ...rest }) => ({ ...rest, links: linesToLinks(links) }),
    existing: {
      record: this.partner,
      fields: ({ name, tier, booth, description, links }) => ({
        name,
        tier: tier ?? '',
        booth: booth ?? '',
        description: description ?? '',
        links: linksToLines(links),
      }),
      labels: {
        name: phrase('partners.name'),
        tier: phrase('partners.tier'),
        booth: phrase('partners.booth'),
        description: phrase('partners.description'),
        links: phrase('partners.links'),
      },
      update: (body, id) => this.api.call(`PATCH ${this.path()}`, { params: { id }, body }),
    },
    create: (body, clientId) => this.api.call('POST /partners', { body: { ...body, clientId } }),
    done: async ({ id }) => {
      this.dialogs.toast(t('partners.saved'));
      await this.partners.source.reload();
      await (this.id() === 'new'
        ? this.navigation.replace(`/manage/partners/${id}`)
        : this.navigation.back(`partner/${id}`));
    },
  });

  hasUnsavedChanges(): boolean {
    return this.save.unsaved();
  }

  discardChanges(): void {
    this.save.discard();
  }

  protected chooseLogo(): void {
    void this.logo.use(pickImage());
  }
}
