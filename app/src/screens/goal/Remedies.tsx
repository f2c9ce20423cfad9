import { REMEDY_YEARS, remediesOf, type GoalPlan } from '@fire/core';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, Divider, FigureRow, Text } from '../../components/common';
import { useFormat } from '../../hooks/useFormat';
import { useGoalWords } from './useGoalWords';

/** What would bring an unreachable goal within reach. */
export function Remedies({ plan, currency }: { plan: GoalPlan; currency: string }) {
  const { t } = useTranslation();
  const format = useFormat();
  const words = useGoalWords();
  const { monthly, returnPct, target } = useMemo(() => remediesOf(plan, currency), [plan, currency]);
  const hasAny = (monthly ?? returnPct ?? target) !== undefined;
  return (
    <Column testID="goal-remedies">
      <Divider />
      <Text variant="label">{t(hasAny ? 'goal.remedies.title' : 'goal.remedies.none', { years: REMEDY_YEARS })}</Text>
      {monthly !== undefined && <FigureRow label={t('goal.monthly')} value={format.money(monthly, currency)} />}
      {returnPct !== undefined && <FigureRow label={t('goal.return')} value={words.pct(returnPct)} />}
      {target !== undefined && <FigureRow label={t('goal.editor.target')} value={format.money(target, currency)} />}
    </Column>
  );
}
