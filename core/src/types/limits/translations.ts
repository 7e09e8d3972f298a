import { TEXT_LIMITS } from './common';
import { LIVE_LIMITS } from './live';

/** A poll's options are translated by their place: `option1` is the first. */
export const optionField = (index: number): string => `option${index + 1}`;

const page = { title: TEXT_LIMITS.pageTitle, body: TEXT_LIMITS.pageBody };
const options = Array.from({ length: LIVE_LIMITS.mostOptions }, (_, index) => optionField(index));

/** The fields that organisers can translate, with the most characters of each. */
export const TRANSLATED_FIELDS = {
  forum: { codeOfConduct: TEXT_LIMITS.pageBody },
  session: {
    title: TEXT_LIMITS.sessionTitle,
    track: TEXT_LIMITS.track,
    description: TEXT_LIMITS.sessionDescription,
  },
  sessionType: { name: TEXT_LIMITS.typeName },
  room: { name: TEXT_LIMITS.roomName },
  speaker: {
    name: TEXT_LIMITS.name,
    title: TEXT_LIMITS.jobTitle,
    organisation: TEXT_LIMITS.organisation,
    bio: TEXT_LIMITS.speakerBio,
  },
  announcement: page,
  essential: page,
  poll: {
    question: TEXT_LIMITS.pollQuestion,
    ...Object.fromEntries(options.map((field) => [field, TEXT_LIMITS.pollOption])),
  },
};
