import type { SlotPosition } from '../../services/apps/appSlots';
import type { RouteDefinitions } from '../navigation/RouteDefinition';
import { AppPickerScreen } from './AppPickerScreen';
import { AppsEditorScreen } from './AppsEditorScreen';
import { HomeRoleSettingsScreen } from './HomeRoleSettingsScreen';
import { MoreAppsScreen } from './MoreAppsScreen';
import { SwitchHomeScreen } from './SwitchHomeScreen';

export type AppRouteParams = {
  MoreApps: undefined;
  AppsEditor: undefined;
  AppPicker: SlotPosition;
  SwitchHome: undefined;
  HomeRoleSettings: undefined;
};

export const appRoutes: RouteDefinitions<AppRouteParams> = {
  MoreApps: { access: 'public', getComponent: () => MoreAppsScreen },
  AppsEditor: { access: 'setup', getComponent: () => AppsEditorScreen },
  AppPicker: { access: 'setup', getComponent: () => AppPickerScreen },
  SwitchHome: {
    access: settings => (settings.requiresPinToSwitchHome ? 'setup' : 'public'),
    getComponent: () => SwitchHomeScreen,
  },
  HomeRoleSettings: { access: 'setup', getComponent: () => HomeRoleSettingsScreen },
};
