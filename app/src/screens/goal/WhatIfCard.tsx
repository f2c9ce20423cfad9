import { dateShiftOf, MAX_GOAL_MONTHS, monthAfter, monthlyScaleOf, monthsToGoal, remediesOf } from '@fire/core';
import { returnScaleOf, type DateShift, type Month, type Wait } from '@fire/core';
import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Column, Divider, FitText, Inline, Slider, Text } from '../../components/common';
import { MonthInput } from '../../components/forms';
import type { ColorName } from '../../constants/theme';
import { useFormat } from '../../hooks/useFormat';
import type { LiveGoal } from '../../hooks/useGoalStanding';
import { useToday } from '../../hooks/useToday';
import { useGoalWords } from './useGoalWords';
import { termsOf, useTrial, type Trial } from './useTrial';
import { useUndoableChange } from './useUndoableChange';
import { WhatIfChart } from './WhatIfChart';

const SHIFT_COLORS: Record<DateShift['kind'], ColorName> = {
  sooner: 'success',
  nowReachable: 'success',
  same: 'textSecondary',
  later: 'warning',
  nowUnreachable: 'warning',
};

const SteadySlider = memo(Slider);
const SteadyButton = memo(Button);

/** Holds the tried figures itself, so that a slider redraws this card and nothing else. */
export const WhatIfCard = memo(function WhatIfCard({ live }: { live: LiveGoal }) {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useGoalWords();
  const change = useUndoableChange(live);
  const { trial, setMonthly, setReturn, aimFor, reset, forget } = useTrial(live);
  const { plan, currency } = live;

  const saved = useMemo(() => {
    const wait = monthsToGoal(plan);
    return { wait, remedies: wait === undefined ? remediesOf(plan, currency) : {} };
  }, [plan, currency]);
  const { monthly = plan.monthly, returnPct = plan.returnPct } = trial;
  const tried = { ...plan, monthly, returnPct };
  const wait = monthsToGoal(tried);
  const shift = dateShiftOf(saved.wait, wait);
  const isChanged = monthly !== plan.monthly || returnPct !== plan.returnPct;

  const apply = async () => {
    if (await change(termsOf(trial), t('goal.whatIf.applied'))) forget(trial);
  };

  return (
    <Card testID="goal-what-if">
      <Column gap="none" aria-live="polite">
        <FitText variant="title">{words.headline(wait)}</FitText>
        <FitText variant={isChanged ? 'label' : 'small'} tabular={false} color={SHIFT_COLORS[shift.kind]}>
          {isChanged ? words.shift(shift) : t('goal.whatIf.hint')}
        </FitText>
      </Column>
      <WhatIfChart saved={plan} tried={tried} currency={currency} />
      <Column gap="none">
        <SteadySlider
          label={t('goal.monthly')}
          {...monthlyScaleOf(plan, currency, trial.highest ?? saved.remedies.monthly)}
          value={monthly}
          valueText={format.money(monthly, currency)}
          onChange={setMonthly}
        />
        <SteadySlider
          label={t('goal.return')}
          {...returnScaleOf(plan.returnPct, saved.remedies.returnPct ?? 0)}
          value={returnPct}
          valueText={words.pct(returnPct)}
          onChange={setReturn}
        />
      </Column>
      <WantedDate wanted={trial.wanted} planned={saved.wait} currency={currency} onPick={aimFor} />
      <Inline>
        <Column grow>
          <SteadyButton variant="secondary" label={t('common.reset')} disabled={!isChanged} onPress={reset} />
        </Column>
        <Column grow>
          <Button label={t('common.apply')} disabled={!isChanged} onPress={apply} />
        </Column>
      </Inline>
    </Card>
  );
});

interface WantedDateProps {
  wanted: Trial['wanted'];
  planned: Wait;
  currency: string;
  onPick: (month: Month) => void;
}

const WantedDate = memo(function WantedDate({ wanted, planned, currency, onPick }: WantedDateProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const answer = wanted?.needs === undefined ? 'tooSoon' : wanted.needs === 0 ? 'needsNothing' : 'needs';
  return (
    <Column>
      <Divider />
      <MonthInput
        label={t('goal.whatIf.wanted')}
        min={monthAfter(today, 1)}
        max={monthAfter(today, MAX_GOAL_MONTHS)}
        near={monthAfter(today, planned ?? 1)}
        value={wanted?.month}
        onChange={onPick}
      />
      {wanted && (
        <Text variant="small" aria-live="polite">
          {t(`goal.whatIf.${answer}`, {
            amount: format.money(wanted.needs, currency),
            date: format.month(wanted.month),
          })}
        </Text>
      )}
    </Column>
  );
});
