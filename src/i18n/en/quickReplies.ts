export const quickReplies = {} as const;
