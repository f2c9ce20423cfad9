import type { assets as english } from '../en/assets';
import type { Translation } from '../translation';

export const assets: Translation<typeof english> = {};
