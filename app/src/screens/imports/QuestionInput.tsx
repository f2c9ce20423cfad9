import type { Question } from '@fire/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Chips, Column, Inline, Text } from '../../components/common';
import { DateInput, SelectInput, TextInput } from '../../components/forms';
import { useToday } from '../../hooks/useToday';
import { useImportText } from './useImportText';

const MOST_CHIPS = 4;

const FIELD_LABELS = {
  whichAccount: 'accountName',
  whichCurrency: 'currency',
  whichRatio: 'ratio',
  whichDate: 'date',
} as const;

interface QuestionInputProps {
  question: Question;
  answer: string | undefined;
  onAnswer: (answer: string) => void;
  /** What a typed answer starts as. */
  prefill?: string;
  /** Names the button that gives a typed answer. */
  actionLabel?: string;
  hint?: string;
}

function TypedAnswer({ question, answer, onAnswer, prefill, actionLabel }: QuestionInputProps) {
  const { t } = useTranslation();
  const text = useImportText();
  const today = useToday();
  const [typed, setTyped] = useState(answer ?? prefill ?? '');
  const { code } = question.problem;
  const name = code in FIELD_LABELS ? FIELD_LABELS[code as keyof typeof FIELD_LABELS] : 'symbol';
  const field = {
    label: t(`imports.questions.${name}`),
    value: typed,
    onChange: setTyped,
    hideLabel: true,
    grow: true,
  };
  const given = typed.trim();
  const suggest = (value: string) => {
    setTyped(value);
    // Where the button stores the file, a stray tap on a suggestion must not.
    if (!actionLabel) onAnswer(value);
  };
  return (
    <>
      {question.choices.length > 0 && (
        <Chips
          label={text.cause(question.problem)}
          options={text.options(question.choices)}
          value={given}
          onChange={suggest}
        />
      )}
      <Inline>
        {name === 'date' ? (
          <DateInput {...field} max={today} />
        ) : (
          <TextInput
            {...field}
            placeholder={field.label}
            autoCapitalize={name === 'accountName' ? 'words' : name === 'ratio' ? 'none' : 'characters'}
            autoCorrect={false}
            maxLength={name === 'currency' ? 3 : 40}
            onSubmitEditing={() => given && onAnswer(given)}
          />
        )}
        <Button
          label={actionLabel ?? t('imports.questions.use')}
          variant={actionLabel ? 'primary' : 'secondary'}
          disabled={!given || given === answer}
          onPress={() => onAnswer(given)}
        />
      </Inline>
    </>
  );
}

/** One thing that a file leaves open. */
export function QuestionInput(props: QuestionInputProps) {
  const { question, answer, onAnswer, hint } = props;
  const { t } = useTranslation();
  const text = useImportText();
  const choice = { label: text.cause(question.problem), options: text.options(question.choices), value: answer };
  const isColumn = question.problem.code === 'whichColumn';
  if (!question.open && (isColumn || question.choices.length > MOST_CHIPS)) {
    return <SelectInput {...choice} hint={hint} placeholder={t('common.choose')} onChange={onAnswer} />;
  }
  return (
    <Column gap="xs" testID={`question-${question.option}`}>
      <Text variant="label">{choice.label}</Text>
      {question.open ? <TypedAnswer {...props} /> : <Chips wrap {...choice} onChange={onAnswer} />}
    </Column>
  );
}
