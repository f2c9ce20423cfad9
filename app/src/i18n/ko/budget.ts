import type { budget as english } from '../en/budget';
import type { Translation } from '../translation';

export const budget: Translation<typeof english> = {};
