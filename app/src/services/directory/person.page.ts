import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import type { PersonProfile } from '@core/types/api/people';
import {
  banOutline,
  chevronForward,
  downloadOutline,
  eyeOffOutline,
  flagOutline,
  mailOutline,
  micOutline,
  personRemoveOutline,
} from 'ionicons/icons';
import { TPipe } from '../../lib/i18n/t.pipe';
import { t } from '../../lib/i18n/wording';
import { Api } from '../../lib/net/api';
import { hasCode } from '../../lib/net/api-error';
import { Connectivity } from '../../lib/net/connectivity';
import { loader } from '../../lib/data/resource';
import { saveFile } from '../../lib/device/save-file';
import { Socket } from '../../lib/net/socket';
import { Button } from '../../lib/ui/button.directive';
import { Dialogs } from '../../lib/ui/dialogs';
import { EmptyComponent } from '../../lib/ui/empty.component';
import { IconComponent } from '../../lib/ui/icon.component';
import { LinkDirective } from '../../lib/ui/link.directive';
import { IdentityComponent } from '../../lib/ui/identity.component';
import { LoadStateComponent } from '../../lib/ui/load-state.component';
import { PageComponent } from '../../lib/ui/page.component';
import { Account } from '../account/account.service';
import { WriteButtonComponent } from '../direct-messages/write-button.component';
import { RequestMeetingComponent } from '../meetings/request-meeting.component';
import { Blocks } from '../safety/blocks.service';
import { ConnectComponent } from './connect.component';
import { Connections } from './connections.service';
import { RoleBadgesComponent } from './role-badges.component';
import { Safety } from '../safety/safety.service';
import { PersonDetailsComponent } from './person-details.component';
import { mailto } from '../../utils/text/mailto';

const SAVED_CARD_ONLY = {
  bio: null,
  country: null,
  languages: [],
  link: null,
  interests: [],
  speakerId: null,
  groups: [],
  blocked: false,
  acceptsConnections: false,
  acceptsMeetings: false,
  connectAgainAt: null,
};

@Component({
  selector: 'app-person-page',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [
    PersonDetailsComponent,
    Button,
    ConnectComponent,
    EmptyComponent,
    IconComponent,
    IdentityComponent,
    LinkDirective,
    LoadStateComponent,
    PageComponent,
    RequestMeetingComponent,
    RoleBadgesComponent,
    TPipe,
    WriteButtonComponent,
  ],
  templateUrl: './person.page.html',
  styles: `
    .strip {
      position: static;
    }
    .actions,
    .prose {
      border-bottom: 1px solid var(--rule);
    }
    .row > .row-icon.muted {
      color: var(--muted);
    }
    button.row:disabled {
      opacity: 0.5;
    }
  `,
})
export class PersonPage {
  readonly id = input.required<string>();

  private readonly api = inject(Api);
  private readonly account = inject(Account);
  private readonly blocks = inject(Blocks);
  private readonly dialogs = inject(Dialogs);

  protected readonly connections = inject(Connections);
  protected readonly mailto = mailto;
  protected readonly safety = inject(Safety);
  protected readonly online = inject(Connectivity).online;
  protected readonly icons = {
    banOutline,
    chevronForward,
    downloadOutline,
    eyeOffOutline,
    flagOutline,
    mailOutline,
    micOutline,
    personRemoveOutline,
  };

  protected readonly isMe = computed(() => this.id() === this.account.me().id);
  protected readonly blocked = computed(() => this.blocks.ids().has(this.id()));
  protected readonly connection = computed(() => this.connections.byPerson().get(this.id()));
  protected readonly connected = computed(() => this.connection()?.state === 'accepted');

  /** The profile is reloaded when the connection or block changes, since both decide what the user may see. */
  private readonly relation = computed(() => `${this.connection()?.state} ${this.blocked()}`);
  protected readonly profile = loader(
    () => {
      this.relation();
      return this.api.call('GET /users/:id', { params: { id: this.id() } });
    },
    { keepPrevious: true, reloadOn: [inject(Socket).on('me:changed')] },
  );
  protected readonly unavailable = computed(() => hasCode(this.profile.error(), 'not_found'));
  /** Someone whose profile is not available can still be blocked and reported. */
  protected readonly unseen = computed(() => {
    const known = this.blocks.list.value()?.find(({ id }) => id === this.id()) ?? this.connection()?.person;
    return { id: this.id(), displayName: known?.displayName ?? t('safety.unnamed') };
  });

  /** Offline, a connection's saved card stands in for the profile. */
  protected readonly person = computed<PersonProfile | undefined>(() => {
    const saved = this.online() ? undefined : this.connection()?.person;
    return this.profile.value() ?? (saved && { ...saved, ...SAVED_CARD_ONLY });
  });

  /** Ionic reuses this page when the same person is opened again, and a badge scan may have made the profile visible. */
  ionViewWillEnter(): void {
    if (this.profile.state() !== 'loading') void this.profile.reload();
  }

  protected async saveContact(): Promise<void> {
    try {
      await saveFile(await this.api.download('GET /users/:id/vcard', { params: { id: this.id() } }));
    } catch (error) {
      this.dialogs.failure(error);
    }
  }
}
