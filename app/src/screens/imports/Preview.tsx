import type { PreviewRow, RowProblem, TransactionReport } from '@fire/core';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import {
  Button,
  Chips,
  Column,
  Divider,
  Notice,
  ProgressBar,
  Screen,
  SwitchRow,
  Text,
  useListProps,
} from '../../components/common';
import type { TransactionImporter } from '../../hooks/useTransactionImport';
import { PreviewHeader } from './PreviewHeader';
import { LeftOutRow, TransactionPreview } from './PreviewRows';
import { useImportText } from './useImportText';

const LISTS = ['added', 'leftOut', 'duplicates'] as const;
type Item = PreviewRow | RowProblem;

function listsOf({
  rows = [],
  errors,
  ignored,
  duplicateRows = [],
}: TransactionReport): Record<(typeof LISTS)[number], Item[]> {
  return { added: rows, leftOut: [...errors, ...ignored].sort((a, b) => a.row - b.row), duplicates: duplicateRows };
}

const renderItem = ({ item }: { item: Item }) =>
  'code' in item ? <LeftOutRow item={item} /> : <TransactionPreview item={item} />;

function Footer({ importer }: { importer: TransactionImporter }) {
  const { preview, progress, problem } = importer;
  const { t } = useTranslation();
  const text = useImportText();
  // Consent covers the rows that were left out when it was given, not those of a later preview.
  const [skippedIn, setSkippedIn] = useState<TransactionReport>();
  const notice = problem && <Notice tone="danger" message={text.cause(problem)} />;
  if (progress) {
    const label = t(`imports.progress.${progress.stage}`);
    return (
      <>
        <Text variant="label" aria-live="polite">
          {label}
        </Text>
        <ProgressBar fraction={progress.fraction} label={label} />
      </>
    );
  }
  if (!preview) {
    return (
      <>
        {notice}
        <Button label={t('common.retry')} onPress={() => importer.answer()} />
      </>
    );
  }

  const { added, errors, questions } = preview;
  const skipping = skippedIn === preview;
  const emptyLabel = t(`imports.transactions.${questions.length > 0 ? 'answerFirst' : 'nothingNew'}`);
  return (
    <>
      {notice}
      {added > 0 && errors.length > 0 && (
        <SwitchRow
          label={t('imports.transactions.skip', text.counted(errors.length + preview.ignored.length))}
          value={skipping}
          onChange={(on) => setSkippedIn(on ? preview : undefined)}
        />
      )}
      <Button
        label={added > 0 ? t('imports.transactions.save', text.counted(added)) : emptyLabel}
        disabled={added === 0 || (errors.length > 0 && !skipping)}
        onPress={importer.save}
      />
    </>
  );
}

/** Exactly what would be saved, and every row that would not, with its cause. */
export function Preview({ importer }: { importer: TransactionImporter }) {
  const { preview } = importer;
  const { t } = useTranslation();
  const text = useImportText();
  const listProps = useListProps();
  const [chosen, setChosen] = useState<(typeof LISTS)[number]>();
  const lists = useMemo(() => (preview && !preview.blocked ? listsOf(preview) : undefined), [preview]);
  const filled = LISTS.filter((name) => lists?.[name].length);
  const shown = filled.find((name) => name === chosen) ?? filled[0] ?? 'added';

  const header = (
    <Column gap="sm" style={{ pointerEvents: importer.progress?.committed ? 'none' : 'auto' }}>
      <PreviewHeader importer={importer} />
      {lists && (
        <Chips
          wrap
          label={t('imports.lists.label')}
          options={filled.map((value) => ({
            value,
            label: t(`imports.lists.${value}`, text.counted(lists[value].length)),
          }))}
          value={shown}
          onChange={setChosen}
        />
      )}
    </Column>
  );
  return (
    <Screen scroll={false} footer={<Footer importer={importer} />}>
      <FlatList
        {...listProps}
        data={lists?.[shown]}
        keyExtractor={(item, index) => `${shown} ${item.row} ${index}`}
        renderItem={renderItem}
        ItemSeparatorComponent={Divider}
        ListHeaderComponent={header}
        windowSize={7}
      />
    </Screen>
  );
}
