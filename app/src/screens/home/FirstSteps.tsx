import { useTranslation } from 'react-i18next';
import { Card, EmptyState } from '../../components/common';
import { useRecords } from '../../hooks/useRecords';
import { useAppNavigation } from '../../navigation/hooks';

/** Leads a new user to a first account and then a first transaction, and goes away after that. */
export function FirstSteps() {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const hasAccounts = useRecords('accounts').size > 0;
  const hasTransactions = useRecords('transactions').size > 0;
  if (hasAccounts && hasTransactions) return null;

  const step = hasAccounts ? 'firstTransaction' : 'firstAccount';
  return (
    <Card flush>
      <EmptyState
        icon={hasAccounts ? 'swap-vertical-outline' : 'wallet-outline'}
        title={t(`home.${step}.title`)}
        message={t(`home.${step}.message`)}
        action={{
          label: t(`home.${step}.add`),
          onPress: () => navigate(hasAccounts ? 'TransactionEditor' : 'AccountEditor'),
        }}
        secondAction={{ label: t('home.firstAccount.import'), onPress: () => navigate('ImportTransactions') }}
      />
    </Card>
  );
}
