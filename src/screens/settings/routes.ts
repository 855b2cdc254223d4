export type SettingsRouteParams = { Settings: undefined; RestoreBackup: undefined };

export const settingsRoutes = {};
