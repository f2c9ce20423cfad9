import { useLocales } from 'expo-localization';
import { createContext, useContext, useMemo, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { object, string, type InferType } from 'yup';
import { useDeviceSettings } from '../hooks/useDeviceSettings';
import { translators, type Language } from '../i18n';

const choice = <T extends string>(...choices: T[]) =>
  string<T | 'auto'>()
    .oneOf(['auto', ...choices])
    .default('auto');

const choicesSchema = object({
  theme: choice('light', 'dark'),
  language: choice('en', 'ko'),
  gainColor: choice('green', 'red'),
});

/** What the user picked on this device. 'auto' follows the device, or for gains the language. */
export type Choices = InferType<typeof choicesSchema>;

interface Preferences {
  theme: 'light' | 'dark';
  language: Language;
  gainColor: 'green' | 'red';
  choices: Choices;
  choose: (change: Partial<Choices>) => Promise<boolean>;
}

const PreferencesContext = createContext<Preferences>({
  theme: 'light',
  language: 'en',
  gainColor: 'green',
  choices: choicesSchema.getDefault(),
  choose: async () => false,
});

export function PreferencesProvider({ children }: { children: ReactNode }) {
  const [choices, choose] = useDeviceSettings('preferences', choicesSchema);
  const deviceTheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const deviceLanguage = useLocales()[0].languageCode === 'ko' ? 'ko' : 'en';

  const preferences = useMemo((): Preferences | undefined => {
    if (!choices) return undefined;
    const language = choices.language === 'auto' ? deviceLanguage : choices.language;
    const usualGainColor = language === 'ko' ? 'red' : 'green';
    return {
      theme: choices.theme === 'auto' ? deviceTheme : choices.theme,
      language,
      gainColor: choices.gainColor === 'auto' ? usualGainColor : choices.gainColor,
      choices,
      choose,
    };
  }, [choices, choose, deviceLanguage, deviceTheme]);

  if (!preferences) return null;
  return (
    <PreferencesContext value={preferences}>
      <I18nextProvider i18n={translators[preferences.language]}>{children}</I18nextProvider>
    </PreferencesContext>
  );
}

export function usePreferences(): Preferences {
  return useContext(PreferencesContext);
}
