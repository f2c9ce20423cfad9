import { classOf, listedFigures, nameKey, type Account, type AssetGroup } from '@fire/core';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Amount,
  Badge,
  Button,
  CardSlice,
  Column,
  Icon,
  Inline,
  RoundIcon,
  Text,
  Touchable,
} from '../../components/common';
import { space } from '../../constants/theme';
import { useFormat } from '../../hooks/useFormat';
import { useRecords } from '../../hooks/useRecords';
import { useSymbolNames } from '../../hooks/useSymbolNames';
import { useAppNavigation } from '../../navigation/hooks';
import { ACCOUNT_ICONS, CLASS_ICONS } from './icons';
import { PartBadges } from './PartBadges';
import { useScopeNames } from './useScopeNames';

interface GroupHeadProps {
  group: AssetGroup;
  /** Its share of the net worth. */
  weightPct?: number;
  open: boolean;
  onOpen: (key: string, open: boolean) => void;
}

function useSubtitle({ shares, assets, rows }: AssetGroup, account?: Account) {
  const { t } = useTranslation();
  const namesOf = useSymbolNames();
  if (account) return t(`common.accountType.${account.type}`);
  if (shares) return namesOf(shares.symbol).subtitle;
  const cashAccounts = new Set(assets.cash.map(({ accountId }) => accountId)).size;
  if (cashAccounts > 0) return t('assets.accountCount', { count: cashAccounts });
  return t('assets.holdingCount', { count: rows.filter(({ isClosed }) => !isClosed).length });
}

export const GroupHead = memo(function GroupHead({ group, weightPct, open, onOpen }: GroupHeadProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const { scope, assets } = group;
  const account = useRecords('accounts').get(scope.accountId ?? '');
  const { value, currency, unrealisedPL, returnPct } = listedFigures(group);
  const title = useScopeNames().titleOf(scope);
  const subtitle = useSubtitle(group, account);
  return (
    <CardSlice first last={!open}>
      <Touchable aria-expanded={open} onPress={() => onOpen(group.key, !open)} style={styles.head} testID="asset-group">
        <RoundIcon
          name={account ? ACCOUNT_ICONS[account.type] : CLASS_ICONS[classOf(assets.holdings[0] ?? assets.cash[0]!)]}
        />
        <Column grow gap="xs">
          <Inline align="flex-start">
            <Text variant="label" numberOfLines={3} style={styles.name}>
              {title}
              {!!subtitle && !nameKey(title).includes(nameKey(subtitle)) && (
                <Text variant="caption" color="textSecondary">{`  ${subtitle}`}</Text>
              )}
            </Text>
            <Icon name={open ? 'chevron-up' : 'chevron-down'} size={18} />
          </Inline>
          <Column gap="none">
            <Inline wrap justify="space-between" gap="xs">
              <Amount variant="section" value={value} currency={currency} />
              {weightPct !== undefined && (
                <Text variant="caption" color="textSecondary" tabular>
                  {t('assets.weight', { percent: format.percent(weightPct, { places: 1 }) })}
                </Text>
              )}
            </Inline>
            {returnPct !== undefined && !group.isUnpriced && (
              <Amount signed variant="small" value={unrealisedPL} currency={currency} withPercent={returnPct} />
            )}
          </Column>
          {account?.archived && <Badge label={t('assets.account.archived')} />}
          {account?.countsTowardGoal === false && <Badge label={t('assets.badge.notInGoal')} />}
          {!open && <PartBadges part={group} />}
        </Column>
      </Touchable>
    </CardSlice>
  );
});

interface GroupFootProps {
  group: AssetGroup;
  onAdd: (place: { accountId: string }) => void;
}

export const GroupFoot = memo(function GroupFoot({ group: { scope, rows, shares, own }, onAdd }: GroupFootProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const { navigate } = useAppNavigation();
  const account = useRecords('accounts').get(scope.accountId ?? '');
  const openFigures = () =>
    shares ? navigate('HoldingDetail', { symbol: shares.symbol }) : navigate('Breakdown', scope);
  const note =
    rows.length === 0
      ? t('assets.empty.account')
      : shares &&
        own &&
        rows.length > 1 &&
        t('assets.row.together', {
          quantity: format.quantity(shares.quantity),
          avgCost: format.price(shares.avgCost, own.currency),
        });
  return (
    <CardSlice last>
      <Column gap="none">
        {!!note && (
          <Text variant="small" color="textSecondary" align="center" style={styles.note}>
            {note}
          </Text>
        )}
        <Inline wrap gap="none" justify="space-evenly">
          {account && !account.archived && (
            <Button compact variant="plain" label={t('common.add')} onPress={() => onAdd({ accountId: account.id })} />
          )}
          <Button compact variant="plain" label={t('assets.details')} onPress={openFigures} />
          {account && (
            <Button
              compact
              variant="plain"
              label={t('assets.account.edit')}
              onPress={() => navigate('AccountEditor', { id: account.id })}
            />
          )}
        </Inline>
      </Column>
    </CardSlice>
  );
});

const styles = StyleSheet.create({
  head: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 12, paddingHorizontal: space.md },
  name: { flex: 1 },
  note: { paddingTop: 12, paddingHorizontal: space.md },
});
