import { addDays, CHANGE_PARTS, type GrowthStep } from '@fire/core';
import { useTranslation } from 'react-i18next';
import { Amount, Column, Inline, Swatch, Text } from '../../components/common';
import { radius, space } from '../../constants/theme';
import { useFormat } from '../../hooks/useFormat';
import { themedStyles } from '../../hooks/useTheme';
import { usePartColors } from '../growth/partColors';
import { useGrowthText } from '../growth/useGrowthText';

function Parts({ step }: { step: GrowthStep }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const partColors = usePartColors();
  return (
    <Inline wrap justify="space-between" style={styles.parts}>
      {CHANGE_PARTS.map((part) => (
        <Column key={part} gap="none" accessible testID={`todays-${part}`} style={styles.part}>
          <Inline gap="xs">
            <Swatch color={partColors[part]} size={8} />
            <Text variant="caption" color="textOnTint">
              {t(`growth.parts.${part}`)}
            </Text>
          </Inline>
          <Text variant="captionStrong" tabular>
            {format.money(step.rounded[part], step.to.currency, { signed: true })}
          </Text>
        </Column>
      ))}
    </Inline>
  );
}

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
      {step && <Parts step={step} />}
    </Column>
  );
}

const useStyles = themedStyles((colors) => ({
  parts: { backgroundColor: colors.well, borderRadius: radius.control, padding: space.sm, paddingHorizontal: 12 },
  part: { flexGrow: 1 },
}));
