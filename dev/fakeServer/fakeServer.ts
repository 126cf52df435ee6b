import axios, { type AxiosAdapter, AxiosError, type InternalAxiosRequestConfig } from 'axios'

import type { Network } from '@/platform/types'

import { createAccountRoutes } from './accountRoutes'
import { createAssistantRoutes } from './assistantRoutes'
import { createBookingRoutes } from './bookingRoutes'
import { createCatalogRoutes } from './catalogRoutes'
import { openFakeSocket } from './fakeSocket'
import { createOrderRoutes } from './orderRoutes'
import {
  createErrorResponse,
  type FakeRequest,
  type FakeResponse,
  type FakeRoute,
} from './routeTypes'
import { FakeServerState } from './serverState'
import { createSyncRoutes } from './syncRoutes'
import { createVehicleRoutes } from './vehicleRoutes'

const ROUTE_FACTORIES = [
  createAccountRoutes,
  createSyncRoutes,
  createVehicleRoutes,
  createCatalogRoutes,
  createOrderRoutes,
  createBookingRoutes,
  createAssistantRoutes,
]

/** Replaces a route. `handleByDefault` runs the route that would have answered. */
type RouteOverride = (
  request: FakeRequest,
  handleByDefault: () => Promise<FakeResponse>,
) => FakeResponse | Promise<FakeResponse>

/** Throw one of these from a route to fail the request without a response. */
export const createNetworkError = () => new AxiosError('Network Error', AxiosError.ERR_NETWORK)
export const createTimeoutError = () => new AxiosError('timeout exceeded', AxiosError.ECONNABORTED)

/** Returns the values of the `:name` segments, or null when `path` does not match. */
const matchPath = (pattern: string, path: string): Record<string, string> | null => {
  const match = new RegExp(`^${pattern.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`).exec(path)
  return match && { ...match.groups }
}

/** The backend in memory, for Jest. The app reaches it through `network`. */
export class FakeServer {
  readonly state: FakeServerState
  /** Every request that arrived, in order. */
  readonly requests: FakeRequest[] = []
  /** While false, every request fails with a network error. */
  isReachable = true

  readonly network: Network = {
    httpAdapter: (config) => this.handleAxiosRequest(config),
    openSocket: () => openFakeSocket(this.state, this.isReachable),
  }

  private routes: FakeRoute[]

  constructor(getTime: () => number) {
    this.state = new FakeServerState(getTime)
    this.routes = ROUTE_FACTORIES.flatMap((createRoutes) => createRoutes(this.state))
  }

  /** Returns the function that removes the override. */
  overrideRoute(method: FakeRoute['method'], path: string, handle: RouteOverride): () => void {
    const previousRoutes = this.routes
    const route: FakeRoute = {
      method,
      path,
      handle: (request) => handle(request, () => this.dispatch(request, previousRoutes)),
    }
    this.routes = [route, ...this.routes]
    return () => {
      this.routes = this.routes.filter((other) => other !== route)
    }
  }

  getRequests(method: FakeRoute['method'], path: string): FakeRequest[] {
    return this.requests.filter(
      (request) => request.method === method && matchPath(path, request.path),
    )
  }

  /** Serves a request that does not go through axios, such as a file download. */
  async handleRequest(
    method: string,
    url: string,
    headers: Record<string, unknown>,
    body?: unknown,
  ): Promise<FakeResponse> {
    if (!this.isReachable) {
      throw createNetworkError()
    }
    const { pathname, searchParams } = new URL(url)
    const lowerCaseHeaders = Object.fromEntries(
      Object.entries(headers).map(([name, value]) => [name.toLowerCase(), String(value)]),
    )
    const token = lowerCaseHeaders.authorization?.replace('Bearer ', '')
    const request: FakeRequest = {
      method: method.toUpperCase(),
      path: pathname,
      params: {},
      query: Object.fromEntries(searchParams),
      headers: lowerCaseHeaders,
      body: typeof body === 'string' ? JSON.parse(body) : body,
      userId: this.state.accessTokens.get(token ?? '') ?? null,
    }
    this.requests.push(request)
    return token && !request.userId
      ? createErrorResponse(401, 'invalid_token')
      : this.dispatch(request, this.routes)
  }

  private async dispatch(request: FakeRequest, routes: FakeRoute[]): Promise<FakeResponse> {
    for (const route of routes) {
      const params = route.method === request.method && matchPath(route.path, request.path)
      if (params) {
        return route.handle({ ...request, params })
      }
    }
    return createErrorResponse(404, 'not_found')
  }

  private async handleAxiosRequest(config: InternalAxiosRequestConfig): ReturnType<AxiosAdapter> {
    const { method = 'get', headers, data } = config
    const result = await this.handleRequest(
      method,
      axios.getUri(config),
      headers.toJSON(),
      data,
    ).catch((error: unknown) => {
      throw error instanceof AxiosError ? new AxiosError(error.message, error.code, config) : error
    })
    const response = {
      status: result.status,
      statusText: '',
      headers: result.headers ?? {},
      // Serialized, so that the app never shares an object with the server's state.
      data: JSON.stringify(result.body),
      config,
    }
    if (config.validateStatus?.(response.status) === false) {
      throw new AxiosError(
        `status ${response.status}`,
        AxiosError.ERR_BAD_RESPONSE,
        config,
        null,
        response,
      )
    }
    return response
  }
}

export const createFakeServer = (getTime = () => Date.now()): FakeServer => new FakeServer(getTime)
