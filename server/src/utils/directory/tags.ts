import type { DirectoryFacets } from '@core/types/api/suggestions';
import type { ProfileDetails } from '@core/types/profile-details';
import { interestKey } from '@core/utils/text/interests';

export type TagKind = 'interest' | 'language' | 'country';

/** One thing that a profile shows, as in `language:fr`. Filters and suggestions work on these. */
export const tagOf = (kind: TagKind, value: string): string =>
  `${kind}:${kind === 'interest' ? interestKey(value) : value}`;

export const kindOf = (tag: string): TagKind => tag.slice(0, tag.indexOf(':')) as TagKind;

export const tagsOf = ({ interests, languages, country }: Omit<ProfileDetails, 'link'>): string[] => [
  ...new Set([
    ...interests.map((name) => tagOf('interest', name)),
    ...languages.map((code) => tagOf('language', code)),
    ...(country ? [tagOf('country', country)] : []),
  ]),
];

/** Interests that are no longer on the forum's list are left out. */
export function facetsOf(tags: string[], forumInterests: string[]): DirectoryFacets {
  const values = (kind: TagKind): string[] =>
    tags.filter((tag) => kindOf(tag) === kind).map((tag) => tag.slice(kind.length + 1));
  return {
    interests: forumInterests.filter((name) => tags.includes(tagOf('interest', name))),
    languages: values('language').sort(),
    countries: values('country').sort(),
  };
}
