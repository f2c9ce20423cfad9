import { canPreview, cashAfter, draftOf, isSplit, isTrade, previewSplit, previewTrade, type Stake } from '@fire/core';
import { useDeferredValue, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Amount, Column, FigureRow, FitText } from '../../components/common';
import { useFormat } from '../../hooks/useFormat';
import { useLedger } from '../../hooks/usePortfolio';
import type { TransactionEditing } from './useTransactionForm';

/** What saving would do: the total, and the position and cash that would result. */
export function TransactionSummary({ editing }: { editing: TransactionEditing }) {
  const { t } = useTranslation();
  const format = useFormat();
  const ledger = useLedger();
  const { history, stored } = editing;
  const { id, createdAt } = editing.stamp;
  const values = useDeferredValue(editing.values);
  const preview = useMemo(() => {
    const draft = draftOf(values, { id, createdAt });
    if (!canPreview(draft)) return undefined;
    if (isSplit(draft)) return draft.symbol ? { position: previewSplit(history, draft) } : undefined;
    const cash = !isTrade(draft) || draft.settlesCash ? cashAfter(ledger, draft, stored) : undefined;
    if (!isTrade(draft)) return { cash };
    const trade = previewTrade(history, draft);
    return { ...trade, cash, lacksShares: !trade.position && !!draft.symbol };
  }, [values, id, createdAt, history, ledger, stored]);
  if (!preview) return null;

  const { currency, type, symbol } = values;
  const { total, position, realisedPL, cash, lacksShares } = {
    total: undefined,
    realisedPL: undefined,
    lacksShares: false,
    ...preview,
  };
  const stakeText = ({ quantity, avgCost }: Stake) =>
    quantity.isZero()
      ? t('transactions.summary.nothing')
      : t('transactions.summary.stake', {
          quantity: format.quantity(quantity),
          avgCost: format.price(avgCost, currency),
        });
  return (
    <Column gap="none" testID="transaction-summary">
      {total && <FigureRow strong label={t('common.total')} value={format.money(total, currency)} />}
      {realisedPL && (
        <FigureRow
          label={t('assets.figure.realisedPL')}
          value={<Amount signed variant="label" value={realisedPL} currency={currency} />}
        />
      )}
      {!!symbol && type !== 'dividend' && (position || lacksShares) && (
        <FigureRow
          label={t('transactions.summary.position')}
          value={
            <FitText variant="label" color={position ? 'text' : 'danger'}>
              {position ? stakeText(position.after) : t('transactions.summary.belowZero')}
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
