import {
  ChangeDetectionStrategy,
  Component,
  computed,
  effect,
  inject,
  input,
  untracked,
} from '@angular/core';
import { problem } from '@core/types/messages/problem';
import { toSignal } from '@angular/core/rxjs-interop';
import { NonNullableFormBuilder, ReactiveFormsModule } from '@angular/forms';
import { phrase } from '@core/types/messages/phrase';
import { announcementPatch, type Announcement } from '@core/types/api/updates';
import { HOUR, TEXT_LIMITS } from '@core/types/limits/common';
import { toIso } from '@core/utils/time/forum-time';
import { TRANSLATED_FIELDS } from '@core/types/limits/translations';
import { OnOffDirective } from '../../lib/ui/choice.directives';
import { TPipe } from '../../lib/i18n/t.pipe';
import { t, wording } from '../../lib/i18n/wording';
import { Api } from '../../lib/net/api';
import { Clock } from '../../lib/net/clock';
import { CurrentForum } from '../../lib/data/current-forum';
import { Editing } from '../../lib/forms/editing';
import { FieldComponent } from '../../lib/forms/field.component';
import { stagedImage } from '../../lib/forms/staged-image';
import { SubmitComponent } from '../../lib/forms/submit.component';
import { pickImage } from '../../lib/device/gallery';
import { Navigation } from '../../lib/navigation/navigation';
import { Button } from '../../lib/ui/button.directive';
import { Dialogs } from '../../lib/ui/dialogs';
import { draftLabel } from '../../utils/forms/draft-label';
import { fieldLabel, isoFromField, toField } from '../../utils/forms/time-field';
import { PostComponent } from './post.component';
import { Updates } from './updates.service';
import { LanguageTabsComponent } from '../../lib/forms/language-tabs.component';
import { GroupPickerComponent } from '../groups/group-picker.component';
import { Groups } from '../groups/groups.service';

@Component({
  selector: 'app-composer',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [
    GroupPickerComponent,
    Button,
    FieldComponent,
    LanguageTabsComponent,
    OnOffDirective,
    PostComponent,
    ReactiveFormsModule,
    SubmitComponent,
    TPipe,
  ],
  templateUrl: './composer.component.html',
  styles: `
    :host {
      display: grid;
      grid-template-columns: repeat(auto-fit, minmax(min(24rem, 100%), 1fr));
    }
    section {
      box-shadow: calc(-1px * var(--forward)) 0 var(--rule);
    }
  `,
})
export class ComposerComponent {
  readonly post = input.required<Announcement | null>();

  private readonly api = inject(Api);
  private readonly clock = inject(Clock);
  private readonly dialogs = inject(Dialogs);
  private readonly groups = inject(Groups);
  private readonly navigation = inject(Navigation);
  private readonly updates = inject(Updates);
  /** The default time for "Publish later". */
  private readonly inAnHour = this.clock.now() + HOUR;
  protected readonly forum = inject(CurrentForum);

  protected readonly form = inject(NonNullableFormBuilder).group({
    title: '',
    body: '',
    pinned: false,
    pushed: false,
    mailed: false,
    groupIds: [[] as string[]],
    later: false,
    publishedAt: toField(this.inAnHour, this.forum.zone()),
  });

  protected readonly limits = TEXT_LIMITS;
  protected readonly pickImage = pickImage;
  protected readonly isOut = computed(
    (): boolean => this.save.record()?.scheduled === false && !this.save.gone(),
  );
  private readonly pushSent = computed((): boolean => this.isOut() && this.save.record()?.pushed === true);
  private readonly mailSent = computed((): boolean => this.isOut() && this.save.record()?.mailed === true);
  protected readonly wentOut = computed(() => this.isOut() && this.post()?.scheduled);
  protected readonly draft = toSignal(this.form.valueChanges, { initialValue: this.form.value });
  protected readonly preview = computed(() => {
    const { title, body = '', pinned = false, groupIds } = this.draft();
    const publishedAt =
      (this.isOut() ? this.save.record()?.publishedAt : this.publishTime(this.form.getRawValue())) ||
      toIso(this.clock.time());
    return {
      title: title || t('updates.yourTitle'),
      body,
      pinned,
      groupIds,
      publishedAt,
      imageUrl: this.picture.url(),
    };
  });

