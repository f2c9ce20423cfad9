import { goalProgressPct, monthsToGoal, type GoalPlan, type Wait } from '@fire/core';
import { useTranslation } from 'react-i18next';
import { Column, Inline, ProgressBar, Text } from '../../components/common';
import { useFormat } from '../../hooks/useFormat';
import { useColors } from '../../hooks/useTheme';
import { useGoalWords } from './useGoalWords';

interface GoalDateProps {
  wait: Wait;
  /** Inflation is taken off, which the user must be told. */
  isReal?: boolean;
  variant: 'display' | 'headline' | 'title';
}

/** The month in which the goal is reached, and the time until then. */
export function GoalDate({ wait, isReal, variant }: GoalDateProps) {
  const { t } = useTranslation();
  const words = useGoalWords();
  return (
    <Column gap="none">
      <Text variant={wait === undefined ? 'section' : variant} color={wait === 0 ? 'success' : 'text'} tabular>
        {words.headline(wait)}
      </Text>
      {!!wait && (
        <Text variant="small" color="textSecondary" tabular>
          {words.timeLeft(wait)}
        </Text>
      )}
      {!!wait && isReal && (
        <Text variant="caption" color="textSecondary">
          {t('goal.inTodaysMoney')}
        </Text>
      )}
    </Column>
  );
}

interface GoalSummaryProps extends Pick<GoalDateProps, 'variant'> {
  plan: GoalPlan;
  currency: string;
}

export function GoalSummary({ plan, currency, variant }: GoalSummaryProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const colors = useColors();
  const wait = monthsToGoal(plan);
  const progress = goalProgressPct(plan);
  return (
    <>
      <GoalDate wait={wait} isReal={plan.inflationPct !== 0} variant={variant} />
      <Column gap="none">
        <Inline>
          <Column grow>
            <ProgressBar
              fraction={progress / 100}
              label={t('goal.progress')}
              tint={wait === 0 ? colors.success : undefined}
            />
          </Column>
          <Text variant="label" tabular>
            {format.percent(progress, { places: 1, trim: true })}
          </Text>
        </Inline>
        <Text variant="small" color="textSecondary" tabular>
          {t('goal.ofTarget', {
            current: format.money(plan.current, currency),
            target: format.money(plan.target, currency),
          })}
        </Text>
      </Column>
    </>
  );
}
