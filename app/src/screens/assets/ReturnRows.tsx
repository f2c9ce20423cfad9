import { currenciesOf, usualRateSymbol, type Part, type Unknown } from '@fire/core';
import { useTranslation } from 'react-i18next';
import { Amount, Button, FigureRow, Percent } from '../../components/common';
import { useFormat } from '../../hooks/useFormat';
import { usePerformance } from '../../hooks/usePerformance';
import { useAppNavigation } from '../../navigation/hooks';
import { Working } from './Working';

const PENDING = '…';

const isUnknown = (figure: unknown): figure is Unknown => typeof figure === 'string';
const known = <Figure,>(figure: Figure | Unknown) => (isUnknown(figure) ? undefined : figure);

/** Yearly return and currency gain, or why either is unknown. */
export function ReturnRows({ part }: { part: Part }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { navigate } = useAppNavigation();
  const { leading, inBase } = usePerformance(part) ?? {};
  const { currency } = part.base;
  const foreign = currenciesOf({ ...part.assets, cash: [] }).find((held) => held !== currency);
  const whyNot = (figure: unknown) => (isUnknown(figure) ? t(`assets.unknown.${figure}`) : undefined);
  const baseReturn = known(inBase?.yearlyReturnPct);
  const lacksRates = [leading?.currencyGain, (inBase ?? leading)?.yearlyReturnPct].includes('noTradeDateRate');
  return (
    <>
      <FigureRow
        testID="figure-yearlyReturn"
        label={t('assets.figure.yearlyReturn')}
        value={leading ? <Percent signed variant="strong" value={known(leading.yearlyReturnPct)} /> : PENDING}
        note={
          whyNot(leading?.yearlyReturnPct) ??
          (baseReturn === undefined
            ? undefined
            : t('assets.inCurrency', { figure: format.percent(baseReturn, { signed: true }), currency }))
        }
        explanation={
          <Working
            words={[t('assets.explain.yearlyReturn'), foreign && t('assets.explain.yearlyReturnRates', { currency })]}
          />
        }
      />
      {foreign && (
        <FigureRow
          testID="figure-currencyGain"
          label={t('assets.figure.currencyGain')}
          value={leading ? <Amount signed value={known(leading.currencyGain)} currency={currency} /> : PENDING}
          note={whyNot(leading?.currencyGain)}
          explanation={t('assets.explain.currencyGain')}
        />
      )}
      {foreign && lacksRates && (
        <Button
          variant="secondary"
          label={t('assets.importRates')}
          onPress={() => navigate('ImportMarket', { symbol: usualRateSymbol(foreign, currency) })}
        />
      )}
    </>
  );
}
