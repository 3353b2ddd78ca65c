export const feedErrors = {} as const;
