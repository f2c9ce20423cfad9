import type { goal as english } from '../en/goal';
import type { Translation } from '../translation';

export const goal: Translation<typeof english> = {};
