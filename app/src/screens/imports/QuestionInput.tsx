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
  whichDayOfHoldings: 'date',
} as const;

interface QuestionInputProps {
  question: Question;
  answer: string | undefined;
  onAnswer: (answer: string) => void;
  /** For an answer that stores its file, and so is given only by its own button. The caller keeps what is typed. */
  draft?: { text: string; onChange: (text: string) => void; action: string };
  hint?: string;
}

function TypedAnswer({ question, answer, onAnswer, draft }: QuestionInputProps) {
  const { t } = useTranslation();
  const text = useImportText();
  const today = useToday();
  const { code } = question.problem;
  const own = useState(answer ?? (code === 'whichDayOfHoldings' ? today : ''));
  const [typed, setTyped] = draft ? [draft.text, draft.onChange] : own;
  const name = code in FIELD_LABELS ? FIELD_LABELS[code as keyof typeof FIELD_LABELS] : 'symbol';
  const field = {
    label: t(`imports.questions.${name}`),
    value: typed,
    onChange: setTyped,
    hideLabel: true,
    grow: true,
  };
  const given = typed.trim();
  const isNew = given !== '' && given !== answer;
  const give = () => isNew && onAnswer(given);
  const suggest = (value: string) => {
    setTyped(value);
    if (!draft) onAnswer(value);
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
            onSubmitEditing={give}
            onBlur={draft ? undefined : give}
          />
        )}
        <Button
          label={draft?.action ?? t('imports.questions.use')}
          variant="secondary"
          disabled={!isNew}
          onPress={give}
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
