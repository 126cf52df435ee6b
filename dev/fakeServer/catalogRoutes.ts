import type { CatalogItem, CatalogPage } from '@/services/catalogService'

import { createErrorResponse, createJsonResponse, type RouteFactory } from './routeTypes'
import type { FakeServerState } from './serverState'

const DEFAULT_PAGE_SIZE = 30

const itemsByServer = new WeakMap<FakeServerState, CatalogItem[]>()

/** The catalog is empty until this is called. Items are listed in the given order. */
export const setCatalogItems = (state: FakeServerState, items: CatalogItem[]): void => {
  itemsByServer.set(state, items)
}

export const getCatalogItems = (state: FakeServerState): CatalogItem[] =>
  itemsByServer.get(state) ?? []

const matchesQuery = (item: CatalogItem, query: Record<string, string>): boolean =>
  item.fitmentKeys.includes(query.fitmentKey ?? '') &&
  (!query.system || item.system === query.system) &&
  (query.inStock !== 'true' || item.stockQty > 0) &&
  item.nameEn.toLowerCase().includes(query.q?.toLowerCase() ?? '')

export const createCatalogRoutes: RouteFactory = (state) => [
  {
    method: 'GET',
    path: '/catalog',
    handle: ({ query }) => {
      const items = getCatalogItems(state).filter((item) => matchesQuery(item, query))
      const startIndex = Number(query.cursor ?? 0)
      const endIndex = startIndex + Number(query.limit ?? DEFAULT_PAGE_SIZE)
      return createJsonResponse<CatalogPage>({
        items: items.slice(startIndex, endIndex),
        nextCursor: endIndex < items.length ? String(endIndex) : null,
        totalCount: items.length,
      })
    },
  },
  {
    method: 'GET',
    path: '/catalog/:id',
    handle: ({ params }) => {
      const item = getCatalogItems(state).find(({ id }) => id === params.id)
      return item ? createJsonResponse(item) : createErrorResponse(404, 'part_not_found')
    },
  },
]
