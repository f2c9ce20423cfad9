import { useTranslation } from 'react-i18next';
import { Button, Card, ErrorState, LoadingState, Notice, useConfirm } from '../../components/common';
import { useSession } from '../../hooks/useSession';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { WelcomeFrame } from './WelcomeFrame';

/** Signed in, and waiting for the records. */
export function FirstSyncScreen() {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { loadProblem, retryLoad, signOut } = useSession();
  const { unsentCount, needsAttention } = useSyncStatus();
  const count = unsentCount + needsAttention.length;
  // It always asks: a device that could not be read may hold edits that were not counted.
  const leave = async () => {
    const message = count > 0 ? t('settings.signOut.unsent', { count }) : t('settings.signOut.clearsDevice');
    const question = { title: t('settings.signOut.title'), message, destructive: true };
    if (await confirm({ ...question, confirmLabel: t('settings.signOut.action') })) await signOut();
  };
  return (
    <WelcomeFrame title={t('common.appName')} tagline={t('auth.fetching')}>
      <Card>
        {loadProblem ? <ErrorState problem={loadProblem} onRetry={retryLoad} /> : <LoadingState />}
        {loadProblem && unsentCount > 0 && <Notice message={t('sync.empty.unsent', { count: unsentCount })} />}
      </Card>
      {loadProblem && <Button variant="plain" label={t('settings.signOut.action')} onPress={leave} />}
    </WelcomeFrame>
  );
}
