import { createNativeStackNavigator, type NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { IconButton } from '../components/common/IconButton';
import { FONT_FAMILY, typography } from '../constants/theme';
import { useColors } from '../hooks/useTheme';
import { useAppNavigation } from './hooks';
import { PausedOutOfView } from './PausedOutOfView';
import type { ScreenEntry } from './types';

export const Stack = createNativeStackNavigator();

function BackButton() {
  const { t } = useTranslation();
  return <IconButton icon="arrow-back" label={t('common.back')} color="onBrand" onPress={useAppNavigation().goBack} />;
}

export function useHeaderOptions(): NativeStackNavigationOptions {
  const colors = useColors();
  const { fontSize, fontWeight } = typography.section;
  return {
    headerStyle: { backgroundColor: colors.band },
    headerTintColor: colors.onBrand,
    headerTitleStyle: { fontFamily: FONT_FAMILY, fontSize, fontWeight },
    headerShadowVisible: false,
    headerBackButtonDisplayMode: 'minimal',
  };
}

export function useStackScreens(entries: ScreenEntry[]) {
  const { t } = useTranslation();
  return entries.map(({ kind, name, component, title, ownHeader }) => (
    <Stack.Screen
      key={name}
      name={name}
      component={component}
      layout={({ children }) => <PausedOutOfView>{children}</PausedOutOfView>}
      options={{
        title: t(title),
        headerShown: !ownHeader,
        // Phones have the system's own back button. The web's stand-in is small and speaks only English.
        headerLeft: Platform.OS === 'web' && kind !== 'tab' ? () => <BackButton /> : undefined,
      }}
    />
  ));
}
