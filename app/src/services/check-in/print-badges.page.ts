import {
  ChangeDetectionStrategy,
  ChangeDetectorRef,
  Component,
  computed,
  inject,
  input,
  signal,
  viewChild,
} from '@angular/core';
import { takeUntilDestroyed, toSignal } from '@angular/core/rxjs-interop';
import { NonNullableFormBuilder, ReactiveFormsModule } from '@angular/forms';
import type { BadgeFace } from '@core/types/api/check-in';
import { DOOR_LIMITS } from '@core/types/limits/check-in';
import { MINUTE } from '@core/types/limits/common';
import { appLinks } from '@core/utils/access/app-links';
import { printOutline } from 'ionicons/icons';
import { merge } from 'rxjs';
import { loader } from '../../lib/data/resource';
import { canPrint, printElement } from '../../lib/device/print';
import { FieldComponent } from '../../lib/forms/field.component';
import { TPipe } from '../../lib/i18n/t.pipe';
import { t, wording } from '../../lib/i18n/wording';
import { Api } from '../../lib/net/api';
import { preferences } from '../../lib/storage/preferences';
import { Button } from '../../lib/ui/button.directive';
import { OnOffDirective } from '../../lib/ui/choice.directives';
import { Dialogs } from '../../lib/ui/dialogs';
import { EmptyComponent } from '../../lib/ui/empty.component';
import { IconComponent } from '../../lib/ui/icon.component';
import { LoadStateComponent } from '../../lib/ui/load-state.component';
import { PageComponent } from '../../lib/ui/page.component';
import { drawQr } from '../../lib/ui/qr-drawing';
import type { BadgeFormat } from '../../types/check-in';
import { BADGE_FORMATS, type BadgeFormatName, inBatches } from '../../utils/check-in/badge-formats';
import { Groups } from '../groups/groups.service';
import { BadgeSheetsComponent, type DrawnBadge } from './badge-sheets.component';

const PAPER_KEY = 'badge-paper';

const nameOf = ({ name, hint }: BadgeFace): string => name ?? hint ?? '';
const byName = (a: BadgeFace, b: BadgeFace): number => wording().compare(nameOf(a), nameOf(b));

@Component({
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [
    BadgeSheetsComponent,
    Button,
    EmptyComponent,
    FieldComponent,
    IconComponent,
    OnOffDirective,
    LoadStateComponent,
    PageComponent,
    ReactiveFormsModule,
    TPipe,
  ],
  templateUrl: './print-badges.page.html',
  styles: `
    .desk {
      background: var(--sunken);
    }
    .paper {
      position: relative;
      container-type: inline-size;
      max-width: min(var(--paper), 560px);
      margin-inline: auto;
      overflow: hidden;
      outline: 1px solid var(--rule);
      background: #fff;
    }
    /* The tangent of that angle is the ratio of the two lengths, which CSS cannot divide. */
    .paper app-badge-sheets {
      position: absolute;
      inset-block-start: 0;
      inset-inline-start: calc(50% - var(--paper) / 2);
      scale: tan(atan2(100cqw, var(--paper)));
      transform-origin: top;
    }
    .off-screen {
      height: 0;
      overflow: hidden;
    }
  `,
})
export class PrintBadgesPage {
  /** A desk id in the address prints that person's badge alone. */
  readonly person = input<string>();

  private readonly api = inject(Api);
  private readonly dialogs = inject(Dialogs);
  private readonly view = inject(ChangeDetectorRef);
  private readonly sheets = viewChild.required<BadgeSheetsComponent>('sheets');

  protected readonly groups = inject(Groups);
  protected readonly canPrint = canPrint();
  protected readonly icon = printOutline;
  protected readonly papers = Object.entries(BADGE_FORMATS);
  protected readonly atOnce = DOOR_LIMITS.printedAtOnce;
  protected readonly busy = signal(false);
  protected readonly printing = signal<DrawnBadge[]>([]);

