import type { growth as english } from '../en/growth';
import type { Translation } from '../translation';

export const growth: Translation<typeof english> = {};
