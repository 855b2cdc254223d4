export const sosAlert = {} as const;
