import { activeAccounts, leadingFigures, missingSplitHint, paysDividends } from '@fire/core';
import type { Part, Quote, Shares, TransactionType } from '@fire/core';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ButtonRow, Chips, Divider, FigureRow, Notice, Screen } from '../../components/common';
import { useHeaderActions, useHeaderTitle } from '../../components/common';
import { RecordGone } from '../../components/forms';
import { useFormat } from '../../hooks/useFormat';
import { useHistory } from '../../hooks/useHistory';
import { useLedger } from '../../hooks/usePortfolio';
import { useRecords } from '../../hooks/useRecords';
import { useServer } from '../../hooks/useServer';
import { usePart } from '../../hooks/useStatement';
import { useSymbolNames } from '../../hooks/useSymbolNames';
import { useAppNavigation, useParams } from '../../navigation/hooks';
import { RecentTransactions } from '../transactions/RecentTransactions';
import { BelowTheFold } from './BelowTheFold';
import { FigureCards } from './FigureCards';
import { PriceCard } from './PriceCard';
import { useScopeNames } from './useScopeNames';
import { MissingRateNotices } from './ValuationNotices';
import { YearsCard } from './YearsCard';

export function HoldingDetailScreen() {
  const params = useParams<'HoldingDetail'>();
  // Navigating to another holding can reuse this screen with new params.
  return <HoldingDetail key={`${params.symbol}@${params.accountId}`} {...params} />;
}

function HoldingDetail({ symbol, accountId: openedOn }: { symbol: string; accountId?: string }) {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const { whereOf } = useScopeNames();
  const { refresh } = useServer();
  const [chosen, setChosen] = useState(openedOn);
  const { holdings } = usePart({ symbol }).assets;
  const accountId = holdings.find((holding) => holding.accountId === chosen)?.accountId;
  const part = usePart({ symbol, accountId });
  const { currency } = leadingFigures(part);
  const history = useHistory([symbol]);
  const quotes = useMemo(() => history.data.filter((quote) => quote.currency === currency), [history.data, currency]);

  const isPrivate = holdings[0]?.assetClass === 'private';
  const active = activeAccounts(useRecords('accounts'));
  const isOwnSymbol = useRecords('own-instruments').has(symbol);
  const typedPrices = {
    icon: 'time-outline',
    label: t('prices.typed.title'),
    onPress: () => navigate('TypedPrices', { symbol }),
  } as const;
  const editSymbol = {
    icon: 'create-outline',
    label: t('prices.symbol.edit'),
    onPress: () => navigate('SymbolEditor', { id: symbol }),
  } as const;
  useHeaderTitle(useSymbolNames()(symbol).title);
  useHeaderActions([
    ...(quotes.some(({ source }) => source === 'typed') ? [typedPrices] : []),
    ...(isOwnSymbol && !isPrivate ? [editSymbol] : []),
  ]);
  if (!symbol || !part.shares) return <RecordGone />;

  const place = { symbol, ...(accountId && { accountId }) };
  const heldIn = accountId ?? (holdings.length === 1 ? holdings[0]!.accountId : undefined);
  const canMove = active.length > 1 && active.some(({ id }) => id === heldIn);
  const accounts = holdings.map((holding) => ({ value: holding.accountId, label: whereOf(holding) }));
  const record = (type: TransactionType) => ({
    label: t(`common.transactionType.${type}`),
    onPress: () => navigate('TransactionEditor', { ...place, type }),
  });
  const main = isPrivate
    ? { label: t('transactions.private.edit'), onPress: () => navigate('PrivateAssetEditor', { symbol }) }
    : record('buy');
  const footer = (
    <ButtonRow
      buttons={[
        { ...main, variant: 'primary' },
        !part.isClosed && record('sell'),
        paysDividends(holdings[0]!) && record('dividend'),
      ]}
    />
  );
  return (
    <Screen onRefresh={refresh} footer={footer}>
      {holdings.length > 1 && (
        <Chips<string | undefined>
          label={t('transactions.field.account')}
          options={[{ value: undefined, label: t('assets.holding.allAccounts') }, ...accounts]}
          value={accountId}
          onChange={setChosen}
        />
      )}
      <SplitHintNotice part={part} symbol={symbol} quotes={quotes} />
      <PriceCard part={part} shares={part.shares} quotes={quotes} history={history} />
      <MissingRateNotices currencies={part.missingRates} />
      <BelowTheFold>
        <FigureCards part={part} title={holdings.length === 1 ? accounts[0]!.label : t('assets.holding.position')}>
          {!isPrivate && (
            <>
              <PositionRows shares={part.shares} currency={currency} />
              <Divider />
            </>
          )}
        </FigureCards>
        <YearsCard part={part} />
        <RecentTransactions {...place} />
        {canMove && (
          <Button
            variant="plain"
            icon="swap-horizontal"
            label={t('transactions.move.title')}
            onPress={() => navigate('HoldingMove', { symbol, accountId: heldIn })}
          />
        )}
      </BelowTheFold>
    </Screen>
  );
}

function PositionRows({ shares, currency }: { shares: Shares; currency: string }) {
  const { t } = useTranslation();
  const format = useFormat();
  const values = { quantity: format.quantity(shares.quantity), avgCost: format.price(shares.avgCost, currency) };
  return (['quantity', 'avgCost'] as const).map((figure) => (
    <FigureRow
      key={figure}
      testID={`figure-${figure}`}
      label={t(`assets.figure.${figure}`)}
      value={values[figure]}
      explanation={t(`assets.explain.${figure}`)}
    />
  ));
}

function SplitHintNotice({ part, symbol, quotes }: { part: Part; symbol: string; quotes: readonly Quote[] }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { navigate } = useAppNavigation();
  const splits = useLedger().splits.get(symbol);
  const hint = useMemo(
    () =>
      missingSplitHint(
        part.assets.holdings.map(({ position }) => position),
        quotes,
        splits,
      ),
    [part, quotes, splits],
  );
  if (!hint) return null;
  const { date, price, currency } = hint.buy;
  return (
    <Notice
      tone="warning"
      title={t('assets.splitHint.title')}
      message={t('assets.splitHint.message', {
        date: format.day(date),
        price: format.price(price, currency),
        close: format.price(hint.close, currency),
      })}
      action={{
        label: t('assets.splitHint.action'),
        onPress: () => navigate('TransactionEditor', { symbol, type: 'split' }),
      }}
    />
  );
}
