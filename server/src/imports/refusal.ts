import { isSet, problem, rowsRefusal, type Answers, type FileReport, type Problem } from '@fire/core';

/** Spells an option as the caller would give it: `symbol=` in a query, `--symbol` on the command line. */
export type OptionSpelling = (option: string) => string;

/** Whether the report's errors keep the file from being saved. */
export const isRefused = ({ errors, blocked }: FileReport, answers: Answers) =>
  blocked || (errors.length > 0 && !isSet(answers.skipErrors));

/** The report with each error's message saying which option answers it. The app asks the questions instead. */
export function withAdvice<R extends FileReport>(report: R, spell: OptionSpelling): R {
  const advice = new Map(
    report.questions.map(({ option, choices, open }) => {
      const values = choices.map(({ value }) => value);
      return [option, spell(option) + (open || values.length === 0 ? '…' : values.join('|'))];
    }),
  );
  const errors = report.errors.map((error) => {
    const option = advice.get(error.option ?? '');
    return option ? { ...error, message: problem('answerWith', { question: error.message, option }).message } : error;
  });
  return { ...report, errors };
}

export function refusalIn({ errors, blocked }: FileReport): Problem {
  const { code, params, message } = errors[0]!;
  return blocked ? { code, params, message } : rowsRefusal(errors);
}
