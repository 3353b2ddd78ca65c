export const maintenanceErrors = {} as const;
