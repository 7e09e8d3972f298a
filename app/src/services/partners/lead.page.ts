import { ChangeDetectionStrategy, Component, computed, inject, input } from '@angular/core';
import type { Lead } from '@core/types/api/leads';
import { chevronForward, mailOutline, personOutline, trashOutline } from 'ionicons/icons';
import { TPipe } from '../../lib/i18n/t.pipe';
import { t } from '../../lib/i18n/wording';
import { Button } from '../../lib/ui/button.directive';
import { Dialogs } from '../../lib/ui/dialogs';
import { EmptyComponent } from '../../lib/ui/empty.component';
import { ForumTimePipe } from '../../lib/ui/forum-time.pipe';
import { IconComponent } from '../../lib/ui/icon.component';
import { IdentityComponent } from '../../lib/ui/identity.component';
import { LinkDirective } from '../../lib/ui/link.directive';
import { LoadStateComponent } from '../../lib/ui/load-state.component';
import { PageComponent } from '../../lib/ui/page.component';
import { RowDirective } from '../../lib/ui/row.directive';
import { Sheets } from '../../lib/ui/sheets';
import { SteadyPipe } from '../../lib/ui/steady-list';
import { Account } from '../account/account.service';
import { LeadWrites } from './lead-writes.service';
import { MyPartners } from './my-partners.service';
import { NoteSheet } from './note.sheet';
import { mailto } from '../../utils/text/mailto';

@Component({
  selector: 'app-lead',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [
    Button,
    EmptyComponent,
    ForumTimePipe,
    IconComponent,
    IdentityComponent,
    LinkDirective,
    LoadStateComponent,
    PageComponent,
    RowDirective,
    SteadyPipe,
    TPipe,
  ],
  template: `
    <app-page back="leads" [heading]="'leads.lead' | t" [refreshes]="[]">
      @if (lead(); as lead) {
        <app-identity class="banner" [person]="person(lead)" />
        @let moment = { moment: time(lead.at) };
        @if (lead.email; as email) {
          <a class="row" [href]="mailto(email)">
            <app-icon class="row-icon" [icon]="icons.mailOutline" />
            <span class="row-main">
              <span class="row-title"
                ><bdi>{{ email }}</bdi></span
              >
              <span class="row-meta">{{ 'leads.sharedAt' | t: { moment } }}</span>
            </span>
          </a>
        } @else {
          <p class="notice cue" role="status">{{ 'leads.awaitingText' | t: { moment } }}</p>
        }
        @if (lead.userId) {
          <a class="row" [appLink]="'person/' + lead.userId">
            <app-icon class="row-icon" [icon]="icons.personOutline" />
            <span class="row-main row-title">{{ 'people.profile' | t }}</span>
            <app-icon [icon]="icons.chevronForward" />
          </a>
        }

        <h2 class="strip">{{ 'leads.notes' | t }}</h2>
        @for (note of notes() | steady; track note.id) {
          <div class="row" [appRow]="note">
            <span class="row-main">
              <span class="prose" dir="auto">{{ note.text }}</span>
              <span class="row-meta">
                @if (note.createdAt) {
                  <bdi>{{ note.authorName }}</bdi> · {{ note.createdAt | forumTime: 'moment' }}
                } @else {
                  {{ 'leads.noteWaiting' | t }}
                }
              </span>
            </span>
            @if (note.authorId === me().id) {
              <ion-button fill="clear" class="icon" [label]="'leads.deleteNote' | t" (click)="remove(note.id)"
                ><app-icon [icon]="icons.trashOutline"
              /></ion-button>
            }
          </div>
        }
        <div class="pad">
          <ion-button fill="outline" expand="block" (click)="write()">{{ 'leads.addNote' | t }}</ion-button>
        </div>
      } @else if (mine.source.value()) {
        <app-empty [heading]="'leads.gone' | t" [text]="'leads.goneText' | t" [icon]="icons.personOutline" />
      } @else {
        <app-load-state [source]="mine.source" />
      }
    </app-page>
  `,
})
export class LeadPage {
  readonly id = input.required<string>();

  private readonly dialogs = inject(Dialogs);
  private readonly sheets = inject(Sheets);
  private readonly writes = inject(LeadWrites);

  protected readonly me = inject(Account).me;
  protected readonly mine = inject(MyPartners);
  protected readonly mailto = mailto;
  protected readonly time = Date.parse;
  protected readonly icons = { chevronForward, mailOutline, personOutline, trashOutline };

  protected readonly lead = computed(() => this.mine.leads().find(({ id }) => id === this.id()));
  /** A note that waits on this device has no time yet. */
  protected readonly notes = computed(() => {
    const unsent = this.writes.unsentNotes();
    const waiting = [...unsent].flatMap(([id, { leadId, text }]) =>
      leadId === this.id() && text !== null
        ? { id, text, authorId: this.me().id, authorName: '', createdAt: '' }
        : [],
    );
    return [...(this.lead()?.notes ?? []).filter(({ id }) => !unsent.has(id)), ...waiting];
  });

  protected person(lead: Lead): Lead & { displayName: string } {
    return { ...lead, displayName: lead.displayName ?? t('leads.hiddenPerson') };
  }

  protected async write(): Promise<void> {
    const leadId = this.id();
    await this.sheets.open(t('leads.addNote'), NoteSheet, {
      about: leadId,
      keep: (id: string, text: string) => this.writes.setNote(leadId, id, text),
    });
  }

  protected async remove(noteId: string): Promise<void> {
    const question = {
      heading: t('leads.deleteQuestion'),
      text: t('leads.deleteText'),
      confirm: t('common.delete'),
      danger: true,
    };
    if (await this.dialogs.confirm(question)) await this.writes.setNote(this.id(), noteId, null);
  }
}
