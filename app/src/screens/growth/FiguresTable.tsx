import { CHANGE_PARTS, type GrowthReport, type GrowthSlot } from '@fire/core';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Amount, Button, Card, Column, Percent, SectionTitle, Table, Text } from '../../components/common';
import type { TableColumn } from '../../components/common';
import { useFormat } from '../../hooks/useFormat';
import { useGrowthExport } from '../../hooks/useGrowthExport';
import { useBaseCurrency } from '../../hooks/useRecords';
import { useGrowthText } from './useGrowthText';

const FIRST_ROWS = 7;
const MORE_ROWS = 45;
const AMOUNT_WIDTH = 108;

function useColumns({ period }: GrowthReport): TableColumn<GrowthSlot>[] {
  const { t } = useTranslation();
  const format = useFormat();
  const text = useGrowthText();
  const currency = useBaseCurrency();
  const amounts: TableColumn<GrowthSlot>[] = [
    { title: t('growth.netWorth'), cell: ({ point }) => format.money(point?.total, currency) },
    {
      title: t('growth.change'),
      cell: ({ step }) => <Amount signed variant="caption" value={step?.rounded.change} currency={currency} />,
    },
    ...CHANGE_PARTS.map((part) => ({
      title: t(`growth.parts.${part}`),
      cell: ({ step }: GrowthSlot) => format.money(step?.rounded[part], currency, { signed: true }),
    })),
    { title: t('growth.invested'), cell: ({ point }) => format.money(point?.invested, currency) },
  ];
  return [
    {
      title: t('growth.table.date'),
      width: 96,
      cell: ({ key, point, step, spansGap }) => (
        <Column gap="none">
          <Text variant="captionStrong">{period.view === 'daily' ? format.dayShort(key) : format.monthShort(key)}</Text>
          {(point?.estimated || spansGap) && (
            <Text variant="caption" color="textSecondary">
              {point?.estimated ? t('growth.estimated') : text.since(step!)}
            </Text>
          )}
        </Column>
      ),
    },
    ...amounts.map((column) => ({ ...column, width: AMOUNT_WIDTH })),
    {
      title: t('growth.table.return'),
      cell: ({ step }) => <Percent signed variant="caption" value={step?.returnPct} />,
    },
  ];
}

interface FiguresTableProps {
  report: GrowthReport;
  onSelect: (key: string) => void;
}

/** The charts' figures, newest first. */
export const FiguresTable = memo(function FiguresTable({ report, onSelect }: FiguresTableProps) {
  const { t } = useTranslation();
  const columns = useColumns(report);
  const exportReport = useGrowthExport();
  const [shown, setShown] = useState(FIRST_ROWS);
  const rows = report.slots.filter(({ point }) => point).reverse();
  return (
    <>
      <SectionTitle
        title={t('growth.table.title')}
        action={{ label: t('growth.table.export'), onPress: () => exportReport(report) }}
      />
      <Card flush testID="growth-table">
        <Table
          label={t('growth.table.title')}
          columns={columns}
          items={rows.slice(0, shown)}
          keyOf={({ key }) => key}
          onPress={({ key }) => onSelect(key)}
        />
        {rows.length > shown && (
          <Button variant="plain" label={t('growth.table.showMore')} onPress={() => setShown(shown + MORE_ROWS)} />
        )}
      </Card>
      <Text variant="caption" color="textSecondary" align="center">
        {t('growth.table.hint')}
      </Text>
    </>
  );
});
