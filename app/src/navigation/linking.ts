import type { LinkingOptions, NavigatorScreenParams, ParamListBase } from '@react-navigation/native';
import { Platform } from 'react-native';
import { aboveTabs, pages, tabRoots } from './registry';
import { stackOf, TABS_ROUTE } from './tabs';

const BASE_PATH = 'app';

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
    path: BASE_PATH,
    initialRouteName: TABS_ROUTE,
    screens: {
      [TABS_ROUTE]: { screens: Object.fromEntries(tabStacks) },
      ...pathsUnder('', aboveTabs),
    },
  },
};

/** On the web the address decides the first screen. After this, that is Home. */
export function forgetLocation(): void {
  if (Platform.OS === 'web') window.history.replaceState(null, '', `/${BASE_PATH}/`);
}
