import { DIVIDEND_DATE_KINDS, type DatedDividend } from '@fire/core';
import { useTranslation } from 'react-i18next';
import { Inline, Row, Text } from '../../components/common';
import { useFormat } from '../../hooks/useFormat';
import { useSymbolNames } from '../../hooks/useSymbolNames';
import { DateMark } from './DateMark';

export const dividendKey = ({ event, kind }: DatedDividend) =>
  [event.symbol, event.currency, event.exDate, kind].join('@');

interface DividendRowProps {
  dividend: DatedDividend;
  /** Otherwise only the date that it is listed under. */
  withBothDates?: boolean;
  onPress?: () => void;
}

export function DividendRow({ dividend, withBothDates, onPress }: DividendRowProps) {
  const { event, shares, perShare, amount } = dividend;
  const kinds = withBothDates ? DIVIDEND_DATE_KINDS.filter((kind) => event[kind]) : [dividend.kind];
  const { t } = useTranslation();
  const format = useFormat();
  const names = useSymbolNames()(event.symbol);
  const figures = {
    shares: format.quantity(shares),
    perShare: format.price(perShare, event.currency, { maxPlaces: 8 }),
  };
  return (
    <Row
      testID="dividend"
      title={names.title === event.symbol ? names.title : names.full}
      subtitle={shares.isZero() ? t('dividends.noShares', figures) : t('dividends.sharesTimesAmount', figures)}
      value={format.money(amount, event.currency)}
      subvalue={event.currency}
      chevron={!!onPress}
      onPress={onPress}
    >
      {kinds.map((kind) => (
        <Inline key={kind}>
          <DateMark kind={kind} />
          <Text variant="small" color="textSecondary" style={{ flex: 1 }}>
            {`${t(`dividends.${kind}`)} · ${format.dayShort(event[kind])}`}
          </Text>
        </Inline>
      ))}
    </Row>
  );
}
