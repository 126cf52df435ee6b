import type { RouteFactory } from './routeTypes'

export const createBookingRoutes: RouteFactory = () => []
