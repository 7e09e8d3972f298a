import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import { chevronForward, createOutline, linkOutline, locationOutline, openOutline } from 'ionicons/icons';
import { loader } from '../../lib/data/resource';
import { TPipe } from '../../lib/i18n/t.pipe';
import { t } from '../../lib/i18n/wording';
import { Api } from '../../lib/net/api';
import { Credentials } from '../../lib/net/credentials';
import { Button } from '../../lib/ui/button.directive';
import { IconComponent } from '../../lib/ui/icon.component';
import { LinkDirective } from '../../lib/ui/link.directive';
import { LoadStateComponent } from '../../lib/ui/load-state.component';
import { PageComponent } from '../../lib/ui/page.component';
import { RichTextComponent } from '../../lib/ui/rich-text.component';
import { RowDirective } from '../../lib/ui/row.directive';
import { SteadyPipe } from '../../lib/ui/steady-list';
import { linkLabel } from '../../utils/text/link-label';
import { PersonRowComponent } from '../directory/person-row.component';
import { RequestMeetingComponent } from '../meetings/request-meeting.component';
import { Agenda } from '../programme/agenda.service';
import { SessionRowComponent } from '../programme/session-row.component';
import { ConsentComponent } from './consent.component';
import { MyPartners } from './my-partners.service';
import { PartnerGoneComponent } from './partner-gone.component';
import { PartnerLogoComponent } from './partner-logo.component';
import { Partners } from './partners.service';

@Component({
  selector: 'app-partner',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [
    Button,
    ConsentComponent,
    IconComponent,
    LinkDirective,
    LoadStateComponent,
    PageComponent,
    PartnerGoneComponent,
    PartnerLogoComponent,
    PersonRowComponent,
    RequestMeetingComponent,
    RichTextComponent,
    RowDirective,
    SessionRowComponent,
    SteadyPipe,
    TPipe,
  ],
  template: `
    <app-page [heading]="'people.partner' | t" [refreshes]="[staff]">
      @if (partner() && (isStaff() || isOrganiser())) {
        <ion-button
          actions
          fill="clear"
          class="icon"
          [label]="'partners.edit' | t"
          [appLink]="'edit-partner/' + id()"
          ><app-icon [icon]="icons.createOutline"
        /></ion-button>
      }
      @if (partner(); as partner) {
        <header class="stack pad">
          <app-partner-logo [name]="partner.name" [url]="partner.logoUrl" [size]="88" />
          <div>
            @if (partner.tier) {
              <p class="label">
                <bdi>{{ partner.tier }}</bdi>
              </p>
            }
            <h2 class="display">
              <bdi>{{ partner.name }}</bdi>
            </h2>
          </div>
          @if (isStaff()) {
            <div class="pair">
              <ion-button [appLink]="'scan-leads/' + partner.id">{{ 'leads.scan' | t }}</ion-button>
              <ion-button fill="outline" [appLink]="'leads?partner=' + partner.id">{{
                'menu.leads' | t
              }}</ion-button>
            </div>
          } @else if (mine.source.value()) {
            <app-consent [partner]="partner" />
          }
        </header>

        @if (partner.pin) {
          <a class="row" [appLink]="'map?booth=' + partner.id">
            <app-icon class="row-icon" [icon]="icons.locationOutline" />
            <span class="row-main">
              <span class="row-title">{{ booth() }}</span>
              <span class="row-meta">{{ 'agenda.showOnMap' | t }}</span>
            </span>
            <app-icon [icon]="icons.chevronForward" />
          </a>
        } @else if (partner.booth) {
          <p class="row">
            <app-icon class="row-icon" [icon]="icons.locationOutline" /><span class="row-title">{{
              booth()
            }}</span>
          </p>
        }
        @for (link of partner.links; track $index) {
          <a class="row" target="_blank" rel="noopener noreferrer" [href]="link.url">
            <app-icon class="row-icon" [icon]="icons.linkOutline" />
            <span class="row-main">
              <span class="row-title"
                ><bdi>{{ link.title || label(link.url) }}</bdi></span
              >
              @if (link.title) {
                <span class="row-meta truncate"
                  ><bdi>{{ label(link.url) }}</bdi></span
                >
              }
            </span>
            <app-icon [icon]="icons.openOutline" />
          </a>
        }

        @if (partner.description; as text) {
          <section>
            <h3 class="strip">{{ 'people.about' | t }}</h3>
            <app-rich-text class="pad" [text]="text" />
          </section>
        }
        @if (sessions().length > 0) {
          <section>
            <h3 class="strip">{{ 'partners.presents' | t }}</h3>
            @for (session of sessions() | steady; track session.id) {
              <app-session-row dated [appRow]="session" [session]="session" />
            }
          </section>
        }
        @if (staff.value()?.length !== 0) {
          <section>
            <h3 class="strip">{{ 'partners.staff' | t }}</h3>
            @if (staff.value(); as people) {
              @for (person of people | steady; track person.id) {
                <div class="member" [appRow]="person">
                  <app-person-row [person]="person" />
                  @if (person.acceptsMeetings && !isStaff()) {
                    <app-request-meeting [person]="person" />
                  }
                </div>
              }
            } @else {
              <app-load-state [offlineText]="'partners.staffOffline' | t" [source]="staff" />
            }
          </section>
        }
      } @else {
        <app-partner-gone />
      }
    </app-page>
  `,
  styles: `
    header,
    .member {
      border-bottom: 1px solid var(--rule);
    }
    .member app-person-row {
      --rule: transparent;
    }
    app-request-meeting {
      padding-block: 0 var(--s3);
      padding-inline: var(--s4);
    }
  `,
})
export class PartnerPage {
  readonly id = input.required<string>();

  private readonly api = inject(Api);
  private readonly agenda = inject(Agenda);
  private readonly partners = inject(Partners);

  protected readonly mine = inject(MyPartners);
  protected readonly isOrganiser = inject(Credentials).isOrganiser;
  protected readonly label = (url: string): string => linkLabel(url);
  protected readonly icons = { chevronForward, createOutline, linkOutline, locationOutline, openOutline };

  protected readonly partner = computed(() => this.partners.find(this.id()));
  protected readonly isStaff = computed(() => this.mine.staffOf().includes(this.id()));
  protected readonly staff = loader(() =>
    this.api.call('GET /partners/:id/staff', { params: { id: this.id() } }),
  );
  protected readonly sessions = computed(() =>
    this.agenda.sessions().filter(({ id }) => this.partner()?.sessionIds.includes(id)),
  );
  protected readonly booth = computed(() => {
    const booth = this.partner()?.booth;
    return booth ? t('partners.boothNamed', { booth }) : t('partners.booth');
  });

  /** A visit that cannot be counted is not worth a message. */
  ionViewWillEnter(): void {
    this.api.call('PUT /partners/:id/visit', { params: { id: this.id() } }).catch(() => undefined);
  }
}
