import { CHANGE_PARTS, type GrowthReport, type GrowthSlot } from '@fire/core';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { BarChart, ChartGroup, Legend, LineChart } from '../../components/charts';
import { Column, Text } from '../../components/common';
import { useBaseCurrency } from '../../hooks/useRecords';
import { useColors } from '../../hooks/useTheme';
import { usePartColors } from './partColors';
import { PartStrip } from './PartStrip';

interface GrowthChartsProps {
  report: GrowthReport;
  selected: GrowthSlot | undefined;
  onSelect: (key: string) => void;
}

function useTotals({ slots }: GrowthReport) {
  const { t } = useTranslation();
  const { brand, series: palette } = useColors();
  return useMemo(() => {
    const pointsOf = (figure: 'total' | 'invested') =>
      slots.map(({ key, point }) => ({ x: key, y: point?.[figure].toNumber() ?? null, dashed: point?.estimated }));
    const series = [
      { label: t('growth.netWorth'), color: brand, fill: true, points: pointsOf('total') },
      { label: t('growth.invested'), color: palette[7], points: pointsOf('invested') },
    ];
    const lines = series.map(({ label, color }) => ({ label, color, mark: 'line' }) as const);
    const dashes = { label: t('growth.estimated'), color: brand, mark: 'dashed' } as const;
    return { series, legend: slots.some(({ point }) => point?.estimated) ? [...lines, dashes] : lines };
  }, [slots, t, brand, palette]);
}

function useChanges({ slots }: GrowthReport) {
  const { t } = useTranslation();
  const partColors = usePartColors();
  return useMemo(
    () => ({
      series: CHANGE_PARTS.map((part) => ({ label: t(`growth.parts.${part}`), color: partColors[part] })),
      bars: slots.flatMap(({ key, step }) => {
        if (!step) return [];
        const values = CHANGE_PARTS.map((part) => step.rounded[part].toNumber());
        return { x: key, values, faint: step.from.estimated || step.to.estimated };
      }),
    }),
    [slots, t, partColors],
  );
}

/** The line of totals over the bars of change, on one time axis with one cursor. */
export function GrowthCharts({ report, selected, onSelect }: GrowthChartsProps) {
  const { t } = useTranslation();
  const currency = useBaseCurrency();
  const totals = useTotals(report);
  const changes = useChanges(report);
  const { period, slots } = report;
  const shared = { axis: period.view === 'daily' ? 'day' : 'month', currency, readout: false } as const;
  return (
    <ChartGroup xDomain={[slots[0]!.key, slots[slots.length - 1]!.key]} cursor={selected?.key} onCursor={onSelect}>
      <Column gap="none">
        <LineChart
          {...shared}
          testID="growth-line"
          label={t('growth.chart.totals')}
          height={180}
          legend={false}
          series={totals.series}
        />
        <Legend entries={totals.legend} />
      </Column>
      {changes.bars.length > 0 && (
        <Column gap="xs">
          <Text variant="label">{t('growth.chart.changes')}</Text>
          <PartStrip name="chart" of={selected ? selected.step : report.summary} />
          <BarChart
            {...shared}
            {...changes}
            testID="growth-bars"
            label={t('growth.chart.changes')}
            height={150}
            legend={false}
          />
        </Column>
      )}
    </ChartGroup>
  );
}
