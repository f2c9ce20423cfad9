import type { transactions as english } from '../en/transactions';
import type { Translation } from '../translation';

export const transactions: Translation<typeof english> = {};
