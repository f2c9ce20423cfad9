import { cashBalanceOf, decimalText, heldBefore, isDay, isStale, priceOn, SECURITY_CLASSES } from '@fire/core';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, Column, Inline } from '../../components/common';
import { AmountField, SelectField, SwitchField } from '../../components/forms';
import { useFormat } from '../../hooks/useFormat';
import { useMarket } from '../../hooks/useMarket';
import { useLedger } from '../../hooks/usePortfolio';
import { CurrencyField } from '../assets/CurrencyField';
import type { TransactionEditing } from './useTransactionForm';

type Props = { editing: TransactionEditing };

const PRICE_PLACES = 8;

export function TradeFields({ editing: { form, values, history, stamp, fill } }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const { control } = form;
  const { type, symbol, currency, accountId, date } = values;
  const { id, createdAt } = stamp;
  const isOpening = type === 'buy' && values.opening;
  const held = useMemo(
    () => (type === 'buy' ? undefined : heldBefore(history, { id, createdAt, accountId, date })),
    [type, history, id, createdAt, accountId, date],
  );
  const { prices } = useMarket();
  const splits = useLedger().splits.get(symbol);
  const quote = type !== 'dividend' && !isOpening && isDay(date) ? prices.quoteOn(symbol, currency, date) : undefined;
  const known = quote && !isStale(quote.date, date) && priceOn(date, quote, splits).toDecimalPlaces(PRICE_PLACES);

  return (
    <>
      <Column gap="none">
        <Inline>
          <AmountField
            grow
            control={control}
            name="quantity"
            label={t('transactions.field.quantity')}
            hint={symbol && held?.isZero() ? t('transactions.hint.noneHeld') : undefined}
          />
          <AmountField
            grow
            control={control}
            name="price"
            currency={currency}
            label={t(
              isOpening
                ? 'assets.figure.avgCost'
                : type === 'dividend'
                  ? 'transactions.field.perShare'
                  : 'transactions.field.price',
            )}
          />
        </Inline>
        <Inline wrap justify="space-between" gap="none">
          {held?.gt(0) && (
            <Chip
              label={t(type === 'sell' ? 'transactions.sellAll' : 'transactions.allHeld', {
                quantity: format.quantity(held),
              })}
              onPress={() => fill({ quantity: decimalText(held) })}
            />
          )}
          {quote && known && (
            <Chip
              label={t('transactions.usePrice', {
                price: format.price(known, currency),
                date: format.dayShort(quote.date),
              })}
              onPress={() => fill({ price: decimalText(known) })}
            />
          )}
        </Inline>
      </Column>
      {(!isOpening || values.fee !== '') && (
        <AmountField
          optional
          control={control}
          name="fee"
          currency={currency}
          label={t(type === 'dividend' ? 'transactions.field.tax' : 'transactions.field.fee')}
          hint={type === 'dividend' ? t('transactions.hint.dividend') : undefined}
        />
      )}
    </>
  );
}

export function TradeSwitches({ editing: { form, values, fill } }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const ledger = useLedger();
  const { control } = form;
  const { type, accountId, currency, settlesCash } = values;
  const isOpening = type === 'buy' && values.opening;
  const balances = ledger.cash
    .filter((cash) => cash.accountId === accountId)
    .map((cash) => ({ currency: cash.currency, amount: cashBalanceOf(ledger, accountId, cash.currency) }))
    .filter(({ amount }) => !amount.isZero())
    .map((cash) => format.money(cash.amount, cash.currency));
  const unchanged =
    balances.length > 0 ? t('transactions.hint.cashUnchanged', { cash: balances.join(', ') }) : undefined;
  return (
    <>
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
    </>
  );
}

/** A symbol has one currency, so that can be chosen only with its first trade. */
export function SymbolTraits({ editing: { form, values, history } }: Props) {
  const { t } = useTranslation();
  if (!values.symbol) return null;
  return (
    <Inline>
      <SelectField
        grow
        control={form.control}
        name="assetClass"
        label={t('transactions.field.assetClass')}
        options={SECURITY_CLASSES.map((value) => ({ value, label: t(`common.assetClass.${value}`) }))}
      />
      {history.trades.size === 0 && <CurrencyField grow control={form.control} />}
    </Inline>
  );
}
