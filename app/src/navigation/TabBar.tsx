import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../components/common/Icon';
import { FONT_FAMILY, typography } from '../constants/theme';
import { useColors } from '../hooks/useTheme';
import { pages, tabRoots } from './registry';
import { Stack, useHeaderOptions, useStackScreens } from './stack';
import { stackOf, TAB_ICONS } from './tabs';
import type { ScreenEntry } from './types';

const Tab = createBottomTabNavigator();
const BAR_HEIGHT = 58;

function TabStack({ root }: { root: ScreenEntry }) {
  return <Stack.Navigator screenOptions={useHeaderOptions()}>{useStackScreens([root, ...pages])}</Stack.Navigator>;
}

export function TabBar() {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <Tab.Navigator
      detachInactiveScreens
      screenOptions={{
        headerShown: false,
        tabBarHideOnKeyboard: true,
        tabBarAllowFontScaling: false,
        tabBarActiveTintColor: colors.link,
        tabBarInactiveTintColor: colors.textSecondary,
        tabBarStyle: { height: BAR_HEIGHT + insets.bottom },
        tabBarLabelStyle: { fontFamily: FONT_FAMILY, ...typography.captionStrong },
      }}
    >
      {tabRoots.map((root) => (
        <Tab.Screen
          key={root.name}
          name={stackOf(root.name)}
          options={{
            title: t(`common.tabs.${root.name}`),
            tabBarAccessibilityLabel: t(`common.tabs.${root.name}`),
            tabBarIcon: ({ focused, color }) => (
              <Icon name={focused ? TAB_ICONS[root.name] : `${TAB_ICONS[root.name]}-outline`} size={24} tint={color} />
            ),
          }}
        >
          {() => <TabStack root={root} />}
        </Tab.Screen>
      ))}
    </Tab.Navigator>
  );
}
