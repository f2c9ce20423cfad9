import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { usePreferences } from '../contexts/PreferencesContext';
import { useColors } from '../hooks/useTheme';
import { forgetLocation, linking } from './linking';
import { aboveTabs } from './registry';
import { Stack, useHeaderOptions, useStackScreens } from './stack';
import { TabBar } from './TabBar';
import { TABS_ROUTE } from './tabs';

function useNavigationTheme() {
  const dark = usePreferences().theme === 'dark';
  const { link, page, card, text, border, dangerFill } = useColors();
  return useMemo(
    () => ({
      ...DefaultTheme,
      dark,
      colors: { primary: link, background: page, card, text, border, notification: dangerFill },
    }),
    [dark, link, page, card, text, border, dangerFill],
  );
}

export function Navigation() {
  useEffect(() => forgetLocation, []);
  const { t } = useTranslation();
  const screensAboveTabs = useStackScreens(aboveTabs);
  return (
    <NavigationContainer
      theme={useNavigationTheme()}
      linking={linking}
      documentTitle={{ formatter: (options) => [options?.title, t('common.appName')].filter(Boolean).join(' · ') }}
    >
      <Stack.Navigator screenOptions={useHeaderOptions()}>
        <Stack.Screen name={TABS_ROUTE} component={TabBar} options={{ headerShown: false }} />
        {screensAboveTabs}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
