export const passRoutes = {};
