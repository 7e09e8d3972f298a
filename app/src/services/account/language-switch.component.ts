import { ChangeDetectionStrategy, Component, inject } from '@angular/core';
import { type Language, LANGUAGES } from '@core/types/messages/languages';
import { languageOutline } from 'ionicons/icons';
import { DeviceLanguage } from '../../lib/i18n/device-language';
import { TPipe } from '../../lib/i18n/t.pipe';
import { t, wording } from '../../lib/i18n/wording';
import { Dialogs } from '../../lib/ui/dialogs';
import { IconComponent } from '../../lib/ui/icon.component';

/** Chooses the language of this device. Each language is listed under its own name. */
@Component({
  selector: 'app-language-switch',
  changeDetection: ChangeDetectionStrategy.OnPush,
  imports: [IconComponent, TPipe],
  template: `
    <label>
      <app-icon class="row-icon" [icon]="icon" />
      <span class="row-title">{{ 'language.title' | t }}</span>
      <select #list (change)="choose(list)">
        @for (language of languages; track language.code) {
          <option
            [value]="language.code"
            [lang]="language.code"
            [selected]="language.code === wording().language"
          >
            {{ language.name }}
          </option>
        }
      </select>
    </label>
  `,
  styles: `
    label {
      display: flex;
      flex: 1;
      flex-wrap: wrap;
      align-items: center;
      gap: var(--s3);
    }
    select {
      width: auto;
      margin-inline-start: auto;
    }
  `,
})
export class LanguageSwitchComponent {
  private readonly device = inject(DeviceLanguage);
  private readonly dialogs = inject(Dialogs);

  protected readonly icon = languageOutline;
  protected readonly wording = wording;
  protected readonly languages = Object.entries(LANGUAGES).map(([code, { name }]) => ({ code, name }));

  protected async choose(list: HTMLSelectElement): Promise<void> {
    try {
      await this.device.choose(list.value as Language);
    } catch {
      list.value = wording().language;
      this.dialogs.toast(t('language.notSaved'), { tone: 'error' });
    }
  }
}
