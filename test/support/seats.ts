import type { Client } from './client';

export const reserve = (person: Client, { id }: { id: string }, giveUp?: string[]) =>
  person.call('PUT /sessions/:id/seat', { params: { id }, body: giveUp && { giveUp } });

export const release = (person: Client, { id }: { id: string }) =>
  person.call('DELETE /sessions/:id/seat', { params: { id } });
