import { passwordChangeSchema } from '@fire/core';
import { useTranslation } from 'react-i18next';
import { Card, useToast } from '../../components/common';
import { Editor, PasswordField, useSchemaForm } from '../../components/forms';
import { useSession } from '../../hooks/useSession';
import { useAppNavigation } from '../../navigation/hooks';

export function ChangePasswordScreen() {
  const { t } = useTranslation();
  const toast = useToast();
  const { goBack } = useAppNavigation();
  const { changePassword } = useSession();
  const form = useSchemaForm(passwordChangeSchema, { currentPassword: '', newPassword: '' });
  return (
    <Editor
      form={form}
      onSave={changePassword}
      onDone={() => {
        toast(t('settings.password.changed'));
        goBack();
      }}
    >
      <Card>
        <PasswordField
          control={form.control}
          name="currentPassword"
          label={t('settings.password.current')}
          autoComplete="current-password"
        />
        <PasswordField
          control={form.control}
          name="newPassword"
          label={t('settings.password.next')}
          hint={t('auth.passwordHint')}
          autoComplete="new-password"
        />
      </Card>
    </Editor>
  );
}
