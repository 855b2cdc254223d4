import type { FunctionComponent } from 'react';
import type { Settings } from '../../storage/records/settings';

/** `setup` routes require the PIN, if one is set. */
export type RouteAccess = 'public' | 'setup';

export interface ScreenProps<Params> {
  route: { params: Params };
}

export interface RouteDefinition<Params> {
  access: RouteAccess | ((settings: Settings) => RouteAccess);
  /** A function, so that Metro's inline requires load the screen on first use. */
  getComponent(): FunctionComponent<ScreenProps<Params>>;
}

export type RouteDefinitions<ParamList> = {
  [Name in keyof ParamList]: RouteDefinition<ParamList[Name]>;
};
