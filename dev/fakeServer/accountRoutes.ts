import type { Credentials, ErasureResponse, RefreshTokenRequest } from '@/services/authService'

import {
  createErrorResponse,
  createJsonResponse,
  requireUser,
  type RouteFactory,
} from './routeTypes'

export const createAccountRoutes: RouteFactory = (state) => [
  {
    method: 'POST',
    path: '/auth/register',
    handle: ({ body }) => {
      const { email, password } = body as Credentials
      return state.findAccount(email)
        ? createErrorResponse(409, 'email_taken')
        : createJsonResponse(state.createSession(state.createAccount(email, password).userId))
    },
  },
  {
    method: 'POST',
    path: '/auth/login',
    handle: ({ body }) => {
      const { email, password } = body as Credentials
      const account = state.findAccount(email)
      return account?.password === password
        ? createJsonResponse(state.createSession(account.userId))
        : createErrorResponse(401, 'invalid_credentials')
    },
  },
  {
    method: 'POST',
    path: '/auth/refresh',
    handle: ({ body }) => {
      const userId = state.refreshTokens.get((body as RefreshTokenRequest).refreshToken)
      return userId
        ? createJsonResponse(state.createSession(userId))
        : createErrorResponse(401, 'invalid_token')
    },
  },
  {
    method: 'POST',
    path: '/auth/logout',
    handle: ({ body }) => {
      state.refreshTokens.delete((body as RefreshTokenRequest).refreshToken)
      return { status: 204 }
    },
  },
  { method: 'POST', path: '/auth/password-reset', handle: () => ({ status: 202 }) },
  { method: 'PATCH', path: '/me', handle: requireUser(() => ({ status: 204 })) },
  {
    method: 'DELETE',
    path: '/me/data',
    handle: requireUser((_request, userId) => {
      const account = state.getAccount(userId)
      account.records.clear()
      account.attachments.clear()
      account.dataEpoch += 1
      state.notifyChange(userId)
      return createJsonResponse<ErasureResponse>({ dataEpoch: account.dataEpoch })
    }),
  },
]
