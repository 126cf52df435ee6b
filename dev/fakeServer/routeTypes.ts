import type { FakeServerState } from './serverState'

export interface FakeRequest {
  method: string
  path: string
  /** The values of the route's `:name` segments. */
  params: Record<string, string>
  query: Record<string, string>
  /** Names are in lower case. */
  headers: Record<string, string>
  /** The parsed JSON body, or a FormData. */
  body: unknown
  /** Null without a token. A request with an invalid token gets 401 and reaches no route. */
  userId: string | null
}

export interface FakeResponse {
  status: number
  body?: unknown
  headers?: Record<string, string>
}

export interface FakeRoute {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE'
  /** Such as `/catalog/:id`. */
  path: string
  handle: (request: FakeRequest) => FakeResponse | Promise<FakeResponse>
}

/** Called once per server, so a factory can keep its feature's state in a closure. */
export type RouteFactory = (state: FakeServerState) => FakeRoute[]

export const createJsonResponse = <Body>(body: Body, status = 200): FakeResponse => ({
  status,
  body,
})

export const createErrorResponse = (status: number, code: string): FakeResponse => ({
  status,
  body: { code, message: code },
})

/** Answers 401 to a request without a token. */
export const requireUser =
  (handle: (request: FakeRequest, userId: string) => ReturnType<FakeRoute['handle']>) =>
  (request: FakeRequest) =>
    request.userId ? handle(request, request.userId) : createErrorResponse(401, 'invalid_token')
