import type { RouteDefinitions } from '../navigation/RouteDefinition';
import { FirstRunScreen } from './FirstRunScreen';

export type FirstRunRouteParams = { FirstRun: undefined };

export const firstRunRoutes: RouteDefinitions<FirstRunRouteParams> = {
  FirstRun: { access: 'public', getComponent: () => FirstRunScreen },
};
