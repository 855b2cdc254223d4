import type { RouteDefinitions } from '../navigation/RouteDefinition';
import { MedicalEditorScreen } from './MedicalEditorScreen';
import { MedicalIdScreen } from './MedicalIdScreen';

export type MedicalRouteParams = { MedicalId: undefined; MedicalEditor: undefined };

export const medicalRoutes: RouteDefinitions<MedicalRouteParams> = {
  MedicalId: { access: 'public', getComponent: () => MedicalIdScreen },
  MedicalEditor: { access: 'setup', getComponent: () => MedicalEditorScreen },
};
