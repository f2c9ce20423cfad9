import type { FILE_MESSAGES } from '@fire/core';
import type { Translation } from '../../translation';

export const files: Translation<typeof FILE_MESSAGES> = {};
