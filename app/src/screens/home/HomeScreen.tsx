import { useTranslation } from 'react-i18next';
import { Column, Screen, Text } from '../../components/common';
import { useFormat } from '../../hooks/useFormat';
import { useProfile, useRecords } from '../../hooks/useRecords';
import { useServer } from '../../hooks/useServer';
import { useToday } from '../../hooks/useToday';
import { ValuationNotices } from '../assets/ValuationNotices';
import { UpcomingDividends } from '../dividends/UpcomingDividends';
import { GoalCard } from '../goal/GoalCard';
import { FirstSteps } from './FirstSteps';
import { NetWorthCard } from './NetWorthCard';
import { QuickActions } from './QuickActions';

function Greeting() {
  const { t } = useTranslation();
  const format = useFormat();
  const name = useProfile()?.displayName ?? '';
  const today = useToday();
  return (
    <Column gap="xs">
      <Text heading aria-level={1} variant="title" color="onBrand" numberOfLines={2}>
        {t('home.greeting', { name })}
      </Text>
      <Text variant="small" color="onBrandMuted">
        {format.dayLong(today)}
      </Text>
    </Column>
  );
}

export function HomeScreen() {
  const { refresh } = useServer();
  const hasAccounts = useRecords('accounts').size > 0;
  return (
    <Screen band={<Greeting />} onRefresh={refresh}>
      <NetWorthCard />
      <ValuationNotices />
      <FirstSteps />
      <GoalCard />
      <QuickActions />
      {hasAccounts && <UpcomingDividends />}
    </Screen>
  );
}
