import { resource, type Signal } from '@angular/core';
import { SOURCE_LANGUAGE } from '@core/types/messages/languages';
import { APP_CATALOGUES } from '@core/utils/i18n/generated/app-catalogues';
import { languageOf } from '@core/utils/i18n/locale';
import { Wording } from '@core/utils/i18n/wording';
import { wording, wordingZone } from './wording';

/**
 * The wording for another reader, to preview what they get. It is this reader's own until that language has loaded.
 * Call it in an injection context.
 */
export function wordingIn(locale: Signal<string>): () => Wording {
  const other = resource({
    params: () => ({ locale: locale(), zone: wordingZone() }),
    async loader({ params }) {
      const catalogue = APP_CATALOGUES[languageOf(params.locale) ?? SOURCE_LANGUAGE];
      const [first, app] = await Promise.all([catalogue.first(), catalogue.app()]);
      return new Wording({ ...params, messages: { ...first.default, ...app.default } });
    },
  });
  return () => (other.hasValue() ? other.value() : wording());
}
