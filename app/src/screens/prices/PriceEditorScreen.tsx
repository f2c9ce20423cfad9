import { priceNeedsOf, rateNeedOf, ratePairOf, typedPriceSchema, type PriceNeed } from '@fire/core';
import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, Card, Column, Text, useHeaderTitle } from '../../components/common';
import { AmountField, DateField, Editor, RecordGone, useSchemaForm } from '../../components/forms';
import { useAfterPause } from '../../hooks/useAfterPause';
import { useDeleteWithUndo } from '../../hooks/useDeleteWithUndo';
import { useEditor } from '../../hooks/useEditor';
import { useMarket } from '../../hooks/useMarket';
import { usePortfolio } from '../../hooks/usePortfolio';
import { useToday } from '../../hooks/useToday';
import { useAppNavigation, useParams } from '../../navigation/hooks';
import { usePriceWords } from './usePriceWords';

const priceFormSchema = typedPriceSchema.omit(['id']);

export function PriceEditorScreen() {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const params = useParams<'PriceEditor'>();
  const editor = useEditor('typed-prices', params);
  const { initial } = editor;
  const portfolio = usePortfolio();
  const { rates } = useMarket();
  const today = useToday();
  const words = usePriceWords();
  const remove = useDeleteWithUndo('typed-prices', t('prices.typed.deleted'));
  const symbol = initial?.symbol ?? params.symbol ?? '';
  const need = useMemo(
    (): PriceNeed | undefined =>
      rateNeedOf(symbol, rates, portfolio.day) ??
      priceNeedsOf(portfolio, rates, symbol).find((each) => each.symbol === symbol) ??
      initial,
    [portfolio, rates, symbol, initial],
  );
  const form = useSchemaForm(priceFormSchema, initial ?? { symbol, currency: need?.currency, date: today, price: '' });
  const { control } = form;
  const { price = '', date = today } = useWatch({ control });
  const settled = useAfterPause(price);
  const pair = ratePairOf(symbol);
  useHeaderTitle(t(pair ? 'prices.typeRate' : 'prices.type'));
  if (editor.missing || !need) return <RecordGone />;

  const remark = initial ? undefined : words.remarkOn(need, settled, date);
  return (
    <Editor
      record={editor}
      form={form}
      onSave={(typed) => editor.save(typed)}
      remove={initial && !editor.isNew ? { label: t('common.delete'), onPress: () => remove(initial) } : undefined}
    >
      <Card title={words.titleOf(symbol)}>
        {!initial && (
          <Text variant="small" color="textSecondary">
            {need.latest && `${words.figureOf(need, need.latest.price)} · `}
            {words.originOf(need)}
          </Text>
        )}
        <Column gap="xs">
          <AmountField
            autoFocus={!initial}
            control={control}
            name="price"
            currency={initial?.currency ?? need.currency}
            hint={initial && t('prices.corrects')}
            label={pair ? t('prices.rateOf', pair) : t('transactions.field.price')}
          />
          {remark && (
            <Text variant="caption" color={remark.isWarning ? 'warning' : 'textSecondary'}>
              {remark.text}
            </Text>
          )}
        </Column>
        <DateField
          control={control}
          name="date"
          max={today}
          label={t('transactions.field.date')}
          hint={t('prices.replaces')}
        />
      </Card>
      {!initial && pair && (
        <Button variant="plain" label={t('assets.importRates')} onPress={() => navigate('ImportMarket', { symbol })} />
      )}
    </Editor>
  );
}
