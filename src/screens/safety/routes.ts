export type SafetyRouteParams = { SafetyCheck: undefined };

export const safetyRoutes = {};
