import { groupDigits, isDay, isDecimalText, PROBLEM_MESSAGES, type Problem } from '@fire/core';
import { translators, type Language } from '../i18n';
import { formats } from './format';

/** Other params may be names or symbols that only look like figures, such as 005930. */
const FIGURE_PARAMS = new Set(['min', 'max', 'count', 'quantity']);

export function problemText({ code, params = {}, message }: Problem, language: Language): string {
  // A newer server may refuse for a reason that this app has no words for.
  if (!(code in PROBLEM_MESSAGES)) return message;
  const readable = (name: string, value: string) => {
    if (FIGURE_PARAMS.has(name) && isDecimalText(value)) return groupDigits(value);
    return name === 'date' && isDay(value) ? formats[language].day(value) : value;
  };
  const replace = Object.fromEntries(Object.entries(params).map(([name, value]) => [name, readable(name, `${value}`)]));
  return translators[language].t(`problems.${code}`, { replace, defaultValue: message });
}
