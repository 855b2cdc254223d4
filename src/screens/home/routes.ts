import type { RouteDefinitions } from '../navigation/RouteDefinition';
import { HomeScreen } from './HomeScreen';

export type HomeRouteParams = { Home: undefined };

export const homeRoutes: RouteDefinitions<HomeRouteParams> = {
  Home: { access: 'public', getComponent: () => HomeScreen },
};
