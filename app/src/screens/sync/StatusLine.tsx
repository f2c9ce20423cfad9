import { useTranslation } from 'react-i18next';
import { Badge, Inline, Text, Touchable } from '../../components/common';
import { useFormat } from '../../hooks/useFormat';
import { useFetchTime, useMarketStatus, useRefreshOnFocus } from '../../hooks/useMarket';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { useAppNavigation } from '../../navigation/hooks';

/** How current the figures are, and what the server does not have yet. It refreshes them when its screen gains focus. */
export function StatusLine({ prices = true }: { prices?: boolean }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { navigate } = useAppNavigation();
  const market = useMarketStatus();
  const { online, unsentCount, needsAttention } = useSyncStatus();
  const fetchTime = useFetchTime();
  useRefreshOnFocus();

  const asOf = prices ? fetchTime : undefined;
  const offline = prices ? market.offline : !online;
  if (!asOf && !offline && unsentCount === 0 && needsAttention.length === 0) return null;
  return (
    <Inline wrap testID="status-line" style={{ flexShrink: 1, maxWidth: '100%' }}>
      {asOf && (
        <Text variant="caption" color="textSecondary">
          {t('sync.asOf', { time: format.time(asOf) })}
        </Text>
      )}
      {offline && <Badge label={t('common.offline')} icon="cloud-offline-outline" />}
      {unsentCount > 0 && (
        <Badge label={t('sync.unsent', { count: unsentCount })} tone="info" icon="cloud-upload-outline" />
      )}
      {needsAttention.length > 0 && (
        <Touchable onPress={() => navigate('NeedsAttention')}>
          <Badge label={t('sync.needAttention', { count: needsAttention.length })} tone="warning" icon="alert-circle" />
        </Touchable>
      )}
    </Inline>
  );
}
