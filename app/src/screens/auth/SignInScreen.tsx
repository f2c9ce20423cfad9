import { signInSchema, signUpSchema } from '@fire/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { string } from 'yup';
import { Button, Card, Notice, Text, Touchable } from '../../components/common';
import { FormError, PasswordField, TextField, useSchemaForm, useSubmit } from '../../components/forms';
import { useSession } from '../../hooks/useSession';
import { WelcomeFrame } from './WelcomeFrame';

/** The session checks the address when it is set. */
const withAddress = { serverAddress: string().default('') };
const SCHEMAS = { signIn: signInSchema.shape(withAddress), signUp: signUpSchema.shape(withAddress) };

export function SignInScreen() {
  const { t } = useTranslation();
  const session = useSession();
  const [mode, setMode] = useState<keyof typeof SCHEMAS>('signIn');
  const [choosingServer, setChoosingServer] = useState(session.serverAddress === '');
  const form = useSchemaForm(SCHEMAS[mode], {
    email: session.email ?? '',
    password: '',
    serverAddress: session.serverAddress,
  });
  const submit = useSubmit(form);
  const signingUp = mode === 'signUp';

  const enter = () =>
    submit(async ({ serverAddress, ...credentials }) => {
      if (choosingServer) {
        const addressed = await session.setServerAddress(serverAddress);
        if (!addressed.ok) return addressed;
      }
      return session[mode](credentials);
    });

  return (
    <WelcomeFrame title={t('common.appName')} tagline={t('auth.tagline')}>
      <Card>
        <Text heading variant="section">
          {t(`auth.${mode}.title`)}
        </Text>
        {session.expired && !signingUp && <Notice message={t('auth.expired')} />}
        <TextField
          control={form.control}
          name="email"
          label={t('auth.email')}
          icon="mail-outline"
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="next"
          onSubmitEditing={() => form.setFocus('password')}
        />
        <PasswordField
          control={form.control}
          name="password"
          label={t('auth.password')}
          hint={signingUp ? t('auth.passwordHint') : undefined}
          autoComplete={signingUp ? 'new-password' : 'current-password'}
          enterKeyHint="go"
          onSubmitEditing={enter}
        />
        {choosingServer && (
          <TextField
            control={form.control}
            name="serverAddress"
            label={t('auth.serverAddress')}
            hint={t('auth.serverHint')}
            placeholder="https://fire.example.com"
            icon="server-outline"
            inputMode="url"
            autoCapitalize="none"
            autoCorrect={false}
            onSubmitEditing={enter}
          />
        )}
        <FormError control={form.control} />
        <Button label={t(`auth.${mode}.action`)} busy={form.formState.isSubmitting} onPress={enter} />
        <Button
          variant="plain"
          label={t(`auth.${mode}.other`)}
          onPress={() => {
            form.clearErrors();
            setMode(signingUp ? 'signIn' : 'signUp');
          }}
        />
      </Card>
      {!signingUp && (
        <Text variant="caption" color="textSecondary" align="center">
          {t('auth.forgotten')}
        </Text>
      )}
      {!choosingServer && (
        <Touchable onPress={() => setChoosingServer(true)}>
          <Text variant="caption" color="textSecondary" align="center">
            {`${session.serverAddress.replace(/^\w+:\/\//, '')} · `}
            <Text variant="captionStrong" color="link">
              {t('auth.changeServer')}
            </Text>
          </Text>
        </Touchable>
      )}
    </WelcomeFrame>
  );
}
