import { chartWithin, holdingChartOf, isStale, PRICE_RANGES, priceChangePct, wasPaidInto } from '@fire/core';
import type { HoldingChart, Part, PriceRange, Quote, Shares } from '@fire/core';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LineChart } from '../../components/charts';
import { Badge, ButtonRow, Card, Column, FitText, Inline, LoadingState, Notice } from '../../components/common';
import { Percent, Segmented, Text } from '../../components/common';
import type { Fetched } from '../../hooks/fetched';
import { useFormat } from '../../hooks/useFormat';
import { useLedger, usePortfolio } from '../../hooks/usePortfolio';
import { useProblemText } from '../../hooks/useProblemText';
import { useSymbolNames } from '../../hooks/useSymbolNames';
import { useColors } from '../../hooks/useTheme';
import { useAppNavigation } from '../../navigation/hooks';
import { StatusLine } from '../sync/StatusLine';

const FEW_CLOSES = 30;

interface PriceCardProps {
  part: Part;
  shares: Shares;
  /** The history's quotes in the holding's currency. */
  quotes: readonly Quote[];
  history: Fetched<unknown>;
}

export function PriceCard({ part, shares: { symbol, quote, price }, quotes, history }: PriceCardProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const textOf = useProblemText();
  const { navigate } = useAppNavigation();
  const { day } = usePortfolio();
  const splits = useLedger().splits.get(symbol);
  const { holdings } = part.assets;
  const { currency, assetClass } = holdings[0]!;
  const [chosenRange, setRange] = useState<PriceRange>();
  const whole = useMemo(
    () =>
      holdingChartOf(
        holdings.map(({ position }) => position),
        quotes,
        splits,
        day,
      ),
    [holdings, quotes, splits, day],
  );
  // With only a few typed prices, a year would leave out the trades that give them meaning.
  const range = chosenRange ?? (whole.closes.length > FEW_CLOSES ? '1Y' : 'all');
  const chart = useMemo(() => chartWithin(whole, range), [whole, range]);
  const change = holdings.some(wasPaidInto) ? undefined : priceChangePct(chart);
  const about = [useSymbolNames()(symbol).subtitle, t(`common.assetClass.${assetClass}`)];

  return (
    <Card>
      <Column gap="xs">
        <Text variant="small" color="textSecondary">
          {about.filter(Boolean).join(' · ')}
        </Text>
        <FitText variant="display" testID="holding-price">
          {format.price(quote && price, currency)}
        </FitText>
        {change !== undefined && (
          <Inline gap="xs" wrap>
            <Percent signed value={change} />
            <Text variant="small" color="textSecondary">
              {t('assets.holding.since', { date: format.day(chart.closes[0]!.date) })}
            </Text>
          </Inline>
        )}
        <Inline wrap>
          <Text variant="caption" color="textSecondary">
            {quote
              ? `${t(`common.priceSource.${quote.source}`)} · ${format.day(quote.date)}`
              : t('assets.holding.atCost')}
          </Text>
          {!quote && <Badge tone="warning" label={t('assets.badge.noPrice')} />}
          {quote && isStale(quote.date, day) && <Badge tone="warning" icon="time-outline" label={t('prices.stale')} />}
        </Inline>
        <StatusLine prices={false} />
      </Column>
      {history.loading && quotes.length === 0 ? (
        <LoadingState />
      ) : (
        whole.closes.length + whole.trades.length > 1 && (
          <>
            <PriceChart chart={chart} currency={currency} />
            <Segmented
              label={t('assets.holding.range')}
              options={PRICE_RANGES.map((value) => ({ value, label: t(`assets.range.${value}`) }))}
              value={range}
              onChange={setRange}
            />
          </>
        )
      )}
      {history.problem && (
        <Notice
          tone="neutral"
          title={t('assets.holding.historyFailed')}
          message={textOf(history.problem)}
          action={{ label: t('common.retry'), onPress: history.refetch }}
        />
      )}
      {assetClass !== 'private' && (
        <ButtonRow
          buttons={[
            { variant: 'plain', label: t('prices.type'), onPress: () => navigate('PriceEditor', { symbol }) },
            {
              variant: 'plain',
              label: t('prices.importHistory'),
              onPress: () => navigate('ImportMarket', { symbol, currency }),
            },
          ]}
        />
      )}
    </Card>
  );
}

function PriceChart({ chart, currency }: { chart: HoldingChart; currency: string }) {
  const { t } = useTranslation();
  const format = useFormat();
  const colors = useColors();
  const drawn = useMemo(() => {
    const pointOf = ({ date, price }: { date: string; price?: number }) => ({ x: date, y: price ?? null });
    const series = [
      { label: t('assets.holding.closes'), color: colors.brand, fill: true, points: chart.closes.map(pointOf) },
      {
        label: t('assets.figure.avgCost'),
        color: colors.textSecondary,
        dashed: true,
        points: chart.averageCost.map(pointOf),
      },
    ];
    const markers = chart.trades.map(({ date, price, type }) => ({
      x: date,
      y: price,
      label: t(`common.transactionType.${type}`),
      ...(type === 'buy'
        ? { color: colors.gain, shape: 'up' as const }
        : { color: colors.text, shape: 'down' as const }),
    }));
    return { series: series.filter(({ points }) => points.length > 0), markers };
  }, [chart, colors, t]);
  return (
    <LineChart
      {...drawn}
      label={t('assets.holding.chart')}
      axis="day"
      currency={currency}
      formatValue={(price) => format.price(price, currency)}
    />
  );
}
