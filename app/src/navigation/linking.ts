import type { LinkingOptions, NavigatorScreenParams, ParamListBase } from '@react-navigation/native';
import { Platform } from 'react-native';
import { aboveTabs, pages, tabRoots } from './registry';
import { stackOf, TABS_ROUTE } from './tabs';

const pathOf = (name: string) => name.replace(/\B[A-Z]/g, '-$&').toLowerCase();

const pathsUnder = (folder: string, screens: { name: string }[]) =>
  Object.fromEntries(screens.map(({ name }) => [name, folder + pathOf(name)]));

const tabStacks = tabRoots.map(({ name }) => [
  stackOf(name),
  { initialRouteName: name, screens: { [name]: pathOf(name), ...pathsUnder(`${pathOf(name)}/`, pages) } },
]);

/** `/app/assets`, `/app/assets/holding-detail?symbol=SPY`, `/app/transaction-editor`. */
export const linking: LinkingOptions<{ [TABS_ROUTE]: NavigatorScreenParams<ParamListBase> }> = {
  enabled: Platform.OS === 'web',
  prefixes: [],
  config: {
    path: 'app',
    initialRouteName: TABS_ROUTE,
    screens: {
      [TABS_ROUTE]: { screens: Object.fromEntries(tabStacks) },
      ...pathsUnder('', [...aboveTabs, { name: 'SignIn' }, { name: 'SignUp' }, { name: 'Onboarding' }]),
    },
  },
};
