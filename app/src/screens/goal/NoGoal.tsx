import { useTranslation } from 'react-i18next';
import { EmptyState, Screen } from '../../components/common';
import { useAppNavigation } from '../../navigation/hooks';

export function NoGoal({ title, message }: { title: string; message: string }) {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const action = { label: t('goal.none.action'), onPress: () => navigate('GoalEditor') };
  return (
    <Screen>
      <EmptyState icon="flag-outline" title={title} message={message} action={action} />
    </Screen>
  );
}
