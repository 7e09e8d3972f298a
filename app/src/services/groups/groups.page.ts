import { ChangeDetectionStrategy, Component, inject } from '@angular/core';
import { peopleCircleOutline } from 'ionicons/icons';
import { TPipe } from '../../lib/i18n/t.pipe';
import { Button } from '../../lib/ui/button.directive';
import { EmptyComponent } from '../../lib/ui/empty.component';
import { LinkDirective } from '../../lib/ui/link.directive';
import { LoadStateComponent } from '../../lib/ui/load-state.component';
import { NewButtonComponent } from '../../lib/ui/new-button.component';
import { PageComponent } from '../../lib/ui/page.component';
import { Groups } from './groups.service';

@Component({
  selector: 'app-groups',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [
    Button,
    EmptyComponent,
    LinkDirective,
    LoadStateComponent,
    NewButtonComponent,
    PageComponent,
    TPipe,
  ],
  template: `
    <app-page [heading]="'menu.groups' | t" [refreshes]="[groups.source]">
      <app-new-button actions [label]="'groupsManage.new' | t" link="groups/new" />
      @if (groups.source.value()) {
        @for (group of groups.all(); track group.id) {
          <a class="row tracked" [style.--track]="group.colour" [appLink]="'groups/' + group.id">
            <span class="row-main">
              <span class="row-title" dir="auto">{{ group.name }}</span>
              <span class="row-meta">{{ 'groupsManage.memberCount' | t: { count: group.memberCount } }}</span>
            </span>
            @if (group.badge) {
              <span class="badge">{{ 'groupsManage.isBadge' | t }}</span>
            }
          </a>
        } @empty {
          <app-empty [heading]="'groupsManage.none' | t" [text]="'groupsManage.noneText' | t" [icon]="icon">
            <ion-button appLink="groups/new">{{ 'groupsManage.addFirst' | t }}</ion-button>
          </app-empty>
        }
      } @else {
        <app-load-state [source]="groups.source" />
      }
    </app-page>
  `,
})
export class GroupsPage {
  protected readonly groups = inject(Groups);
  protected readonly icon = peopleCircleOutline;

  ionViewWillEnter(): void {
    this.groups.refresh();
  }
}
