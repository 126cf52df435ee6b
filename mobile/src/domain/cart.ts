import * as z from 'zod/mini'

export const cartItemSchema = z.object({
  id: z.string(),
  updatedAt: z.string(),
  vehicleId: z.string(),
  partId: z.string(),
  qty: z.number(),
})

export const checkoutStateSchema = z.object({ id: z.string(), updatedAt: z.string() })
