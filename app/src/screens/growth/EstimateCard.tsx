import { rateSymbol, REPORT_MONTHS, type Estimate } from '@fire/core';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { Card, Notice, Segmented, SwitchRow, Text } from '../../components/common';
import type { GrowthOptions } from '../../hooks/useGrowthOptions';
import type { useGrowthReport } from '../../hooks/useGrowthReport';
import { useBaseCurrency } from '../../hooks/useRecords';
import { useColors } from '../../hooks/useTheme';
import { useAppNavigation } from '../../navigation/hooks';
import { useGrowthText } from './useGrowthText';

function EstimateLimits({ estimate: { atCost, missingRates } }: { estimate: Estimate }) {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const text = useGrowthText();
  const baseCurrency = useBaseCurrency();
  return (
    <>
      {missingRates.length > 0 && (
        <Notice
          tone="warning"
          message={t('growth.estimate.missingRates', { currencies: missingRates.join(', ') })}
          action={{
            label: t('growth.estimate.importRates'),
            onPress: () => navigate('ImportMarket', { symbol: rateSymbol(missingRates[0]!, baseCurrency) }),
          }}
        />
      )}
      {atCost.length > 0 && (
        <Notice
          tone="neutral"
          message={t('growth.estimate.atCost', { symbols: text.symbols(atCost) })}
          action={{
            label: t('growth.estimate.importPrices'),
            onPress: () => navigate('ImportMarket', atCost.length === 1 ? { symbol: atCost[0] } : undefined),
          }}
        />
      )}
    </>
  );
}

interface EstimateCardProps {
  growth: ReturnType<typeof useGrowthReport>;
  options: GrowthOptions;
  onChange: (options: Partial<GrowthOptions>) => void;
  /** Says why there is so little to draw. */
  explain: boolean;
}

export function EstimateCard({ growth, options, onChange, explain }: EstimateCardProps) {
  const { t } = useTranslation();
  const { brand } = useColors();
  const { report, historyStatus, canReachBack } = growth;
  const { view, estimating, sinceFirstTrade } = options;
  return (
    <Card title={explain ? t('growth.starting.title') : undefined}>
      {explain && (
        <Text variant="small" color="textSecondary">
          {t(`growth.starting.${view}`)}
        </Text>
      )}
      <SwitchRow
        label={t('growth.estimate.switch')}
        hint={t('growth.estimate.hint')}
        value={estimating}
        onChange={(on) => onChange({ estimating: on })}
      />
      {estimating && canReachBack && (
        <Segmented
          label={t('growth.reach.label')}
          value={sinceFirstTrade}
          onChange={(since) => onChange({ sinceFirstTrade: since })}
          options={[
            { value: false, label: t('growth.reach.usual', { months: REPORT_MONTHS }) },
            { value: true, label: t('growth.reach.firstTrade') },
          ]}
        />
      )}
      {estimating && historyStatus.loading && <ActivityIndicator color={brand} aria-label={t('common.loading')} />}
      {estimating && historyStatus.problem && !report.estimate && (
        <Notice
          tone="warning"
          message={t('growth.estimate.failed')}
          action={{ label: t('common.retry'), onPress: historyStatus.refetch }}
        />
      )}
      {report.estimate && <EstimateLimits estimate={report.estimate} />}
    </Card>
  );
}
