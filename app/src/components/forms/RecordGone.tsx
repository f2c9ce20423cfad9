import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation/hooks';
import { Screen } from '../common/Screen';
import { EmptyState } from '../common/States';

/** Stands in for a screen whose record no longer exists. */
export function RecordGone() {
  const { t } = useTranslation();
  const { goBack } = useAppNavigation();
  return (
    <Screen>
      <EmptyState
        icon="search-outline"
        title={t('common.gone.title')}
        message={t('common.gone.message')}
        action={{ label: t('common.back'), onPress: goBack }}
      />
    </Screen>
  );
}
