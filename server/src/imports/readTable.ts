import type { Answers, Table } from '@fire/core';
import { textTable } from './textTable';
import { isWorkbook, workbookTable } from './workbookTable';

/** Throws a ProblemError, or a QuestionError for the encoding or the sheet. */
export function readTable(bytes: Buffer, answers: Answers): Promise<Table & { encoding?: string }> {
  return isWorkbook(bytes) ? workbookTable(bytes, answers.sheet) : textTable(bytes, answers.encoding);
}
