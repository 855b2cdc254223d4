export const locationSms = {} as const;
