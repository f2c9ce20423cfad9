import { dateShiftOf, monthsToGoal, PRACTICE_MONTHS, practiceOf } from '@fire/core';
import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Divider, FigureRow, SectionTitle, Text } from '../../components/common';
import { useFormat } from '../../hooks/useFormat';
import { useGoalSetting, type LiveGoal } from '../../hooks/useGoalStanding';
import { useLedger } from '../../hooks/usePortfolio';
import { useToday } from '../../hooks/useToday';
import { ExcludedNotice } from './GoalNotices';
import { PracticeChart } from './PracticeChart';
import { useGoalWords } from './useGoalWords';

export const PracticeCard = memo(function PracticeCard({ live }: { live: LiveGoal }) {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useGoalWords();
  const ledger = useLedger();
  const setting = useGoalSetting();
  const today = useToday();
  const { plan, currency } = live;
  const { months, average, excluded } = useMemo(
    () => practiceOf(ledger, live, setting, today),
    [ledger, live, setting, today],
  );
  const atThisPace = monthsToGoal({ ...plan, monthly: average ?? 0 });
  const shift = dateShiftOf(monthsToGoal(plan), atThisPace);

  return (
    <>
      <SectionTitle title={t('goal.practice.title')} />
      <Card testID="goal-practice">
        {average === undefined ? (
          <Text variant="small" color="textSecondary">
            {t('goal.practice.tooEarly', { needed: PRACTICE_MONTHS.least, have: months.length })}
          </Text>
        ) : (
          <>
            <Text variant="small" color="textSecondary">
              {t('goal.practice.over', { months: months.length })}
            </Text>
            <FigureRow label={t('goal.practice.planned')} value={format.money(plan.monthly, currency)} />
            <FigureRow
              label={t('goal.practice.added')}
              value={format.money(average, currency)}
              explanation={t('goal.practice.explanation')}
            />
            <PracticeChart months={months} planned={plan.monthly} currency={currency} />
            <Divider />
            <FigureRow
              strong
              label={t('goal.practice.atThisPace')}
              value={words.date(atThisPace)}
              note={atThisPace === undefined ? undefined : words.shift(shift)}
            />
            <ExcludedNotice excluded={excluded} into={live.keptIn} />
          </>
        )}
      </Card>
    </>
  );
});
