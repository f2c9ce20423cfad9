import { currenciesOf } from '@fire/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Chips, Screen, useHeaderTitle } from '../../components/common';
import { useServer } from '../../hooks/useServer';
import { usePart } from '../../hooks/useStatement';
import { useAppNavigation, useParams } from '../../navigation/hooks';
import { StatusLine } from '../sync/StatusLine';
import { FigureCards } from './FigureCards';
import { PartBadges } from './PartBadges';
import { useScopeNames } from './useScopeNames';
import { MissingRateNotices } from './ValuationNotices';
import { YearsCard } from './YearsCard';

/** Every figure of the whole, an account or a class. One that mixes currencies can be read one currency at a time. */
export function BreakdownScreen() {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const { scope, assets } = usePart(useParams<'Breakdown'>());
  const currencies = currenciesOf(assets);
  const [chosen, setChosen] = useState<string>();
  const currency = currencies.find((each) => each === chosen);
  const part = usePart({ ...scope, currency: currency ?? scope.currency });
  const { accountId } = scope;
  useHeaderTitle(useScopeNames().titleOf(scope));
  return (
    <Screen onRefresh={useServer().refresh}>
      {currencies.length > 1 && (
        <Chips<string | undefined>
          label={t('assets.currency.label')}
          options={[
            { value: undefined, label: t('common.all') },
            ...currencies.map((value) => ({ value, label: t('assets.heldIn', { currency: value }) })),
          ]}
          value={currency}
          onChange={setChosen}
        />
      )}
      <MissingRateNotices currencies={part.missingRates} />
      <FigureCards part={part} title={t('assets.worth')}>
        <PartBadges part={part} />
      </FigureCards>
      <YearsCard part={part} />
      {accountId && (
        <Button
          variant="secondary"
          label={t('transactions.title')}
          onPress={() => navigate('Transactions', { accountId })}
        />
      )}
      <StatusLine />
    </Screen>
  );
}
