import { listedFigures, type Part } from '@fire/core';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Amount, Column, Inline, Text, Touchable } from '../../components/common';
import { space } from '../../constants/theme';
import { useFormat } from '../../hooks/useFormat';
import { useSymbolNames } from '../../hooks/useSymbolNames';
import { useAppNavigation } from '../../navigation/hooks';
import { PartBadges } from './PartBadges';
import { useScopeNames } from './useScopeNames';

export const AssetRow = memo(function AssetRow({ part, namedByAccount }: { part: Part; namedByAccount: boolean }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { navigate } = useAppNavigation();
  const { whatOf, whereOf } = useScopeNames();
  const namesOf = useSymbolNames();
  const { scope, shares, isClosed } = part;
  const { accountId } = scope;
  const figures = listedFigures(part);
  const own = part.own ?? figures;
  const ownValue = own.currency !== figures.currency && !isClosed && format.money(own.value, own.currency);
  const isPrivate = part.assets.holdings[0]?.assetClass === 'private';

  const open = () => {
    if (shares) navigate('HoldingDetail', { symbol: shares.symbol, ...(accountId && { accountId }) });
    else navigate('CashBalanceEditor', { accountId, currency: own.currency });
  };
  const subtitle = isPrivate ? t('common.assetClass.private') : shares && namesOf(shares.symbol).subtitle;

  return (
    <Touchable onPress={open} style={styles.row} testID={`asset-${scope.symbol ?? own.currency}`}>
      <Inline wrap align="flex-start" gap="xs">
        <Column gap="none" style={styles.names}>
          <Text variant="strong" numberOfLines={2}>
            {namedByAccount ? whereOf(scope) : whatOf(scope)}
          </Text>
          {!!subtitle && !namedByAccount && (
            <Text variant="caption" color="textSecondary" numberOfLines={1} style={styles.subtitle}>
              {subtitle}
            </Text>
          )}
        </Column>
        <View style={styles.values}>
          {!isClosed && <Amount value={figures.value} currency={figures.currency} />}
          {shares && !part.isUnpriced && (
            <Amount
              signed
              variant={isClosed ? 'strong' : 'small'}
              value={isClosed ? figures.realisedPL : figures.unrealisedPL}
              currency={figures.currency}
              withPercent={figures.returnPct}
            />
          )}
          {isClosed && (
            <Text variant="caption" color="textSecondary">
              {t('assets.figure.realisedPL')}
            </Text>
          )}
          {!shares && ownValue && (
            <Text variant="small" color="textSecondary" tabular>
              {ownValue}
            </Text>
          )}
        </View>
      </Inline>
      {shares && !isClosed && !isPrivate && (
        <Inline wrap align="flex-start" justify="space-between" gap="xs">
          <Fact label={t('assets.figure.quantity')} value={format.quantity(shares.quantity)} />
          <Fact label={t('assets.row.avgCost')} value={format.price(shares.avgCost, own.currency)} />
          <Fact
            label={t('assets.figure.price')}
            value={format.price(shares.quote && shares.price, own.currency)}
            last={!ownValue}
          />
          {ownValue && <Fact last label={t('assets.figure.value')} value={ownValue} />}
        </Inline>
      )}
      <PartBadges part={part} />
    </Touchable>
  );
});

function Fact({ label, value, last }: { label: string; value: string; last?: boolean }) {
  const align = last ? 'right' : undefined;
  return (
    <View style={styles.fact}>
      <Text variant="caption" color="textSecondary" align={align}>
        {label}
      </Text>
      <Text variant="caption" tabular align={align}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: space.sm, paddingVertical: 12, paddingHorizontal: space.md },
  // Wide enough for most figures, so that the columns line up from row to row.
  fact: { minWidth: '23%' },
  subtitle: { marginTop: 2 },
  names: { flexGrow: 1, flexShrink: 1, flexBasis: 88 },
  values: { alignItems: 'flex-end', maxWidth: '100%', marginLeft: 'auto' },
});
