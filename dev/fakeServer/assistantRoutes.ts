import type { AssistantRequest, AssistantResponse } from '@/services/assistantService'

import { getCatalogItems } from './catalogRoutes'
import { createJsonResponse, type RouteFactory } from './routeTypes'

const DAILY_LIMIT = 30
const DAY_MS = 86_400_000

/** Repeats the question and recommends every fitting part of the catalog. */
export const createAssistantRoutes: RouteFactory = (state) => {
  const resetsAt = new Date(Date.now() + DAY_MS).toISOString()
  let messageCount = 0

  return [
    {
      method: 'POST',
      path: '/assistant',
      handle: ({ body }) => {
        const { text, vehicle } = body as AssistantRequest
        const parts = getCatalogItems(state).filter((item) =>
          item.fitmentKeys.includes(vehicle.fitmentKey ?? ''),
        )
        messageCount += 1
        return createJsonResponse<AssistantResponse>({
          text: `Answer to: ${text}`,
          partIds: parts.map((part) => part.id),
          parts,
          highlights: [],
          suggestions: parts.length > 0 ? ['Anything cheaper?'] : [],
          topicIds: ['next_upgrade'],
          remainingMessageCount: DAILY_LIMIT - messageCount,
          resetsAt,
        })
      },
    },
  ]
}
