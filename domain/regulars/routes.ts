export const regularRoutes = {};
