import { ChangeDetectionStrategy, Component, inject } from '@angular/core';
import { NonNullableFormBuilder, ReactiveFormsModule } from '@angular/forms';
import { forumSetup } from '@core/types/api/forum';
import { checkmark, linkOutline } from 'ionicons/icons';
import { Api } from '../../lib/net/api';
import { CurrentForum } from '../../lib/data/current-forum';
import { FieldComponent } from '../../lib/forms/field.component';
import { submission } from '../../lib/forms/submission';
import { SubmitComponent } from '../../lib/forms/submit.component';
import { linkToken } from '../../lib/navigation/link-token';
import { Button } from '../../lib/ui/button.directive';
import { EmptyComponent } from '../../lib/ui/empty.component';
import { Account } from '../account/account.service';
import { DoorComponent } from '../account/door.component';
import { ForumBasicsComponent } from './forum-basics.component';
import { TPipe } from '../../lib/i18n/t.pipe';

@Component({
  selector: 'app-setup',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [
    TPipe,
    Button,
    DoorComponent,
    EmptyComponent,
    FieldComponent,
    ForumBasicsComponent,
    ReactiveFormsModule,
    SubmitComponent,
  ],
  template: `
    <app-door>
      @if (forum.config.value()?.forum && !create.busy()) {
        <app-empty
          [heading]="'forumSettings.alreadySetUp' | t"
          [text]="'forumSettings.linkUsed' | t"
          [icon]="icons.checkmark"
        >
          <ion-button href="/sign-in">{{ 'signIn.title' | t }}</ion-button>
        </app-empty>
      } @else if (!token()) {
        <app-empty
          [heading]="'forumSettings.incomplete' | t"
          [text]="'forumSettings.openWhole' | t"
          [icon]="icons.linkOutline"
        />
      } @else {
        <form class="stack" [formGroup]="form" (ngSubmit)="create.run()">
          <div class="stack tight">
            <h1 class="title">{{ 'forumSettings.setUp' | t }}</h1>
            <p class="muted">
              {{ 'forumSettings.setUpText' | t }}
            </p>
          </div>
          <app-forum-basics [controls]="form.controls" />
          <app-field [label]="'forumSettings.yourEmail' | t" [hint]="'forumSettings.yourEmailHint' | t">
            <input type="email" autocomplete="email" autocapitalize="off" formControlName="organiserEmail" />
          </app-field>
          <app-submit [of]="create">{{ 'forumSettings.create' | t }}</app-submit>
        </form>
      }
    </app-door>
  `,
})
export class SetupPage {
  private readonly account = inject(Account);
  private readonly api = inject(Api);
  protected readonly forum = inject(CurrentForum);
  protected readonly token = linkToken();
  protected readonly icons = { checkmark, linkOutline };

  protected readonly form = inject(NonNullableFormBuilder).group({
    name: '',
    timezone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    startDate: '',
    endDate: '',
    organiserEmail: '',
  });
  protected readonly create = submission({
    form: this.form,
    schema: forumSetup,
    send: async (setup) => {
      const signedIn = await this.api.call('POST /setup', { body: { ...setup, token: this.token() ?? '' } });
      await this.forum.config.reload();
      await this.account.begin(signedIn, '/manage');
    },
  });
}
