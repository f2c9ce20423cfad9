import { arrangeGroups, groupAssets, GROUPINGS, isAccountEmpty, weightPctOf } from '@fire/core';
import type { Arrangement, AssetGroup, Grouping, Part } from '@fire/core';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import {
  Button,
  Card,
  CardSlice,
  Chips,
  Column,
  EmptyState,
  IconButton,
  Inline,
  Screen,
} from '../../components/common';
import { Sheet, useHeaderActions, useListProps } from '../../components/common';
import { space } from '../../constants/theme';
import { useAssetsView, type AssetsView } from '../../hooks/useAssetsView';
import { useLedger } from '../../hooks/usePortfolio';
import { useAccounts, useRecords } from '../../hooks/useRecords';
import { useServer } from '../../hooks/useServer';
import { usePart, useStatement } from '../../hooks/useStatement';
import { useAppNavigation } from '../../navigation/hooks';
import { StatusLine } from '../sync/StatusLine';
import { AllocationCard } from './AllocationCard';
import { GroupFoot, GroupHead } from './AssetGroupCard';
import { AssetRow } from './AssetRow';
import { TotalsCard } from './TotalsCard';
import { useScopeNames } from './useScopeNames';
import { ValuationNotices } from './ValuationNotices';
import { ViewSheet } from './ViewSheet';
import { WaysIn } from './WaysIn';

/** Cards are cut into lines, so that the list mounts only those near the screen however large one account is. */
type Line = { key: string; group: AssetGroup } & (
  { is: 'head'; open: boolean } | { is: 'row'; row: Part } | { is: 'foot' }
);

function linesOf(group: AssetGroup, open: boolean): Line[] {
  const head: Line = { key: group.key, is: 'head', group, open };
  if (!open) return [head];
  const rows = group.rows.map((row): Line => ({ key: `row ${row.key}`, is: 'row', group, row }));
  return [head, ...rows, { key: `foot ${group.key}`, is: 'foot', group }];
}

/** A row leaves out what its group already says. */
const isNamedByAccount = (grouping: Grouping, row: Part) => grouping !== 'account' && !!row.scope.accountId;

function useGroups({ grouping, order, showsClosed }: AssetsView) {
  const statement = useStatement();
  const accounts = useAccounts();
  const ledger = useLedger();
  const { titleOf, whatOf, whereOf } = useScopeNames();
  const groups = useMemo(() => {
    // Deleting a split can bring shares back to an archived account, and no value may be hidden.
    const listed = accounts.filter(({ id, archived }) => showsClosed || !archived || !isAccountEmpty(ledger, id));
    return groupAssets(statement, grouping, listed);
  }, [statement, grouping, accounts, ledger, showsClosed]);
  return useMemo(() => {
    const nameOf: Arrangement['nameOf'] = (part, level) =>
      (level === 'group' ? titleOf : isNamedByAccount(grouping, part) ? whereOf : whatOf)(part.scope);
    return arrangeGroups(groups, { grouping, order, showsClosed, nameOf });
  }, [groups, grouping, order, showsClosed, titleOf, whatOf, whereOf]);
}

export function AssetsScreen() {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const { refresh } = useServer();
  const hasAccounts = useAccounts().length > 0;
  const { view, changeView } = useAssetsView();
  useHeaderActions([
    { icon: 'cloud-upload-outline', label: t('assets.importFile'), onPress: () => navigate('ImportTransactions') },
    { icon: 'receipt-outline', label: t('transactions.title'), onPress: () => navigate('Transactions') },
  ]);
  if (hasAccounts) return view ? <AssetList view={view} onView={changeView} onRefresh={refresh} /> : null;
  return (
    <Screen onRefresh={refresh}>
      <StatusLine prices={false} />
      <EmptyState
        icon="wallet-outline"
        title={t('assets.empty.title')}
        message={t('assets.empty.message')}
        action={{ label: t('assets.account.add'), onPress: () => navigate('AccountEditor') }}
        secondAction={{ label: t('assets.empty.import'), onPress: () => navigate('ImportTransactions') }}
      />
    </Screen>
  );
}

