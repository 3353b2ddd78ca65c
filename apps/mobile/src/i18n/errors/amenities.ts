export const amenitiesErrors = {} as const;
