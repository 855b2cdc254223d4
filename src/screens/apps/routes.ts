export type AppRouteParams = { MoreApps: undefined; AppsEditor: undefined; SwitchHome: undefined };

export const appRoutes = {};
