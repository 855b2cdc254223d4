import type { SettingsGuideName } from '../../services/safety/settingsGuides';
import type { RouteDefinitions } from '../navigation/RouteDefinition';
import { SettingsGuideScreen } from './SettingsGuideScreen';

export type SafetyRouteParams = {
  SafetyCheck: undefined;
  SettingsGuide: { guideName: SettingsGuideName };
};

export const safetyRoutes: RouteDefinitions<Omit<SafetyRouteParams, 'SafetyCheck'>> = {
  SettingsGuide: { access: 'public', getComponent: () => SettingsGuideScreen },
};
