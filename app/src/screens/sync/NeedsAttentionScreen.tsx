import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { Column, EmptyState, Notice, Screen, Text, useListProps } from '../../components/common';
import { space } from '../../constants/theme';
import { useServer } from '../../hooks/useServer';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { AttentionCard } from './AttentionCard';
import { DamagedCard } from './DamagedCard';

export function NeedsAttentionScreen() {
  const { t } = useTranslation();
  const { needsAttention, unsentCount, waitingCount } = useSyncStatus();
  const { contentContainerStyle, ...listProps } = useListProps({ onRefresh: useServer().sync });

  const header = needsAttention.length > 0 && (
    <Column>
      <Text variant="small" color="textSecondary">
        {t('sync.intro')}
      </Text>
      {waitingCount > 0 && <Notice message={t('sync.waiting', { count: waitingCount })} />}
    </Column>
  );
  return (
    <Screen scroll={false}>
      <FlatList
        {...listProps}
        contentContainerStyle={[contentContainerStyle, { gap: space.md }]}
        data={needsAttention}
        renderItem={({ item }) => ('edit' in item ? <AttentionCard item={item} /> : <DamagedCard item={item} />)}
        ListHeaderComponent={header || null}
        ListEmptyComponent={
          <EmptyState
            icon="cloud-done-outline"
            title={t('sync.empty.title')}
            message={unsentCount > 0 ? t('sync.empty.unsent', { count: unsentCount }) : t('sync.empty.allSent')}
          />
        }
      />
    </Screen>
  );
}
