import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common';
import { useConfirm } from '../../contexts/ConfirmContext';
import { useAttentionActions } from '../../hooks/useAttentionActions';

/** With `keepsTheirs`, discarding is one of two equal choices, and is named for what stays. */
export function DiscardButton({ id, keepsTheirs }: { id: string; keepsTheirs?: boolean }) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { discard } = useAttentionActions();
  const ask = async () => {
    const question = { title: t('sync.discardTitle'), message: t('sync.discardMessage'), destructive: true };
    if (await confirm({ ...question, confirmLabel: t('sync.discard') })) await discard(id);
  };
  const label = t(keepsTheirs ? 'sync.keepTheirs' : 'sync.discard');
  return (
    <Button
      compact
      variant={keepsTheirs ? 'secondary' : 'dangerPlain'}
      style={{ flexGrow: 1 }}
      label={label}
      onPress={ask}
    />
  );
}
