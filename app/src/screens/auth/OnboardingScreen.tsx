import { useTranslation } from 'react-i18next';
import { Button, Card } from '../../components/common';
import { FormError, useSchemaForm, useSubmit } from '../../components/forms';
import { usePreferences } from '../../contexts/PreferencesContext';
import { useSave } from '../../hooks/useSave';
import { ProfileFields, profileFormSchema } from '../settings/ProfileFields';
import { useSignOut } from '../settings/useSignOut';
import { WelcomeFrame } from './WelcomeFrame';

export function OnboardingScreen() {
  const { t } = useTranslation();
  const { put } = useSave();
  const signOut = useSignOut();
  const baseCurrency = usePreferences().language === 'ko' ? 'KRW' : 'USD';
  const form = useSchemaForm(profileFormSchema, { displayName: '', baseCurrency });
  const submit = useSubmit(form);
  return (
    <WelcomeFrame title={t('auth.onboarding.title')} tagline={t('auth.onboarding.tagline')}>
      <Card>
        <ProfileFields form={form} />
        <FormError control={form.control} />
        <Button
          label={t('auth.onboarding.action')}
          busy={form.formState.isSubmitting}
          onPress={() => submit((profile) => put('profile', profile))}
        />
      </Card>
      <Button variant="plain" label={t('settings.signOut.action')} onPress={signOut} />
    </WelcomeFrame>
  );
}
