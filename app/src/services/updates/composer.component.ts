import {
  ChangeDetectionStrategy,
  Component,
  computed,
  effect,
  inject,
  input,
  linkedSignal,
  signal,
  type OnInit,
} from '@angular/core';
import { toSignal } from '@angular/core/rxjs-interop';
import { NonNullableFormBuilder, ReactiveFormsModule } from '@angular/forms';
import type * as z from 'zod';
import { announcementInput, type Announcement } from '@core/types/api/updates';
import { HOUR, TEXT_LIMITS } from '@core/types/limits';
import { toIso } from '@core/utils/forum-time';
import { Api } from '../../lib/api';
import { Clock } from '../../lib/clock';
import { CurrentForum } from '../../lib/current-forum';
import { FieldComponent } from '../../lib/forms/field.component';
import { submission } from '../../lib/forms/submission';
import { SubmitComponent } from '../../lib/forms/submit.component';
import { pickImage } from '../../lib/gallery';
import { Navigation } from '../../lib/navigation';
import { randomId } from '../../lib/random-id';
import { Dialogs } from '../../lib/ui/dialogs';
import { imageChooser } from '../../lib/ui/image-chooser';
import { isoFromField, toField } from '../../utils/time-field';
import { PostComponent } from './post.component';
import { Updates } from './updates.service';

@Component({
  selector: 'app-composer',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [FieldComponent, PostComponent, ReactiveFormsModule, SubmitComponent],
  templateUrl: './composer.component.html',
  styles: `
    :host {
      display: grid;
      grid-template-columns: repeat(auto-fit, minmax(min(24rem, 100%), 1fr));
    }
    section {
      box-shadow: -1px 0 var(--rule);
    }
  `,
})
export class ComposerComponent implements OnInit {
  readonly post = input.required<Announcement | null>();

  private readonly api = inject(Api);
  private readonly clock = inject(Clock);
  private readonly dialogs = inject(Dialogs);
  private readonly navigation = inject(Navigation);
  private readonly updates = inject(Updates);
  private readonly clientId = randomId();
  /** A new image, `null` to remove the stored one, or `undefined` to keep it. */
  private readonly image = signal<Blob | null | undefined>(undefined);

  readonly form = inject(NonNullableFormBuilder).group({
    title: '',
    body: '',
    pinned: false,
    pushed: false,
    later: false,
    publishedAt: '',
  });

  protected readonly forum = inject(CurrentForum);
  protected readonly limits = TEXT_LIMITS;
  protected readonly pickImage = pickImage;
  protected readonly isOut = computed(() => this.post()?.scheduled === false);
  protected readonly imageUrl = linkedSignal(() => this.post()?.imageUrl ?? null);
  protected readonly draft = toSignal(this.form.valueChanges, { initialValue: this.form.value });
  protected readonly preview = computed(() => {
    const { title, body = '', pinned = false } = this.draft();
    const publishedAt =
      (this.isOut() ? this.post()?.publishedAt : this.publishTime()) || toIso(this.clock.time());
    return { title: title || 'Your title', body, pinned, publishedAt, imageUrl: this.imageUrl() };
  });

  protected readonly picture = imageChooser({
    upload: async (file) => this.setImage(file),
    remove: async () => this.setImage(null),
  });

  protected readonly save = submission({
    form: this.form,
    // The server would publish a past time at once, which is not what a mistyped date means.
    schema: announcementInput.refine(({ publishedAt }) => !publishedAt || publishedAt > this.clock.now(), {
      path: ['publishedAt'],
      error: 'Choose a time that is still to come.',
    }),
    body: () => {
      const { title, body, pinned, pushed } = this.form.getRawValue();
      return { title, body, pinned, pushed, publishedAt: this.publishTime(), clientId: this.clientId };
    },
    send: async (body) => {
      await this.store(body);
      await this.leave(this.isOut() ? 'saved' : body.publishedAt ? 'scheduled' : 'published');
    },
  });

  constructor() {
    effect((onCleanup) => {
      const image = this.image();
      if (image === undefined) return;
      const address = image && URL.createObjectURL(image);
      this.imageUrl.set(address);
      if (address) onCleanup(() => URL.revokeObjectURL(address));
    });
  }

  ngOnInit(): void {
    const post = this.post();
    const at = post?.scheduled ? Date.parse(post.publishedAt) : this.clock.now() + HOUR;
    this.form.patchValue({
      ...post,
      publishedAt: toField(at, this.forum.zone()),
      later: post?.scheduled ?? false,
    });
    if (this.isOut() && post?.pushed) this.form.controls.pushed.disable();
  }

  protected async remove({ id }: Announcement): Promise<void> {
    const text = "It goes from everyone's Updates. A push that was sent cannot be taken back.";
    const deleted = await this.dialogs.attemptIfSure(
      { heading: 'Delete this announcement?', text, confirm: 'Delete' },
      () => this.api.call('DELETE /announcements/:id', { params: { id } }),
    );
    if (deleted) await this.leave('deleted');
  }

  /** `null` for now, and empty while the field holds no time. */
  private publishTime(): string | null {
    const { later, publishedAt } = this.form.getRawValue();
    return later ? isoFromField(publishedAt, this.forum.zone()) : null;
  }

  private setImage(image: Blob | null): void {
    this.image.set(image);
    this.form.markAsDirty();
  }

  private async store(body: z.input<typeof announcementInput>): Promise<unknown> {
    const file = this.image();
    const id = this.post()?.id;
    if (!id)
      return file
        ? this.api.call('POST /announcements/with-image', { body, file })
        : this.api.call('POST /announcements', { body });
    // The image first, since the change after it may publish.
    if (file) await this.api.call('PUT /announcements/:id/image', { params: { id }, file });
    if (file === null) await this.api.call('DELETE /announcements/:id/image', { params: { id } });
    return this.api.call('PATCH /announcements/:id', { params: { id }, body });
  }

  private async leave(outcome: string): Promise<void> {
    this.form.markAsPristine();
    this.dialogs.toast(`Announcement ${outcome}.`);
    await Promise.all([this.updates.source.reload(), this.navigation.back('announcements')]);
  }
}
