import { useTranslation } from 'react-i18next';
import { Amount, ButtonRow, Card, Column, Text, Touchable } from '../../components/common';
import { useFormat } from '../../hooks/useFormat';
import { usePart } from '../../hooks/useStatement';
import { useAppNavigation } from '../../navigation/hooks';
import { StatusLine } from '../sync/StatusLine';
import { usePriceGaps } from './ValuationNotices';

export function TotalsCard() {
  const { t } = useTranslation();
  const format = useFormat();
  const { navigate } = useAppNavigation();
  const { base, isUnpriced } = usePart({});
  const { stale } = usePriceGaps();
  const { currency } = base;
  return (
    <Card testID="totals">
      <Touchable accessibilityHint={t('common.explainHint')} onPress={() => navigate('Breakdown')}>
        <Column gap="xs">
          <Text variant="label" color="textSecondary">
            {t('assets.netWorth')}
          </Text>
          <Amount variant="display" value={base.value} currency={currency} testID="assets-total" />
          {base.returnPct !== undefined && !isUnpriced && (
            <>
              <Amount signed value={base.unrealisedPL} currency={currency} withPercent={base.returnPct} />
              <Text variant="caption" color="textSecondary">
                {t('assets.gainOn', { cost: format.money(base.cost, currency) })}
              </Text>
            </>
          )}
        </Column>
      </Touchable>
      <Column gap="xs">
        <StatusLine />
        {stale.length > 0 && (
          <Text variant="caption" color="warning">
            {t('assets.notice.stale', { count: stale.length })}
          </Text>
        )}
      </Column>
      <ButtonRow
        buttons={[
          { label: t('assets.breakdown'), onPress: () => navigate('Breakdown') },
          { label: t('prices.update.title'), onPress: () => navigate('UpdatePrices') },
        ]}
      />
    </Card>
  );
}
