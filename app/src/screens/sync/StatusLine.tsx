import { useTranslation } from 'react-i18next';
import { Badge, Inline, Touchable } from '../../components/common';
import { useMarketStatus, useRefreshOnFocus } from '../../hooks/useMarket';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { useAppNavigation } from '../../navigation/hooks';
import { PriceAge } from './PriceAge';

/** How current the figures are, and what the server does not have yet. It refreshes them when its screen gains focus. */
export function StatusLine({ prices = true }: { prices?: boolean }) {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const market = useMarketStatus();
  const { online, unsentCount, needsAttention } = useSyncStatus();
  useRefreshOnFocus();

  const offline = prices ? market.offline : !online;
  if (!prices && !offline && unsentCount === 0 && needsAttention.length === 0) return null;
  return (
    <Inline wrap testID="status-line" style={{ flexShrink: 1, maxWidth: '100%' }}>
      {prices && <PriceAge offline={offline} />}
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