interface AssetListProps {
  view: AssetsView;
  onView: (change: Partial<AssetsView>) => void;
  onRefresh: () => Promise<void>;
}

function AssetList({ view, onView, onRefresh }: AssetListProps) {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const whole = usePart({});
  const isStarting = useRecords('transactions').size === 0;
  const [choosingView, setChoosingView] = useState(false);
  const [adding, setAdding] = useState<{ accountId?: string }>();
  const [opened, setOpened] = useState<Record<string, boolean>>({});
  const grouping = isStarting ? 'account' : view.grouping;
  const groups = useGroups({ ...view, grouping });
  const isOnlyGroup = groups.length === 1;
  const lines = useMemo(
    () => groups.flatMap((group) => linesOf(group, opened[group.key] ?? isOnlyGroup)),
    [groups, opened, isOnlyGroup],
  );
  const setOpen = useCallback((key: string, open: boolean) => setOpened((all) => ({ ...all, [key]: open })), []);
  const stopAdding = () => setAdding(undefined);

  const renderLine = useCallback(
    ({ item }: { item: Line }) => {
      if (item.is === 'head') {
        const weightPct = isOnlyGroup ? undefined : weightPctOf(item.group, whole);
        return <GroupHead group={item.group} weightPct={weightPct} open={item.open} onOpen={setOpen} />;
      }
      if (item.is === 'foot') return <GroupFoot group={item.group} onAdd={setAdding} />;
      return (
        <CardSlice>
          <AssetRow part={item.row} namedByAccount={isNamedByAccount(grouping, item.row)} />
        </CardSlice>
      );
    },
    [grouping, isOnlyGroup, whole, setOpen],
  );

  return (
    <Screen scroll={false} add={{ label: t('transactions.add'), onPress: () => navigate('TransactionEditor') }}>
      <FlatList
        {...useListProps({ onRefresh, roomForAdd: true })}
        data={lines}
        renderItem={renderLine}
        initialNumToRender={12}
        windowSize={7}
        ListHeaderComponent={
          isStarting ? (
            <Column gap="md" style={styles.start}>
              <StatusLine prices={false} />
              <Card title={t('assets.add.first')}>
                <WaysIn />
              </Card>
            </Column>
          ) : (
            <Column gap="md" style={styles.header}>
              <TotalsCard />
              <ValuationNotices />
              <Inline gap="none">
                <Column grow>
                  <Chips
                    label={t('assets.view.groupBy')}
                    options={GROUPINGS.map((value) => ({ value, label: t(`assets.grouping.${value}`) }))}
                    value={grouping}
                    onChange={(chosen) => onView({ grouping: chosen })}
                  />
                </Column>
                <IconButton
                  icon="options-outline"
                  label={t('assets.view.title')}
                  onPress={() => setChoosingView(true)}
                />
              </Inline>
            </Column>
          )
        }
        ListFooterComponent={
          <Column gap="md">
            <Inline wrap justify="center" gap="none">
              <Button
                compact
                variant="plain"
                icon="add"
                label={t('assets.account.add')}
                onPress={() => navigate('AccountEditor')}
              />
              {!isStarting && (
                <Button
                  compact
                  variant="plain"
                  icon="flash-outline"
                  label={t('assets.add.quick')}
                  onPress={() => setAdding({})}
                />
              )}
            </Inline>
            <AllocationCard basis={view.allocation} onBasis={(allocation) => onView({ allocation })} />
          </Column>
        }
      />
      <ViewSheet open={choosingView} view={view} onChange={onView} onClose={() => setChoosingView(false)} />
      <Sheet open={!!adding} title={t('assets.add.title')} onClose={stopAdding}>
        <WaysIn accountId={adding?.accountId} onLeave={stopAdding} />
      </Sheet>
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { marginBottom: space.sm }, start: { marginBottom: space.md } });
