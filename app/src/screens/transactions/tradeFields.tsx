import { cashHeldIn, decimalText, heldBefore } from '@fire/core';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Chip, Column, Inline, Text } from '../../components/common';
import { AmountField, CurrencyField, FieldPair, SwitchField } from '../../components/forms';
import { useFormat } from '../../hooks/useFormat';
import { useLedger } from '../../hooks/usePortfolio';
import { AssetClassField } from '../prices/AssetClassField';
import { FeeField, TransactionDateField } from './otherFields';
import type { TransactionEditing } from './useTransactionForm';

type Props = { editing: TransactionEditing };

const PRICE_LABELS = {
  opening: 'assets.figure.avgCost',
  dividend: 'transactions.field.perShare',
  trade: 'transactions.field.price',
} as const;

export function TradeFields({ editing }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const { form, values, history, stamp, isOpening, marketPrice: known, fill } = editing;
  const { control } = form;
  const { type, symbol, currency, accountId, date } = values;
  const { id, createdAt } = stamp;
  const kind = isOpening ? 'opening' : type === 'dividend' ? type : 'trade';
  const held = useMemo(
    () => (type === 'buy' ? undefined : heldBefore(history, { id, createdAt, accountId, date })),
    [type, history, id, createdAt, accountId, date],
  );

  return (
    <>
      <Column gap="none">
        <FieldPair>
          <AmountField
            control={control}
            name="quantity"
            label={t('transactions.field.quantity')}
            hint={symbol && held?.isZero() ? t('transactions.hint.noneHeld') : undefined}
          />
          <AmountField control={control} name="price" currency={currency} label={t(PRICE_LABELS[kind])} />
        </FieldPair>
        <Inline wrap justify="space-between" gap="none">
          {held?.gt(0) && (
            <Chip
              label={t(type === 'sell' ? 'transactions.sellAll' : 'transactions.allHeld', {
                quantity: format.quantity(held),
              })}
              onPress={() => fill({ quantity: decimalText(held) })}
            />
          )}
          {known && (
            <Chip
              label={t('transactions.usePrice', {
                price: format.price(known.price, currency),
                date: format.dayShort(known.date),
              })}
              onPress={() => fill({ price: decimalText(known.price) })}
            />
          )}
        </Inline>
      </Column>
      <FieldPair>
        {(!isOpening || values.fee !== '') && <FeeField editing={editing} />}
        <TransactionDateField editing={editing} hint={isOpening ? t('transactions.hint.openingDate') : undefined} />
      </FieldPair>
      {kind === 'dividend' && (
        <Text variant="caption" color="textSecondary">
          {t('transactions.hint.dividend')}
        </Text>
      )}
    </>
  );
}

export function TradeSwitches({ editing: { form, values, isOpening, fill } }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const { control } = form;
  const { type, accountId, currency, settlesCash } = values;
  const balances = cashHeldIn(useLedger(), accountId).map((cash) => format.money(cash.amount, cash.currency));
  const unchanged =
    balances.length > 0 ? t('transactions.hint.cashUnchanged', { cash: balances.join(', ') }) : undefined;
  return (
    <Card>
      {(!isOpening || settlesCash) && (
        <SwitchField
          control={control}
          name="settlesCash"
          label={t(type === 'buy' ? 'transactions.field.payFromCash' : 'transactions.field.addToCash')}
          hint={settlesCash ? t('transactions.hint.cashMoves', { currency }) : unchanged}
        />
      )}
      {type === 'buy' && (
        <SwitchField
          control={control}
          name="opening"
          label={t('transactions.opening')}
          hint={t('transactions.hint.opening')}
          onChanged={(opening) => opening && fill({ settlesCash: false })}
        />
      )}
    </Card>
  );
}

/** A symbol has one currency, so that can be chosen only with its first trade. */
export function SymbolTraits({ editing: { form, values, history } }: Props) {
  const { t } = useTranslation();
  if (!values.symbol) return null;
  const isFirst = history.trades.size === 0;
  return (
    <FieldPair>
      {isFirst && <CurrencyField control={form.control} />}
      <AssetClassField control={form.control} hint={isFirst ? undefined : t('transactions.hint.assetClass')} />
    </FieldPair>
  );
}
