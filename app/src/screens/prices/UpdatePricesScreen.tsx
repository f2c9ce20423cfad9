import { priceNeedsOf, typedPricesOf, type PriceNeed, type Problem } from '@fire/core';
import { useCallback, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, type TextInput } from 'react-native';
import { Button, ButtonRow, Card, CardSlice, EmptyState, Notice, Screen } from '../../components/common';
import { useHeaderActions, useListProps } from '../../components/common';
import { DateInput, KeyboardSafe, useLeaveGuard } from '../../components/forms';
import { space } from '../../constants/theme';
import { useToast } from '../../contexts/ToastContext';
import { useMarket } from '../../hooks/useMarket';
import { usePortfolio } from '../../hooks/usePortfolio';
import { useProblemText } from '../../hooks/useProblemText';
import { useSave } from '../../hooks/useSave';
import { useToday } from '../../hooks/useToday';
import { useAppNavigation, useParams } from '../../navigation/hooks';
import { PasteSheet } from './PasteSheet';
import { PriceInputRow } from './PriceInputRow';
import { usePriceWords } from './usePriceWords';

export function UpdatePricesScreen() {
  const { t } = useTranslation();
  const { navigate, goBack } = useAppNavigation();
  const { symbol: asked } = useParams<'UpdatePrices'>();
  const toast = useToast();
  const textOf = useProblemText();
  const { titleOf } = usePriceWords();
  const { save } = useSave();
  const today = useToday();
  const portfolio = usePortfolio();
  const { rates } = useMarket();
  const current = useMemo(() => priceNeedsOf(portfolio, rates, asked), [portfolio, rates, asked]);

  const [date, setDate] = useState(today);
  const [typed, setTyped] = useState<Record<string, string>>({});
  const [checked, setChecked] = useState(false);
  const [refusal, setRefusal] = useState<Problem>();
  const [pasting, setPasting] = useState(false);
  const [saving, setSaving] = useState(false);
  // A refresh must not move rows from under the thumb.
  const [frozen, setFrozen] = useState<PriceNeed[]>();
  const needs = frozen ?? current;
  const entry = useMemo(() => typedPricesOf(needs, typed, date, today), [needs, typed, date, today]);
  const count = entry.prices.length + entry.faults.size;
  const allowLeaving = useLeaveGuard(count > 0);
  useHeaderActions([{ icon: 'time-outline', label: t('prices.typed.title'), onPress: () => navigate('TypedPrices') }]);

  const fill = useCallback(
    (prices: Record<string, string>) => {
      setFrozen((kept) => kept ?? current);
      setTyped((all) => ({ ...all, ...prices }));
    },
    [current],
  );
  const inputs = useRef<(TextInput | null)[]>([]);

  const submit = async () => {
    setChecked(true);
    setRefusal(undefined);
    if (entry.dateFault || entry.faults.size > 0) return;
    setSaving(true);
    const result = await save(entry.prices.map((input) => ({ kind: 'typed-prices', input })));
    setSaving(false);
    if (!result.ok) return setRefusal(result.problem);
    toast(t('prices.update.saved', { count }));
    allowLeaving();
    goBack();
  };

  const listProps = useListProps();
  if (needs.length === 0) {
    return (
      <Screen>
        <EmptyState
          icon="pricetag-outline"
          title={t('prices.update.empty')}
          message={t('prices.update.emptyHint')}
          action={{ label: t('transactions.add'), onPress: () => navigate('TransactionEditor') }}
        />
      </Screen>
    );
  }

  const [firstFault] = checked ? entry.faults : [];
  const footer = (
    <>
      {firstFault && <Notice tone="danger" message={`${titleOf(firstFault[0])}: ${textOf(firstFault[1])}`} />}
      {refusal && <Notice tone="danger" message={textOf(refusal)} />}
      <Button
        label={count > 0 ? t('prices.update.save', { count }) : t('common.save')}
        disabled={count === 0}
        busy={saving}
        onPress={submit}
      />
    </>
  );

  return (
    <KeyboardSafe>
      <Screen scroll={false} footer={footer}>
        <FlatList
          {...listProps}
          data={needs}
          keyExtractor={({ symbol }) => symbol}
          windowSize={7}
          removeClippedSubviews={false}
          ListHeaderComponent={
            <Card style={styles.header}>
              <DateInput
                label={t('prices.update.date')}
                max={today}
                value={date}
                error={entry.dateFault && textOf(entry.dateFault)}
                onChange={setDate}
              />
              <ButtonRow
                buttons={[
                  { icon: 'clipboard-outline', label: t('prices.paste.open'), onPress: () => setPasting(true) },
                  {
                    icon: 'cloud-upload-outline',
                    label: t('prices.update.import'),
                    onPress: () => navigate('ImportMarket'),
                  },
                ]}
              />
            </Card>
          }
          renderItem={({ item, index }) => {
            const fault = checked ? entry.faults.get(item.symbol) : undefined;
            return (
              <CardSlice first={index === 0} last={index === needs.length - 1}>
                <PriceInputRow
                  need={item}
                  index={index}
                  inputs={inputs}
                  date={date}
                  value={typed[item.symbol] ?? ''}
                  error={fault && textOf(fault)}
                  onType={fill}
                />
              </CardSlice>
            );
          }}
        />
        {pasting && <PasteSheet needs={needs} onFill={fill} onClose={() => setPasting(false)} />}
      </Screen>
    </KeyboardSafe>
  );
}

const styles = StyleSheet.create({ header: { marginBottom: space.md } });
