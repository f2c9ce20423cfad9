import { investedCurveOf, isClipped, monthOf, type Backtest, type Month } from '@fire/core';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { LineChart, type LineSeries } from '../../components/charts';
import { Card, Column, FigureRow, Inline, Notice, Percent, SectionTitle, Swatch, Text } from '../../components/common';
import { seriesColor } from '../../constants/theme';
import { useFormat } from '../../hooks/useFormat';
import { useColors } from '../../hooks/useTheme';

export function BacktestReport({ backtest }: { backtest: Backtest }) {
  const { t } = useTranslation();
  const format = useFormat();
  const colors = useColors();
  const { results, currency, monthlyAmount, startMonth, endMonth } = backtest;
  const range = (from: Month, to: Month) =>
    t('backtest.range', { from: format.monthShort(from), to: format.monthShort(to) });

  const series = useMemo((): LineSeries<Month>[] => {
    const invested = investedCurveOf(results).map(({ month, invested }) => ({ x: month, y: invested }));
    return [
      ...results.outcomes.map(({ symbol, curve }, index) => ({
        label: symbol,
        color: seriesColor(colors, index),
        points: invested.map(({ x }, month) => ({ x, y: curve[month]! })),
      })),
      { label: t('backtest.invested'), color: colors.textSecondary, points: invested, dashed: true },
    ];
  }, [results, colors, t]);

  return (
    <>
      <SectionTitle title={t('backtest.results')} />
      {isClipped(backtest) && (
        <Notice
          message={t('backtest.clipped', {
            asked: range(startMonth, endMonth),
            covered: range(monthOf(results.from), monthOf(results.to)),
          })}
        />
      )}
      <Card testID="backtest-summary">
        <Column gap="none">
          <Text variant="strong">
            {t('backtest.plan', { amount: format.money(monthlyAmount, currency), months: results.months })}
          </Text>
          <Text variant="small" color="textSecondary">
            {t('backtest.range', { from: format.day(results.from), to: format.day(results.to) })}
          </Text>
        </Column>
        <LineChart label={t('backtest.chart')} axis="month" currency={currency} series={series} fromZero />
        <FigureRow label={t('backtest.invested')} value={format.money(results.invested, currency)} />
      </Card>
      {results.outcomes.map(({ symbol, finalValue, cagrPct, xirrPct, maxDrawdownPct }, index) => (
        <Card key={index} testID={`backtest-${symbol}`}>
          <Inline>
            <Swatch color={seriesColor(colors, index)} />
            <Column grow>
              <Text heading variant="strong">
                {symbol}
              </Text>
            </Column>
          </Inline>
          <FigureRow strong label={t('backtest.finalValue')} value={format.money(finalValue, currency)} />
          <FigureRow
            label={t('backtest.cagr')}
            value={<Percent variant="strong" signed value={cagrPct} />}
            explanation={t('backtest.cagrExplanation')}
          />
          <FigureRow
            label={t('backtest.xirr')}
            value={<Percent variant="strong" signed value={xirrPct} />}
            explanation={t('backtest.xirrExplanation')}
          />
          <FigureRow
            label={t('backtest.drawdown')}
            value={format.percent(-maxDrawdownPct)}
            explanation={t('backtest.drawdownExplanation')}
          />
        </Card>
      ))}
      <Text variant="caption" color="textSecondary">
        {t('backtest.noDividends')}
      </Text>
    </>
  );
}
