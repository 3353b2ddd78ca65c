export const packagesErrors = {} as const;
