import { AGENDA_IMPORT_LIMITS } from '@core/types/limits/agenda-import';
import { badFile, tooLarge } from '@core/types/errors';
import { phrase } from '@core/types/messages/phrase';
import type { RawLink } from '../../../types/programme-file';

export type JsonObject = Record<string, unknown>;

/** `JSON.parse` has no limits of its own, and each bracket costs it many times its one byte. */
function checkShape(json: string): void {
  let depth = 0;
  let values = 0;
  let inString = false;
  for (let at = 0; at < json.length; at++) {
    const character = json[at];
    if (inString) {
      if (character === '\\') at++;
      else inString = character !== '"';
    } else if (character === '"') inString = true;
    else if (character === '}' || character === ']') depth--;
    else if ((character === '{' || character === '[') && ++depth > AGENDA_IMPORT_LIMITS.nesting)
      throw badFile(phrase('agendaFile.jsonTooDeep', { most: AGENDA_IMPORT_LIMITS.nesting }));
    else if (character === ',' && ++values > AGENDA_IMPORT_LIMITS.nodes)
      throw tooLarge(phrase('agendaFile.jsonTooLong'));
  }
}

export function parseJson(json: string): unknown {
  checkShape(json);
  try {
    return JSON.parse(json);
  } catch (error) {
    throw badFile(phrase('agendaFile.jsonDamaged', { detail: (error as Error).message }));
  }
}

export const isObject = (value: unknown): value is JsonObject =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

// A value of the wrong shape reads as empty, so that its entry is named with a reason and the rest goes on.
export const objectOf = (value: unknown): JsonObject => (isObject(value) ? value : {});

export const listOf = (value: unknown): unknown[] => {
  if (Array.isArray(value)) return value;
  return value === null || value === undefined || value === '' ? [] : [value];
};

export const objectsOf = (value: unknown): JsonObject[] => listOf(value).map(objectOf);

/** A string or number as text. Of pretalx's translations, `{"de": …, "en": …}`, English or else the first. */
export function textOf(value: unknown): string {
  if (typeof value === 'string') return value.trim();
  if (typeof value === 'number') return String(value);
  const translations = objectOf(value);
  const found = [translations['en'], ...Object.values(translations)].find(
    (each) => typeof each === 'string' && each,
  );
  return found ? textOf(found) : '';
}

/** The first of these fields that is filled in. */
export const fieldOf = (object: JsonObject, ...names: string[]): string =>
  names.map((name) => textOf(object[name])).find(Boolean) ?? '';

/** Links as frab and pretalx list them. pretalx's API calls the two fields `resource` and `description`. */
export const linksOf = (value: unknown): RawLink[] =>
  objectsOf(value).map((link) => ({
    url: fieldOf(link, 'url', 'resource'),
    title: fieldOf(link, 'title', 'description'),
    kind: fieldOf(link, 'type'),
  }));

/** Finds what a value stands for: itself where it is an object, else the listed object with that id. */
export function lookUpIn(list: unknown, idField = 'id'): (value: unknown) => JsonObject {
  const byId = new Map(objectsOf(list).map((each) => [fieldOf(each, idField), each]));
  byId.delete('');
  return (value) => (isObject(value) ? value : (byId.get(textOf(value)) ?? {}));
}
