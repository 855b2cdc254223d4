import type { RouteDefinitions } from '../navigation/RouteDefinition';
import { PinEditorScreen } from './PinEditorScreen';
import { PinSettingsScreen } from './PinSettingsScreen';

export type PinRouteParams = { PinSettings: undefined; PinEditor: undefined };

export const pinRoutes: RouteDefinitions<PinRouteParams> = {
  PinSettings: { access: 'setup', getComponent: () => PinSettingsScreen },
  PinEditor: { access: 'setup', getComponent: () => PinEditorScreen },
};
