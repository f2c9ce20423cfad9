import { isSplit, isTrade, type PreviewRow, type RowProblem } from '@fire/core';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../../components/common';
import { useFormat } from '../../hooks/useFormat';
import { useTransactionRow } from '../transactions/TransactionRow';
import { useImportText } from './useImportText';

/** Every field that will be saved, as it was understood. */
export const TransactionPreview = memo(function TransactionPreview({ item }: { item: PreviewRow }) {
  const { t } = useTranslation();
  const format = useFormat();
  const fee = !isSplit(item) && item.fee !== '0' && format.asEntered(item.fee, item.currency);
  const { row, name } = useTransactionRow(item, {
    details: [
      [format.day(item.date), item.account ?? t('imports.lists.allAccounts')],
      [
        t('imports.lists.row', { row: item.row }),
        isTrade(item) && t(`common.assetClass.${item.assetClass}`),
        fee && t('imports.lists.fee', { amount: fee }),
        isTrade(item) && item.settlesCash && t('imports.lists.settlesCash'),
        item.note,
      ],
    ],
  });
  return <Row bare {...row} title={name === item.symbol ? row.title : `${name} · ${item.symbol}`} />;
});

export const LeftOutRow = memo(function LeftOutRow({ item }: { item: RowProblem }) {
  const { t } = useTranslation();
  const isHarmless = item.code === 'rowIsTotal' || item.code === 'rowTypeLeftOut';
  return (
    <Row
      bare
      dense
      icon={isHarmless ? 'remove-outline' : 'alert-outline'}
      iconColor={isHarmless ? 'textSecondary' : 'warning'}
      title={t('imports.lists.row', { row: item.row })}
      subtitle={useImportText().cause(item)}
    />
  );
});
