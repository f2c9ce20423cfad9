import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useConfirm } from '../../contexts/ConfirmContext';

/** Asks before the screen is left with unsaved input. Call the result to let the next leave pass without asking. */
export function useLeaveGuard(unsaved: boolean): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const allowed = useRef(false);

  usePreventRemove(unsaved, async ({ data }) => {
    const leave =
      allowed.current ||
      (await confirm({
        title: t('common.discard.title'),
        message: t('common.discard.message'),
        confirmLabel: t('common.discard.confirm'),
        cancelLabel: t('common.discard.cancel'),
        destructive: true,
      }));
    if (leave) navigation.dispatch(data.action);
  });

  useEffect(() => {
    allowed.current = false;
    if (Platform.OS !== 'web' || !unsaved) return;
    const askBeforeClosingTab = (event: Event) => allowed.current || event.preventDefault();
    window.addEventListener('beforeunload', askBeforeClosingTab);
    return () => window.removeEventListener('beforeunload', askBeforeClosingTab);
  }, [unsaved]);

  return () => void (allowed.current = true);
}
