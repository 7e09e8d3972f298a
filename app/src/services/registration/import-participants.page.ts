import { ChangeDetectionStrategy, Component, computed, inject, signal } from '@angular/core';
import { documentTextOutline } from 'ionicons/icons';
import { Connectivity } from '../../lib/net/connectivity';
import { FieldComponent } from '../../lib/forms/field.component';
import { Button } from '../../lib/ui/button.directive';
import { FilePickerComponent } from '../../lib/ui/file-picker.component';
import { IconComponent } from '../../lib/ui/icon.component';
import { KeepFocusDirective } from '../../lib/ui/keep-focus.directive';
import { LinkDirective } from '../../lib/ui/link.directive';
import { MappingStepComponent } from '../../lib/previews/mapping-step.component';
import { PageComponent } from '../../lib/ui/page.component';
import { ProgressComponent } from '../../lib/ui/progress.component';
import { RefusedFileComponent } from '../../lib/ui/refused-file.component';
import { SayPipe, TPipe } from '../../lib/i18n/t.pipe';
import { t } from '../../lib/i18n/wording';
import { FirstRowsComponent } from './first-rows.component';
import { ListReportComponent } from './list-report.component';
import { ParticipantImport } from './participant-import.service';

@Component({
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [
    TPipe,
    SayPipe,
    Button,
    FieldComponent,
    FilePickerComponent,
    FirstRowsComponent,
    IconComponent,
    KeepFocusDirective,
    LinkDirective,
    ListReportComponent,
    MappingStepComponent,
    PageComponent,
    ProgressComponent,
    RefusedFileComponent,
  ],
  providers: [ParticipantImport],
  templateUrl: './import-participants.page.html',
  styles: `
    .row-title {
      overflow-wrap: anywhere;
    }
    .row ion-button {
      flex: none;
    }
    ul {
      padding-inline-start: 1.25em;
    }
  `,
})
export class ImportParticipantsPage {
  protected readonly flow = inject(ParticipantImport);
  protected readonly online = inject(Connectivity).online;
  protected readonly pasted = signal('');
  protected readonly fileIcon = documentTextOutline;

  protected readonly encoding = computed(
    () => this.flow.report()?.understood.questions.find(({ id }) => id === 'encoding')?.answer ?? undefined,
  );

  protected readonly action = computed(() => {
    const { added = 0, changed = 0, imported = 0 } = this.flow.report() ?? {};
    const replacing = this.flow.replacing().length;
    if (added + changed > 0 || this.flow.confirmOrganisers())
      return t('participantImport.import', { count: imported });
    return replacing ? t('importing.apply', { count: replacing }) : '';
  });

  hasUnsavedChanges(): boolean {
    return this.pasted().trim() !== '';
  }

  protected previewPasted(): Promise<void> {
    return this.flow.choose(new File([this.pasted()], t('participantImport.pasted')));
  }

  protected async apply(): Promise<void> {
    if (await this.flow.apply()) this.pasted.set('');
  }
}
