import { TRANSACTION_TYPES, type Choice, type Problem } from '@fire/core';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat';
import { useProblemText } from '../../hooks/useProblemText';
import { imports as english } from '../../i18n/en/imports';

const isKeyOf = <T extends object>(words: T, key: string): key is keyof T & string => key in words;

/** The server's words for fields, choices and causes, in the user's language. */
export function useImportText() {
  const { t } = useTranslation();
  const format = useFormat();
  const problemText = useProblemText();
  return useMemo(() => {
    const field = (name: string) => (isKeyOf(english.fields, name) ? t(`imports.fields.${name}`) : name);

    const word = (value: string) => {
      const type = TRANSACTION_TYPES.find((known) => known === value);
      if (type) return t(`common.transactionType.${type}`);
      return isKeyOf(english.choices, value) ? t(`imports.choices.${value}`) : value;
    };

    const cause = (problem: Problem): string => {
      if (problem.code === 'whichColumn') {
        return problemText({ ...problem, params: { field: field(String(problem.params?.field)).toLowerCase() } });
      }
      const faults = Object.entries(problem.code === 'invalid' ? (problem.fields ?? {}) : {});
      return faults.map(([name, fault]) => `${field(name)}: ${problemText(fault)}`).join(' ') || problemText(problem);
    };

    return {
      field,
      cause,
      options: (choices: readonly Choice[]) =>
        choices.map(({ value, label }) => ({ value, label: label ?? word(value) })),
      /** For a text that chooses its plural by `count` and shows it grouped as `number`. */
      counted: (count: number) => ({ count, number: format.number(count, 0) }),
    };
  }, [t, format, problemText]);
}
