import { spendingFor, USUAL_WITHDRAWAL_PCT, type GoalPlan } from '@fire/core';
import { useTranslation } from 'react-i18next';
import { Button, Column, Text } from '../../components/common';
import { useFormat } from '../../hooks/useFormat';
import { useAppNavigation } from '../../navigation/hooks';
import { useGoalWords } from './useGoalWords';

/** What a reached goal means, and the way to the next one. */
export function Arrival({ plan, currency }: { plan: GoalPlan; currency: string }) {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const format = useFormat();
  const words = useGoalWords();
  return (
    <Column testID="goal-arrival">
      <Text variant="small">
        {t('goal.arrival.pays', {
          rate: words.pct(USUAL_WITHDRAWAL_PCT),
          amount: format.money(spendingFor(plan.current), currency),
        })}
      </Text>
      <Button variant="secondary" label={t('goal.arrival.next')} onPress={() => navigate('GoalEditor')} />
    </Column>
  );
}
