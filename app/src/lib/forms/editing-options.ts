import type { FormGroup } from '@angular/forms';
import type { Edit } from '@core/types/edit-base';
import type { ZodType } from 'zod';
import type { Text } from '@core/types/messages/phrase';
import type { FormName } from '../../types/form-names';
import type { StagedImage } from './staged-image';
import type { SourceText } from './form-languages';

/** Two people who change one switch agree, so it needs no label. */
type Contestable<Values> = {
  [Field in keyof Values]: Values[Field] extends boolean ? never : Field;
}[keyof Values];

/** How a form reads and changes something that exists. */
export interface Existing<Values, Stored, Body> {
  /** Reads signals. Undefined while it loads, for a new one, and once it is deleted. */
  record: () => Stored | undefined;
  /** For a record that no signal keeps fresh: it is fetched again while the form is in view. */
  fetch?: () => Promise<Stored>;
  /** The record as the form holds it. */
  fields: (record: Stored) => Values;
  /** Names each field where two versions of it are shown. */
  labels: Record<Contestable<Values>, Text>;
  /** Puts a value into words, where it is not text already. */
  words?: { [Field in keyof Values]?: (value: Values[Field]) => string };
  /** Parts of the body that are sent even when untouched. */
  always?: () => (keyof Body)[];
  update: (body: Edit<Partial<Body>>, id: string) => Promise<Stored>;
}

export interface EditingOptions<Values, Stored, Body> {
  name: FormName;
  /** What is edited. Undefined for a new one, and for something of which there is only one. */
  id?: () => string | undefined;
  /** Keeps drafts of new ones apart, as for polls in two sessions. */
  scope?: () => string;
  /** Names the draft on signing out. */
  label: () => Text;
  form: FormGroup & { getRawValue(): Values };
  /** Adds or removes controls before these values are written. */
  fit?: (values: NoInfer<Values>) => void;
  /** Checks the body. Where the form edits, every field of it must be optional. */
  schema: ZodType;
  /** The whole request for these values. An edit sends the parts that differ from the stored ones. */
  body: (values: NoInfer<Values>) => Body;
  existing?: Existing<NoInfer<Values>, Stored, NoInfer<Body>>;
  /** Pass `clientId` on, so that a lost answer makes nothing twice. */
  create?: (body: NoInfer<Body>, clientId: string) => Promise<Stored>;
  /** `create` takes no `clientId`, since doing it twice is the same as doing it once. */
  repeatable?: true;
  image?: StagedImage;
  /** The record's part of `TRANSLATED_FIELDS`. `<app-language-tabs>` shows them. */
  translates?: Record<string, number>;
  /** The texts to translate, where they are not the controls of the same names. */
  sources?: (values: NoInfer<Values>) => SourceText[];
  /** A last question before sending. */
  confirm?: (body: Partial<NoInfer<Body>>) => Promise<boolean>;
  /** Runs after a save, to say so and leave. */
  done: (saved: NoInfer<Stored>) => unknown;
}
