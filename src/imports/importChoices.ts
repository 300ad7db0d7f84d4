import type { ImportChoices, ImportField, ImportPreview } from '../api/schema';

/** The fields that the user can assign. The two id fields come only from Vitrine's own export. */
export const ASSIGNABLE_FIELDS = [
  'name',
  'brand',
  'vintage',
  'category',
  'quantity',
  'unitPrice',
  'currency',
  'storedAt',
  'cabinet',
  'notes',
] as const satisfies ImportField[];

export function hasNameColumn(preview: ImportPreview): boolean {
  return preview.columns.some((column) => column.field === 'name');
}

export function hasOpenQuestion(preview: ImportPreview): boolean {
  return preview.questions.some((question) => question.answer === null);
}

/** Moves `field` to `columnIndex`, and drops the answer that was given for its earlier column. */
export function assignColumn(
  preview: ImportPreview,
  choices: ImportChoices,
  field: ImportField,
  columnIndex: number | null,
): ImportChoices {
  const columns = preview.columns.map((column, index) => {
    if (index === columnIndex) return field;
    return column.field === field ? null : column.field;
  });
  const answers = Object.entries(choices.answers ?? {}).filter(([id]) => id !== field);
  return { ...choices, columns, answers: Object.fromEntries(answers) };
}

/** Columns and answers belong to one sheet, so only the defaults carry over. */
export function selectSheet(choices: ImportChoices, sheetName: string): ImportChoices {
  return { ...choices, sheetName, columns: undefined, answers: undefined };
}

export function answerQuestion(choices: ImportChoices, id: string, answer: string): ImportChoices {
  return { ...choices, answers: { ...choices.answers, [id]: answer } };
}
