import { gainsByYear, leadingFigures, type Dec, type Part } from '@fire/core';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Amount, Card, Table } from '../../components/common';

interface Line {
  year?: number;
  realisedPL: Dec;
  dividends: Dec;
}

export function YearsCard({ part }: { part: Part }) {
  const { t } = useTranslation();
  const figures = leadingFigures(part);
  const years = useMemo(() => gainsByYear(part.assets.holdings, figures), [part, figures]);
  if (years.length === 0) return null;
  const column = (figure: 'realisedPL' | 'dividends') => ({
    title: t(`assets.figure.${figure}`),
    width: 110,
    cell: (line: Line) => (
      <Amount
        signed
        variant={line.year ? 'caption' : 'captionStrong'}
        value={line[figure]}
        currency={figures.currency}
      />
    ),
  });
  return (
    <Card flush title={t('assets.byYear')}>
      <Table<Line>
        label={t('assets.byYear')}
        columns={[
          { title: t('assets.year'), width: 56, cell: ({ year }) => (year ? String(year) : t('common.total')) },
          column('realisedPL'),
          column('dividends'),
        ]}
        items={years.length > 1 ? [...years, figures] : years}
        keyOf={({ year }) => year ?? 'total'}
        highlighted={({ year }) => !year}
      />
    </Card>
  );
}
