import * as z from 'zod';
import type { Endpoints } from '../endpoint';
import { personCard } from './people';

/** What two people both show in the directory. */
export const inCommon = z.object({
  interests: z.array(z.string()),
  languages: z.array(z.string()),
  country: z.string().nullable(),
});
export type InCommon = z.infer<typeof inCommon>;

export const suggestion = z.object({ person: personCard, inCommon });
export type Suggestion = z.infer<typeof suggestion>;

export const directoryFacets = z.object({
  interests: z.array(z.string()),
  languages: z.array(z.string()),
  countries: z.array(z.string()),
});
export type DirectoryFacets = z.infer<typeof directoryFacets>;

export const suggestionsApi = {
  'GET /suggestions': {
    summary: 'A few people to meet, each with what we both show in the directory',
    access: 'user',
    response: z.array(suggestion),
  },
  'GET /directory/facets': {
    summary: 'The interests, languages and countries that people in the directory show',
    access: 'user',
    response: directoryFacets,
  },
} satisfies Endpoints;
