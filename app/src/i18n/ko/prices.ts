import type { prices as english } from '../en/prices';
import type { Translation } from '../translation';

export const prices: Translation<typeof english> = {};
