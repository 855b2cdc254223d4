export type SosRouteParams = { SosStatus: undefined; SosSettings: undefined };

export const sosRoutes = {};
