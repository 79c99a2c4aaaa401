export const recordRoutes = {};
