import { draftOf, moveFrom, previewTransaction, type Stake } from '@fire/core';
import { useDeferredValue, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Amount, Column, FigureRow, FitText, Text } from '../../components/common';
import { useAfterPause } from '../../hooks/useAfterPause';
import { useFormat } from '../../hooks/useFormat';
import { useLedger } from '../../hooks/usePortfolio';
import type { TransactionEditing } from './useTransactionForm';

/** What saving would do: the total, and the position and cash that would result. */
export function TransactionSummary({ editing }: { editing: TransactionEditing }) {
  const { t } = useTranslation();
  const format = useFormat();
  const ledger = useLedger();
  const { history } = editing;
  const { id, createdAt } = editing.stamp;
  const values = useDeferredValue(editing.values);
  const preview = useMemo(
    () => previewTransaction(ledger, history, draftOf(values, { id, createdAt })),
    [values, id, createdAt, history, ledger],
  );
  const move = moveFrom(editing.marketPrice?.price, useAfterPause(values.price));
  if (!preview) return null;

  const { currency } = values;
  const { total, stake, realisedPL, cash } = preview;
  const stakeText = ({ quantity, avgCost }: Stake) =>
    quantity.isZero()
      ? t('transactions.summary.nothing')
      : t('transactions.summary.stake', {
          quantity: format.quantity(quantity),
          avgCost: format.price(avgCost, currency),
        });
  return (
    <Column gap="none" testID="transaction-summary">
      {move?.isSurprising && (
        <Text variant="caption" color="warning" aria-live="polite">
          {t('transactions.hint.farFromMarket', { percent: format.percent(move.pct, { signed: true, places: 0 }) })}
        </Text>
      )}
      {total && <FigureRow strong label={t('common.total')} value={format.money(total, currency)} />}
      {realisedPL && (
        <FigureRow
          label={t('assets.figure.realisedPL')}
          value={<Amount signed variant="label" value={realisedPL} currency={currency} />}
        />
      )}
      {stake && (
        <FigureRow
          label={t('transactions.summary.position')}
          value={
            <FitText variant="label" color={stake === 'tooFewShares' ? 'danger' : 'text'}>
              {stake === 'tooFewShares' ? t('transactions.summary.tooFewShares') : stakeText(stake)}
            </FitText>
          }
        />
      )}
      {cash && (
        <FigureRow
          label={t(cash.lt(0) ? 'transactions.summary.negativeCash' : 'transactions.summary.cash')}
          value={<Amount variant="label" color={cash.lt(0) ? 'warning' : 'text'} value={cash} currency={currency} />}
        />
      )}
    </Column>
  );
}
