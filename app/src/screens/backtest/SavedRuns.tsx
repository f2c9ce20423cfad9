import { compareText, type Backtest, type BacktestRun } from '@fire/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, RowGroup, SectionTitle, SwipeRow, Text } from '../../components/common';
import { useDeleteWithUndo } from '../../hooks/useDeleteWithUndo';
import { useFormat } from '../../hooks/useFormat';
import { useRecords } from '../../hooks/useRecords';
import { useSave } from '../../hooks/useSave';
import { useReportRefusal } from '../../hooks/useReportRefusal';

const PAGE = 20;

export function SaveRunButton({ id, backtest }: { id: string; backtest: Backtest }) {
  const { t } = useTranslation();
  const { put } = useSave();
  const reported = useReportRefusal();
  const isSaved = useRecords('backtest-runs').has(id);
  return (
    <Button
      variant="secondary"
      icon={isSaved ? 'checkmark' : 'bookmark-outline'}
      label={t(isSaved ? 'common.saved' : 'backtest.save')}
      disabled={isSaved}
      onPress={() => put('backtest-runs', { ...backtest, id }).then(reported)}
    />
  );
}

export function SavedRuns({ onOpen }: { onOpen: (run: BacktestRun) => void }) {
  const { t } = useTranslation();
  const format = useFormat();
  const reported = useReportRefusal();
  const discard = useDeleteWithUndo('backtest-runs', t('backtest.deleted'));
  const runs = [...useRecords('backtest-runs').values()].sort((a, b) => compareText(b.createdAt, a.createdAt));
  const [listed, setListed] = useState(PAGE);

  if (runs.length === 0) return null;
  return (
    <>
      <SectionTitle
        title={t('backtest.saved')}
        onSeeAll={runs.length > listed ? () => setListed(Infinity) : undefined}
      />
      <RowGroup testID="backtest-saved">
        {runs.slice(0, listed).map((run) => (
          <SwipeRow
            key={run.id}
            title={run.symbols.join(', ')}
            subtitle={t('backtest.range', {
              from: format.monthShort(run.startMonth),
              to: format.monthShort(run.endMonth),
            })}
            onPress={() => onOpen(run)}
            deleteLabel={t('backtest.deleteRun', { symbols: run.symbols.join(', ') })}
            onDelete={() => discard(run).then(reported)}
          >
            <Text variant="small" color="textSecondary">
              {t('backtest.perMonth', { amount: format.money(run.monthlyAmount, run.currency) })}
            </Text>
          </SwipeRow>
        ))}
      </RowGroup>
    </>
  );
}
