export const TOOL_MESSAGES = {} as const;
