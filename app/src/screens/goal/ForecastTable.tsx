import { monthAfter, MONTHS_PER_YEAR, type Forecast, type ForecastRow } from '@fire/core';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, FitText, Table } from '../../components/common';
import { useFormat } from '../../hooks/useFormat';
import { useToday } from '../../hooks/useToday';
import { useGoalWords } from './useGoalWords';

/** Two figures to a cell, so that all four fit a phone in full. */
export const ForecastTable = memo(function ForecastTable({
  forecast,
  currency,
}: {
  forecast: Forecast;
  currency: string;
}) {
  const { t } = useTranslation();
  const words = useGoalWords();
  const format = useFormat();
  const today = useToday();
  const isGoalYear = ({ year }: ForecastRow) => year === forecast.goalYear;
  const plain = (text: string) => (
    <FitText variant="caption" color="textOnTint">
      {text}
    </FitText>
  );
  const yearCell = (row: ForecastRow) => (
    <>
      <FitText variant="captionStrong" color={isGoalYear(row) ? 'link' : 'text'}>
        {isGoalYear(row) ? t('goal.forecast.goalRow', { year: row.year }) : row.year}
      </FitText>
      {plain(row.year === 0 ? t('common.today') : format.monthShort(monthAfter(today, row.year * MONTHS_PER_YEAR)))}
    </>
  );
  const flowCell = ({ contributions, growth }: ForecastRow) => (
    <>
      {plain(words.projected(contributions, currency))}
      {plain(words.projected(growth, currency, true))}
    </>
  );
  const valueCell = ({ start, end }: ForecastRow) => (
    <>
      {plain(words.projected(start, currency))}
      <FitText variant="captionStrong">{words.projected(end, currency)}</FitText>
    </>
  );
  return (
    <Card flush>
      <Table
        label={t('goal.forecast.title')}
        items={forecast.rows}
        keyOf={({ year }) => year}
        highlighted={isGoalYear}
        columns={[
          { title: t('goal.forecast.year'), width: 72, cell: yearCell },
          { title: `${t('goal.forecast.contributions')}\n${t('goal.chart.growth')}`, width: 114, cell: flowCell },
          { title: `${t('goal.forecast.start')}\n${t('goal.forecast.end')}`, width: 122, cell: valueCell },
        ]}
      />
    </Card>
  );
});
