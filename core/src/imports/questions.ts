import { invalidFields, problem, ProblemError, type Problem } from '../problems';
import { choiceField, currencyField, dayField, patternField, shape, textField, validate } from '../records/fields';
import type { ValidationContext } from '../records/fields';
import { excerptOf } from './table';

export const ENCODINGS = ['utf-8', 'cp949', 'utf-16le', 'utf-16be', 'windows-1252'] as const;
export const DATE_ORDERS = ['ymd', 'mdy', 'dmy'] as const;
export const DECIMAL_MARKS = ['point', 'comma'] as const;
export const ROW_ORDERS = ['oldestFirst', 'newestFirst'] as const;
export const TRUSTED_FIGURES = ['price', 'amount'] as const;
export const COST_MEANINGS = ['perShare', 'total'] as const;

export type DateOrder = (typeof DATE_ORDERS)[number];
export type DecimalMark = (typeof DECIMAL_MARKS)[number];
export type RowOrder = (typeof ROW_ORDERS)[number];

/** What a file leaves open, settled by the user: the query of an upload, or the options of the command. */
export type Answers = Readonly<Record<string, string | undefined>>;

export interface Choice {
  value: string;
  /** Text from the file or the user's records. Without it, the value is a word for the app to translate. */
  label?: string;
}

export interface Question {
  /** The key of `Answers` that settles it, such as `dateOrder` or `type.journal`. */
  option: string;
  problem: Problem;
  choices: Choice[];
  /** Any text will do; the choices are only suggestions. */
  open?: boolean;
  /** Where it first came up. */
  row?: number;
}

/** A refusal that an answer would lift. */
export class QuestionError extends ProblemError {
  constructor(readonly question: Question) {
    super(question.problem);
  }
}

export const wordChoices = (values: readonly string[]): Choice[] => values.map((value) => ({ value }));
export const literalChoices = (values: readonly string[]): Choice[] => values.map((value) => ({ value, label: value }));

export function currencyQuestion(option: string, subject: string): QuestionError {
  const choices = literalChoices(['KRW', 'USD']);
  return new QuestionError({ option, problem: problem('whichCurrency', { subject }), choices, open: true });
}

const YES = ['true', '1', 'yes'];
const switchField = () => choiceField([...YES, 'false', '0', 'no']).lowercase();

const answersSchema = shape({
  dryRun: switchField(),
  skipErrors: switchField(),
  replace: switchField(),
  settlesCash: switchField(),
  expectAdded: patternField((text) => /^\d{1,9}$/.test(text), 'notWholeNumber'),
  encoding: choiceField(ENCODINGS),
  dateOrder: choiceField(DATE_ORDERS),
  decimal: choiceField(DECIMAL_MARKS),
  order: choiceField(ROW_ORDERS),
  trust: choiceField(TRUSTED_FIGURES),
  cost: choiceField(COST_MEANINGS),
  currency: currencyField(),
  date: dayField(),
  account: textField(40),
  importId: textField(100),
  fileName: textField(255),
});

const FREE_OPTION = /^(sheet|symbol|type)$|^(account|cash|column|currency|ratio|symbol|type)\./;

/**
 * Without blank answers, and with the fixed ones checked. Throws a ProblemError that names the bad one. A misspelt
 * option is refused too: passing over `dryrun` would save the file.
 */
export function parseAnswers(input: Record<string, unknown>, context: ValidationContext): Answers {
  const unknown = Object.keys(input).find(
    (option) => !Object.hasOwn(answersSchema.fields, option) && !FREE_OPTION.test(option),
  );
  if (unknown !== undefined) throw new ProblemError(invalidFields({ [excerptOf(unknown)]: problem('unknownOption') }));
  const given = Object.entries(input).flatMap(([option, value]) => {
    const text = value === undefined ? '' : String(value).trim();
    return text === '' ? [] : [[option, text] as const];
  });
  const answers = Object.fromEntries(given);
  return { ...answers, ...validate(answersSchema, answers, context) };
}

export const isSet = (answer: string | undefined) => YES.includes(answer ?? '');

export interface RowProblem extends Problem {
  row: number;
  /** The option that would let the row in. */
  option?: string;
}

/** What kept rows out, and the questions that would let some in. */
export class Findings {
  readonly errors: RowProblem[] = [];
  private readonly asked = new Map<string, Question>();

  get questions(): Question[] {
    return [...this.asked.values()];
  }

  /** The row's result, or undefined after noting why it has none. */
  attempt<T>(row: number, read: () => T): T | undefined {
    try {
      return read();
    } catch (error) {
      if (!(error instanceof ProblemError)) throw error;
      const question = error instanceof QuestionError ? error.question : undefined;
      if (question && !this.asked.has(question.option)) this.asked.set(question.option, { ...question, row });
      this.errors.push({ ...error.problem, row, ...(question && { option: question.option }) });
      return undefined;
    }
  }
}

/** The part of a report that says that one question holds up the whole file. */
export function blockedBy({ question }: QuestionError) {
  const errors: RowProblem[] = [{ ...question.problem, row: question.row ?? 1, option: question.option }];
  return { errors, questions: [question], blocked: true };
}

export function rowsRefusal(errors: readonly RowProblem[], count: string | number = errors.length): Problem {
  const { row, message } = errors[0]!;
  return problem('rowsRefused', { count, row, cause: message });
}
