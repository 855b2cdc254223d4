export type FirstRunRouteParams = { FirstRun: undefined };

export const firstRunRoutes = {};
