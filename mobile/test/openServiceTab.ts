import type { ServiceEntry, Vehicle } from '@/domain/records'
import { createServiceEntry, createVehicle } from '@test/recordFactories'
import { openTab, renderApp, type RenderedApp } from '@test/renderApp'

type ServiceTabOptions = Omit<NonNullable<Parameters<typeof renderApp>[0]>, 'records'> & {
  vehicle?: Partial<Vehicle>
  entries?: Partial<ServiceEntry>[]
}

/** Launches the app in metric units with one vehicle and its entries, on the Service tab. */
export const openServiceTab = async ({
  vehicle,
  entries = [],
  ...options
}: ServiceTabOptions = {}): Promise<RenderedApp> => {
  const app = await renderApp({
    ...options,
    settings: { unitSystem: 'metric', ...options.settings },
    records: [
      { type: 'vehicle', record: createVehicle(vehicle) },
      ...entries.map((fields) => ({
        type: 'serviceEntry' as const,
        record: createServiceEntry(fields),
      })),
    ],
  })
  await openTab('Service')
  return app
}
