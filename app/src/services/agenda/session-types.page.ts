import { ChangeDetectionStrategy, Component, computed, inject } from '@angular/core';
import type { OwnType } from '@core/types/api/programme-tools';
import { pricetagsOutline } from 'ionicons/icons';
import { TPipe } from '../../lib/i18n/t.pipe';
import { t } from '../../lib/i18n/wording';
import { EmptyComponent } from '../../lib/ui/empty.component';
import { LoadStateComponent } from '../../lib/ui/load-state.component';
import { NewButtonComponent } from '../../lib/ui/new-button.component';
import { PageComponent } from '../../lib/ui/page.component';
import { RowDirective } from '../../lib/ui/row.directive';
import { Sheets } from '../../lib/ui/sheets';
import { SteadyPipe } from '../../lib/ui/steady-list';
import { tally } from '../../utils/lists/tally';
import { TYPE_LABELS } from '../../utils/programme/session-labels';
import { Agenda } from '../programme/agenda.service';
import { OwnTypes } from '../programme/own-types.service';
import { TypeFormComponent } from './type-form.component';

@Component({
  selector: 'app-session-types',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [
    EmptyComponent,
    LoadStateComponent,
    NewButtonComponent,
    PageComponent,
    RowDirective,
    SteadyPipe,
    TPipe,
  ],
  providers: [OwnTypes],
  template: `
    <app-page wide [heading]="'menu.sessionTypes' | t" [refreshes]="[source]">
      <app-new-button actions [label]="'ownTypes.new' | t" (click)="edit()" />
      @if (source.value(); as types) {
        @for (type of types | steady; track type.id) {
          <button type="button" class="row" [appRow]="type" (click)="edit(type)">
            <span class="row-main">
              <span class="row-title"
                ><bdi>{{ type.name }}</bdi></span
              >
              <span class="row-meta"
                >{{ labels[type.basedOn] | t }} ·
                {{ 'agenda.count' | t: { count: uses().get(type.id) ?? 0 } }}</span
              >
            </span>
          </button>
        } @empty {
          <app-empty [heading]="'ownTypes.empty' | t" [text]="'ownTypes.emptyText' | t" [icon]="icon" />
        }
      } @else {
        <app-load-state [source]="source" />
      }
    </app-page>
  `,
})
export class SessionTypesPage {
  protected readonly source = inject(OwnTypes).source;
  private readonly agenda = inject(Agenda);
  private readonly sheets = inject(Sheets);

  protected readonly icon = pricetagsOutline;
  protected readonly labels = TYPE_LABELS;
  protected readonly uses = computed(() =>
    tally(this.agenda.sessions().map(({ ownTypeId }) => ownTypeId ?? '')),
  );

  protected async edit(type?: OwnType): Promise<void> {
    const inputs = { type, sessions: type ? (this.uses().get(type.id) ?? 0) : 0 };
    await this.sheets.open(t(type ? 'ownTypes.edit' : 'ownTypes.new'), TypeFormComponent, inputs);
    await this.source.reload();
  }
}
