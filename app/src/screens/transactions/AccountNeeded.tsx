import { useTranslation } from 'react-i18next';
import { EmptyState, Screen } from '../../components/common';
import { useAppNavigation } from '../../navigation/hooks';

export function AccountNeeded() {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  return (
    <Screen>
      <EmptyState
        icon="wallet-outline"
        title={t('assets.accountNeeded.title')}
        message={t('assets.accountNeeded.message')}
        action={{ label: t('assets.account.add'), onPress: () => navigate('AccountEditor') }}
      />
    </Screen>
  );
}
