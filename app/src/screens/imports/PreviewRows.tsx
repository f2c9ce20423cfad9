import { isSplit, isTrade, type PreviewRow, type RowProblem } from '@fire/core';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Row, Text } from '../../components/common';
import { useFormat } from '../../hooks/useFormat';
import { useImportText } from './useImportText';

/** Every field that will be saved, as it was understood. */
export const TransactionPreview = memo(function TransactionPreview({ item }: { item: PreviewRow }) {
  const { t } = useTranslation();
  const format = useFormat();
  const type = isTrade(item) && item.opening ? t('imports.choices.opening') : t(`common.transactionType.${item.type}`);
  const details = [
    t('imports.lists.row', { row: item.row }),
    isTrade(item) && t(`common.assetClass.${item.assetClass}`),
    !isSplit(item) && item.fee !== '0' && t('imports.lists.fee', { amount: format.price(item.fee, item.currency) }),
    isTrade(item) && item.settlesCash && t('imports.lists.settlesCash'),
    item.note,
  ];
  const figure = isSplit(item)
    ? item.ratio
    : isTrade(item)
      ? `${format.quantity(item.quantity)} × ${format.price(item.price, item.currency)}`
      : format.price(item.quantity, item.currency);
  return (
    <Row
      bare
      title={[type, item.symbol].filter(Boolean).join(' ')}
      value={
        <Text variant="label" tabular>
          {figure}
        </Text>
      }
    >
      <Text variant="small" color="textSecondary">
        {`${format.day(item.date)} · ${item.account ?? t('imports.lists.allAccounts')}`}
      </Text>
      <Text variant="caption" color="textSecondary" numberOfLines={3}>
        {details.filter(Boolean).join(' · ')}
      </Text>
    </Row>
  );
});

export const LeftOutRow = memo(function LeftOutRow({ item }: { item: RowProblem }) {
  const { t } = useTranslation();
  const isHarmless = item.code === 'rowIsTotal' || item.code === 'rowTypeLeftOut';
  return (
    <Row
      bare
      icon={isHarmless ? 'remove-outline' : 'alert-outline'}
      iconColor={isHarmless ? 'textSecondary' : 'warning'}
      title={t('imports.lists.row', { row: item.row })}
      subtitle={useImportText().cause(item)}
    />
  );
});
