import { arrangeGroups, groupAssets, isAccountEmpty, weightPctOf } from '@fire/core';
import type { Arrangement, AssetGroup, Grouping, Part } from '@fire/core';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { CardSlice, EmptyState, Screen, Sheet, useHeaderActions, useListProps } from '../../components/common';
import { useAssetsView, type AssetsView, type ViewControl } from '../../hooks/useAssetsView';
import { useLedger } from '../../hooks/usePortfolio';
import { useAccounts, useRecords } from '../../hooks/useRecords';
import { useServer } from '../../hooks/useServer';
import { usePart, useStatement } from '../../hooks/useStatement';
import { useAppNavigation } from '../../navigation/hooks';
import { StatusLine } from '../sync/StatusLine';
import { GroupFoot, GroupHead } from './AssetGroupCard';
import { AssetRow } from './AssetRow';
import { FirstSteps, ListFoot, ListHead } from './listEnds';
import { useScopeNames } from './useScopeNames';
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
  if (hasAccounts) return view ? <AssetList view={view} changeView={changeView} /> : null;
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

function AssetList(control: ViewControl) {
  const { view } = control;
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const whole = usePart({});
  const isStarting = useRecords('transactions').size === 0;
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
        {...useListProps({ onRefresh: useServer().refresh, roomForAdd: true })}
        data={lines}
        renderItem={renderLine}
        initialNumToRender={6}
        maxToRenderPerBatch={6}
        windowSize={5}
        ListHeaderComponent={isStarting ? <FirstSteps /> : <ListHead {...control} />}
        ListFooterComponent={<ListFoot {...control} onAdd={isStarting ? undefined : setAdding} />}
      />
      <Sheet open={!!adding} title={t('assets.add.title')} onClose={stopAdding}>
        <WaysIn accountId={adding?.accountId} onLeave={stopAdding} />
      </Sheet>
    </Screen>
  );
}
