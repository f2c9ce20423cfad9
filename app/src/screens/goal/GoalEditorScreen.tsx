import { decimalText, editingViewOf, goalAsShown, goalStandingOf, goalTermsSchema, goalViewOf } from '@fire/core';
import { liveAssetsOf, monthsToGoal, reviseGoal, roundMoney, type GoalTerms, type GoalView } from '@fire/core';
import { useMemo, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, Card, Column, Text } from '../../components/common';
import { AmountField, AmountInput, Editor, useField, useSchemaForm, type Form } from '../../components/forms';
import { useEditor } from '../../hooks/useEditor';
import { useFormat } from '../../hooks/useFormat';
import { useGoalSetting } from '../../hooks/useGoalStanding';
import { useAppNavigation, useParams } from '../../navigation/hooks';
import { ExcludedNotice } from './GoalNotices';
import { GoalDate } from './GoalSummary';
import { TargetHelper } from './TargetHelper';

const USUAL_RETURN_PCT = '7';

export function GoalEditorScreen() {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const editor = useEditor('goal', useParams<'GoalEditor'>());
  const { initial, save } = editor;
  const setting = useGoalSetting();
  // Fixed at opening, so that a rate that arrives meanwhile cannot change what the typed figures mean.
  const [view] = useState(() =>
    initial ? editingViewOf(initial, setting) : goalViewOf(setting.portfolio.baseCurrency, setting),
  );
  const { currency } = view;
  const form = useSchemaForm<GoalTerms>(goalTermsSchema, fieldsOf(initial, view));
  const { control } = form;
  const toStore = (edited: GoalTerms) => (initial ? reviseGoal(initial, view, edited) : edited);

  return (
    <Editor
      record={editor}
      form={form}
      onSave={(edited) => save(toStore(edited))}
      onDone={() => navigate('Home')}
      summary={<Preview form={form} toStore={toStore} />}
    >
      <Card>
        <Column gap="none">
          <TargetField form={form} view={view} />
          <TargetHelper
            currency={currency}
            onFound={(target) => form.setValue('targetAmount', target, { shouldDirty: true, shouldValidate: true })}
          />
        </Column>
        <CurrentAssetsField form={form} view={view} />
        <AmountField control={control} name="monthlyContribution" label={t('goal.monthly')} currency={currency} />
        <AmountField control={control} name="annualReturnPct" label={t('goal.return')} suffix="%" allowNegative />
        <AmountField
          control={control}
          name="inflationPct"
          label={t('goal.inflation')}
          suffix="%"
          allowNegative
          optional
        />
      </Card>
    </Editor>
  );
}

function fieldsOf(goal: GoalTerms | undefined, view: GoalView): GoalTerms {
  const shown = goal && goalAsShown(goal, view);
  return {
    currency: view.currency,
    targetAmount: shown?.targetAmount ?? '',
    currentAssetsOverride: shown?.currentAssetsOverride ?? '',
    monthlyContribution: shown?.monthlyContribution ?? '',
    annualReturnPct: shown?.annualReturnPct ?? USUAL_RETURN_PCT,
    inflationPct: shown?.inflationPct ?? '',
    coastYear: shown?.coastYear,
  };
}

function TargetField({ form: { control }, view: { currency, keptIn } }: { form: Form<GoalTerms>; view: GoalView }) {
  const { t } = useTranslation();
  const inWords = useFormat().inWords(useWatch({ control, name: 'targetAmount' }) ?? '', currency);
  const hint = keptIn === currency ? inWords : t('goal.editor.converted', { keptIn, currency });
  return (
    <AmountField
      control={control}
      name="targetAmount"
      label={t('goal.editor.target')}
      currency={currency}
      hint={hint}
    />
  );
}

/** Shows the live value while the form holds nothing, so that an override is stored only once it is typed. */
function CurrentAssetsField({ form, view }: { form: Form<GoalTerms>; view: GoalView }) {
  const { t } = useTranslation();
  const setting = useGoalSetting();
  const { total, excluded } = useMemo(() => liveAssetsOf(view, setting), [view, setting]);
  const { value, onChange, ...field } = useField({ control: form.control, name: 'currentAssetsOverride' });
  const [typing, setTyping] = useState(false);
  const isLive = !value && !typing;
  return (
    <Column gap={value ? 'none' : 'sm'}>
      <AmountInput
        {...field}
        label={t('goal.editor.current')}
        hint={t(value ? 'goal.editor.currentTyped' : 'goal.editor.currentLive')}
        currency={view.currency}
        allowNegative
        selectTextOnFocus={isLive}
        value={isLive ? decimalText(roundMoney(total, view.currency)) : value}
        onChange={(text) => {
          setTyping(true);
          onChange(text);
        }}
        onBlur={() => setTyping(false)}
      />
      {value ? (
        <Button
          compact
          variant="plain"
          icon="refresh"
          label={t('goal.useLive')}
          onPress={() => {
            setTyping(false);
            onChange('');
          }}
        />
      ) : (
        <ExcludedNotice excluded={excluded} into={view.keptIn} />
      )}
    </Column>
  );
}

function Preview({ form, toStore }: { form: Form<GoalTerms>; toStore: (edited: GoalTerms) => GoalTerms }) {
  const { t } = useTranslation();
  const setting = useGoalSetting();
  const values = useWatch({ control: form.control });
  const plan =
    goalTermsSchema.isValidSync(values) && goalStandingOf(toStore(goalTermsSchema.cast(values)), setting).plan;
  const isFilledIn = values.targetAmount && values.monthlyContribution && values.annualReturnPct;
  return (
    <Column testID="goal-preview" aria-live="polite">
      {plan ? (
        <GoalDate wait={monthsToGoal(plan)} isReal={plan.inflationPct !== 0} variant="title" />
      ) : (
        <Text variant="small" color="textSecondary">
          {t(isFilledIn ? 'goal.editor.outOfRange' : 'goal.editor.waiting')}
        </Text>
      )}
    </Column>
  );
}
