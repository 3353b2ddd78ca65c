export const purchasesErrors = {} as const;
