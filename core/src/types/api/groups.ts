import * as z from 'zod';
import { editBase } from '../edit-base';
import type { Endpoints } from '../endpoint';
import { email, requiredText, text } from '../fields';
import { TEXT_LIMITS } from '../limits/common';
import { GROUP_LIMITS } from '../limits/groups';
import { problem } from '../messages/problem';
import { resendable } from '../resendable';

/** What other people see of a group that is marked as a badge. */
export const groupBadge = z.object({ id: z.string(), name: z.string(), colour: z.string() });
export type GroupBadge = z.infer<typeof groupBadge>;

export const group = groupBadge.extend({
  /** Whether other people see it on its members' profiles. */
  badge: z.boolean(),
  memberCount: z.number(),
});
export type Group = z.infer<typeof group>;

export const groupInput = z.object({
  // A participant list parts names with a semicolon.
  name: requiredText(GROUP_LIMITS.name).regex(/^[^;]*$/, problem('validation.groupName')),
  colour: z
    .string()
    .regex(/^#[0-9a-f]{6}$/i, problem('validation.colour'))
    .optional(),
  badge: z.boolean().optional(),
});
export type GroupInput = z.infer<typeof groupInput>;

export const groupMember = z.object({ email: z.string(), name: z.string().nullable() });
export type GroupMember = z.infer<typeof groupMember>;

const addresses = z.array(email).max(GROUP_LIMITS.addresses).default([]);

export const groupsApi = {
  'GET /groups': {
    summary: 'Every group by name, or with `member` those of one address',
    access: 'organiser',
    query: z.object({ member: email.optional() }),
    response: z.array(group),
  },
  'GET /groups/:id': { summary: 'One group', access: 'organiser', response: group },
  'POST /groups': {
    summary: 'Add a group',
    access: 'organiser',
    body: groupInput.extend(resendable),
    response: group,
    status: 201,
  },
  'PATCH /groups/:id': {
    summary: 'Rename a group, or change its colour or whether it is a badge',
    access: 'organiser',
    body: groupInput.partial().extend(editBase),
    response: group,
  },
  'DELETE /groups/:id': { summary: 'Delete a group that nothing uses', access: 'organiser' },
  'GET /groups/:id/members': {
    summary: "A page of a group's members, by address",
    access: 'organiser',
    query: z.object({ q: text(TEXT_LIMITS.search).optional(), after: email.optional() }),
    response: z.object({ items: z.array(groupMember), next: z.string().nullable() }),
  },
  'POST /groups/:id/members': {
    summary:
      'Add and remove many members. Addresses that are not on the participant list come back as `unknown`',
    access: 'organiser',
    body: z.object({ add: addresses, remove: addresses }),
    response: z.object({ added: z.number(), removed: z.number(), unknown: z.array(z.string()) }),
  },
  'PUT /groups/:id/members/:email': { summary: 'Add a person on the list to a group', access: 'organiser' },
  'DELETE /groups/:id/members/:email': { summary: 'Take a person out of a group', access: 'organiser' },
} satisfies Endpoints;
