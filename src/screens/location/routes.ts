export type LocationRouteParams = {
  SendLocation: undefined;
  SharingStatus: undefined;
  LocationSettings: undefined;
};

export const locationRoutes = {};
