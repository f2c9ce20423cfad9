import { movedAccounts, type Account } from '@fire/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, IconButton, Inline, Row, RowGroup, Screen, SectionTitle } from '../../components/common';
import { useReportRefusal } from '../../hooks/useReportRefusal';
import { useAccounts } from '../../hooks/useRecords';
import { useSave } from '../../hooks/useSave';
import { useAppNavigation } from '../../navigation/hooks';

const MOVES = [
  { places: -1, icon: 'arrow-up', label: 'assets.accounts.moveUp' },
  { places: 1, icon: 'arrow-down', label: 'assets.accounts.moveDown' },
] as const;

export function AccountsScreen() {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const { save } = useSave();
  const report = useReportRefusal();
  const accounts = useAccounts();
  const active = accounts.filter(({ archived }) => !archived);
  const archived = accounts.filter(({ archived }) => archived);

  const store = (changed: Account[]) => save(changed.map((input) => ({ kind: 'accounts', input }))).then(report);
  const rowOf = ({ id, name, type, currency }: Account, trailing: ReactNode) => (
    <Row
      key={id}
      title={name}
      subtitle={`${t(`common.accountType.${type}`)} · ${currency}`}
      onPress={() => navigate('AccountEditor', { id })}
      trailing={trailing}
    />
  );
  const arrowsOf = ({ id, name }: Account, index: number) => (
    <Inline gap="none">
      {MOVES.map(({ places, icon, label }) => (
        <IconButton
          key={icon}
          icon={icon}
          label={t(label, { name })}
          disabled={!active[index + places]}
          onPress={() => store(movedAccounts(active, id, places))}
        />
      ))}
    </Inline>
  );
  const restoreOf = (account: Account) => (
    <Inline>
      <Button
        compact
        variant="plain"
        label={t('assets.accounts.restore')}
        onPress={() => store([{ ...account, archived: false }])}
      />
    </Inline>
  );

  return (
    <Screen add={{ label: t('assets.account.add'), onPress: () => navigate('AccountEditor') }}>
      {accounts.length === 0 && (
        <EmptyState icon="wallet-outline" title={t('assets.empty.title')} message={t('assets.accountNeeded.message')} />
      )}
      {active.length > 0 && (
        <RowGroup>{active.map((account, index) => rowOf(account, arrowsOf(account, index)))}</RowGroup>
      )}
      {archived.length > 0 && (
        <>
          <SectionTitle title={t('assets.account.archived')} />
          <RowGroup>{archived.map((account) => rowOf(account, restoreOf(account)))}</RowGroup>
        </>
      )}
    </Screen>
  );
}
