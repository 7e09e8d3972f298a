import { ChangeDetectionStrategy, Component, computed, inject, model, signal } from '@angular/core';
import { add, close } from 'ionicons/icons';
import { TPipe } from '../../lib/i18n/t.pipe';
import { Api } from '../../lib/net/api';
import { SendNoticeComponent } from '../../lib/sends/send-notice.component';
import { Sender } from '../../lib/sends/sender';
import { AvatarComponent } from '../../lib/ui/avatar.component';
import { Button } from '../../lib/ui/button.directive';
import { Dialogs } from '../../lib/ui/dialogs';
import { IconComponent } from '../../lib/ui/icon.component';
import { RowDirective } from '../../lib/ui/row.directive';
import { SearchComponent } from '../../lib/ui/search.component';
import { Agenda } from './agenda.service';
import { SpeakerSearch } from './speaker-search.service';

const SUGGESTED = 5;

/** A session's speakers, in order. A name that is not there yet becomes a new speaker. */
@Component({
  selector: 'app-speaker-picker',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [
    AvatarComponent,
    Button,
    IconComponent,
    RowDirective,
    SearchComponent,
    SendNoticeComponent,
    TPipe,
  ],
  template: `
    <fieldset class="field">
      <legend>{{ 'programme.speakers' | t }}</legend>
      @for (speaker of agenda.speakersOf({ speakerIds: ids() }); track speaker.id) {
        <div appRow class="row">
          <app-avatar [name]="speaker.name" [photoUrl]="speaker.photoUrl" [size]="32" />
          <span class="row-main row-title" dir="auto">{{ speaker.name }}</span>
          @let chairs = chairIds().includes(speaker.id);
          <ion-button
            size="small"
            [fill]="chairs ? 'solid' : 'outline'"
            [pressed]="chairs"
            [label]="'programme.chairNamed' | t: { name: speaker.name }"
            (click)="setChair(speaker.id, !chairs)"
            >{{ 'programme.chair' | t }}</ion-button
          >
          <ion-button
            fill="clear"
            class="icon"
            [label]="'programme.removeSpeaker' | t: { name: speaker.name }"
            (click)="remove(speaker.id)"
          >
            <app-icon [icon]="icons.close" />
          </ion-button>
        </div>
      }
      <app-search
        #box
        [label]="'programme.addASpeaker' | t"
        [(value)]="query"
        (keydown.enter)="$event.preventDefault()"
      />
      @for (speaker of suggestions(); track speaker.id) {
        <button appRow type="button" class="row" (click)="choose(speaker.id); box.focus()">
          <app-avatar [name]="speaker.name" [photoUrl]="speaker.photoUrl" [size]="32" />
          <span class="row-main">
            <span class="row-title" dir="auto">{{ speaker.name }}</span>
            <span class="row-meta" dir="auto">{{ speaker.organisation }}</span>
          </span>
        </button>
      }
      @if (query().trim(); as name) {
        <button type="button" class="row" [disabled]="busy()" (click)="create(name); box.focus()">
          <app-icon class="row-icon" [icon]="icons.add" />
          <span class="row-main">{{ 'programme.addAsNewSpeaker' | t: { name } }}</span>
        </button>
      }
      <app-send-notice [of]="sender.notice()" />
    </fieldset>
  `,
  styles: `
    .row {
      min-height: 48px;
      padding: 2px var(--s2);
    }
    div.row {
      padding-inline: 0;
      border: 0;
    }
  `,
})
export class SpeakerPickerComponent {
  readonly ids = model.required<string[]>();
  readonly chairIds = model.required<string[]>();

  protected readonly agenda = inject(Agenda);
  private readonly api = inject(Api);
  private adding = '';
  private readonly dialogs = inject(Dialogs);
  private readonly search = inject(SpeakerSearch);

  /** Each name is a send of its own, so that adding another speaker never renames the last one. */
  protected readonly sender = new Sender({
    key: () => `speaker-named:${this.adding}`,
    content: () => this.adding,
    summary: () => this.adding,
    onArrived: () => void this.agenda.reload(),
  });
  protected readonly icons = { add, close };
  protected readonly query = signal('');
  protected readonly busy = signal(false);
  protected readonly suggestions = computed(() =>
    this.query().trim()
      ? this.search
          .find(this.query())
          .filter(({ id }) => !this.ids().includes(id))
          .slice(0, SUGGESTED)
      : [],
  );

  protected choose(id: string): void {
    this.ids.update((ids) => [...ids, id]);
    this.query.set('');
  }

  protected setChair(id: string, chairs: boolean): void {
    this.chairIds.set(
      this.ids().filter((other) => (other === id ? chairs : this.chairIds().includes(other))),
    );
  }

  protected remove(id: string): void {
    if (this.chairIds().includes(id)) this.setChair(id, false);
    this.ids.update((ids) => ids.filter((other) => other !== id));
  }

  protected async create(name: string): Promise<void> {
    this.busy.set(true);
    this.adding = name;
    await this.dialogs.attempt(
      this.sender.run(async (clientId) => {
        // The session is not saved yet, and may be for some groups only.
        const { id } = await this.api.call('POST /speakers', { body: { name, unlisted: true, clientId } });
        await this.agenda.reload();
        this.choose(id);
      }),
    );
    this.busy.set(false);
  }
}
