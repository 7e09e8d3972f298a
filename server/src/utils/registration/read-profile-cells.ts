import { PROFILE_LIMITS } from '@core/types/limits/profiles';
import { COUNTRIES, SPOKEN_LANGUAGES } from '@core/types/profile-codes';
import { type ProfileDetails, typedLink } from '@core/types/profile-details';
import { foldText } from '@core/utils/text/fold-text';
import { interestKey, onList } from '@core/utils/text/interests';

export type ProfileCells = Partial<Record<keyof ProfileDetails, string>>;

export interface ReadDetails {
  /** A cell that is blank, or holds nothing readable, gives no key. */
  details: Partial<ProfileDetails>;
  /** What was left out. */
  unread: { field: keyof ProfileDetails; text: string }[];
}

const NAMED_IN = ['en', 'fr', 'de', 'es', 'ar', 'zh'];
const COUNTRY_ALIASES = {
  ...{ USA: 'US', 'United States of America': 'US', UK: 'GB', 'Great Britain': 'GB', England: 'GB' },
  ...{ Scotland: 'GB', Wales: 'GB', Turkey: 'TR', 'Czech Republic': 'CZ', Holland: 'NL', UAE: 'AE' },
  ...{ 'Ivory Coast': 'CI', 'Republic of Korea': 'KR', 'Russian Federation': 'RU', Myanmar: 'MM' },
  'Democratic Republic of the Congo': 'CD',
};
const LANGUAGE_ALIASES = { Mandarin: 'zh', Farsi: 'fa', Tagalog: 'fil', Bengali: 'bn', nb: 'no' };

const keyOf = (text: string): string =>
  foldText(text)
    .replace(/^the |\band\b/g, '')
    .replace(/[^\p{L}\p{M}]/gu, '');

/** Finds a code by itself or by its name. The table is built on first use, since that takes a while. */
function codeFinder(
  type: 'region' | 'language',
  codes: readonly string[],
  aliases: Record<string, string>,
): (text: string) => string | undefined {
  let byKey: Map<string, string> | undefined;
  function build(): Map<string, string> {
    const names = Object.entries(aliases);
    for (const style of ['short', 'long'] as const) {
      for (const locale of NAMED_IN) {
        const display = new Intl.DisplayNames([locale], { type, style });
        for (const code of codes) names.push([display.of(code) ?? code, code]);
      }
    }
    for (const code of codes) {
      if (type === 'language') names.push([new Intl.DisplayNames([code], { type }).of(code) ?? code, code]);
    }
    for (const code of codes) names.push([code, code]);
    return new Map(names.map(([name, code]) => [keyOf(name), code]));
  }
  return (text) => (byKey ??= build()).get(keyOf(text));
}

const findCountry = codeFinder('region', COUNTRIES, COUNTRY_ALIASES);
const findLanguage = codeFinder('language', SPOKEN_LANGUAGES, LANGUAGE_ALIASES);

const split = (text: string, separators: RegExp): string[] =>
  text.split(separators).flatMap((part) => part.trim() || []);

/** Reads the profile cells of a participant list's rows. Countries and languages may be codes or names. */
export function profileCellReader(forumInterests: readonly string[]): (cells: ProfileCells) => ReadDetails {
  const known = new Set(forumInterests.map(interestKey));
  const isKnown = (name: string): boolean => known.has(interestKey(name));

  return (cells) => {
    const { details, unread }: ReadDetails = { details: {}, unread: [] };
    const [country, link] = [cells.country?.trim(), cells.link?.trim()];
    const code = country && findCountry(country);
    if (code) details.country = code;
    else if (country) unread.push({ field: 'country', text: country });

    const address = link && typedLink.safeParse(link).data;
    if (address) details.link = address;
    else if (link) unread.push({ field: 'link', text: link });

    const languages = new Set<string>();
    for (const text of split(cells.languages ?? '', /[;,/|\n、،，]/)) {
      const language = findLanguage(text) ?? findLanguage(text.replace(/[-_(].*/, ''));
      if (language && languages.size < PROFILE_LIMITS.languages) languages.add(language);
      else unread.push({ field: 'languages', text });
    }
    if (languages.size > 0) details.languages = [...languages];

    const interests: string[] = [];
    // A comma parts two interests only where it is not in the name of one.
    const parts = split(cells.interests ?? '', /[;|\n]/);
    for (const text of parts.flatMap((part) => (isKnown(part) ? part : split(part, /[,、،，]/)))) {
      if (isKnown(text) && interests.length < PROFILE_LIMITS.interests) interests.push(text);
      else unread.push({ field: 'interests', text });
    }
    if (interests.length > 0) details.interests = onList(forumInterests, interests);
    return { details, unread };
  };
}
