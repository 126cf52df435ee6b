import type { RouteFactory } from './routeTypes'

export const createAssistantRoutes: RouteFactory = () => []
