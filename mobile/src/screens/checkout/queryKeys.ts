export const ORDER_LIST_KEY = ['orders', 'list']
export const QUOTE_KEY = ['orders', 'quote']
export const PAYMENT_MUTATION_KEY = ['orders', 'payment']

export const PENDING_ORDER_POLL_MS = 3000

export const getOrderKey = (orderId: string) => ['orders', 'detail', orderId]
