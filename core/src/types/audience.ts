import * as z from 'zod';
import { id } from './fields';
import { GROUP_LIMITS } from './limits/groups';

/** The groups that a thing is for, in a request. Empty means everyone. */
export const audienceInput = {
  groupIds: z
    .array(id)
    .max(GROUP_LIMITS.groups)
    .overwrite((ids) => [...new Set(ids)].sort())
    .optional(),
};

/** The same in an answer. It may be left out of a thing that is for everyone. */
export const audience = { groupIds: z.array(z.string()).optional() };
