import type { TOOL_MESSAGES } from '@fire/core';
import type { Translation } from '../../translation';

export const tools: Translation<typeof TOOL_MESSAGES> = {};
