export const collectionsErrors = {} as const;
