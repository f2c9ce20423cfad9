import type { AccountType, AssetClass } from '@fire/core';
import type { IconName } from '../../components/common';

export const ACCOUNT_ICONS: Record<AccountType, IconName> = {
  brokerage: 'briefcase-outline',
  crypto_exchange: 'logo-bitcoin',
  bank: 'business-outline',
  other: 'wallet-outline',
};

export const CLASS_ICONS: Record<AssetClass, IconName> = {
  domestic_stock: 'stats-chart-outline',
  overseas_stock: 'globe-outline',
  etf: 'layers-outline',
  crypto: 'logo-bitcoin',
  cash: 'cash-outline',
  private: 'home-outline',
};
