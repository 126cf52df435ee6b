import * as z from 'zod/mini'

export const chatMessageSchema = z.object({
  id: z.string(),
  updatedAt: z.string(),
  vehicleId: z.string(),
  role: z.enum(['user', 'assistant']),
  text: z.string(),
  partIds: z.array(z.string()),
  createdAt: z.string(),
})
