import type { AxiosInstance } from 'axios'

import { getErrorCode } from '@/services/apiError'
import type { components } from '@/services/generated/api'

export type Order = components['schemas']['OrderResponse']
export type OrderPage = components['schemas']['OrderPage']
export type OrderRequest = components['schemas']['OrderRequest']
export type Quote = components['schemas']['Quote']
export type QuoteRequest = components['schemas']['QuoteRequest']
export type Totals = components['schemas']['Totals']
export type PaymentMethod = Order['paymentMethod']

export const getQuote = async (client: AxiosInstance, request: QuoteRequest): Promise<Quote> =>
  (await client.post<Quote>('/orders/quote', request)).data

/** A rejection holds the request, and so the payment token: never log or report it. */
export const placeOrder = async (client: AxiosInstance, request: OrderRequest): Promise<Order> =>
  (await client.post<Order>('/orders', request)).data

export const listOrders = async (client: AxiosInstance, cursor?: number): Promise<OrderPage> =>
  (await client.get<OrderPage>('/orders', { params: { cursor } })).data

export const getOrder = async (
  client: AxiosInstance,
  orderId: string,
  signal: AbortSignal,
): Promise<Order> => (await client.get<Order>(`/orders/${orderId}`, { signal })).data

/** Resolves with null when the server has no order with that key. */
export const findOrderByKey = async (
  client: AxiosInstance,
  idempotencyKey: string,
): Promise<Order | null> => {
  try {
    return (await client.get<Order>(`/orders/by-key/${idempotencyKey}`)).data
  } catch (error) {
    if (getErrorCode(error) === 'order_not_found') {
      return null
    }
    throw error
  }
}

export const cancelOrder = async (client: AxiosInstance, orderId: string): Promise<Order> =>
  (await client.post<Order>(`/orders/${orderId}/cancel`)).data
