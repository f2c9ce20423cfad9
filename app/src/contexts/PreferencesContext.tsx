import AsyncStorage from '@react-native-async-storage/async-storage';
import { useLocales } from 'expo-localization';
import { createContext, useContext, useEffect, useMemo, useState, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { object, string, type InferType } from 'yup';
import { translators, type Language } from '../i18n';

const STORAGE_KEY = 'preferences';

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
  choose: (change: Partial<Choices>) => Promise<void>;
}

const DEFAULT_CHOICES = choicesSchema.getDefault();

const PreferencesContext = createContext<Preferences>({
  theme: 'light',
  language: 'en',
  gainColor: 'green',
  choices: DEFAULT_CHOICES,
  choose: async () => {},
});

async function readChoices(): Promise<Choices> {
  return choicesSchema.validate(JSON.parse((await AsyncStorage.getItem(STORAGE_KEY)) ?? '{}'));
}

export function PreferencesProvider({ children }: { children: ReactNode }) {
  const [choices, setChoices] = useState<Choices>();
  const deviceTheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const deviceLanguage = useLocales()[0].languageCode === 'ko' ? 'ko' : 'en';

  useEffect(() => {
    readChoices().then(setChoices, () => setChoices(DEFAULT_CHOICES));
  }, []);

  const preferences = useMemo((): Preferences | undefined => {
    if (!choices) return undefined;
    const language = choices.language === 'auto' ? deviceLanguage : choices.language;
    const usualGainColor = language === 'ko' ? 'red' : 'green';
    return {
      theme: choices.theme === 'auto' ? deviceTheme : choices.theme,
      language,
      gainColor: choices.gainColor === 'auto' ? usualGainColor : choices.gainColor,
      choices,
      choose: (change) => {
        const next = { ...choices, ...change };
        setChoices(next);
        return AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(next));
      },
    };
  }, [choices, deviceLanguage, deviceTheme]);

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
