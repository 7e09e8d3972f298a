import { conflict, invalid, Refusal } from '@core/types/errors';
import { AREA_LIMITS } from '@core/types/limits/meeting';
import { phrase } from '@core/types/messages/phrase';
import { foldText } from '@core/utils/text/fold-text';
import type { AreaRow } from '../types/tables/meetings';

export function requireValidArea(area: AreaRow, others: AreaRow[]): void {
  if (others.length >= AREA_LIMITS.areas)
    throw conflict('too_many', phrase('refusal.listFull', { max: AREA_LIMITS.areas }));
  if (others.some(({ name }) => foldText(name) === foldText(area.name))) {
    const text = phrase('areaRefusal.nameTaken');
    throw new Refusal(409, 'name_taken', text, { fields: { name: text } });
  }
  if (area.closes <= area.opens) throw invalid(phrase('areaRefusal.closesFirst'), 'closes');
}

export function requireTable(area: AreaRow, open: boolean, table: number | undefined): number {
  const { name, opens, closes } = area;
  if (!open) throw conflict('no_table', phrase('areaRefusal.closed', { name, opens, closes }));
  if (!table) throw conflict('no_table', phrase('areaRefusal.noTable'));
  return table;
}
