import type { TransactionReport } from '@fire/core';
import { useTranslation } from 'react-i18next';
import { Button, Card, EmptyState, Notice, Row, RowGroup, Screen } from '../../components/common';
import { useAppNavigation } from '../../navigation/hooks';
import { useConfirmedUndo } from './useConfirmedUndo';
import { useImportText } from './useImportText';

interface ImportedProps {
  report: TransactionReport;
  onAnother: () => void;
}

export function Imported({ report: { added, importId }, onAnother }: ImportedProps) {
  const { t } = useTranslation();
  const text = useImportText();
  const { navigate } = useAppNavigation();
  const { undo, undoing, refusal } = useConfirmedUndo();
  return (
    <Screen footer={<Button label={t('imports.done.assets')} onPress={() => navigate('Assets')} />}>
      <Card flush>
        <EmptyState
          icon="checkmark"
          title={t('imports.done.title', text.counted(added))}
          message={t('imports.done.message')}
        />
      </Card>
      <RowGroup>
        <Row chevron icon="trending-up" title={t('imports.done.prices')} onPress={() => navigate('ImportMarket')} />
        <Row
          chevron
          icon="create-outline"
          title={t('imports.done.typePrices')}
          onPress={() => navigate('UpdatePrices')}
        />
        <Row chevron icon="document-text-outline" title={t('imports.done.another')} onPress={onAnother} />
      </RowGroup>
      {refusal && <Notice tone="danger" message={refusal} />}
      {importId && (
        <Button
          variant="dangerPlain"
          icon="arrow-undo-outline"
          label={t('imports.undo.label')}
          busy={!!undoing}
          onPress={async () => (await undo(importId)) && onAnother()}
        />
      )}
    </Screen>
  );
}
