import type { RouteFactory } from './routeTypes'

export const createOrderRoutes: RouteFactory = () => []
