export type MedicalRouteParams = { MedicalId: undefined; MedicalEditor: undefined };

export const medicalRoutes = {};
