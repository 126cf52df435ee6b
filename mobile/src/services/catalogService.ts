import type { AxiosInstance } from 'axios'

import type { Locale } from '@/domain/settings'
import type { components, operations } from '@/services/generated/api'

export type CatalogItem = components['schemas']['CatalogItem']
export type CatalogPage = components['schemas']['CatalogPage']
export type CatalogQuery = operations['listCatalogParts']['parameters']['query']

export const listCatalogParts = async (
  client: AxiosInstance,
  params: CatalogQuery,
  signal?: AbortSignal,
): Promise<CatalogPage> => (await client.get<CatalogPage>('/catalog', { params, signal })).data

export const getCatalogPart = async (
  client: AxiosInstance,
  partId: string,
  locale: Locale,
): Promise<CatalogItem> => {
  const path = `/catalog/${encodeURIComponent(partId)}`
  return (await client.get<CatalogItem>(path, { params: { locale } })).data
}
