import { computed, signal, untracked } from '@angular/core';
import { PSEUDO_LOCALE, SOURCE_LANGUAGE } from '@core/types/messages/languages';
import type { MessageKey, Messages, ParamsFor, Text } from '@core/types/messages/phrase';
import { APP_CATALOGUES } from '@core/utils/i18n/generated/app-catalogues';
import { languageOf } from '@core/utils/i18n/locale';
import { Wording } from '@core/utils/i18n/wording';

/** In the order in which a missing message is looked for. */
const PARTS = ['first', 'app', 'manage'] as const;
export type CataloguePart = (typeof PARTS)[number];

interface Loaded {
  locale: string;
  parts: readonly CataloguePart[];
  messages: Messages;
}

const loaded = signal<Loaded>({ locale: SOURCE_LANGUAGE, parts: [], messages: {} });

/** The forum's time zone. */
export const wordingZone = signal('UTC');

async function fetchParts(locale: string, parts: readonly CataloguePart[]): Promise<Messages> {
  const catalogue =
    APP_CATALOGUES[locale === PSEUDO_LOCALE ? locale : (languageOf(locale) ?? SOURCE_LANGUAGE)];
  const modules = await Promise.all(parts.map((part) => catalogue[part]()));
  return Object.assign({}, ...modules.map((module) => module.default)) as Messages;
}

let wanted: string | undefined;

/** Changes the language, once every part that is in use has arrived in it. The latest call wins. */
export async function useLocale(locale: string): Promise<void> {
  const parts = [...new Set(['first', ...untracked(loaded).parts] as const)];
  wanted = locale;
  const messages = await fetchParts(locale, parts);
  if (wanted !== locale) return;
  if (untracked(loaded).parts.some((part) => !parts.includes(part))) return useLocale(locale);
  loaded.set({ locale, parts, messages });
}

export async function loadPart(part: CataloguePart): Promise<void> {
  const { locale, parts } = untracked(loaded);
  if (parts.includes(part)) return;
  const messages = await fetchParts(locale, [part]);
  const now = untracked(loaded);
  if (now.locale !== locale) return loadPart(part);
  if (!now.parts.includes(part))
    loaded.set({ locale, parts: [...now.parts, part], messages: { ...now.messages, ...messages } });
}

/** A message whose part has not arrived is empty until it has. With no network it stays so. */
function missing(): string {
  const next = PARTS.find((part) => !untracked(loaded).parts.includes(part));
  if (next) loadPart(next).catch(() => undefined);
  return '';
}

/** The reader's language and formats. Whatever reads it in a template or a `computed` follows a change of language. */
export const wording = computed(() => {
  const { locale, messages } = loaded();
  return new Wording({ locale, messages, zone: wordingZone(), missing });
});

export const t = <Key extends MessageKey>(key: Key, ...params: ParamsFor<Key>): string =>
  wording().t(key, ...params);

export const say = (text: Text): string => wording().say(text);
