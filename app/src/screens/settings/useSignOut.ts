import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../components/common';
import { useSession } from '../../hooks/useSession';
import { useSyncStatus } from '../../hooks/useSyncStatus';

/** Signs out, after a warning if that would lose edits that the server does not have. */
export function useSignOut(): () => Promise<void> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { signOut } = useSession();
  const { unsentCount, needsAttention } = useSyncStatus();
  const count = unsentCount + needsAttention.length;
  return async () => {
    const sure =
      count === 0 ||
      (await confirm({
        title: t('settings.signOut.title'),
        message: t('settings.signOut.unsent', { count }),
        confirmLabel: t('settings.signOut.anyway'),
        destructive: true,
      }));
    if (sure) await signOut();
  };
}
