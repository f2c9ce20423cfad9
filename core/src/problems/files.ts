export const FILE_MESSAGES = {} as const;
