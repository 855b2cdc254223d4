import type { SettingsGuideName } from '../../services/safety/settingsGuides';
import type { RouteDefinitions } from '../navigation/RouteDefinition';
import { DamagedRecordsScreen } from './DamagedRecordsScreen';
import { SafetyCheckScreen } from './SafetyCheckScreen';
import { SettingsGuideScreen } from './SettingsGuideScreen';
import { SimChoiceScreen } from './SimChoiceScreen';
import { TestSosScreen } from './TestSosScreen';

export type SafetyRouteParams = {
  SafetyCheck: undefined;
  SettingsGuide: { guideName: SettingsGuideName };
  SimChoice: undefined;
  TestSos: undefined;
  DamagedRecords: undefined;
};

export const safetyRoutes: RouteDefinitions<SafetyRouteParams> = {
  SafetyCheck: { access: 'public', getComponent: () => SafetyCheckScreen },
  SettingsGuide: { access: 'public', getComponent: () => SettingsGuideScreen },
  SimChoice: { access: 'setup', getComponent: () => SimChoiceScreen },
  TestSos: { access: 'setup', getComponent: () => TestSosScreen },
  DamagedRecords: { access: 'setup', getComponent: () => DamagedRecordsScreen },
};
