export const walkInRoutes = {};
