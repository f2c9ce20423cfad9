import { FORECAST_YEARS, forecastOf, forecastTrialSchema, goalAsShown } from '@fire/core';
import type { Forecast, Goal } from '@fire/core';
import { memo, useDeferredValue, useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { LineChart } from '../../components/charts';
import { Button, Card, Notice, Screen, Text } from '../../components/common';
import { AmountField, useSchemaForm } from '../../components/forms';
import { seriesColor } from '../../constants/theme';
import { useLiveGoal, type LiveGoal } from '../../hooks/useGoalStanding';
import { useGoal } from '../../hooks/useRecords';
import { useColors } from '../../hooks/useTheme';
import { StatusLine } from '../sync/StatusLine';
import { ForecastTable } from './ForecastTable';
import { GoalNotices } from './GoalNotices';
import { NoGoal } from './NoGoal';
import { useGoalWords } from './useGoalWords';

export function ForecastScreen() {
  const { t } = useTranslation();
  const goal = useGoal();
  if (!goal) return <NoGoal title={t('goal.forecast.noneTitle')} message={t('goal.forecast.noneMessage')} />;
  return <ForecastOfGoal goal={goal} />;
}

function ForecastOfGoal({ goal }: { goal: Goal }) {
  const live = useLiveGoal(goal);
  return (
    <Screen>
      <GoalNotices live={live} />
      <Trial key={`${goal.updatedAt} ${live.currency}`} live={live} />
      <StatusLine />
    </Screen>
  );
}

/** The goal's figures, which can be typed over for as long as the screen is open. */
function Trial({ live }: { live: LiveGoal }) {
  const { t } = useTranslation();
  const words = useGoalWords();
  const { plan, currency } = live;
  const { monthlyContribution, annualReturnPct } = goalAsShown(live.goal, live);
  const form = useSchemaForm(forecastTrialSchema, { monthlyContribution, annualReturnPct });
  const { control, formState } = form;
  const typed = useWatch({ control });
  const figureOf = (name: keyof typeof typed, saved: number) =>
    formState.dirtyFields[name] && forecastTrialSchema.pick([name]).isValidSync(typed) ? Number(typed[name]) : saved;
  const monthly = figureOf('monthlyContribution', plan.monthly);
  const returnPct = figureOf('annualReturnPct', plan.returnPct);
  const tried = useDeferredValue(useMemo(() => ({ ...plan, monthly, returnPct }), [plan, monthly, returnPct]));
  const forecast = useMemo(() => forecastOf(tried), [tried]);

  return (
    <>
      <Card>
        <AmountField
          control={control}
          name="monthlyContribution"
          label={t('goal.monthly')}
          currency={currency}
          onChanged={() => form.trigger('monthlyContribution')}
        />
        <AmountField
          control={control}
          name="annualReturnPct"
          label={t('goal.return')}
          hint={t('goal.forecast.temporary')}
          suffix="%"
          allowNegative
          onChanged={() => form.trigger('annualReturnPct')}
        />
        {formState.isDirty && (
          <Button compact variant="secondary" label={t('goal.forecast.reset')} onPress={() => form.reset()} />
        )}
      </Card>
      <ForecastChart forecast={forecast} target={plan.target} currency={currency} />
      {plan.inflationPct !== 0 && <Notice tone="neutral" message={words.inflation(tried)} />}
      <ForecastTable forecast={forecast} currency={currency} />
    </>
  );
}

interface ForecastChartProps {
  forecast: Forecast;
  target: number;
  currency: string;
}

const ForecastChart = memo(function ForecastChart({
  forecast: { rows, wait, goalYear },
  target,
  currency,
}: ForecastChartProps) {
  const { t } = useTranslation();
  const words = useGoalWords();
  const colors = useColors();
  const verdict = goalYear === 0 ? 'reached' : goalYear! > FORECAST_YEARS ? 'beyond' : 'inYear';
  return (
    <Card>
      <Text variant="strong" aria-live="polite">
        {goalYear === undefined
          ? t('goal.unreachable')
          : t(`goal.forecast.${verdict}`, { year: goalYear, date: words.headline(wait) })}
      </Text>
      <LineChart
        label={t('goal.forecast.chart')}
        axis="number"
        currency={currency}
        formatValue={(value) => words.projected(value, currency)}
        formatX={(year) => t('goal.forecast.yearNumber', { year })}
        fromZero
        series={[
          {
            label: t('goal.forecast.end'),
            color: colors.brand,
            fill: true,
            points: rows.map(({ year, end }) => ({ x: year, y: end })),
          },
        ]}
        references={[{ label: t('goal.chart.targetLine'), y: target }]}
        markers={rows
          .filter(({ year }) => year === goalYear)
          .map(({ year, end }) => ({
            x: year,
            y: end,
            label: t('goal.forecast.goalYear'),
            color: seriesColor(colors, 1),
          }))}
      />
    </Card>
  );
});
