import type { UnderstoodFile } from '@core/types/import-mapping';
import { phrase, type Text } from '@core/types/messages/phrase';
import type { Wording } from '@core/utils/i18n/wording';
import type { Understood } from '../../types/import-mapping';

const MOST_NAMED = 40;

/** What the mapping step shows, for a caller who reads only `notes`. */
function remarksOn({ questions, sheets, tables, remembered }: Understood): Text[] {
  const assumed = questions.flatMap(({ id, text, options, answer, answered }) => {
    const label = options.find(({ value }) => value === answer)?.label;
    // The next list with the same headers may have been saved on another computer.
    const isSettled = answered && !(remembered && id === 'encoding');
    return isSettled || !label ? [] : [phrase('mapping.assumed', { question: text, answer: label })];
  });
  const unusedSheets = sheets.filter(({ used }) => !used).map(({ name }) => name);
  const unusedColumns = tables
    .flatMap(({ columns }) => columns)
    .filter(({ field, examples }) => !field && examples.length > 0)
    .map(({ name }) => name);
  const named = (names: Text[]): { names: Text } => ({ names: { all: names.slice(0, MOST_NAMED) } });
  return [
    ...assumed,
    ...(unusedSheets.length ? [phrase('mapping.unusedSheets', named(unusedSheets))] : []),
    ...(unusedColumns.length ? [phrase('mapping.unusedColumns', named(unusedColumns))] : []),
    ...(remembered ? [phrase('mapping.usedEarlier')] : []),
  ];
}

export function wordUnderstood(understood: Understood, { say }: Wording): UnderstoodFile {
  const { needs, remembered, questions, sheets, tables, fields } = understood;
  return {
    needs: needs && say(needs),
    remembered,
    questions: questions.map((question) => ({
      ...question,
      text: say(question.text),
      options: question.options.map(({ value, label }) => ({ value, label: say(label) })),
    })),
    sheets: sheets.map((sheet) => ({ ...sheet, remark: sheet.remark && say(sheet.remark) })),
    tables: tables.map((table) => ({
      ...table,
      columns: table.columns.map((column) => ({ ...column, name: say(column.name) })),
    })),
    fields: fields.map((field) => ({ ...field, label: say(field.label) })),
    remarks: remarksOn(understood).map(say),
  };
}
