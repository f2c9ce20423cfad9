import { leadingFigures, type Figures, type Part } from '@fire/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Amount, Card, Divider, FigureRow, Percent } from '../../components/common';
import { space } from '../../constants/theme';
import { useFormat } from '../../hooks/useFormat';
import { ReturnRows } from './ReturnRows';
import { Working, type Term } from './Working';

type MoneyFigure = Exclude<keyof Figures, 'currency' | 'returnPct'>;

const SIGNED: readonly MoneyFigure[] = ['unrealisedPL', 'realisedPL', 'dividends', 'totalGain'];

const TWO_LINE_ROWS = { gap: space.md };

/** Enough places for a quantity times a price to come out as the figure that it explains. */
const IN_FULL = { maxPlaces: 8 };

function useFigureRows(part: Part) {
  const { t } = useTranslation();
  const format = useFormat();
  const figures = leadingFigures(part);
  const { currency } = figures;
  const { base, assets, missingRates } = part;
  const converted = currency !== base.currency && missingRates.length === 0 ? base : undefined;
  const written = (of: Figures, figure: MoneyFigure) =>
    format.money(of[figure], of.currency, { signed: SIGNED.includes(figure) });

  const foreign = [...assets.holdings, ...assets.cash].flatMap(({ rate }) => (rate?.legs.length ? rate : []));
  const rateNotes = [...new Map(foreign.map((rate) => [rate.base, rate])).values()].map(({ base, quote, rate, date }) =>
    t('assets.explain.converted', { base, quote, rate: format.rate(rate), date: format.day(date) }),
  );

  const term = (figure: MoneyFigure, sign = ''): Term => [
    `${sign} ${t(`assets.figure.${figure}`)}`.trim(),
    written(figures, figure),
  ];
  const row = (figure: MoneyFigure, { terms, strong }: { terms?: Term[]; strong?: boolean } = {}) => (
    <FigureRow
      strong={strong}
      testID={`figure-${figure}`}
      label={t(`assets.figure.${figure}`)}
      value={<Amount value={figures[figure]} currency={currency} signed={SIGNED.includes(figure)} />}
      note={converted && written(converted, figure)}
      explanation={
        <Working words={[t(`assets.explain.${figure}`), ...rateNotes]} terms={terms && [...terms, term(figure, '=')]} />
      }
    />
  );
  return { figures, row, term, spacing: converted && TWO_LINE_ROWS };
}

/** Every figure of a part of the portfolio, laid out as two sums. `children` go on top of the first. */
export function FigureCards({ part, title, children }: { part: Part; title: string; children?: ReactNode }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { figures, row, term, spacing } = useFigureRows(part);
  const { shares, assets } = part;
  const { currency, returnPct } = figures;
  const cash = assets.cash.length > 0 ? [term('cash', '+')] : [];
  const hasHoldings = assets.holdings.length > 0;
  const quantity: Term[] = shares ? [[t('assets.figure.quantity'), format.quantity(shares.quantity)]] : [];
  const times = (figure: 'price' | 'avgCost'): Term[] | undefined =>
    shares && [...quantity, [`× ${t(`assets.figure.${figure}`)}`, format.price(shares[figure], currency, IN_FULL)]];
  const unrealised = row('unrealisedPL', {
    terms: [term('value'), ...(cash.length > 0 ? [term('cash', '−')] : []), term('cost', '−')],
  });

  return (
    <>
      <Card title={title} style={spacing}>
        {children}
        {hasHoldings && row('cost', { terms: times('avgCost') })}
        {hasHoldings && unrealised}
        {cash.length > 0 && row('cash')}
        <Divider />
        {row('value', { strong: true, terms: times('price') ?? [term('cost'), term('unrealisedPL', '+'), ...cash] })}
      </Card>
      {hasHoldings && (
        <>
          <Card title={t('assets.gains')} style={spacing}>
            {unrealised}
            {row('realisedPL')}
            {row('dividends')}
            <Divider />
            {row('totalGain', {
              strong: true,
              terms: [term('unrealisedPL'), term('realisedPL', '+'), term('dividends', '+')],
            })}
          </Card>
          <Card title={t('assets.returns')} style={spacing}>
            <FigureRow
              testID="figure-returnPct"
              label={t('assets.figure.returnPct')}
              value={<Percent signed variant="strong" value={returnPct} />}
              explanation={
                <Working
                  words={[t('assets.explain.returnPct')]}
                  terms={[
                    term('unrealisedPL'),
                    term('cost', '÷'),
                    [`= ${t('assets.figure.returnPct')}`, format.percent(returnPct, { signed: true })],
                  ]}
                />
              }
            />
            <ReturnRows part={part} />
          </Card>
        </>
      )}
    </>
  );
}
