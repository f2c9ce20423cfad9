import { partsOf, SCOPE_OF, type Part } from '@fire/core';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Amount, Button, Row, RowGroup, Screen, useHeaderTitle } from '../../components/common';
import { useFormat } from '../../hooks/useFormat';
import { useMarketStatus } from '../../hooks/useMarket';
import { usePart, useStatement } from '../../hooks/useStatement';
import { useAppNavigation, useParams } from '../../navigation/hooks';
import { StatusLine } from '../sync/StatusLine';
import { headlineOf } from './AssetRow';
import { FigureCards } from './FigureCards';
import { useScopeNames } from './useScopeNames';
import { MissingRateNotices } from './ValuationNotices';
import { YearsCard } from './YearsCard';

export function BreakdownScreen() {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const part = usePart(useParams<'Breakdown'>());
  const { accountId } = part.scope;
  useHeaderTitle(useScopeNames().titleOf(part.scope));
  return (
    <Screen onRefresh={useMarketStatus().refresh}>
      <StatusLine />
      <MissingRateNotices currencies={part.missingRates} />
      <FigureCards part={part} title={t('assets.worth')} />
      <YearsCard part={part} />
      <CurrencyParts whole={part} />
      {accountId && (
        <Button
          variant="secondary"
          label={t('transactions.title')}
          onPress={() => navigate('Transactions', { accountId })}
        />
      )}
    </Screen>
  );
}

/** Where a part mixes currencies, what it holds in each, unconverted. */
function CurrencyParts({ whole }: { whole: Part }) {
  const { t } = useTranslation();
  const format = useFormat();
  const statement = useStatement();
  const parts = useMemo(() => partsOf(statement, whole, SCOPE_OF.currency), [statement, whole]);
  if (parts.length < 2) return null;
  return (
    <RowGroup title={t('assets.byCurrency')}>
      {parts.map((part) => {
        const [own, shown] = [part.own!, headlineOf(part)];
        return (
          <Row
            key={part.key}
            title={own.currency}
            value={format.money(shown.value, shown.currency)}
            subvalue={own.currency === shown.currency ? undefined : format.money(own.value, own.currency)}
          >
            <Amount
              signed
              variant="small"
              value={own.unrealisedPL}
              currency={own.currency}
              withPercent={own.returnPct}
            />
          </Row>
        );
      })}
    </RowGroup>
  );
}
