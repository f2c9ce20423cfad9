import { dividendRangeAround, monthOf, type DividendPayer, type Month } from '@fire/core';
import { useTranslation } from 'react-i18next';
import { IconButton, Inline, Row, RowGroup, SectionTitle, Text } from '../../components/common';
import { useFormat } from '../../hooks/useFormat';
import { useSymbolNames } from '../../hooks/useSymbolNames';
import { useAppNavigation } from '../../navigation/hooks';

/** Held symbols with no dividend data, each with the two ways to give it some. */
export function MissingDividends({ payers, month }: { payers: readonly DividendPayer[]; month: Month }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { navigate } = useAppNavigation();
  const namesOf = useSymbolNames();
  const { from, to } = dividendRangeAround(month);
  return (
    <>
      <SectionTitle title={t('dividends.noData.title')} />
      <Text variant="small" color="textSecondary">
        {t('dividends.noData.message', { from: format.monthShort(monthOf(from)), to: format.monthShort(monthOf(to)) })}
      </Text>
      <RowGroup testID="without-dividends">
        {payers.map(({ symbol, currency }) => (
          <Row
            key={symbol}
            title={namesOf(symbol).title}
            subtitle={namesOf(symbol).subtitle}
            trailing={
              <Inline gap="none">
                <IconButton
                  icon="add-circle-outline"
                  color="link"
                  label={t('dividends.noData.add', { symbol })}
                  onPress={() => navigate('DividendEditor', { symbol })}
                />
                <IconButton
                  icon="document-attach-outline"
                  color="link"
                  label={t('dividends.noData.import', { symbol })}
                  onPress={() => navigate('ImportMarket', { symbol, currency })}
                />
              </Inline>
            }
          />
        ))}
      </RowGroup>
    </>
  );
}
