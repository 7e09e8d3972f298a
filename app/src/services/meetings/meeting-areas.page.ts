import { ChangeDetectionStrategy, Component } from '@angular/core';
import { chevronForward, gridOutline } from 'ionicons/icons';
import { TPipe } from '../../lib/i18n/t.pipe';
import { wording } from '../../lib/i18n/wording';
import { Button } from '../../lib/ui/button.directive';
import { EmptyComponent } from '../../lib/ui/empty.component';
import { IconComponent } from '../../lib/ui/icon.component';
import { LinkDirective } from '../../lib/ui/link.directive';
import { LoadStateComponent } from '../../lib/ui/load-state.component';
import { NewButtonComponent } from '../../lib/ui/new-button.component';
import { PageComponent } from '../../lib/ui/page.component';
import { loadAreas } from './areas.service';
import { MeetingRulesComponent } from './meeting-rules.component';

@Component({
  selector: 'app-meeting-areas',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [
    Button,
    EmptyComponent,
    IconComponent,
    LinkDirective,
    LoadStateComponent,
    MeetingRulesComponent,
    NewButtonComponent,
    PageComponent,
    TPipe,
  ],
  template: `
    <app-page [heading]="'areas.title' | t" [refreshes]="[areas, rules.source]">
      <app-new-button actions link="meeting-areas/new" [label]="'areas.new' | t" />
      <h2 class="strip">{{ 'areas.areas' | t }}</h2>
      @if (areas.value(); as list) {
        @for (area of list; track area.id) {
          <a class="row" [appLink]="'meeting-areas/' + area.id">
            <span class="row-main">
              <span class="row-title"
                ><bdi>{{ area.name }}</bdi></span
              >
              <span class="row-meta">
                {{ 'areas.summary' | t: { tables: area.tables, booked: area.booked ?? 0 } }} ·
                {{ wording().clockTime(area.opens) }}–{{ wording().clockTime(area.closes) }}
              </span>
              @if (area.withoutTable; as count) {
                <span
                  ><span class="badge cue">{{ 'areas.withoutTable' | t: { count } }}</span></span
                >
              }
            </span>
            <app-icon [icon]="icons.chevronForward" />
          </a>
        } @empty {
          <app-empty [heading]="'areas.none' | t" [text]="'areas.noneText' | t" [icon]="icons.gridOutline">
            <ion-button appLink="meeting-areas/new">{{ 'areas.add' | t }}</ion-button>
          </app-empty>
        }
      } @else {
        <app-load-state [source]="areas" />
      }
      <app-meeting-rules #rules />
    </app-page>
  `,
})
export class MeetingAreasPage {
  protected readonly areas = loadAreas();
  protected readonly wording = wording;
  protected readonly icons = { chevronForward, gridOutline };

  ionViewWillEnter(): void {
    if (this.areas.value()) void this.areas.reload();
  }
}