  protected readonly form = inject(NonNullableFormBuilder).group({
    groupId: '',
    paper: 'a6-on-a4' as BadgeFormatName,
    onlyNew: false,
    replace: false,
    batch: '0',
  });
  private readonly values = toSignal(this.form.valueChanges, { initialValue: this.form.value });
  private readonly groupId = computed(() => this.values().groupId || undefined);
  protected readonly onlyNew = computed(() => this.values().onlyNew);
  protected readonly format = computed<BadgeFormat>(() => BADGE_FORMATS[this.values().paper ?? 'a6-on-a4']);

  protected readonly people = loader(async () => {
    const query = { groupId: this.groupId(), personId: this.person() };
    return (await this.api.call('GET /printed-badges', { query, timeoutMs: MINUTE })).sort(byName);
  });
  protected readonly anyPrinted = computed(() => this.people.value()?.some(({ printed }) => printed));
  protected readonly chosen = computed(() =>
    (this.people.value() ?? []).filter(({ printed }) => !printed || !this.onlyNew()),
  );
  protected readonly batches = computed(() => inBatches(this.chosen(), this.atOnce));
  protected readonly batch = computed(
    () => this.batches()[Number(this.values().batch)] ?? this.batches()[0] ?? [],
  );
  /** The first page, with a code that opens nothing: real ones are made only for a print. */
  protected readonly preview = loader(
    async (): Promise<DrawnBadge[]> => {
      const faces = this.batch().slice(0, this.format().columns * this.format().rows);
      const code = await drawQr(location.origin + appLinks.badge('preview'));
      return faces.map((face) => ({ ...face, code }));
    },
    { keepPrevious: true },
  );

  constructor() {
    const { groupId, onlyNew, paper, batch, replace } = this.form.controls;
    merge(groupId.valueChanges, onlyNew.valueChanges)
      .pipe(takeUntilDestroyed())
      .subscribe(() => [batch, replace].forEach((control) => control.reset()));
    paper.valueChanges.pipe(takeUntilDestroyed()).subscribe((name) => void preferences.set(PAPER_KEY, name));
    void preferences.get<BadgeFormatName>(PAPER_KEY).then((name) => {
      if (name && name in BADGE_FORMATS) paper.setValue(name);
    });
  }

  ionViewWillEnter(): void {
    this.groups.refresh();
    if (!this.people.busy()) void this.people.reload();
  }

  protected labelOf(batch: BadgeFace[], index: number): string {
    const [first = '', last = first] = [batch[0], batch.at(-1)].map((face) => face && nameOf(face));
    return t('badges.batchLabel', { number: index + 1, first, last });
  }

  protected async print(): Promise<void> {
    if (this.busy()) return;
    this.busy.set(true);
    const { replace } = this.form.controls;
    const personIds = this.batch().map(({ id }) => id);
    if (!replace.value || (await this.confirmReplacing(personIds.length)))
      await this.dialogs.attempt(this.issueAndPrint(personIds, replace.value));
    this.printing.set([]);
    this.busy.set(false);
  }

  private confirmReplacing(count: number): Promise<boolean> {
    return this.dialogs.confirm({
      heading: t('badges.replaceQuestion', { count }),
      text: t('badges.replaceText'),
      confirm: t('badges.replaceConfirm'),
      danger: true,
    });
  }

  private async issueAndPrint(personIds: string[], replace: boolean): Promise<void> {
    const badges = await this.api.call('POST /printed-badges', { body: { personIds, replace } });
    // Printing again after a paper jam must not end the codes of the pages that came out.
    this.form.controls.replace.reset();
    const drawn = badges
      .sort(byName)
      .map(async ({ link, ...face }) => ({ ...face, code: await drawQr(link) }));
    this.printing.set(await Promise.all(drawn));
    this.view.detectChanges();
    await this.sheets().settle();
    const { width, height } = this.format().page;
    await printElement(this.sheets().element, { size: `${width}mm ${height}mm`, margin: '0' });
  }
}
