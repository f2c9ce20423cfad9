import { dateShiftOf, decimalText, MAX_GOAL_MONTHS, monthAfter, monthlyNeeded, monthlyScaleOf } from '@fire/core';
import { monthsBetween, monthsToGoal, remediesOf, returnScaleOf, type DateShift, type Month } from '@fire/core';
import { memo, useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Column, Divider, FitText, Inline, SectionTitle, Slider, Text } from '../../components/common';
import { MonthInput } from '../../components/forms';
import type { ColorName } from '../../constants/theme';
import { useFormat } from '../../hooks/useFormat';
import type { LiveGoal } from '../../hooks/useGoalStanding';
import { useToday } from '../../hooks/useToday';
import { useGoalWords } from './useGoalWords';
import { useUndoableChange } from './useUndoableChange';
import { WhatIfChart } from './WhatIfChart';

const SHIFT_COLORS: Record<DateShift['kind'], ColorName> = {
  sooner: 'success',
  nowReachable: 'success',
  same: 'textSecondary',
  later: 'warning',
  nowUnreachable: 'warning',
};

interface Trial {
  monthly?: number;
  returnPct?: number;
  /** The date that the monthly amount was worked out for, until a slider moves. */
  wanted?: { month: Month; needs?: number };
  /** Keeps the slider's scale from shrinking under the thumb. */
  highest?: number;
}

/** Holds the tried figures itself, so that a slider redraws this card and nothing else. */
export const WhatIfCard = memo(function WhatIfCard({ live }: { live: LiveGoal }) {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useGoalWords();
  const today = useToday();
  const change = useUndoableChange(live);
  const [trial, setTrial] = useState<Trial>({});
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

  const aimFor = useCallback(
    (month: Month) =>
      setTrial((before) => {
        const aimed = { ...plan, returnPct: before.returnPct ?? plan.returnPct };
        const needs = monthlyNeeded(aimed, monthsBetween(today, month), currency);
        const highest = needs ?? before.highest;
        return { ...before, monthly: needs ?? before.monthly, highest, wanted: { month, needs } };
      }),
    [plan, currency, today],
  );
  const slide = (moved: Trial) => setTrial((before) => ({ ...before, ...moved, wanted: undefined }));
  const apply = async () => {
    const terms = {
      ...(trial.monthly !== undefined && { monthlyContribution: decimalText(trial.monthly) }),
      ...(trial.returnPct !== undefined && { annualReturnPct: decimalText(trial.returnPct) }),
    };
    if (await change(terms, t('goal.whatIf.applied'))) setTrial((latest) => (latest === trial ? {} : latest));
  };

  return (
    <>
      <SectionTitle title={t('goal.whatIf.title')} />
      <Card testID="goal-what-if">
        <Column gap="none" aria-live="polite">
          <FitText variant="title">{words.headline(wait)}</FitText>
          <FitText variant="label" color={SHIFT_COLORS[shift.kind]}>
            {isChanged ? words.shift(shift) : t('goal.whatIf.hint')}
          </FitText>
        </Column>
        <WhatIfChart saved={plan} tried={tried} currency={currency} />
        <Column gap="none">
          <Slider
            label={t('goal.monthly')}
            {...monthlyScaleOf(plan, currency, trial.highest ?? saved.remedies.monthly)}
            value={monthly}
            valueText={format.money(monthly, currency)}
            onChange={(value) => slide({ monthly: value })}
          />
          <Slider
            label={t('goal.return')}
            {...returnScaleOf(plan.returnPct, saved.remedies.returnPct ?? 0)}
            value={returnPct}
            valueText={words.pct(returnPct)}
            onChange={(value) => slide({ returnPct: value })}
          />
        </Column>
        <WantedDate wanted={trial.wanted} currency={currency} onPick={aimFor} />
        <Inline>
          <Column grow>
            <Button variant="secondary" label={t('common.reset')} disabled={!isChanged} onPress={() => setTrial({})} />
          </Column>
          <Column grow>
            <Button label={t('common.apply')} disabled={!isChanged} onPress={apply} />
          </Column>
        </Inline>
      </Card>
    </>
  );
});

interface WantedDateProps {
  wanted: Trial['wanted'];
  currency: string;
  onPick: (month: Month) => void;
}

const WantedDate = memo(function WantedDate({ wanted, currency, onPick }: WantedDateProps) {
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
