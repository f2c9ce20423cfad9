import { priceGapsOf, usualRateSymbol } from '@fire/core';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/common';
import { useFormat } from '../../hooks/useFormat';
import { useMarket } from '../../hooks/useMarket';
import { usePortfolio } from '../../hooks/usePortfolio';
import { useSymbolNames } from '../../hooks/useSymbolNames';
import { useAppNavigation } from '../../navigation/hooks';

export function usePriceGaps() {
  const portfolio = usePortfolio();
  const { rates } = useMarket();
  return useMemo(() => priceGapsOf(portfolio, rates), [portfolio, rates]);
}

/** Says what is left out for want of a rate, among `currencies` or anywhere. */
export function MissingRateNotices({ currencies }: { currencies?: readonly string[] }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { navigate } = useAppNavigation();
  const { totals, baseCurrency } = usePortfolio();
  return (currencies ?? totals.missingRates).map((currency) => {
    const symbol = usualRateSymbol(currency, baseCurrency);
    const excluded = currencies ? undefined : totals.excluded.find((money) => money.currency === currency);
    const amount = excluded ? format.money(excluded.amount, currency) : t('assets.notice.amountsIn', { currency });
    return (
      <Notice
        key={currency}
        tone="warning"
        title={t('assets.notice.notIncluded', { amount })}
        message={t('assets.notice.noRate', { symbol, baseCurrency })}
        action={{ label: t('assets.notice.enterRate'), onPress: () => navigate('PriceEditor', { symbol }) }}
      />
    );
  });
}

/** Why the net worth may be off: a missing rate, or holdings with no price. Nothing while all is known. */
export function ValuationNotices() {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const namesOf = useSymbolNames();
  const { unpriced } = usePriceGaps();
  return (
    <>
      <MissingRateNotices />
      {unpriced[0] && (
        <Notice
          tone="warning"
          message={
            unpriced.length === 1
              ? t('assets.notice.noPrice', { name: namesOf(unpriced[0]).title })
              : t('assets.notice.noPrices', { number: unpriced.length })
          }
          action={{ label: t('assets.notice.enterPrices'), onPress: () => navigate('UpdatePrices') }}
        />
      )}
    </>
  );
}
