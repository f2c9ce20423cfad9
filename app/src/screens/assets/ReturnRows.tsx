import { assetsWhere, currenciesOf, performanceOf, usualRateSymbol, type Part, type Unknown } from '@fire/core';
import { useDeferredValue, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Amount, Button, FigureRow, Percent } from '../../components/common';
import { useFormat } from '../../hooks/useFormat';
import { useMarket } from '../../hooks/useMarket';
import { useStatement } from '../../hooks/useStatement';
import { useAppNavigation } from '../../navigation/hooks';
import { Working } from './Working';

const known = <T,>(figure: T | Unknown | undefined) =>
  typeof figure === 'string' ? undefined : (figure as T | undefined);

/** Yearly return, in `currency`, and currency gain. They read every trade, so they follow once the screen is up. */
export function ReturnRows({ part, currency }: { part: Part; currency: string }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { navigate } = useAppNavigation();
  const statement = useStatement();
  const { rates } = useMarket();
  const { baseCurrency } = statement.portfolio;
  const { assets } = part;
  const isUp = useDeferredValue(true, false);
  const [leading, inBase] = useMemo(
    () =>
      isUp ? [...new Set([currency, baseCurrency])].map((into) => performanceOf(statement, assets, rates, into)) : [],
    [isUp, statement, assets, rates, currency, baseCurrency],
  );

  const [foreign] = currenciesOf(assetsWhere({ ...assets, cash: [] }, (asset) => asset.currency !== baseCurrency));
  const whyNot = (figure: unknown) =>
    typeof figure === 'string' ? t(`assets.unknown.${figure as Unknown}`) : undefined;
  const baseReturn = known(inBase?.yearlyReturnPct);
  const lacksRates = [leading?.currencyGain, (inBase ?? leading)?.yearlyReturnPct].includes('noTradeDateRate');
  return (
    <>
      <FigureRow
        testID="figure-yearlyReturn"
        label={t('assets.figure.yearlyReturn')}
        value={<Percent signed variant="strong" value={known(leading?.yearlyReturnPct)} />}
        note={
          whyNot(leading?.yearlyReturnPct) ??
          (baseReturn === undefined
            ? undefined
            : t('assets.inCurrency', { figure: format.percent(baseReturn, { signed: true }), currency: baseCurrency }))
        }
        explanation={
          <Working
            words={[
              t('assets.explain.yearlyReturn'),
              foreign && t('assets.explain.yearlyReturnRates', { currency: baseCurrency }),
            ]}
          />
        }
      />
      {foreign && (
        <FigureRow
          testID="figure-currencyGain"
          label={t('assets.figure.currencyGain')}
          value={<Amount signed value={known(leading?.currencyGain)} currency={baseCurrency} />}
          note={whyNot(leading?.currencyGain)}
          explanation={t('assets.explain.currencyGain')}
        />
      )}
      {foreign && lacksRates && (
        <Button
          compact
          variant="secondary"
          label={t('assets.importRates')}
          onPress={() => navigate('ImportMarket', { symbol: usualRateSymbol(foreign, baseCurrency) })}
        />
      )}
    </>
  );
}
