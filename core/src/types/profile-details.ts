import * as z from 'zod';
import { requiredText, text } from './fields';
import { PROFILE_LIMITS } from './limits/profiles';
import { problem } from './messages/problem';
import { COUNTRIES } from './profile-codes';

/** What a profile says beside the name, job and bio. All of it shows wherever the profile does. */
export const profileDetails = z.object({
  /** ISO 3166-1 alpha-2. */
  country: z.string().nullable(),
  /** ISO 639 codes. */
  languages: z.array(z.string()),
  link: z.string().nullable(),
  /** Names from the forum's `interests`. */
  interests: z.array(z.string()),
});
export type ProfileDetails = z.infer<typeof profileDetails>;

export const countryCode = z
  .string()
  .max(2)
  .toUpperCase()
  .refine((code) => COUNTRIES.includes(code), problem('validation.country'));

export const languageCode = z
  .string()
  .toLowerCase()
  .regex(/^[a-z]{2,3}$/, problem('validation.language'));

export const interestName = requiredText(PROFILE_LIMITS.interestName);

const HTTP_URL = z.url({ protocol: /^https?$/, hostname: z.regexes.domain });

/** An http or https address, or nothing. `example.org` is taken as `https://example.org`. */
export const typedLink = text(PROFILE_LIMITS.link)
  .overwrite((value) => (value && !/^[a-z][a-z\d+-]*:/i.test(value) ? `https://${value}` : value))
  .refine(
    // A user name before the host would disguise where the link leads.
    (value) =>
      !value || (/^https?:\/\/[^\s/?#@\\]+([/?#]\S*)?$/i.test(value) && HTTP_URL.safeParse(value).success),
    problem('validation.typedLink'),
  );

const distinct = (values: string[]): string[] => [...new Set(values)];

export const profileDetailsInput = {
  country: countryCode.nullable(),
  languages: z.array(languageCode).max(PROFILE_LIMITS.languages).overwrite(distinct),
  link: typedLink.nullable().transform((value) => value || null),
  interests: z.array(interestName).max(PROFILE_LIMITS.interests).overwrite(distinct),
};
