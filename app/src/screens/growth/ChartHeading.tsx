import type { GrowthReport, GrowthSlot } from '@fire/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Amount, Column, FitText, IconButton, Inline, Text } from '../../components/common';
import { useFormat } from '../../hooks/useFormat';
import { useIsTextLarge } from '../../hooks/useTextScale';
import { useGrowthText } from './useGrowthText';

interface ChartHeadingProps {
  report: GrowthReport;
  selected: GrowthSlot | undefined;
  onSelect: (key: string | undefined) => void;
}

/**
 * The figures at the cursor, or with no cursor the latest total and the period's change. Its height never varies,
 * so the charts stay under the finger.
 */
export function ChartHeading({ report, selected, onSelect }: ChartHeadingProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const text = useGrowthText();
  const Change = useIsTextLarge() ? Column : Inline;
  const drawn = report.slots.filter(({ point }) => point);
  const shown = selected ?? drawn[drawn.length - 1];
  if (!shown?.point) return null;

  const { total, invested, currency, estimated } = shown.point;
  const change = selected ? selected.step : report.summary;
  const index = drawn.indexOf(shown);
  const [earlier, later] = selected ? [drawn[index - 1], drawn[index + 1]] : [shown, undefined];
  const when = text.slot(report.period.view, shown.key);
  return (
    <Column gap="none" testID="growth-heading">
      <Inline gap="none" style={styles.top}>
        <Column grow>
          <FitText variant="small" color="textSecondary" tabular={false}>
            {estimated ? `${when} · ${t('growth.estimated')}` : when}
          </FitText>
        </Column>
        <IconButton
          icon="chevron-back"
          label={t('growth.chart.previous')}
          disabled={!earlier}
          onPress={() => onSelect(earlier?.key)}
        />
        <IconButton
          icon="chevron-forward"
          label={t('growth.chart.next')}
          disabled={!later}
          onPress={() => onSelect(later?.key)}
        />
      </Inline>
      <Amount testID="growth-total" variant="headline" value={total} currency={currency} />
      <Change gap="xs">
        <Amount signed variant="label" value={change?.rounded.change} currency={currency} />
        {change && (
          <Text variant="caption" color="textSecondary">
            {text.since(change)}
          </Text>
        )}
      </Change>
      <FitText
        variant="caption"
        color="textSecondary"
      >{`${t('growth.invested')} ${format.money(invested, currency)}`}</FitText>
    </Column>
  );
}

const styles = StyleSheet.create({
  top: { marginTop: -12, marginBottom: -8, marginRight: -12 },
});
