import type { ProfileDetails } from '@core/types/profile-details';
import type { DetailsColumns } from '../../types/tables/account';

export const DETAILS_COLUMNS = ['country', 'languages', 'link', 'interests'] as const;

export const readList = (column: string | null): string[] => (column ? (JSON.parse(column) as string[]) : []);

const toList = (list: string[] | undefined): string | null | undefined =>
  list && (list.length > 0 ? JSON.stringify(list) : null);

export const readDetails = ({ country, languages, link, interests }: DetailsColumns): ProfileDetails => ({
  country,
  languages: readList(languages),
  link,
  interests: readList(interests),
});

/** A detail that is left out stays `undefined`, which an update skips. */
export const toDetailsColumns = (details: Partial<ProfileDetails>): Partial<DetailsColumns> => ({
  country: details.country,
  languages: toList(details.languages),
  link: details.link,
  interests: toList(details.interests),
});
