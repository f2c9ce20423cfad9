import { classOf, type AssetGroup } from '@fire/core';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Amount,
  Badge,
  Button,
  Column,
  Icon,
  Inline,
  Percent,
  RoundIcon,
  Text,
  Touchable,
} from '../../components/common';
import { space } from '../../constants/theme';
import { useFormat } from '../../hooks/useFormat';
import { useRecords } from '../../hooks/useRecords';
import { useSymbolNames } from '../../hooks/useSymbolNames';
import { useAppNavigation } from '../../navigation/hooks';
import { headlineOf } from './AssetRow';
import { CardSlice } from './CardSlice';
import { ACCOUNT_ICONS, CLASS_ICONS } from './icons';
import { PartBadges } from './PartBadges';
import { useScopeNames } from './useScopeNames';

interface GroupHeadProps {
  group: AssetGroup;
  open: boolean;
  onOpen: (key: string, open: boolean) => void;
}

export const GroupHead = memo(function GroupHead({ group, open, onOpen }: GroupHeadProps) {
  const { t } = useTranslation();
  const { titleOf } = useScopeNames();
  const namesOf = useSymbolNames();
  const { scope, shares, assets, rows } = group;
  const account = useRecords('accounts').get(scope.accountId ?? '');
  const { value, currency, returnPct } = headlineOf(group);
  const title = titleOf(scope);
  const held = rows.filter(({ isClosed }) => !isClosed).length;
  const cashAccounts = new Set(assets.cash.map(({ accountId }) => accountId)).size;
  const subtitle = account
    ? t(`common.accountType.${account.type}`)
    : shares
      ? namesOf(shares.symbol).subtitle
      : cashAccounts > 0
        ? t('assets.accountCount', { count: cashAccounts })
        : t('assets.holdingCount', { count: held });
  return (
    <CardSlice first last={!open}>
      <Touchable aria-expanded={open} onPress={() => onOpen(group.key, !open)} style={styles.head} testID="asset-group">
        <RoundIcon
          name={account ? ACCOUNT_ICONS[account.type] : CLASS_ICONS[classOf(assets.holdings[0] ?? assets.cash[0]!)]}
        />
        <Column grow gap="xs">
          <Inline>
            <Text variant="label" numberOfLines={2} style={styles.name}>
              {title}
              {!!subtitle && subtitle !== title && (
                <Text variant="caption" color="textSecondary">{`  ${subtitle}`}</Text>
              )}
            </Text>
            <Icon name={open ? 'chevron-up' : 'chevron-down'} size={18} />
          </Inline>
          <Inline wrap justify="space-between" gap="xs">
            <Amount variant="section" value={value} currency={currency} />
            {assets.holdings.length > 0 && <Percent signed value={returnPct} />}
          </Inline>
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
