import { wording } from './wording';

export interface NamedOption {
  value: string;
  name: string;
}

/** Values with their names, in the order of the reader's alphabet. */
export const namedOptions = (values: readonly string[], nameOf: (value: string) => string): NamedOption[] =>
  values.map((value) => ({ value, name: nameOf(value) })).sort((a, b) => wording().compare(a.name, b.name));
