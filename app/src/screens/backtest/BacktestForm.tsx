import { BACKTEST_LIMITS, monthOf, type BacktestRequest } from '@fire/core';
import { useState } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, Card, Chip, FigureRow, Inline, Text } from '../../components/common';
import { AmountField, FieldFrame, FormError, MonthField, useField, useSubmit, type Form } from '../../components/forms';
import { useInstrument } from '../../hooks/useInstruments';
import type { Outcome } from '../../hooks/useSave';
import { useToday } from '../../hooks/useToday';
import { useAppNavigation } from '../../navigation/hooks';
import { SymbolSheet } from '../prices/SymbolSheet';

interface BacktestFormProps {
  form: Form<BacktestRequest>;
  onRun: (request: BacktestRequest) => Promise<Outcome>;
}

export function BacktestForm({ form, onRun }: BacktestFormProps) {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const { control } = form;
  const { isSubmitting, isSubmitted, errors } = useFormState({ control });
  const submit = useSubmit(form);
  const thisMonth = monthOf(useToday());
  const symbols = useWatch({ control, name: 'symbols' }) ?? [];
  const currency = useInstrument(symbols[0])?.currency;
  const [lacking, setLacking] = useState<string>();
  const lackingCurrency = useInstrument(lacking)?.currency;

  const run = async (request: BacktestRequest) => {
    const outcome = await onRun(request);
    setLacking(outcome.ok ? undefined : outcome.problem.params?.symbol?.toString());
    return outcome;
  };

  return (
    <Card>
      <SymbolsField form={form} />
      <Inline>
        <MonthField
          control={control}
          name="startMonth"
          label={t('backtest.startMonth')}
          max={thisMonth}
          grow
          onChanged={() => isSubmitted && form.trigger('endMonth')}
        />
        <MonthField control={control} name="endMonth" label={t('backtest.endMonth')} max={thisMonth} grow />
      </Inline>
      <AmountField
        control={control}
        name="monthlyAmount"
        label={t('backtest.monthlyAmount')}
        hint={t('backtest.amountHint')}
        currency={currency}
      />
      <FigureRow label={t('backtest.buyDay')} value={<Text variant="label">{t('backtest.firstTradingDay')}</Text>} />
      <FormError control={control} />
      {errors.root && lacking && symbols.includes(lacking) && (
        <Button
          variant="secondary"
          icon="document-attach-outline"
          label={t('backtest.importHistory', { symbol: lacking })}
          onPress={() => {
            form.clearErrors('root');
            navigate('ImportMarket', { symbol: lacking, currency: lackingCurrency });
          }}
        />
      )}
      <Button label={t('backtest.run')} busy={isSubmitting} onPress={() => submit(run)} />
    </Card>
  );
}

function SymbolsField({ form }: { form: Form<BacktestRequest> }) {
  const { t } = useTranslation();
  const { value: symbols = [], onChange, error } = useField({ control: form.control, name: 'symbols' });
  const [searching, setSearching] = useState(false);
  return (
    <FieldFrame label={t('backtest.symbols')} hint={t('backtest.symbolsHint')} error={error}>
      <Inline wrap style={{ rowGap: 0 }}>
        {symbols.map((symbol) => (
          <Chip
            key={symbol}
            selected
            icon="close"
            label={symbol}
            aria-label={t('backtest.removeSymbol', { symbol })}
            onPress={() => onChange(symbols.filter((other) => other !== symbol))}
          />
        ))}
        {symbols.length < BACKTEST_LIMITS.symbols && (
          <Chip icon="add" label={t('backtest.addSymbol')} onPress={() => setSearching(true)} />
        )}
      </Inline>
      <SymbolSheet
        open={searching}
        onClose={() => setSearching(false)}
        onPick={({ symbol }) => onChange([...new Set([...symbols, symbol])])}
      />
    </FieldFrame>
  );
}
