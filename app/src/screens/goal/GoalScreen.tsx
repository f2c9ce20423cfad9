import { chartHorizonOf, chartMonthsOf, monthsToGoal, projectionAt, USUAL_VOLATILITY_PCT } from '@fire/core';
import type { Goal, Simulation } from '@fire/core';
import { memo, useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Card,
  Column,
  Divider,
  Row,
  RowGroup,
  Screen,
  SectionTitle,
  Text,
  useHeaderActions,
} from '../../components/common';
import { useFormat } from '../../hooks/useFormat';
import { useLiveGoal, type LiveGoal } from '../../hooks/useGoalStanding';
import { useGoal } from '../../hooks/useRecords';
import { useServer } from '../../hooks/useServer';
import { useSimulation } from '../../hooks/useSimulation';
import { useAppNavigation } from '../../navigation/hooks';
import { StatusLine } from '../sync/StatusLine';
import { Arrival } from './Arrival';
import { CertaintyCard } from './CertaintyCard';
import { GoalNotices } from './GoalNotices';
import { GoalSummary } from './GoalSummary';
import { MilestonesCard } from './MilestonesCard';
import { NoGoal } from './NoGoal';
import { PracticeCard } from './PracticeCard';
import { Remedies } from './Remedies';
import { TimelineChart } from './TimelineChart';
import { useGoalWords } from './useGoalWords';
import { WhatIfCard } from './WhatIfCard';

export function GoalScreen() {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const goal = useGoal();
  const edit = { icon: 'create-outline', label: t('goal.edit'), onPress: () => navigate('GoalEditor') } as const;
  useHeaderActions(goal ? [edit] : []);
  return goal ? <Timeline goal={goal} /> : <NoGoal title={t('goal.none.title')} message={t('goal.none.message')} />;
}

function Timeline({ goal }: { goal: Goal }) {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const { refresh } = useServer();
  const live = useLiveGoal(goal);
  const wait = monthsToGoal(live.plan);
  const horizon = chartHorizonOf(wait);
  const months = useMemo(() => chartMonthsOf(horizon), [horizon]);
  const [volatilityPct, setVolatilityPct] = useState(USUAL_VOLATILITY_PCT);
  const { simulation, running } = useSimulation(live.plan, volatilityPct, months);
  const isAhead = wait !== 0;
  // What is below the fold is drawn after the date and its chart.
  const showsRest = useDeferredValue(true, false);

  return (
    <Screen onRefresh={refresh}>
      <GoalNotices live={live} />
      <Headline live={live} months={months} band={isAhead ? simulation?.band : undefined} />
      <MilestonesCard live={live} />
      {isAhead && showsRest && (
        <>
          <SectionTitle title={t('goal.whatIf.title')} />
          {/* Tried amounts mean nothing in another currency. */}
          <WhatIfCard key={live.currency} live={live} />
          <PracticeCard live={live} />
          <CertaintyCard simulation={simulation} running={running} onVolatility={setVolatilityPct} />
        </>
      )}
      <RowGroup>
        <Row icon="stats-chart-outline" title={t('goal.toForecast')} chevron onPress={() => navigate('Forecast')} />
      </RowGroup>
      <StatusLine />
    </Screen>
  );
}

interface HeadlineProps {
  live: LiveGoal;
  months: readonly number[];
  band: Simulation['band'] | undefined;
}

const Headline = memo(function Headline({ live, months, band }: HeadlineProps) {
  const { t } = useTranslation();
  const { plan, currency } = live;
  const wait = monthsToGoal(plan);
  return (
    <Card testID="goal-headline">
      <Text heading variant="label" color="textSecondary">
        {t('goal.independence')}
      </Text>
      <GoalSummary plan={plan} currency={currency} variant="display" />
      {wait === 0 && <Arrival plan={plan} currency={currency} />}
      {wait === undefined && <Remedies plan={plan} currency={currency} />}
      <Divider />
      <TimelineChart plan={plan} currency={currency} months={months} band={band} />
      <Assumptions live={live} />
    </Card>
  );
});

function Assumptions({ live }: { live: LiveGoal }) {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useGoalWords();
  const { plan, currency, keptIn, accountsLeftOut, hasUnpriced, isOverridden } = live;
  const wait = monthsToGoal(plan);
  const [atGoal] = wait ? projectionAt(plan, [wait]) : [];
  const sentences = [
    t('goal.assumes.plan', { monthly: format.money(plan.monthly, currency), return: words.pct(plan.returnPct) }),
    atGoal &&
      atGoal.growth > 0 &&
      atGoal.putIn > 0 &&
      t('goal.assumes.parts', {
        putIn: format.compact(atGoal.putIn, { currency }),
        growth: format.compact(atGoal.growth, { currency }),
      }),
    plan.inflationPct !== 0 && words.inflation(plan),
    plan.current < 0 && t('goal.assumes.debt'),
    !isOverridden && accountsLeftOut > 0 && t('goal.assumes.leftOut', { count: accountsLeftOut }),
    !isOverridden && hasUnpriced && t('goal.assumes.unpriced'),
    keptIn !== currency && t('goal.assumes.converted', { keptIn }),
  ];
  return (
    <Column>
      <Divider />
      <Text variant="caption" color="textSecondary">
        {sentences.filter(Boolean).join(' ')}
      </Text>
    </Column>
  );
}
