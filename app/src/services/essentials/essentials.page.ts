import { ChangeDetectionStrategy, Component, inject } from '@angular/core';
import { chevronForward, informationCircleOutline } from 'ionicons/icons';
import { TPipe } from '../../lib/i18n/t.pipe';
import { EmptyComponent } from '../../lib/ui/empty.component';
import { IconComponent } from '../../lib/ui/icon.component';
import { LinkDirective } from '../../lib/ui/link.directive';
import { LoadStateComponent } from '../../lib/ui/load-state.component';
import { PageComponent } from '../../lib/ui/page.component';
import { excerptOf } from '../../utils/text/rich-text';
import { Essentials } from './essentials.service';
import { TextLangPipe } from '../../lib/data/text-lang.pipe';

@Component({
  selector: 'app-essentials',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [
    EmptyComponent,
    IconComponent,
    LinkDirective,
    LoadStateComponent,
    PageComponent,
    TPipe,
    TextLangPipe,
  ],
  template: `
    <app-page [heading]="'essentials.title' | t" [refreshes]="[]">
      @if (essentials.source.state() === 'ready') {
        @for (page of essentials.pages(); track page.id) {
          <a class="row" [appLink]="'essentials/' + page.id">
            <span class="row-main">
              <span class="row-title" dir="auto" [attr.lang]="page | textLang: 'title'">{{
                page.title
              }}</span>
              <span class="row-meta two-lines" dir="auto">{{ excerptOf(page.body) }}</span>
            </span>
            <app-icon [icon]="icons.chevronForward" />
          </a>
        } @empty {
          <app-empty
            [heading]="'essentials.empty' | t"
            [text]="'essentials.emptyText' | t"
            [icon]="icons.informationCircleOutline"
          />
        }
      } @else {
        <app-load-state [source]="essentials.source" />
      }
    </app-page>
  `,
})
export class EssentialsPage {
  protected readonly essentials = inject(Essentials);
  protected readonly excerptOf = excerptOf;
  protected readonly icons = { chevronForward, informationCircleOutline };
}
