import { listedFigures, type Part } from '@fire/core';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Amount, Column, Inline, Text, Touchable } from '../../components/common';
import { space } from '../../constants/theme';
import { useFormat } from '../../hooks/useFormat';
import { useSymbolNames } from '../../hooks/useSymbolNames';
import { useIsTextLarge, useTextScale } from '../../hooks/useTextScale';
import { useAppNavigation } from '../../navigation/hooks';
import { PartBadges } from './PartBadges';
import { useScopeNames } from './useScopeNames';

/** The least room for words. An amount that leaves less moves to a line of its own. */
const [NAME_WIDTH, ABOUT_WIDTH] = [88, 48];

export const AssetRow = memo(function AssetRow({ part, namedByAccount }: { part: Part; namedByAccount: boolean }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { navigate } = useAppNavigation();
  const { whatOf, whereOf } = useScopeNames();
  const namesOf = useSymbolNames();
  const textScale = useTextScale();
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
  const about = isPrivate ? t('common.assetClass.private') : shares && namesOf(shares.symbol).subtitle;

  return (
    <Touchable onPress={open} style={styles.row} testID={`asset-${scope.symbol ?? own.currency}`}>
      <Column gap="none">
        <Inline wrap align="flex-start" justify="flex-end" gap="xs">
          <Text variant="strong" numberOfLines={3} style={[styles.words, { flexBasis: NAME_WIDTH * textScale }]}>
            {namedByAccount ? whereOf(scope) : whatOf(scope)}
          </Text>
          <Amount signed={isClosed} value={isClosed ? figures.realisedPL : figures.value} currency={figures.currency} />
        </Inline>
        <Inline wrap justify="flex-end" gap="xs">
          {!!about && !namedByAccount && (
            <Text
              variant="caption"
              color="textSecondary"
              numberOfLines={1}
              style={[styles.words, { flexBasis: ABOUT_WIDTH * textScale }]}
            >
              {about}
            </Text>
          )}
          {shares && !isClosed && !part.isUnpriced && (
            <Amount
              signed
              variant="small"
              value={figures.unrealisedPL}
              currency={figures.currency}
              withPercent={figures.returnPct}
            />
          )}
          {(isClosed || (!shares && ownValue)) && (
            <Text variant="small" color="textSecondary" tabular>
              {isClosed ? t('assets.figure.realisedPL') : ownValue}
            </Text>
          )}
        </Inline>
      </Column>
      {shares && !isClosed && !isPrivate && (
        <Inline wrap align="flex-start" justify="space-between" gap="xs">
          <Fact place="first" label={t('assets.figure.quantity')} value={format.quantity(shares.quantity)} />
          <Fact label={t('assets.row.avgCost')} value={format.price(shares.avgCost, own.currency)} />
          <Fact label={t('assets.figure.price')} value={format.price(shares.quote && shares.price, own.currency)} />
          {ownValue && <Fact place="total" label={t('assets.figure.value')} value={ownValue} />}
        </Inline>
      )}
      <PartBadges part={part} />
    </Touchable>
  );
});

function Fact({ label, value, place }: { label: string; value: string; place?: 'first' | 'total' }) {
  const isLarge = useIsTextLarge();
  const textAlign = isLarge || place === 'first' ? 'left' : 'right';
  return (
    <View style={isLarge ? styles.largeFact : place === 'total' ? styles.totalFact : styles.fact}>
      <Text variant="caption" color="textSecondary" align={textAlign}>
        {label}
      </Text>
      <Text variant="caption" tabular align={textAlign}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: space.sm, paddingVertical: 12, paddingHorizontal: space.md },
  words: { flexGrow: 1, flexShrink: 1 },
  // Wide enough for most figures, so that the columns line up from row to row.
  fact: { minWidth: '21%' },
  totalFact: { minWidth: '29%' },
  largeFact: { minWidth: '48%' },
});
