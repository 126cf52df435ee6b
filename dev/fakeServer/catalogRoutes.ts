import type { RouteFactory } from './routeTypes'

export const createCatalogRoutes: RouteFactory = () => []
