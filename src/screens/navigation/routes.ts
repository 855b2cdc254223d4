import { appRoutes, type AppRouteParams } from '../apps/routes';
import { contactRoutes, type ContactRouteParams } from '../contacts/routes';
import { firstRunRoutes, type FirstRunRouteParams } from '../first-run/routes';
import { homeRoutes, type HomeRouteParams } from '../home/routes';
import { locationRoutes, type LocationRouteParams } from '../location/routes';
import { medicalRoutes, type MedicalRouteParams } from '../medical/routes';
import { pinRoutes, type PinRouteParams } from '../pin/routes';
import { safetyRoutes, type SafetyRouteParams } from '../safety/routes';
import { settingsRoutes, type SettingsRouteParams } from '../settings/routes';
import { sosRoutes, type SosRouteParams } from '../sos/routes';
import type { RouteDefinition } from './RouteDefinition';

type RouteParams = AppRouteParams &
  ContactRouteParams &
  FirstRunRouteParams &
  HomeRouteParams &
  LocationRouteParams &
  MedicalRouteParams &
  PinRouteParams &
  SafetyRouteParams &
  SettingsRouteParams &
  SosRouteParams;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RouteParams {}
  }
}

export const ROUTES: Record<string, RouteDefinition<never>> = {
  ...appRoutes,
  ...contactRoutes,
  ...firstRunRoutes,
  ...homeRoutes,
  ...locationRoutes,
  ...medicalRoutes,
  ...pinRoutes,
  ...safetyRoutes,
  ...settingsRoutes,
  ...sosRoutes,
};
