import * as z from 'zod/mini'

import { shippingAddressSchema } from '@/domain/cartAddress'
import { VEHICLE_SYSTEMS, type VehicleSystem } from '@/domain/systems'

export const MAX_CART_QUANTITY = 10
export const MAX_CART_ITEM_COUNT = 50
export const CHECKOUT_STATE_ID = 'checkout'

export const cartItemSchema = z.object({
  id: z.string(),
  updatedAt: z.string(),
  createdAt: z.string(),
  vehicleId: z.string(),
  partId: z.string(),
  qty: z.number(),
  // A copy of the catalog part, so that the cart can be displayed offline.
  names: z.object({ en: z.string(), fr: z.string() }),
  system: z.enum(VEHICLE_SYSTEMS),
  imageUrl: z.nullable(z.string()),
  /** The unit price that the user last accepted. */
  priceCents: z.number(),
})

export const checkoutStateSchema = z.object({
  id: z.string(),
  updatedAt: z.string(),
  shippingAddress: z.nullable(shippingAddressSchema),
  /** Reused for every attempt until its order is paid or failed. */
  idempotencyKey: z.nullable(z.string()),
  /** True from just before `POST /orders` until the outcome of `idempotencyKey` is known. */
  isAwaitingOutcome: z.boolean(),
})

export type CartItem = z.infer<typeof cartItemSchema>
export type CheckoutState = z.infer<typeof checkoutStateSchema>

/** The fields of a catalog part that the cart uses. */
export interface CartPart {
  id: string
  nameEn: string
  nameFr: string
  system: VehicleSystem
  imageUrl?: string | null
  priceCents: number
  stockQty: number
}

export type AddRefusal = 'outOfStock' | 'stockLimit' | 'quantityLimit' | 'cartFull'

/** The id is derived, so a repeated write updates one item instead of creating a second. */
export const getCartItemId = (vehicleId: string, partId: string): string => `${vehicleId}_${partId}`

const getCartQuantity = (items: readonly CartItem[], partId: string): number =>
  items.find((item) => item.partId === partId)?.qty ?? 0

export const countCartUnits = (items: readonly CartItem[]): number =>
  items.reduce((unitCount, item) => unitCount + item.qty, 0)

/** Returns why one more unit of `part` cannot be added, or null when it can. */
export const getAddRefusal = (items: readonly CartItem[], part: CartPart): AddRefusal | null => {
  const quantity = getCartQuantity(items, part.id)
  if (part.stockQty <= 0) return 'outOfStock'
  if (quantity >= MAX_CART_QUANTITY) return 'quantityLimit'
  if (quantity >= part.stockQty) return 'stockLimit'
  if (quantity === 0 && items.length >= MAX_CART_ITEM_COUNT) return 'cartFull'
  return null
}

/** Returns the item that holds one more unit of `part`. An existing item keeps its price. */
export const incrementCartItem = (
  items: readonly CartItem[],
  vehicleId: string,
  part: CartPart,
): Omit<CartItem, 'updatedAt'> => {
  const item = items.find(({ partId }) => partId === part.id)
  if (item) return { ...item, qty: item.qty + 1 }
  return {
    id: getCartItemId(vehicleId, part.id),
    createdAt: new Date().toISOString(),
    vehicleId,
    partId: part.id,
    qty: 1,
    names: { en: part.nameEn, fr: part.nameFr },
    system: part.system,
    imageUrl: part.imageUrl ?? null,
    priceCents: part.priceCents,
  }
}
