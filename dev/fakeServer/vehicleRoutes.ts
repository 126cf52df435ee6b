import type { RouteFactory } from './routeTypes'

export const createVehicleRoutes: RouteFactory = () => []
