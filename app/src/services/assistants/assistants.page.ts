import { ChangeDetectionStrategy, Component, inject } from '@angular/core';
import type { Assistance } from '@core/types/api/assistants';
import type { PersonCard } from '@core/types/api/people';
import { loader } from '../../lib/data/resource';
import { TPipe } from '../../lib/i18n/t.pipe';
import { t } from '../../lib/i18n/wording';
import { Api } from '../../lib/net/api';
import { Connectivity } from '../../lib/net/connectivity';
import { Credentials } from '../../lib/net/credentials';
import { Socket } from '../../lib/net/socket';
import { AvatarComponent } from '../../lib/ui/avatar.component';
import { Button } from '../../lib/ui/button.directive';
import { Dialogs } from '../../lib/ui/dialogs';
import { LinkDirective } from '../../lib/ui/link.directive';
import { LoadStateComponent } from '../../lib/ui/load-state.component';
import { PageComponent } from '../../lib/ui/page.component';
import { RowDirective } from '../../lib/ui/row.directive';
import { Sheets } from '../../lib/ui/sheets';
import { SteadyPipe } from '../../lib/ui/steady-list';
import { PersonChoiceSheet } from './person-choice.sheet';

@Component({
  selector: 'app-assistants',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [
    AvatarComponent,
    Button,
    LinkDirective,
    LoadStateComponent,
    PageComponent,
    RowDirective,
    SteadyPipe,
    TPipe,
  ],
  template: `
    <app-page back="meetings" [heading]="'assistants.title' | t" [refreshes]="[source]">
      <div class="stack pad">
        <p>{{ 'assistants.intro' | t }}</p>
        <ion-button expand="block" [disabled]="!online()" (click)="add()">{{
          'assistants.add' | t
        }}</ion-button>
      </div>
      @if (source.value(); as all) {
        <h2 class="strip">{{ 'assistants.yours' | t }}</h2>
        @for (assistant of all.assistants | steady; track assistant.id) {
          @let name = nameOf(assistant);
          <div class="row" [appRow]="assistant">
            <app-avatar [name]="name" [size]="36" />
            <span class="row-main">
              <span class="row-title"
                ><bdi>{{ name }}</bdi></span
              >
              <span class="row-meta">{{
                (assistant.namedBy === 'organiser' ? 'assistants.byOrganisers' : 'assistants.byYou') | t
              }}</span>
            </span>
            <ion-button
              fill="outline"
              size="small"
              class="danger"
              [label]="'assistants.revokeName' | t: { name }"
              [disabled]="!online()"
              (click)="revoke(assistant)"
            >
              {{ 'assistants.revoke' | t }}
            </ion-button>
          </div>
        } @empty {
          <p class="row muted">{{ 'assistants.none' | t }}</p>
        }
        @if (all.assisting.length > 0) {
          <h2 class="strip">{{ 'assistants.assisting' | t }}</h2>
        }
        @for (person of all.assisting | steady; track person.id) {
          @let name = nameOf(person);
          <div class="row" [appRow]="person">
            <app-avatar [name]="name" [size]="36" />
            <span class="row-main">
              @if (person.userId) {
                <a class="row-link row-title" [appLink]="'assisting/' + person.userId"
                  ><bdi>{{ name }}</bdi></a
                >
                <span class="row-meta">{{ 'assistants.youAssist' | t }}</span>
              } @else {
                <span class="row-title"
                  ><bdi>{{ name }}</bdi></span
                >
                <span class="row-meta">{{ 'assistants.notSignedIn' | t }}</span>
              }
            </span>
            <ion-button
              fill="outline"
              size="small"
              [label]="'assistants.stopName' | t: { name }"
              [disabled]="!online()"
              (click)="stop(person)"
            >
              {{ 'assistants.stop' | t }}
            </ion-button>
          </div>
        }
      } @else {
        <app-load-state [source]="source" />
      }
    </app-page>
  `,
})
export class AssistantsPage {
  private readonly api = inject(Api);
  private readonly dialogs = inject(Dialogs);
  private readonly sheets = inject(Sheets);
  private readonly user = inject(Credentials).user;

  protected readonly online = inject(Connectivity).online;
  protected readonly source = loader(() => this.api.call('GET /assistants'), {
    reloadOn: [inject(Socket).on('assistants:changed')],
  });

  protected nameOf({ name }: Assistance): string {
    return name ?? t('privacy.newParticipant');
  }

  protected async add(): Promise<void> {
    const person = await this.sheets.open<PersonCard>(t('assistants.add'), PersonChoiceSheet, {
      except: this.user()?.id,
    });
    if (!person) return;
    const name = person.displayName;
    await this.dialogs.attemptIfSure(
      {
        heading: t('assistants.addQuestion', { name }),
        text: t('assistants.intro'),
        confirm: t('assistants.addConfirm'),
        danger: false,
      },
      () => this.api.call('POST /assistants', { body: { userId: person.id } }),
      t('assistants.added', { name }),
    );
    await this.source.reload();
  }

  protected async revoke(assistant: Assistance): Promise<void> {
    await this.dialogs.attempt(
      this.end(assistant),
      t('assistants.revoked', { name: this.nameOf(assistant) }),
    );
    await this.source.reload();
  }

  protected async stop(person: Assistance): Promise<void> {
    const heading = t('assistants.stopQuestion', { name: this.nameOf(person) });
    await this.dialogs.attemptIfSure(
      { heading, text: t('assistants.stopText'), confirm: t('assistants.stop') },
      () => this.end(person),
    );
    await this.source.reload();
  }

  private end({ id }: Assistance): Promise<unknown> {
    return this.api.call('DELETE /assistants/:id', { params: { id } });
  }
}
