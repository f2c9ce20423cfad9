import { useTranslation } from 'react-i18next';
import { EmptyState, Screen } from '../../components/common';
import { useAppNavigation } from '../../navigation/hooks';

export function RecordGone() {
  const { t } = useTranslation();
  const { goBack } = useAppNavigation();
  return (
    <Screen>
      <EmptyState
        icon="search-outline"
        title={t('assets.gone.title')}
        message={t('assets.gone.message')}
        action={{ label: t('common.back'), onPress: goBack }}
      />
    </Screen>
  );
}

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
