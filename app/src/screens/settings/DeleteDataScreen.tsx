import { useTranslation } from 'react-i18next';
import { boolean, object, string } from 'yup';
import { Button, Card, Notice, Screen, useToast } from '../../components/common';
import { FormError, KeyboardSafe, SwitchField, TextField, useSchemaForm, useSubmit } from '../../components/forms';
import { useSession } from '../../hooks/useSession';
import { useAppNavigation } from '../../navigation/hooks';

const CONFIRMATION = 'DELETE';

const schema = object({ closeLogin: boolean().default(false), confirmation: string().default('') });

export function DeleteDataScreen() {
  const { t } = useTranslation();
  const toast = useToast();
  const { navigate } = useAppNavigation();
  const { deleteData } = useSession();
  const form = useSchemaForm(schema, schema.getDefault());
  const submit = useSubmit(form);
  const { closeLogin, confirmation } = form.watch();

  const erase = async () => {
    if (await submit((values) => deleteData({ closeLogin: values.closeLogin }))) toast(t('settings.deletion.done'));
  };
  const footer = (
    <>
      <FormError control={form.control} />
      <Button
        variant="danger"
        label={t('settings.deletion.title')}
        disabled={confirmation?.trim() !== CONFIRMATION}
        busy={form.formState.isSubmitting}
        onPress={erase}
      />
    </>
  );

  return (
    <KeyboardSafe>
      <Screen footer={footer}>
        <Notice
          tone="warning"
          title={t('settings.deletion.warning')}
          message={t('settings.deletion.what')}
          action={{ label: t('settings.deletion.exportFirst'), onPress: () => navigate('ExportData') }}
        />
        <Card>
          <SwitchField
            control={form.control}
            name="closeLogin"
            label={t('settings.deletion.closeLogin')}
            hint={t(closeLogin ? 'settings.deletion.loginGoes' : 'settings.deletion.loginStays')}
          />
          <TextField
            control={form.control}
            name="confirmation"
            label={t('settings.deletion.typeToConfirm', { word: CONFIRMATION })}
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
          />
        </Card>
      </Screen>
    </KeyboardSafe>
  );
}
