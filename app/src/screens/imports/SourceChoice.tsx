import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, EmptyState, Notice, Screen, Table, Text } from '../../components/common';
import { TextInput } from '../../components/forms';
import type { TransactionImporter } from '../../hooks/useTransactionImport';
import { OfflineNotice } from './OfflineNotice';
import { RecentImports } from './RecentImports';
import { useImportText } from './useImportText';

const EXAMPLE = [
  { date: '2024-01-05', type: 'buy', symbol: 'SPY', quantity: '10', price: '470' },
  { date: '2024-03-04', type: 'sell', symbol: 'SPY', quantity: '4', price: '512' },
] as const;
const EXAMPLE_WIDTHS = { date: 84, type: 44, symbol: 60, quantity: 64, price: 48 };

function Example() {
  const { t } = useTranslation();
  const text = useImportText();
  const columns = (Object.keys(EXAMPLE_WIDTHS) as (keyof typeof EXAMPLE_WIDTHS)[]).map((field) => ({
    title: text.field(field),
    width: EXAMPLE_WIDTHS[field],
    cell: (row: (typeof EXAMPLE)[number]) => (field === 'type' ? t(`common.transactionType.${row.type}`) : row[field]),
  }));
  const title = t('imports.transactions.exampleTitle');
  return (
    <>
      <Card flush title={title}>
        <Table label={title} columns={columns} items={EXAMPLE} keyOf={({ date }) => date} />
      </Card>
      <Text variant="small" color="textSecondary">
        {t('imports.transactions.exampleHint')}
      </Text>
    </>
  );
}

interface SourceChoiceProps {
  importer: TransactionImporter;
  pasted: string;
  onPasted: (text: string) => void;
}

export function SourceChoice({ importer, pasted, onPasted }: SourceChoiceProps) {
  const { t } = useTranslation();
  const text = useImportText();
  const [pasting, setPasting] = useState(pasted !== '');
  return (
    <Screen>
      <OfflineNotice />
      {importer.problem && <Notice tone="danger" message={text.cause(importer.problem)} />}
      {pasting ? (
        <Card>
          <TextInput
            label={t('imports.transactions.pasteLabel')}
            value={pasted}
            onChange={onPasted}
            multiline
            autoFocus
            autoCapitalize="none"
            autoCorrect={false}
            style={{ height: 160 }}
          />
          <Button
            label={t('imports.transactions.preview')}
            disabled={pasted.trim() === ''}
            onPress={() => importer.paste(t('imports.transactions.pastedName'), pasted)}
          />
          <Button variant="plain" label={t('imports.transactions.choose')} onPress={importer.pick} />
        </Card>
      ) : (
        <Card flush>
          <EmptyState
            icon="cloud-upload-outline"
            title={t('imports.transactions.heading')}
            message={t('imports.transactions.intro')}
            action={{ label: t('imports.transactions.choose'), onPress: importer.pick }}
            secondAction={{ label: t('imports.transactions.paste'), onPress: () => setPasting(true) }}
          />
        </Card>
      )}
      <RecentImports />
      <Example />
    </Screen>
  );
}
