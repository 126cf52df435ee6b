import type { BuildPart, Vehicle } from '@/domain/records'
import type { Settings } from '@/domain/settings'
import type { CatalogItem } from '@/services/catalogService'
import { setCatalogItems } from '@dev/fakeServer/catalogRoutes'
import { createFakeServer, type FakeServer } from '@dev/fakeServer/fakeServer'
import { createVehicle } from '@test/recordFactories'
import { openTab, renderApp, type RenderedApp } from '@test/renderApp'

interface CatalogOptions {
  vehicle?: Vehicle
  buildParts?: BuildPart[]
  settings?: Partial<Settings>
  server?: FakeServer
}

/** Launches the app with one vehicle, in metric units, and opens the Catalog tab. */
export const renderCatalog = async (
  items: CatalogItem[],
  options: CatalogOptions = {},
): Promise<RenderedApp> => {
  const { vehicle = createVehicle(), buildParts = [], server = createFakeServer() } = options
  setCatalogItems(server.state, items)
  const app = await renderApp({
    server,
    settings: { unitSystem: 'metric', ...options.settings },
    records: [
      { type: 'vehicle', record: vehicle },
      ...buildParts.map((record) => ({ type: 'buildPart' as const, record })),
    ],
  })
  await openTab('Catalog')
  return app
}
