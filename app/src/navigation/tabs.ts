export const TAB_NAMES = ['Home', 'Assets', 'Budget', 'Tools', 'Settings'] as const;
export type TabName = (typeof TAB_NAMES)[number];

export const TAB_ICONS = {
  Home: 'home',
  Assets: 'pie-chart',
  Budget: 'wallet',
  Tools: 'analytics',
  Settings: 'settings',
} as const satisfies Record<TabName, string>;

/** The root stack's route that holds the tab bar. */
export const TABS_ROUTE = 'Tabs';

/** The tab bar's route that holds a tab's stack. */
export const stackOf = (tab: TabName) => `${tab}Stack`;

export const isTab = (name: string): name is TabName => TAB_NAMES.some((tab) => tab === name);
