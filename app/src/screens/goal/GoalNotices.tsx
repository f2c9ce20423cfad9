import { usualRateSymbol, type Money } from '@fire/core';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/common';
import { useFormat } from '../../hooks/useFormat';
import type { LiveGoal } from '../../hooks/useGoalStanding';
import { useBaseCurrency } from '../../hooks/useRecords';
import { useAppNavigation } from '../../navigation/hooks';
import { useUndoableChange } from './useUndoableChange';

function RateNeeded({ message, from, into }: { message: string; from: string; into: string }) {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const symbol = usualRateSymbol(from, into);
  const action = { label: t('goal.notice.enterRate', { symbol }), onPress: () => navigate('PriceEditor', { symbol }) };
  return <Notice tone="warning" message={message} action={action} />;
}

export function ExcludedNotice({ excluded, into }: { excluded: readonly Money[]; into: string }) {
  const { t } = useTranslation();
  const format = useFormat();
  if (!excluded[0]) return null;
  const amounts = excluded.map(({ amount, currency }) => format.money(amount, currency)).join(', ');
  return <RateNeeded message={t('goal.notice.excluded', { amounts })} from={excluded[0].currency} into={into} />;
}

/** Whatever keeps the date from resting on the live value of everything that counts. */
export function GoalNotices({ live, withExcluded = true }: { live: LiveGoal; withExcluded?: boolean }) {
  const { t } = useTranslation();
  const format = useFormat();
  const baseCurrency = useBaseCurrency();
  const change = useUndoableChange(live);
  const { currency, keptIn, isOverridden } = live;
  const isUnconverted = currency !== baseCurrency;
  return (
    <>
      {isOverridden && (
        <Notice
          message={t('goal.notice.overridden', { live: format.money(live.live, currency) })}
          action={{
            label: t('goal.useLive'),
            onPress: () => change({ currentAssetsOverride: undefined }, t('goal.notice.backToLive')),
          }}
        />
      )}
      {isUnconverted && (
        <RateNeeded message={t('goal.notice.unconverted', { currency })} from={keptIn} into={baseCurrency} />
      )}
      {!isOverridden && (withExcluded || isUnconverted) && <ExcludedNotice excluded={live.excluded} into={keptIn} />}
    </>
  );
}
