import { invalid, Refusal } from '@core/types/errors';
import type { ImportMapping } from '@core/types/import-mapping';
import { type Phrase, phrase, type Text } from '@core/types/messages/phrase';
import type { TableRow } from '@core/types/table';
import type { ColumnFields, FieldChoice, Sheet, Understood } from '../../types/import-mapping';
import { columnKeys, examplesIn, excerptOf, widthOf } from './describe-columns';

/** A refusal that the organiser can lift in the mapping step, which then shows `prompt` instead. */
export class NeedsChoice extends Refusal {
  constructor(
    { status, code, text, details }: Refusal,
    readonly prompt: Phrase = phrase('mapping.answerFirst'),
  ) {
    super(status, code, text, details);
  }
}

interface Asked<Value extends string> {
  text: Text;
  options: Record<Value, Text> | [Value, Text][];
  examples?: string[];
}

const MOST_EXAMPLES = 5;

/** Gives a reader the organiser's choices for one file, and records how the file was read. */
export class MappingStep {
  readonly understood: Understood = {
    needs: null,
    remembered: false,
    questions: [],
    sheets: [],
    tables: [],
    fields: [],
  };
  private readonly columns: Map<string, string | null>;
  private readonly sheets: Map<string, boolean>;
  private readonly answers: Map<string, string>;
  private readonly tablesByHeader = new Map<string, Understood['tables'][number]>();

  constructor({ columns = {}, sheets = {}, answers = {} }: ImportMapping = {}) {
    this.columns = new Map(Object.entries(columns));
    this.sheets = new Map(Object.entries(sheets));
    this.answers = new Map(Object.entries(answers));
  }

  /** The organiser's answer, or else `assumed`. A question that is asked again keeps its first wording and answer. */
  ask<Value extends string>(id: string, question: Asked<Value>, assumed: NoInfer<Value>): Value;
  ask<Value extends string>(id: string, question: Asked<Value>): Value | null;
  ask(id: string, { text, options, examples = [] }: Asked<string>, assumed?: string): string | null {
    let question = this.understood.questions.find((earlier) => earlier.id === id);
    if (!question) {
      const pairs = Array.isArray(options) ? options : Object.entries(options);
      const given = pairs.find(([value]) => value === this.answers.get(id))?.[0];
      question = {
        id,
        text,
        examples: [],
        options: pairs.map(([value, label]) => ({ value, label })),
        answer: given ?? assumed ?? null,
        answered: given !== undefined,
      };
      this.understood.questions.push(question);
    }
    for (const example of examples) {
      if (question.examples.length === MOST_EXAMPLES) break;
      if (!question.examples.includes(excerptOf(example))) question.examples.push(excerptOf(example));
    }
    return question.answer;
  }

  /** `leftOut` says why the sheet is not read unless the organiser chooses it. */
  usesSheet({ name, rows }: Sheet, leftOut?: Text): boolean {
    if (rows.length === 0) return false;
    if (!name) return true;
    const used = this.sheets.get(name) ?? !leftOut;
    this.understood.sheets.push({ name, used, remark: leftOut ?? null });
    return used;
  }

  /** Whether the organiser said what the column with this key holds. */
  hasChosen(key: string | undefined): boolean {
    return key !== undefined && this.columns.has(key);
  }

  /** The recognised fields of a table's columns, changed as the organiser chose. */
  choose(headers: string[], rows: TableRow[], recognised: ColumnFields, fields: FieldChoice[]): ColumnFields {
    const known = new Map(fields.map((field) => [field.value, field]));
    const chosen = columnKeys(headers, widthOf(headers, rows)).map((key) => this.columns.get(key));
    const unknown = chosen.find((field) => field && !known.has(field) && !field.includes(':'));
    if (unknown)
      throw invalid(phrase('mapping.noSuchField', { field: excerptOf(unknown) }), 'mapping.columns');
    this.understood.fields = fields;

    return chosen.map((choice, column) => {
      const field = choice === undefined ? recognised[column] : choice;
      if (!field || !known.has(field)) return null;
      const takenBy = chosen.indexOf(field);
      return known.get(field)?.several || takenBy < 0 || takenBy === column ? field : null;
    });
  }

  /** Lists a table's columns in the mapping step. */
  show(sheet: string, headers: string[], rows: TableRow[], fields: ColumnFields): void {
    const keys = columnKeys(headers, fields.length);
    const earlier = this.tablesByHeader.get(keys.join());
    if (earlier) return void earlier.sheets.push(sheet);
    const columns = keys.flatMap((key, column) => {
      const examples = examplesIn(rows, column);
      const header = excerptOf(headers[column] ?? '');
      const name = header || phrase('participantFile.column', { number: column + 1 });
      return header || examples.length ? [{ key, name, examples, field: fields[column] ?? null }] : [];
    });
    const table = { sheets: sheet ? [sheet] : [], columns };
    this.tablesByHeader.set(keys.join(), table);
    this.understood.tables.push(table);
  }
}
