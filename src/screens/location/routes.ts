export type LocationRouteParams = { SendLocation: undefined; LocationSettings: undefined };

export const locationRoutes = {};
