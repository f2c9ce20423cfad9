import { useNavigation, useRoute, type ParamListBase } from '@react-navigation/native';
import type { NativeStackNavigationOptions, NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useMemo } from 'react';
import { isTab, stackOf, TABS_ROUTE } from './tabs';
import type { RouteName, Routes } from './types';

type Destination<Name extends RouteName> = undefined extends Routes[Name]
  ? [name: Name, params?: Routes[Name]]
  : [name: Name, params: Routes[Name]];

export interface AppNavigation {
  /** Opens any screen from any other. A tab's name leads to that tab's root. */
  navigate<Name extends RouteName>(...destination: Destination<Name>): void;
  goBack(): void;
  setOptions(options: NativeStackNavigationOptions): void;
}

export function useAppNavigation(): AppNavigation {
  const navigation = useNavigation<NativeStackNavigationProp<ParamListBase>>();
  return useMemo(
    () => ({
      navigate: (name: string, params?: object) => {
        if (!isTab(name)) return navigation.navigate(name, params);
        const root = { screen: name, pop: true };
        navigation.navigate(TABS_ROUTE, { screen: stackOf(name), params: root }, { pop: true });
      },
      goBack: () => navigation.goBack(),
      setOptions: (options) => navigation.setOptions(options),
    }),
    [navigation],
  );
}

const NO_PARAMS = {};

export function useParams<Name extends RouteName>(): NonNullable<Routes[Name]> {
  return (useRoute().params ?? NO_PARAMS) as NonNullable<Routes[Name]>;
}
