import { addDays, type GrowthStep } from '@fire/core';
import { useTranslation } from 'react-i18next';
import { Amount, Column, Inline, Text } from '../../components/common';
import { PartStrip } from '../growth/PartStrip';
import { useGrowthText } from '../growth/useGrowthText';

interface TodaysChangeProps {
  step?: GrowthStep;
  isFirstDay: boolean;
  currency: string;
}

/** The step from the last snapshot before today to now. */
export function TodaysChange({ step, isFirstDay, currency }: TodaysChangeProps) {
  const { t } = useTranslation();
  const text = useGrowthText();
  const label = step && step.from.date !== addDays(step.to.date, -1) ? text.since(step) : t('home.today');
  return (
    <Column>
      <Inline wrap accessible testID="todays-change">
        <Amount signed value={step?.rounded.change} currency={currency} />
        <Text variant="small" color="textSecondary">
          {isFirstDay ? t('home.noChangeYet') : label}
        </Text>
      </Inline>
      {step && <PartStrip name="todays" of={step} />}
    </Column>
  );
}
