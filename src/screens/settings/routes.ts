import type { RouteDefinitions } from '../navigation/RouteDefinition';
import { AboutScreen } from './AboutScreen';
import { DisplaySettingsScreen } from './DisplaySettingsScreen';
import { LanguageSettingsScreen } from './LanguageSettingsScreen';
import { LicensesScreen } from './LicensesScreen';
import { RegionSettingsScreen } from './RegionSettingsScreen';
import { RestoreBackupScreen } from './RestoreBackupScreen';
import { SaveBackupScreen } from './SaveBackupScreen';
import { SettingsScreen } from './SettingsScreen';

export type SettingsRouteParams = {
  Settings: undefined;
  DisplaySettings: undefined;
  LanguageSettings: undefined;
  RegionSettings: undefined;
  SaveBackup: undefined;
  RestoreBackup: undefined;
  About: undefined;
  Licenses: undefined;
};

export const settingsRoutes: RouteDefinitions<SettingsRouteParams> = {
  Settings: { access: 'setup', getComponent: () => SettingsScreen },
  DisplaySettings: { access: 'setup', getComponent: () => DisplaySettingsScreen },
  LanguageSettings: { access: 'setup', getComponent: () => LanguageSettingsScreen },
  RegionSettings: { access: 'setup', getComponent: () => RegionSettingsScreen },
  SaveBackup: { access: 'setup', getComponent: () => SaveBackupScreen },
  RestoreBackup: { access: 'setup', getComponent: () => RestoreBackupScreen },
  About: { access: 'setup', getComponent: () => AboutScreen },
  Licenses: { access: 'setup', getComponent: () => LicensesScreen },
};
