import type { GrowthPoint } from '@fire/core';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Sparkline } from '../../components/charts';
import { Amount, Card, Column, Icon, Inline, Text, Touchable } from '../../components/common';
import { space, typography } from '../../constants/theme';
import { useMarketStatus } from '../../hooks/useMarket';
import { usePortfolio } from '../../hooks/usePortfolio';
import { useRecentGrowth } from '../../hooks/useRecentGrowth';
import { useLacksFirstPrices } from '../../hooks/useRecordedPoints';
import { useRecords } from '../../hooks/useRecords';
import { useColors } from '../../hooks/useTheme';
import { useAppNavigation } from '../../navigation/hooks';
import { StatusLine } from '../sync/StatusLine';
import { TodaysChange } from './TodaysChange';

function Trend({ points }: { points: readonly (GrowthPoint | undefined)[] }) {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const isLine = points.filter(Boolean).length > 1;
  return (
    <Touchable aria-label={t('home.openGrowth')} onPress={() => navigate('Growth')} style={styles.trend}>
      {isLine && <Sparkline values={points.map((point) => point?.total.toNumber() ?? null)} />}
      <Inline gap="xs" wrap>
        <Text variant="caption" color="textSecondary" style={styles.period}>
          {isLine ? t('growth.lastDays', { days: points.length }) : t('home.noTrendYet')}
        </Text>
        <Text variant="label" color="link">
          {t('home.openGrowth')}
        </Text>
        <Icon name="chevron-forward" size={14} color="link" />
      </Inline>
    </Touchable>
  );
}

export function NetWorthCard() {
  const { t } = useTranslation();
  const { brand } = useColors();
  const { totals, baseCurrency } = usePortfolio();
  const { change, isFirstDay, trend } = useRecentGrowth();
  const hasTransactions = useRecords('transactions').size > 0;
  const { settled } = useMarketStatus();
  // On a new device, a total at cost would flash up before the prices arrive.
  const awaitsPrices = useLacksFirstPrices() && !settled;
  return (
    <Card>
      <Column gap="xs">
        <Inline wrap justify="space-between">
          <Text heading variant="label" color="textSecondary">
            {t('growth.netWorth')}
          </Text>
          <StatusLine prices={hasTransactions} />
        </Inline>
        {awaitsPrices ? (
          <ActivityIndicator color={brand} aria-label={t('common.loading')} style={styles.waiting} />
        ) : (
          <Amount testID="net-worth" variant="display" value={totals.value} currency={baseCurrency} />
        )}
        {(hasTransactions || change) && <TodaysChange step={change} isFirstDay={isFirstDay} currency={baseCurrency} />}
      </Column>
      {(hasTransactions || change) && <Trend points={trend} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  trend: { gap: space.xs },
  period: { flexGrow: 1 },
  waiting: { alignSelf: 'flex-start', height: typography.display.lineHeight },
});
