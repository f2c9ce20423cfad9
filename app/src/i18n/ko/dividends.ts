import type { dividends as english } from '../en/dividends';
import type { Translation } from '../translation';

export const dividends: Translation<typeof english> = {};
