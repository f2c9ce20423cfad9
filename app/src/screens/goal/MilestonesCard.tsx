import { coastPointOf, coastYearsOf, milestonesOf } from '@fire/core';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Column, Divider, Row, SectionTitle, Text } from '../../components/common';
import { SelectInput } from '../../components/forms';
import { useFormat } from '../../hooks/useFormat';
import type { LiveGoal } from '../../hooks/useGoalStanding';
import { useToday } from '../../hooks/useToday';
import { useGoalWords } from './useGoalWords';
import { useUndoableChange } from './useUndoableChange';

export const MilestonesCard = memo(function MilestonesCard({ live }: { live: LiveGoal }) {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useGoalWords();
  const { plan, currency } = live;
  return (
    <>
      <SectionTitle title={t('goal.milestones.title')} />
      <Card testID="goal-milestones">
        <Column gap="none">
          {milestonesOf(plan).map(({ pct, amount, months }) => (
            <Row
              key={pct}
              bare
              icon={months === 0 ? 'checkmark' : pct === 100 ? 'flag' : 'flag-outline'}
              iconColor={months === 0 ? 'success' : 'brand'}
              title={words.pct(pct)}
              subtitle={format.compact(amount, { currency })}
              value={words.date(months)}
              subvalue={words.within(months)}
            />
          ))}
        </Column>
        {plan.current < plan.target && <CoastPoint live={live} />}
      </Card>
    </>
  );
});

function CoastPoint({ live }: { live: LiveGoal }) {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useGoalWords();
  const today = useToday();
  const change = useUndoableChange(live);
  const { years, year } = coastYearsOf(live.plan, today, live.goal.coastYear);
  const coast = coastPointOf(live.plan, today, year);
  const found = coast.kind === 'found' ? coast : undefined;
  const story = coast.kind === 'found' && coast.months === 0 ? 'passed' : coast.kind;
  return (
    <Column testID="goal-coast">
      <Divider />
      <Row
        bare
        icon={found?.months === 0 ? 'checkmark' : 'boat-outline'}
        iconColor={found?.months === 0 ? 'success' : 'brand'}
        title={t('goal.coast.title')}
        subtitle={found && format.compact(found.amount, { currency: live.currency })}
        value={found && words.date(found.months)}
        subvalue={words.within(found?.months)}
      />
      <Text variant="small" color="textSecondary">
        {t(`goal.coast.${story}`, { year })}
      </Text>
      {coast.kind !== 'noGrowth' && (
        <SelectInput
          label={t('goal.coast.year')}
          options={years.map((value) => ({ value, label: String(value) }))}
          value={year}
          onChange={(coastYear) => change({ coastYear })}
        />
      )}
    </Column>
  );
}
