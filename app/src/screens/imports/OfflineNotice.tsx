import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/common';
import { useSyncStatus } from '../../hooks/useSyncStatus';

export function OfflineNotice() {
  const { t } = useTranslation();
  return useSyncStatus().online ? null : (
    <Notice tone="neutral" icon="cloud-offline-outline" message={t('imports.offline')} />
  );
}
