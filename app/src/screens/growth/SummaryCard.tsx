import { slotKeyOf, type GrowthSummary, type GrowthView } from '@fire/core';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Divider, FigureRow, Inline, Percent, Text, Touchable } from '../../components/common';
import { radius, space } from '../../constants/theme';
import { useFormat } from '../../hooks/useFormat';
import { themedStyles } from '../../hooks/useTheme';
import { PartFigures } from './PartFigures';

interface SummaryCardProps {
  view: GrowthView;
  summary: GrowthSummary;
  onSelect: (key: string) => void;
}

export const SummaryCard = memo(function SummaryCard({ view, summary, onSelect }: SummaryCardProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const end = (name: 'start' | 'end', { total, currency, date, estimated }: GrowthSummary['from']) => (
    <FigureRow
      testID={`summary-${name}`}
      label={t(`growth.summary.${name}`)}
      value={format.money(total, currency)}
      note={estimated ? `${format.day(date)} · ${t('growth.estimated')}` : format.day(date)}
    />
  );
  const extreme = (name: 'best' | 'worst') => {
    const step = summary[name]!;
    const key = slotKeyOf(view, step.to.date);
    return (
      <Touchable testID={`summary-${name}`} onPress={() => onSelect(key)} style={styles.extreme}>
        <Text variant="caption" color="textSecondary">
          {t(`growth.summary.${name}.${view}`)}
        </Text>
        <Percent signed variant="strong" value={step.returnPct} />
        <Text variant="caption">{view === 'daily' ? format.day(key) : format.month(key)}</Text>
      </Touchable>
    );
  };
  return (
    <Card title={t('growth.summary.title')} testID="growth-summary">
      {end('start', summary.from)}
      {end('end', summary.to)}
      <Divider />
      <PartFigures name="summary" of={summary} />
      {summary.best?.returnPct !== summary.worst?.returnPct && (
        <Inline align="stretch">
          {extreme('best')}
          {extreme('worst')}
        </Inline>
      )}
    </Card>
  );
});

const useStyles = themedStyles((colors) => ({
  extreme: {
    flex: 1,
    marginTop: space.sm,
    gap: 2,
    padding: space.sm + space.xs,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.border,
  },
}));
