import { monthAfter, MONTHS_PER_YEAR, roundedForecastRow, type Forecast, type ForecastRow } from '@fire/core';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { Card, FitText, Table, type TableColumn } from '../../components/common';
import { useFormat } from '../../hooks/useFormat';
import { useToday } from '../../hooks/useToday';
import { useGoalWords } from './useGoalWords';

type Figure = Exclude<keyof ForecastRow, 'year'>;

/** The figures of each column. A phone has two to a cell, so that all four fit in full. */
const COLUMNS: Record<'narrow' | 'wide', Figure[][]> = {
  narrow: [
    ['contributions', 'growth'],
    ['start', 'end'],
  ],
  wide: [['start'], ['contributions'], ['growth'], ['end']],
};
const WIDE_FROM = 600;

interface ForecastTableProps {
  forecast: Forecast;
  currency: string;
}

export const ForecastTable = memo(function ForecastTable({ forecast, currency }: ForecastTableProps) {
  const { t } = useTranslation();
  const words = useGoalWords();
  const format = useFormat();
  const today = useToday();
  const layout = useWindowDimensions().width < WIDE_FROM ? 'narrow' : 'wide';
  const isGoalYear = ({ year }: ForecastRow) => year === forecast.goalYear;

  const yearColumn: TableColumn<ForecastRow> = {
    title: t('goal.forecast.year'),
    cell: (row) => (
      <>
        <FitText variant="captionStrong" color={isGoalYear(row) ? 'link' : 'text'}>
          {isGoalYear(row) ? t('goal.forecast.goalRow', { year: row.year }) : row.year}
        </FitText>
        <FitText variant="caption" color="textOnTint">
          {row.year === 0 ? t('common.today') : format.monthShort(monthAfter(today, row.year * MONTHS_PER_YEAR))}
        </FitText>
      </>
    ),
  };
  const columnOf = (figures: Figure[]): TableColumn<ForecastRow> => ({
    title: figures.map((figure) => t(`goal.forecast.${figure}`)).join('\n'),
    width: 118,
    cell: (row) =>
      figures.map((figure) => (
        <FitText
          key={figure}
          variant={figure === 'end' ? 'captionStrong' : 'caption'}
          color={figure === 'end' ? 'text' : 'textOnTint'}
        >
          {words.projected(row[figure], currency, figure === 'growth')}
        </FitText>
      )),
  });
  return (
    <Card flush>
      <Table
        label={t('goal.forecast.title')}
        items={forecast.rows.map((row) => roundedForecastRow(row, currency))}
        keyOf={({ year }) => year}
        highlighted={isGoalYear}
        columns={[yearColumn, ...COLUMNS[layout].map(columnOf)]}
      />
    </Card>
  );
});
