import type { Order, OrderPage, OrderRequest, Quote, QuoteRequest } from '@/services/orderService'

import { getCatalogItems } from './catalogRoutes'
import {
  createErrorResponse,
  createJsonResponse,
  requireUser,
  type RouteFactory,
} from './routeTypes'
import type { FakeServerState } from './serverState'

export const FAKE_APPROVAL_URL = 'https://gateway.example.com/approval'

const PAGE_SIZE = 5
const TAX_RATE_PERCENT = 13

const ordersByServer = new WeakMap<FakeServerState, Order[]>()

/** Returns the live list, newest first. A test changes an order in it to act as the gateway. */
export const getOrders = (state: FakeServerState): Order[] => {
  const orders = ordersByServer.get(state) ?? []
  ordersByServer.set(state, orders)
  return orders
}

const joinCatalog = (state: FakeServerState, items: QuoteRequest['items']) =>
  items.flatMap(({ partId, quantity }) =>
    getCatalogItems(state)
      .filter(({ id }) => id === partId)
      .map((part) => ({ ...part, partId, quantity })),
  )

/** Every province has free shipping and one tax rate. */
const calculateTotals = (lines: { priceCents: number; quantity: number }[]) => {
  const subtotalCents = lines.reduce((sum, line) => sum + line.priceCents * line.quantity, 0)
  const amountCents = Math.round((subtotalCents * TAX_RATE_PERCENT) / 100)
  return {
    subtotalCents,
    shippingCents: 0,
    taxes: [{ code: 'HST' as const, ratePercent: TAX_RATE_PERCENT, amountCents }],
    totalCents: subtotalCents + amountCents,
  }
}

const createQuote = (state: FakeServerState, request: QuoteRequest): Quote => {
  const lines = joinCatalog(state, request.items)
  return {
    offers: lines.map(({ partId, priceCents, stockQty, fitmentKeys }) => ({
      partId,
      priceCents,
      stockQty,
      fitsVehicle: fitmentKeys.includes(request.fitmentKey ?? ''),
    })),
    totals: request.province ? calculateTotals(lines) : null,
    freeShippingMinimumCents: 25_000,
    isCheckoutAvailable: true,
  }
}

/** Instalments stay pending, a token that contains `decline` fails, and any other token pays. */
const createOrder = (state: FakeServerState, request: OrderRequest): Order => {
  const items = joinCatalog(state, request.items)
  const number = 1001 + getOrders(state).length
  const isPending = request.paymentMethod === 'instalments'
  const isDeclined = request.paymentToken?.includes('decline') ?? false
  const finalStatus = isDeclined ? 'failed' : 'paid'
  return {
    id: `order-${number}`,
    number,
    idempotencyKey: request.idempotencyKey,
    status: isPending ? 'pending' : finalStatus,
    failureReason: isDeclined ? 'declined' : null,
    isRefundPending: false,
    paymentMethod: request.paymentMethod,
    approvalUrl: isPending ? FAKE_APPROVAL_URL : null,
    vehicleId: request.vehicleId,
    vehicleName: '2019 Golf R',
    items,
    shippingAddress: { line2: '', ...request.shippingAddress },
    ...calculateTotals(items),
    createdAt: state.getTimestamp(),
    expiresAt: state.getTimestamp(),
    paidAt: null,
    refundedAt: null,
  }
}

const createOrderResponse = (order: Order | undefined) =>
  order ? createJsonResponse(order) : createErrorResponse(404, 'order_not_found')

export const createOrderRoutes: RouteFactory = (state) => {
  const orders = getOrders(state)
  const findByKey = (key?: string) => orders.find(({ idempotencyKey }) => idempotencyKey === key)
  const findById = (orderId?: string) => orders.find(({ id }) => id === orderId)

  return [
    {
      method: 'POST',
      path: '/orders/quote',
      handle: ({ body }) => createJsonResponse(createQuote(state, body as QuoteRequest)),
    },
    {
      method: 'POST',
      path: '/orders',
      handle: requireUser(({ body }) => {
        const request = body as OrderRequest
        if (!findByKey(request.idempotencyKey)) {
          const order = createOrder(state, request)
          if (order.totalCents !== request.totalCents) {
            return createErrorResponse(409, 'price_changed')
          }
          orders.unshift(order)
        }
        return createOrderResponse(findByKey(request.idempotencyKey))
      }),
    },
    {
      method: 'GET',
      path: '/orders',
      handle: requireUser(({ query }) => {
        const remaining = orders.filter(({ number }) => number < Number(query.cursor ?? Infinity))
        const items = remaining.slice(0, PAGE_SIZE)
        const nextCursor = remaining.length > PAGE_SIZE ? (items.at(-1)?.number ?? null) : null
        return createJsonResponse<OrderPage>({ items, nextCursor })
      }),
    },
    {
      method: 'GET',
      path: '/orders/by-key/:key',
      handle: requireUser(({ params }) => createOrderResponse(findByKey(params.key))),
    },
    {
      method: 'GET',
      path: '/orders/:id',
      handle: requireUser(({ params }) => createOrderResponse(findById(params.id))),
    },
    {
      method: 'POST',
      path: '/orders/:id/cancel',
      handle: requireUser(({ params }) => {
        const order = findById(params.id)
        if (order?.status === 'pending') {
          Object.assign(order, { status: 'failed', failureReason: 'cancelled', approvalUrl: null })
        }
        return createOrderResponse(order)
      }),
    },
  ]
}
