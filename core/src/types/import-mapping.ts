import * as z from 'zod';
import { problem } from './messages/problem';
import { TABLE_LIMITS } from './table';

const name = z.string().max(300);

const choices = <Value extends z.ZodType>(value: Value): z.ZodOptional<z.ZodRecord<typeof name, Value>> =>
  z
    .record(name, value)
    .refine((all) => Object.keys(all).length <= TABLE_LIMITS.columns, problem('validation.tooManyChoices'))
    .optional();

/** What the organiser chose about a file. Whatever it leaves out is remembered or recognised. */
export const importMapping = z.object({
  /** The field that each column fills, by the column's `key`. `null` leaves the column unused. */
  columns: choices(name.nullable()),
  /** Whether each sheet is read, by its name. */
  sheets: choices(z.boolean()),
  /** The `value` of an option, by the question's `id`. */
  answers: choices(name),
});
export type ImportMapping = z.infer<typeof importMapping>;

const option = z.object({ value: z.string(), label: z.string() });

const question = z.object({
  id: z.string(),
  text: z.string(),
  /** Values from the file that the answer affects. */
  examples: z.array(z.string()),
  options: z.array(option),
  /** The option in use, or `null` if the file cannot be read until one is chosen. */
  answer: z.string().nullable(),
  /** False while `answer` is only assumed. */
  answered: z.boolean(),
});
export type MappingQuestion = z.infer<typeof question>;

const column = z.object({
  key: z.string(),
  name: z.string(),
  examples: z.array(z.string()),
  field: z.string().nullable(),
});
export type MappedColumn = z.infer<typeof column>;

/** How a file was read. */
export const understoodFile = z.object({
  /** What has to be chosen before the file can be read. The rest of the report is then empty. */
  needs: z.string().nullable(),
  /** Choices made for an earlier file from the same source were used. */
  remembered: z.boolean(),
  questions: z.array(question),
  /** Empty unless the file is a workbook. `remark` says why a sheet is left out by default. */
  sheets: z.array(z.object({ name: z.string(), used: z.boolean(), remark: z.string().nullable() })),
  /** Sheets with the same header are one table. */
  tables: z.array(z.object({ sheets: z.array(z.string()), columns: z.array(column) })),
  /** What a column can fill. Only a field with `several` takes more than one column. */
  fields: z.array(option.extend({ several: z.boolean() })),
  /** The assumed answers and unused columns as sentences. The report's `notes` have them too. */
  remarks: z.array(z.string()),
});
export type UnderstoodFile = z.infer<typeof understoodFile>;
