import { guessedInstrument, normaliseSymbol, symbolChoices, type Instrument } from '@fire/core';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { Badge, Button, IconButton, Row, Sheet, Text } from '../../components/common';
import { FormError, TextField, TextInput, useSchemaForm, useSubmit } from '../../components/forms';
import { useInstrumentLookup, useInstrumentSearch } from '../../hooks/useInstruments';
import { usePortfolio } from '../../hooks/usePortfolio';
import { useRecords } from '../../hooks/useRecords';
import { useReportRefusal } from '../../hooks/useReportRefusal';
import { useSave } from '../../hooks/useSave';
import { useSymbolNames } from '../../hooks/useSymbolNames';
import { InstrumentFields, instrumentFormSchema } from './SymbolEditorScreen';

export interface SymbolSearch {
  /** This account's holdings are listed first. */
  accountId?: string;
  /** Narrows what is listed. */
  accepts?: (instrument: Instrument) => boolean;
}

interface SymbolSheetProps extends SymbolSearch {
  open: boolean;
  /** Picking also closes the sheet. */
  onPick: (instrument: Instrument) => void;
  onClose: () => void;
}

/** Finds a symbol among the user's own and the directory's, or adds one that neither has. */
export function SymbolSheet({ open, ...props }: SymbolSheetProps) {
  return open ? <OpenSymbolSheet {...props} /> : null;
}

function OpenSymbolSheet({ onPick, onClose, ...search }: Omit<SymbolSheetProps, 'open'>) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const [adding, setAdding] = useState(false);
  const pick = (instrument: Instrument) => {
    onClose();
    onPick(instrument);
  };
  return (
    <Sheet
      open
      scroll={adding}
      title={t(adding ? 'prices.symbol.add' : 'prices.symbol.label')}
      onClose={adding ? () => setAdding(false) : onClose}
    >
      {adding ? (
        <NewSymbol query={query} accountId={search.accountId} onAdded={pick} />
      ) : (
        <Search {...search} query={query} onQuery={setQuery} onPick={pick} onAdd={() => setAdding(true)} />
      )}
    </Sheet>
  );
}

interface SearchProps extends Omit<SymbolSheetProps, 'open' | 'onClose'> {
  query: string;
  onQuery: (query: string) => void;
  onAdd: () => void;
}

function Search({ query, accountId, accepts, onQuery, onPick, onAdd }: SearchProps) {
  const { t } = useTranslation();
  const namesOf = useSymbolNames();
  const instrumentOf = useInstrumentLookup();
  const { holdings } = usePortfolio();
  const found = useInstrumentSearch(query);
  const own = useRecords('own-instruments');
  const { remove } = useSave();
  const report = useReportRefusal();
  const isSpare = (symbol: string) => own.has(symbol) && !holdings.some((holding) => holding.symbol === symbol);
  const matches = useMemo(
    () => symbolChoices(query, found.data, holdings, instrumentOf, accountId),
    [query, found.data, holdings, instrumentOf, accountId],
  );
  const choices = accepts ? matches.filter(accepts) : matches;
  const typed = normaliseSymbol(query);
  const isUnknown = !!typed && !matches.some(({ symbol }) => symbol === typed);
  const exact = choices.find(({ symbol }) => symbol === typed);
  const status = found.problem
    ? t('prices.symbol.offline')
    : choices.length === 0 && !isUnknown && t('prices.symbol.hint');
  return (
    <>
      <TextInput
        autoFocus
        hideLabel
        icon="search"
        label={t('prices.symbol.search')}
        placeholder={t('prices.symbol.examples')}
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="search"
        value={query}
        onChange={onQuery}
        onSubmitEditing={() => exact && onPick(exact)}
      />
      {!!status && (
        <Text variant="small" color="textSecondary">
          {status}
        </Text>
      )}
      <FlatList
        keyboardShouldPersistTaps="handled"
        data={choices}
        keyExtractor={({ symbol }) => symbol}
        renderItem={({ item }) => {
          const { title, subtitle } = namesOf(item.symbol, item);
          return (
            <Row
              bare
              testID={`symbol-${item.symbol}`}
              title={title}
              subtitle={[subtitle, t(`common.assetClass.${item.assetClass}`), item.currency]
                .filter(Boolean)
                .join(' · ')}
              value={item.isHeld ? <Badge tone="info" label={t('prices.symbol.held')} /> : undefined}
              trailing={
                isSpare(item.symbol) && (
                  <IconButton
                    icon="trash-outline"
                    label={t('prices.symbol.forget', { symbol: item.symbol })}
                    onPress={() => remove('own-instruments', item.symbol).then(report)}
                  />
                )
              }
              onPress={() => onPick(item)}
            />
          );
        }}
        ListFooterComponent={
          isUnknown ? (
            <Row
              bare
              icon="add"
              title={t('prices.symbol.addTyped', { symbol: typed })}
              subtitle={t('prices.symbol.addHint')}
              onPress={onAdd}
            />
          ) : null
        }
      />
    </>
  );
}

function NewSymbol({
  query,
  accountId,
  onAdded,
}: {
  query: string;
  accountId?: string;
  onAdded: (instrument: Instrument) => void;
}) {
  const { t } = useTranslation();
  const { put } = useSave();
  const { baseCurrency } = usePortfolio();
  const account = useRecords('accounts').get(accountId ?? '');
  const form = useSchemaForm(instrumentFormSchema, guessedInstrument(query, account?.currency ?? baseCurrency));
  const submit = useSubmit(form);
  const add = () =>
    submit(async (instrument) => {
      const result = await put('own-instruments', instrument);
      if (result.ok) onAdded(instrument);
      return result;
    });
  return (
    <>
      <TextField
        control={form.control}
        name="symbol"
        label={t('prices.symbol.label')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <InstrumentFields form={form} />
      <FormError control={form.control} />
      <Button label={t('prices.symbol.add')} onPress={add} />
    </>
  );
}
