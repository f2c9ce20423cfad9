import { addDays, addMonths, isDay, settledDates, TRANSACTION_TYPES, yearOf } from '@fire/core';
import type { FilterDates, TransactionFilter } from '@fire/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Chip, Column, Inline, Sheet, Text } from '../../components/common';
import { DateInput, OptionSheet, TextInput } from '../../components/forms';
import { useFormat } from '../../hooks/useFormat';
import { useAccounts } from '../../hooks/useRecords';
import { useSymbolNames } from '../../hooks/useSymbolNames';
import { useToday } from '../../hooks/useToday';

interface FilterBarProps {
  filter: TransactionFilter;
  onChange: (filter: TransactionFilter) => void;
  count: number;
}

export function FilterBar({ filter, onChange, count }: FilterBarProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const namesOf = useSymbolNames();
  const accounts = useAccounts();
  const [choosing, setChoosing] = useState<'account' | 'type' | 'dates'>();
  const change = (part: TransactionFilter) => onChange({ ...filter, ...part });
  const close = () => setChoosing(undefined);
  const { accountId, type, symbol } = filter;
  const { from, to } = settledDates(filter);

  const chosen = {
    account: accounts.find(({ id }) => id === accountId)?.name,
    type: type && t(`common.transactionType.${type}`),
    dates: (from || to) && [...new Set([from, to])].map((day) => (day ? format.day(day) : '…')).join(' – '),
  };
  const all = { value: undefined, label: t('common.all') };
  return (
    <Column gap="none">
      <TextInput
        hideLabel
        icon="search"
        label={t('transactions.search')}
        placeholder={t('transactions.search')}
        autoCorrect={false}
        value={filter.text}
        onChange={(text) => change({ text })}
        trailing={
          <Text variant="caption" color="textSecondary" testID="transaction-count" style={COUNT}>
            {t('transactions.count', { count, number: format.number(count) })}
          </Text>
        }
      />
      <Inline wrap style={CHIPS}>
        {symbol && (
          <Chip
            selected
            icon="close"
            label={namesOf(symbol).title}
            aria-label={`${t('common.clear')}: ${namesOf(symbol).title}`}
            onPress={() => change({ symbol: undefined })}
          />
        )}
        {(['account', 'type', 'dates'] as const).map((name) => (
          <Chip
            key={name}
            icon="chevron-down"
            selected={!!chosen[name]}
            label={chosen[name] || t(`transactions.filter.${name}`)}
            aria-label={`${t(`transactions.filter.${name}`)}: ${chosen[name] || all.label}`}
            onPress={() => setChoosing(name)}
          />
        ))}
      </Inline>
      <OptionSheet
        open={choosing === 'account'}
        title={t('transactions.filter.account')}
        options={[all, ...accounts.map(({ id, name }) => ({ value: id, label: name }))]}
        value={accountId}
        onChange={(id) => change({ accountId: id })}
        onClose={close}
      />
      <OptionSheet
        open={choosing === 'type'}
        title={t('transactions.filter.type')}
        options={[all, ...TRANSACTION_TYPES.map((value) => ({ value, label: t(`common.transactionType.${value}`) }))]}
        value={type}
        onChange={(value) => change({ type: value })}
        onClose={close}
      />
      {choosing === 'dates' && <DatesSheet dates={{ from, to }} onChange={change} onClose={close} />}
    </Column>
  );
}

const COUNT = { paddingRight: 12 };
const CHIPS = { rowGap: 0 };

interface DatesSheetProps {
  dates: FilterDates;
  onChange: (dates: FilterDates) => void;
  onClose: () => void;
}

/** What is half typed stays in here, so the list behind follows only real days. */
function DatesSheet({ dates, onChange, onClose }: DatesSheetProps) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState(dates);
  const { from, to } = typed;
  const change = (changed: FilterDates) => {
    setTyped({ ...typed, ...changed });
    onChange(settledDates({ ...typed, ...changed }));
  };
  const today = useToday();
  const year = yearOf(today);
  const presets: [string, FilterDates][] = [
    [t('common.all'), { from: undefined, to: undefined }],
    [t('transactions.filter.lastMonths'), { from: addDays(addMonths(today, -3), 1), to: today }],
    ...[year, year - 1].map((each): [string, FilterDates] => [
      String(each),
      { from: `${each}-01-01`, to: `${each}-12-31` },
    ]),
  ];
  return (
    <Sheet
      open
      title={t('transactions.filter.dates')}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={onClose} />}
    >
      <Inline wrap style={CHIPS}>
        {presets.map(([label, preset]) => (
          <Chip
            key={label}
            label={label}
            selected={preset.from === from && preset.to === to}
            onPress={() => change(preset)}
          />
        ))}
      </Inline>
      <DateInput
        optional
        label={t('transactions.filter.from')}
        value={from}
        onChange={(day) => change({ from: day || undefined })}
      />
      <DateInput
        optional
        label={t('transactions.filter.to')}
        value={to}
        error={from && to && isDay(to) && to < from ? t('transactions.filter.reversed') : undefined}
        onChange={(day) => change({ to: day || undefined })}
      />
    </Sheet>
  );
}