  protected readonly picture = stagedImage({
    stored: (): string | null | undefined => this.save.record()?.imageUrl,
    upload: (file) => this.api.call('PUT /announcements/:id/image', { ...this.target(), file }),
    remove: () => this.api.call('DELETE /announcements/:id/image', this.target()),
  });

  readonly save = new Editing({
    name: 'announcement',
    id: () => this.post()?.id,
    label: () => draftLabel('announcement', this.form.controls.title.value),
    form: this.form,
    translates: TRANSLATED_FIELDS.announcement,
    image: this.picture,
    // The server would publish a past time at once, which is not what a mistyped date means.
    schema: announcementPatch.refine(({ publishedAt }) => !publishedAt || publishedAt > this.clock.now(), {
      path: ['publishedAt'],
      error: problem('updates.timePassed'),
    }),
    body: ({ title, body, pinned, pushed, mailed, groupIds, ...time }) => ({
      title,
      body,
      pinned,
      pushed: pushed || this.pushSent(),
      mailed: mailed || this.mailSent(),
      groupIds,
      publishedAt: this.publishTime(time),
    }),
    existing: {
      record: () => this.post() ?? undefined,
      fetch: () => this.api.call('GET /announcements/:id', this.target()),
      fields: ({ title, body, pinned, pushed, mailed = false, groupIds = [], scheduled, publishedAt }) => ({
        ...{ title, body, pinned, pushed, mailed, groupIds, later: scheduled },
        publishedAt: toField(Date.parse(publishedAt), this.forum.zone()),
      }),
      labels: {
        title: phrase('programme.titleField'),
        body: phrase('programme.textField'),
        groupIds: phrase('groupsManage.audience'),
        publishedAt: phrase('updates.publishAt'),
      },
      words: {
        groupIds: (ids) => this.groups.describe(ids),
        publishedAt: (value) => fieldLabel(value, wording()),
      },
      update: (body) => this.api.call('PATCH /announcements/:id', { ...this.target(), body }),
    },
    create: (fields, clientId) => {
      const [body, file] = [{ ...fields, clientId }, this.picture.file()];
      return file
        ? this.api.call('POST /announcements/with-image', { body, file })
        : this.api.call('POST /announcements', { body });
    },
    done: ({ scheduled }) => {
      const wasOut = this.post()?.scheduled === false;
      this.dialogs.toast(
        t(scheduled ? 'updates.wasScheduled' : wasOut ? 'updates.wasSaved' : 'updates.wasPublished'),
      );
      return Promise.all([this.updates.source.reload(), this.navigation.back('announcements')]);
    },
  });

  constructor() {
    const { pushed, mailed } = this.form.controls;
    for (const [control, sent] of [
      [pushed, this.pushSent],
      [mailed, this.mailSent],
    ] as const) {
      effect(() => {
        const isSent = sent();
        untracked(() => (isSent ? control.disable() : control.enable()));
      });
    }
  }

  protected async remove({ id }: Announcement): Promise<void> {
    const text = t('updates.deleteText');
    const deleted = await this.dialogs.attemptIfSure(
      { heading: t('updates.deleteQuestion'), text, confirm: t('common.delete') },
      () => this.api.call('DELETE /announcements/:id', { params: { id } }),
      t('updates.wasDeleted'),
    );
    if (!deleted) return;
    await this.save.close(() =>
      Promise.all([this.updates.source.reload(), this.navigation.backPast(id, 'announcements')]),
    );
  }

  /** `null` to publish now or if already published, and empty while the field holds no valid time. */
  private publishTime({ later, publishedAt }: { later: boolean; publishedAt: string }): string | null {
    return later && !this.isOut() ? isoFromField(publishedAt, this.forum.zone()) : null;
  }

  private target(): { params: { id: string } } {
    return { params: { id: this.post()?.id ?? '' } };
  }
}
