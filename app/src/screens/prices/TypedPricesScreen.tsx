import { byDate, compareText, type TypedPrice } from '@fire/core';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { CardSlice, EmptyState, Screen, SwipeRow, useListProps } from '../../components/common';
import { useDeleteWithUndo } from '../../hooks/useDeleteWithUndo';
import { useFormat } from '../../hooks/useFormat';
import { useReportRefusal } from '../../hooks/useReportRefusal';
import { useRecords } from '../../hooks/useRecords';
import { useAppNavigation, useParams } from '../../navigation/hooks';
import { usePriceWords } from './usePriceWords';

/** What the user has typed, newest first, to correct or delete. */
export function TypedPricesScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const words = usePriceWords();
  const report = useReportRefusal();
  const { navigate } = useAppNavigation();
  const { symbol } = useParams<'TypedPrices'>();
  const all = useRecords('typed-prices');
  const remove = useDeleteWithUndo('typed-prices', t('prices.typed.deleted'));
  const listed = useMemo(
    () =>
      [...all.values()]
        .filter((typed) => !symbol || typed.symbol === symbol)
        .sort((a, b) => byDate(b, a) || compareText(a.symbol, b.symbol)),
    [all, symbol],
  );

  const renderRow = ({ item, index }: { item: TypedPrice; index: number }) => {
    const [title, date] = [words.titleOf(item.symbol), format.day(item.date)];
    return (
      <CardSlice first={index === 0} last={index === listed.length - 1}>
        <SwipeRow
          title={title}
          subtitle={date}
          value={words.figureOf(item, item.price)}
          onPress={() => navigate('PriceEditor', { id: item.id })}
          deleteLabel={t('transactions.deleteRow', { title, date })}
          onDelete={() => remove(item).then(report)}
        />
      </CardSlice>
    );
  };

  return (
    <Screen scroll={false}>
      <FlatList
        {...useListProps()}
        data={listed}
        renderItem={renderRow}
        windowSize={5}
        ListEmptyComponent={
          <EmptyState icon="pricetag-outline" title={t('prices.typed.empty')} message={t('prices.typed.emptyHint')} />
        }
      />
    </Screen>
  );
}
