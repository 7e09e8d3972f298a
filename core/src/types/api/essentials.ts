import * as z from 'zod';
import { audience, audienceInput } from '../audience';
import { editBase } from '../edit-base';
import type { Endpoints } from '../endpoint';
import { ordering, position, requiredText, text } from '../fields';
import { TEXT_LIMITS } from '../limits/common';
import { resendable } from '../resendable';
import { TRANSLATED_FIELDS } from '../limits/translations';
import { translatable, translated } from '../translation-fields';

export const essentialPage = z.object({
  id: z.string(),
  title: z.string(),
  body: z.string(),
  order: z.number(),
  ...audience,
  ...translated,
});
export type EssentialPage = z.infer<typeof essentialPage>;

export const essentialInput = z.object({
  title: requiredText(TEXT_LIMITS.pageTitle),
  body: text(TEXT_LIMITS.pageBody),
  order: position.optional(),
  ...audienceInput,
  ...translatable(TRANSLATED_FIELDS.essential),
});
export type EssentialInput = z.infer<typeof essentialInput>;

export const essentialsApi = {
  'GET /essentials': {
    summary: 'The essentials pages, in order',
    access: 'user',
    response: z.array(essentialPage),
  },
  'POST /essentials': {
    summary: 'Add a page, by default at the end',
    access: 'organiser',
    body: essentialInput.extend(resendable),
    response: essentialPage,
    status: 201,
  },
  'PUT /essentials/order': { summary: 'Arrange the pages', access: 'organiser', body: ordering },
  'PATCH /essentials/:id': {
    summary: 'Change a page',
    access: 'organiser',
    body: essentialInput.partial().extend(editBase),
    response: essentialPage,
  },
  'DELETE /essentials/:id': { summary: 'Delete a page', access: 'organiser' },
} satisfies Endpoints;

export interface EssentialsCollections {
  essentials: EssentialPage;
}
