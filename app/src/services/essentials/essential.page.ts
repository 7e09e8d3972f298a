import { ChangeDetectionStrategy, Component, inject, input } from '@angular/core';
import { documentOutline } from 'ionicons/icons';
import { TPipe } from '../../lib/i18n/t.pipe';
import { Button } from '../../lib/ui/button.directive';
import { EmptyComponent } from '../../lib/ui/empty.component';
import { LinkDirective } from '../../lib/ui/link.directive';
import { LoadStateComponent } from '../../lib/ui/load-state.component';
import { PageComponent } from '../../lib/ui/page.component';
import { RichTextComponent } from '../../lib/ui/rich-text.component';
import { Essentials } from './essentials.service';
import { TextLangPipe } from '../../lib/data/text-lang.pipe';

@Component({
  selector: 'app-essential',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [
    Button,
    EmptyComponent,
    LinkDirective,
    LoadStateComponent,
    PageComponent,
    RichTextComponent,
    TPipe,
    TextLangPipe,
  ],
  template: `
    <app-page [heading]="'essentials.title' | t" back="essentials">
      @if (source.byId().get(id()); as page) {
        <article class="stack pad">
          <h2 class="display" dir="auto" [attr.lang]="page | textLang: 'title'">{{ page.title }}</h2>
          <app-rich-text [text]="page.body" [attr.lang]="page | textLang: 'body'" />
        </article>
      } @else if (source.state() === 'ready') {
        <app-empty [heading]="'essentials.gone' | t" [text]="'updates.goneText' | t" [icon]="icon"
          ><ion-button fill="outline" appLink="essentials">{{
            'essentials.seeOthers' | t
          }}</ion-button></app-empty
        >
      } @else {
        <app-load-state prose [source]="source" />
      }
    </app-page>
  `,
})
export class EssentialPageView {
  readonly id = input.required<string>();

  protected readonly source = inject(Essentials).source;
  protected readonly icon = documentOutline;
}
