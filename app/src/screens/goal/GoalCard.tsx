import type { Goal } from '@fire/core';
import { useTranslation } from 'react-i18next';
import { Button, Card, Column, Icon, Inline, RoundIcon, Text } from '../../components/common';
import { useLiveGoal } from '../../hooks/useGoalStanding';
import { useGoal } from '../../hooks/useRecords';
import { useAppNavigation } from '../../navigation/hooks';
import { GoalNotices } from './GoalNotices';
import { GoalSummary } from './GoalSummary';

/** Home's card. */
export function GoalCard() {
  const goal = useGoal();
  return goal ? <GoalProgress goal={goal} /> : <Invitation />;
}

function GoalProgress({ goal }: { goal: Goal }) {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const live = useLiveGoal(goal);
  return (
    <Column testID="goal-card">
      <Card onPress={() => navigate('Goal')}>
        <Inline>
          <Icon name="flag" color="brand" size={16} />
          <Column grow>
            <Text variant="label" color="textSecondary">
              {t('goal.independence')}
            </Text>
          </Column>
          <Icon name="chevron-forward" size={18} />
        </Inline>
        <GoalSummary plan={live.plan} currency={live.currency} variant="headline" />
      </Card>
      {/* Home says for itself what its net worth leaves out. */}
      <GoalNotices live={live} withExcluded={false} />
    </Column>
  );
}

function Invitation() {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  return (
    <Card testID="goal-card">
      <Inline gap="md">
        <RoundIcon name="flag" />
        <Column grow gap="xs">
          <Text heading variant="strong">
            {t('goal.none.title')}
          </Text>
          <Text variant="small" color="textSecondary">
            {t('goal.none.message')}
          </Text>
        </Column>
      </Inline>
      <Button variant="secondary" label={t('goal.none.action')} onPress={() => navigate('GoalEditor')} />
    </Card>
  );
}
