import type { CatalogItem } from '@/services/catalogService'
import { createVehicle } from '@test/recordFactories'

/** Returns an API item that is in stock and fits the vehicle of `createVehicle()`. */
export const createCatalogItem = (overrides: Partial<CatalogItem> = {}): CatalogItem => ({
  id: 'intake',
  sku: 'LK-CARB-1001',
  brand: 'Luftkern',
  name: overrides.nameEn ?? 'Carbon intake',
  nameEn: 'Carbon intake',
  nameFr: 'Admission en carbone',
  description: 'A closed carbon airbox.',
  system: 'Engine',
  priceCents: 50_000,
  currency: 'CAD',
  stockQty: 10,
  imageUrl: null,
  fitmentKeys: [createVehicle().fitmentKey ?? ''],
  powerDeltaKw: 0,
  torqueDeltaNm: 0,
  attributeDeltas: {},
  exclusiveGroup: null,
  requiredGroups: [],
  ...overrides,
})
