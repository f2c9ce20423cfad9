import type { Problem } from '@fire/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Notice, Row, Screen, Text } from '../../components/common';
import { useExports } from '../../hooks/useExports';
import { useProblemText } from '../../hooks/useProblemText';
import { useRecords } from '../../hooks/useRecords';
import type { Outcome } from '../../hooks/useSave';
import { useSyncStatus } from '../../hooks/useSyncStatus';

interface ExportCardProps {
  format: 'csv' | 'json';
  run: () => Promise<Outcome>;
  note?: string;
  disabled?: boolean;
}

function ExportCard({ format, run, note, disabled }: ExportCardProps) {
  const { t } = useTranslation();
  const textOf = useProblemText();
  const [busy, setBusy] = useState(false);
  const [problem, setProblem] = useState<Problem>();
  const start = async () => {
    setBusy(true);
    const outcome = await run();
    setProblem(outcome.ok ? undefined : outcome.problem);
    setBusy(false);
  };
  return (
    <Card>
      <Row
        bare
        icon={format === 'csv' ? 'grid-outline' : 'archive-outline'}
        title={t(`imports.export.${format}Title`)}
        subtitle={t(`imports.export.${format}Message`)}
      />
      {note && <Notice tone="neutral" message={note} />}
      {problem && <Notice tone="danger" message={textOf(problem)} />}
      <Button
        icon="download-outline"
        label={t(`imports.export.${format}Action`)}
        busy={busy}
        disabled={disabled}
        onPress={start}
      />
    </Card>
  );
}

export function ExportDataScreen() {
  const { t } = useTranslation();
  const exports = useExports();
  const isEmpty = useRecords('transactions').size === 0;
  const { unsentCount, needsAttention } = useSyncStatus();
  const count = unsentCount + needsAttention.length;
  return (
    <Screen>
      <ExportCard
        format="csv"
        run={exports.transactions}
        disabled={isEmpty}
        note={isEmpty ? t('imports.export.csvEmpty') : undefined}
      />
      <ExportCard
        format="json"
        run={exports.everything}
        note={count > 0 ? t('imports.export.unsent', { count }) : undefined}
      />
      <Text variant="small" color="textSecondary" align="center">
        {t('imports.export.private')}
      </Text>
    </Screen>
  );
}
