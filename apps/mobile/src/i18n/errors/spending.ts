export const spendingErrors = {} as const;
