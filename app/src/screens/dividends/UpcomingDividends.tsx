import { useTranslation } from 'react-i18next';
import { Card, LoadingState, Row, RowGroup, SectionTitle } from '../../components/common';
import { useUpcomingDividends } from '../../hooks/useDividends';
import { useAppNavigation } from '../../navigation/hooks';
import { dividendKey, DividendRow } from './DividendRow';

export function UpcomingDividends() {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const { data: dividends, loading, problem } = useUpcomingDividends();
  const openCalendar = () => navigate('DividendCalendar');
  return (
    <>
      <SectionTitle title={t('dividends.upcoming')} onSeeAll={openCalendar} />
      {dividends.length > 0 ? (
        <RowGroup testID="upcoming-dividends">
          {dividends.map((dividend) => (
            <DividendRow
              key={dividendKey(dividend)}
              dividend={dividend}
              onPress={() => navigate('DividendCalendar', { date: dividend.date })}
            />
          ))}
        </RowGroup>
      ) : (
        <Card flush>
          {loading ? (
            <LoadingState />
          ) : (
            <Row
              chevron
              icon="calendar-outline"
              title={t('dividends.noneUpcoming')}
              subtitle={t(problem ? 'dividends.incomplete' : 'dividends.noneUpcomingHint')}
              onPress={openCalendar}
            />
          )}
        </Card>
      )}
    </>
  );
}
