import { useTranslation } from 'react-i18next';
import { Button, ErrorState, LoadingState, useConfirm } from '../../components/common';
import { useSession } from '../../hooks/useSession';
import { BareScreen } from './BareScreen';

/** Signed in, and waiting for the records. */
export function FirstSyncScreen() {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { loadProblem, retryLoad, signOut } = useSession();
  const leave = async () => {
    const question = { title: t('settings.signOut.title'), message: t('settings.signOut.clearsDevice') };
    if (await confirm({ ...question, confirmLabel: t('settings.signOut.action'), destructive: true })) await signOut();
  };
  return (
    <BareScreen>
      {loadProblem ? <ErrorState problem={loadProblem} onRetry={retryLoad} /> : <LoadingState />}
      {loadProblem && <Button variant="plain" label={t('settings.signOut.action')} onPress={leave} />}
    </BareScreen>
  );
}
