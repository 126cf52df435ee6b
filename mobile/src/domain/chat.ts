import * as z from 'zod/mini'

import { catalogPartSchema } from '@/domain/catalog'

export const MAX_QUESTION_LENGTH = 1000
export const MAX_THREAD_LENGTH = 200

const chatQuotaSchema = z.object({
  /** Null when the messages were counted for the installation. */
  userId: z.nullable(z.string()),
  remainingCount: z.number(),
  resetsAt: z.string(),
})

export const chatMessageSchema = z.object({
  id: z.string(),
  updatedAt: z.string(),
  vehicleId: z.string(),
  /** Orders the vehicle's thread. */
  sequence: z.number(),
  role: z.enum(['user', 'assistant']),
  text: z.string(),
  /** The recommended parts as they were when the answer arrived. */
  parts: z.array(catalogPartSchema),
  /** The passages of `text` to show in bold. */
  highlights: z.array(z.string()),
  suggestions: z.array(z.string()),
  quota: z.nullable(chatQuotaSchema),
  createdAt: z.string(),
})

export type ChatQuota = z.infer<typeof chatQuotaSchema>
export type ChatMessage = z.infer<typeof chatMessageSchema>

export interface TextSegment {
  text: string
  isHighlighted: boolean
}

export const sortMessages = (messages: readonly ChatMessage[]): ChatMessage[] =>
  [...messages].sort((first, second) => first.sequence - second.sequence)

/**
 * Follows the last message even if the clock was set back. The clock keeps the order when a
 * cleared thread is restored after a new question.
 */
export const getNextSequence = (messages: readonly ChatMessage[], nowMs: number): number =>
  Math.max(nowMs, ...messages.map((message) => message.sequence + 1))

/** Returns the user's quota in the current day, from the answers of all vehicles. */
export const findCurrentQuota = (
  quotas: readonly (ChatQuota | null)[],
  userId: string | null,
  nowMs: number,
): ChatQuota | undefined =>
  quotas
    .flatMap((quota) => (quota?.userId === userId ? [quota] : []))
    .filter((quota) => Date.parse(quota.resetsAt) > nowMs)
    .sort((first, second) => first.remainingCount - second.remainingCount)[0]

/** Of two highlights that start at the same index, the longer one wins. */
export const splitHighlights = (text: string, highlights: readonly string[]): TextSegment[] => {
  const patterns = highlights
    .filter(Boolean)
    .sort((first, second) => second.length - first.length)
    .map((highlight) => highlight.replace(/[.*+?^${}()|[\]\\]/g, '\\$&'))
  const pieces = patterns.length > 0 ? text.split(new RegExp(`(${patterns.join('|')})`)) : [text]
  return pieces
    .map((piece, index) => ({ text: piece, isHighlighted: index % 2 === 1 }))
    .filter((segment) => segment.text !== '')
}
