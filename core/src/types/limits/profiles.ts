export const PROFILE_LIMITS = {
  languages: 10,
  interests: 12,
  link: 300,
  /** The organisers' list of interests. */
  forumInterests: 100,
  interestName: 60,
  suggestions: 8,
} as const;
